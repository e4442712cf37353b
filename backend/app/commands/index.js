import { loadEnvFiles } from "../envFiles.js";
import { SetupError } from "../errors.js";
import { PRODUCT } from "../product.js";
import { readSettings } from "../settings.js";
import * as accounts from "./accounts.js";
import { backUpTo, newEpoch, restoreFrom } from "./data.js";
import { helpFor } from "./help.js";
import { serve } from "./serve.js";

/** Each `run` is given the settings, and the one argument that the command `takes`, if any. */
const COMMANDS = {
    serve: { run: serve, help: "Serve the app and its API (the default)" },
    backup: {
        run: backUpTo,
        takes: "folder",
        help: "Copy the data to a new folder, also while serving",
    },
    restore: {
        run: restoreFrom,
        takes: "folder",
        help: "Put a backup in place; stop the server first",
    },
    "new-epoch": { run: newEpoch, help: "Run after restoring PostgreSQL" },
    "accounts list": {
        run: accounts.list,
        help: "List the accounts, and the room that each takes",
    },
    "accounts add": {
        run: accounts.add,
        takes: "email",
        help: "Make an account, and print a link that sets its password",
    },
    "accounts reset-link": {
        run: accounts.resetLink,
        takes: "email",
        help: "Print a link that sets a new password",
    },
    "accounts remove": {
        run: accounts.remove,
        takes: "email",
        help: "Delete an account and all its work; also takes its id",
    },
};

function findCommand(words) {
    const length = words[0] === "accounts" ? 2 : 1;
    const name = words.slice(0, length).join(" ") || "serve";
    if (!Object.hasOwn(COMMANDS, name)) {
        throw new SetupError(`Unknown command "${name}". See --help.`);
    }
    const { run, takes } = COMMANDS[name];
    const rest = words.slice(length);
    if (rest.length !== (takes ? 1 : 0) || rest[0]?.startsWith("-")) {
        throw new SetupError(
            `${name} takes ${takes ? `one ${takes}` : "no arguments"}. See --help.`,
        );
    }
    return (settings) => run(settings, ...rest);
}

/** Does what the words of a command line ask. */
export async function runCommand(words) {
    if (words.includes("--help") || words.includes("-h")) return console.log(helpFor(COMMANDS));
    if (words.includes("--version")) return console.log(PRODUCT.version);
    const run = findCommand(words);
    loadEnvFiles();
    await run(readSettings(process.env));
}
