export { NextTakeTab as default } from "../../../src/components/assigned/NextTakeTab.js";
