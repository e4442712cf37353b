export { LabelsScreen as default } from "../../src/components/labels/LabelsScreen.js";
