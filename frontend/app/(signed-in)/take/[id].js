export { TakeScreen as default } from "../../../src/components/assigned/TakeScreen.js";
