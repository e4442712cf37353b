export { AssignedTab as default } from "../../../src/components/assigned/AssignedScreens.js";
