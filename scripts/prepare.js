import path from "node:path";
import { ROOT } from "./lib/paths.js";

// npm runs this after every install in the checkout, where a build would only cost time. It is
// also the one script that npm runs when the product is installed from git, which needs the build.
const { npm_config_global: global, npm_config_local_prefix: project = ROOT } = process.env;
if (global === "true" || path.relative(project, ROOT) !== "") await import("./build.js");
