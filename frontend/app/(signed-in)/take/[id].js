export { TakeScreen as default } from "../../../src/components/assigned/AssignedPrompters.js";
