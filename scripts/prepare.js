import path from "node:path";
import { ROOT } from "./lib/paths.js";

const { npm_config_global: global, npm_config_local_prefix: project = ROOT } = process.env;
const fetchedFromGit = Boolean(process.env._PACOTE_NO_PREPARE_);

if (global === "true" && fetchedFromGit) {
    // npm passes --global on to the install in its temporary clone, which wrecks the real one.
    console.error(
        "npm cannot build a package from git during a global install. " +
            "Run `npm pack --allow-git=all <git URL>`, then install the file that it makes.",
    );
    process.exitCode = 1;
} else if (global === "true" || path.relative(project, ROOT) !== "") {
    // This is the one script that npm runs for an install from git. npm also runs it after every
    // install in the checkout itself, where a build would only cost time.
    await import("./build.js");
}
