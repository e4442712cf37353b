export { versionNames } from "../../../../domain/versions.js";
