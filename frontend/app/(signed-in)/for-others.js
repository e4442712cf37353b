export { AssignedScreen as default } from "../../src/components/assigned/AssignedScreen.js";
