#!/usr/bin/env node
import { resolve } from "node:path";
import { backUp, restore } from "../backend/app/backup.js";
import { startNewEpoch } from "../backend/app/epoch.js";
import { SetupError } from "../backend/app/errors.js";
import { PRODUCT } from "../backend/app/product.js";
import { startServer } from "../backend/app/server.js";
import { DEFAULT_SETTINGS, loadEnvFiles, readSettings } from "../backend/app/settings.js";

const HELP = `Usage: ${PRODUCT.name} [command]

Commands:
  serve              Serve the app and its API (the default)
  backup <folder>    Copy the database and files to a new folder, also while serving
  restore <folder>   Put a backup in place of the current data; stop the server first
  new-epoch          Run after restoring PostgreSQL: devices then send back what it lacks
  --help, --version

Settings, from the environment or a .env file:
  PORT               ${DEFAULT_SETTINGS.port}
  HOST               ${DEFAULT_SETTINGS.host}; 0.0.0.0 lets other devices connect
  DATA_DIR           ${DEFAULT_SETTINGS.dataDir}
  DATABASE_URL       A PostgreSQL address; without it, a database file in DATA_DIR
  TRUST_PROXY        The number of proxies in front of the server, or their addresses
  LOG_LEVEL          ${DEFAULT_SETTINGS.logLevel}; info adds every request`;

const SIGNED_OUT = "Everyone must sign in again, and their devices then send back newer work.";

// A command's parameters after the settings are its arguments.
const COMMANDS = {
    async serve(settings) {
        const { url, close } = await startServer(settings);
        for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, close);
        console.log(`Video Script Planner is running at ${url}`);
        console.log(
            `Its data is in ${settings.dataDir}${settings.databaseUrl ? " and PostgreSQL" : ""}`,
        );
    },
    async backup(settings, folder) {
        await backUp(settings, resolve(folder));
        console.log(`Backed up to ${resolve(folder)}`);
    },
    async restore(settings, folder) {
        const replaced = await restore(settings, resolve(folder));
        console.log(`Restored. ${SIGNED_OUT}`);
        if (replaced) console.log(`The data from before is in ${replaced}`);
    },
    async "new-epoch"(settings) {
        await startNewEpoch(settings);
        console.log(`Started a new epoch. ${SIGNED_OUT}`);
    },
};

async function main(words) {
    if (words.includes("--help") || words.includes("-h")) return console.log(HELP);
    if (words.includes("--version")) return console.log(PRODUCT.version);

    const [name = "serve", ...rest] = words;
    if (!Object.hasOwn(COMMANDS, name))
        throw new SetupError(`Unknown command "${name}". See --help.`);
    const wanted = COMMANDS[name].length - 1;
    if (rest.length !== wanted || rest[0]?.startsWith("-")) {
        throw new SetupError(
            `${name} takes ${wanted ? "one folder" : "no arguments"}. See --help.`,
        );
    }
    loadEnvFiles();
    await COMMANDS[name](readSettings(process.env), ...rest);
}

try {
    await main(process.argv.slice(2));
} catch (error) {
    // An error with a code comes from the system or the database, and its message says enough.
    console.error(error instanceof SetupError || error.code ? error.message : error);
    process.exitCode = 1;
}
