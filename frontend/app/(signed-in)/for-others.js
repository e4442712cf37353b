export { AssignedScreen as default } from "../../src/components/assigned/AssignedScreens.js";
