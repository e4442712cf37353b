export { SharedScreen as default } from "../../../src/components/capture/SharedScreen.js";
