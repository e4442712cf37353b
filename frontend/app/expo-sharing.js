export { ShareSheetLink as default } from "../src/components/capture/IncomingLinks.js";
