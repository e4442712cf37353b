#!/usr/bin/env node
import { runCommand } from "../backend/app/commands/index.js";
import { SetupError } from "../backend/app/errors.js";

try {
    await runCommand(process.argv.slice(2));
} catch (error) {
    // An error with a code comes from the system or the database, and its message says enough.
    console.error(error instanceof SetupError || error.code ? error.message : error);
    process.exitCode = 1;
}
