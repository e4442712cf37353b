export { NextTakeTab as default } from "../../../src/components/assigned/AssignedPrompters.js";
