export { CaptureLink as default } from "../src/components/capture/IncomingLinks.js";
