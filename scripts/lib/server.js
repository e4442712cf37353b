import { installServer, installSqlite } from "./dependencies.js";

// The server's modules are imported late, because a fresh clone lacks the packages that they need.

/** Installs the server, and gives its checked settings with the function that starts it. */
export async function loadServer(chooseVariables = (env) => env) {
    await installServer();
    await installSqlite();
    const { loadEnvFiles } = await import("../../backend/app/envFiles.js");
    const { readSettings } = await import("../../backend/app/settings.js");
    const { startServer } = await import("../../backend/app/server.js");
    loadEnvFiles();
    return { settings: readSettings(chooseVariables(process.env)), startServer };
}

/** Runs the product's command in this process, so that it receives our signals. */
export async function runCommand(words) {
    await installServer();
    await installSqlite();
    process.argv.splice(2, Infinity, ...words);
    await import("../../bin/video-script-planner.js");
}
