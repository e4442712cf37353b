export { FilesScreen as default } from "../../src/components/files/FilesScreen.js";
