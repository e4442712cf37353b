export { CompareScreen as default } from "../../../src/components/versions/CompareScreen.js";
