export { FileScreen as default } from "../../../../src/components/files/FileScreen.js";
