export { AssignedTab as default } from "../../../src/components/assigned/AssignedTab.js";
