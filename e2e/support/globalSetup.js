export { buildWeb as default } from "../../scripts/lib/webBuild.js";
