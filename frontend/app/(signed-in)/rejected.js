export { RejectedScreen as default } from "../../src/components/sync/RejectedScreen.js";
