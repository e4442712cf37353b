export { WhatsappScreen as default } from "../../src/components/auth/WhatsappScreen.js";
