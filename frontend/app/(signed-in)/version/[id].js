export { VersionScreen as default } from "../../../src/components/versions/VersionScreen.js";
