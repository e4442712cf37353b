export { AssignmentScreen as default } from "../../../src/components/assigned/AssignmentScreen.js";
