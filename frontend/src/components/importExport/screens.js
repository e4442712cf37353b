// One module, so that the web build makes one chunk: what two chunks share would load at launch.
export { ExportScreen } from "./ExportScreen.js";
export { ImportScreen } from "./ImportScreen.js";
