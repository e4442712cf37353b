import { existsSync, readFileSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { isDeepStrictEqual } from "node:util";
import dotenv from "dotenv";
import { SetupError } from "./errors.js";
import { VARIABLES } from "./settings.js";

const BACKEND_FILE = fileURLToPath(new URL("../.env", import.meta.url));

const BLANK_OR_COMMENT = /^\s*(?:#|$)/;
const UNCLOSED_QUOTE = /^(["'`])(?!.*\1)/s;
const CURLY_QUOTE = /^[‘’“”]/;

function readText(file) {
    try {
        return new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file));
    } catch (error) {
        throw new SetupError(
            `Cannot read ${file}: ${error.syscall ? error.message : "save it as UTF-8."}`,
        );
    }
}

/** dotenv passes over what it does not understand. This says what it would lose of a line. */
function faultIn(lines, index, variables) {
    const line = lines[index];
    if (BLANK_OR_COMMENT.test(line)) return undefined;
    const [[name, value] = []] = Object.entries(dotenv.parse(line));
    if (!name) {
        const without = dotenv.parse(lines.toSpliced(index, 1).join("\n"));
        const continuesValue = !isDeepStrictEqual(without, variables);
        return continuesValue ? undefined : "Write each setting as NAME=value.";
    }
    if (!Object.hasOwn(VARIABLES, name.toUpperCase())) return undefined;
    if (name !== name.toUpperCase()) return `Write ${name} as ${name.toUpperCase()}.`;
    if (!Object.hasOwn(variables, name)) return `A quote that opens before ${name} is not closed.`;
    if (UNCLOSED_QUOTE.test(variables[name])) return `The quote after ${name}= is not closed.`;
    if (CURLY_QUOTE.test(value)) return `Use straight quotes around the value of ${name}.`;
    if (value && line.includes(`${value}#`) && !line.includes(`${value} #`)) {
        return `A # starts a comment. Put the value of ${name} in quotes.`;
    }
}

/** The variables in a .env file. Throws a SetupError that names a line which cannot be read. */
export function readEnvFile(file) {
    const lines = readText(file).split(/\r\n?|\n/);
    const variables = dotenv.parse(lines.join("\n"));
    for (const index of lines.keys()) {
        const fault = faultIn(lines, index, variables);
        // The line itself may hold a password.
        if (fault) throw new SetupError(`Cannot read line ${index + 1} of ${file}. ${fault}`);
    }
    return variables;
}

/** Adds .env here, then backend/.env, to the variables not yet set, and gives the files it read. */
export function loadEnvFiles() {
    const files = [...new Set([resolve(".env"), BACKEND_FILE])].filter((file) => existsSync(file));
    for (const file of files) dotenv.populate(process.env, readEnvFile(file));
    return files;
}
