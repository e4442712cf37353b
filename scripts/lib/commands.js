import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import path from "node:path";
import { FRONTEND, ROOT } from "./paths.js";

/** A failure whose message is all that the user needs to see. */
export class TaskError extends Error {}

// Progress goes to stderr, so that the output of `npm pack --json` stays clean.
const PROGRESS = ["ignore", 2, 2];

export const announce = (message) => console.error(`▸ ${message}`);

export const launch = ([program, ...args], { env, ...options } = {}) =>
    spawn(program, args, {
        cwd: ROOT,
        stdio: "inherit",
        env: { ...process.env, ...env },
        ...options,
    });

/** Runs a command to its end and says whether it succeeded. Stopping us stops it too. */
export async function succeeds(command, options) {
    const child = launch(command, options);
    const stop = () => {
        child.kill();
        process.exit(1);
    };
    process.once("SIGTERM", stop);
    const [code] = await once(child, "exit").finally(() => process.off("SIGTERM", stop));
    return code === 0;
}

export async function runStep(description, command, options) {
    announce(`${description}…`);
    if (!(await succeeds(command, { stdio: PROGRESS, ...options }))) {
        throw new TaskError(`${description} failed. The lines above say why.`);
    }
}

export const readJson = (file) => JSON.parse(readFileSync(file, "utf8"));

// Commands are started as Node scripts because their .cmd shims on Windows would need a shell.
export function npm(...args) {
    const script = process.env.npm_execpath;
    return script ? [process.execPath, script, ...args] : ["npm", ...args];
}

/** The command of an installed package, with its arguments. */
export function tool(folder, name, ...args) {
    const home = path.join(folder, "node_modules", name);
    const { bin } = readJson(path.join(home, "package.json"));
    const script = typeof bin === "string" ? bin : Object.values(bin)[0];
    return [process.execPath, path.join(home, script), ...args];
}

export const expo = (...args) => tool(FRONTEND, "expo", ...args);

export const expoOptions = (env) => ({
    cwd: FRONTEND,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
});

// npm passes a stop signal only to the shell between it and us, and Debian's dies without a word.
function stopWithNpm() {
    const parent = process.ppid;
    const watch = setInterval(() => {
        if (process.ppid === parent) return;
        clearInterval(watch);
        process.kill(process.pid, "SIGTERM");
    }, 250).unref();
}

if (process.env.npm_lifecycle_event) stopWithNpm();

/** Runs a script's body, ending with one line instead of a stack when the cause is known. */
export async function runTask(task) {
    try {
        await task();
    } catch (error) {
        if (!(error instanceof TaskError || error.name === "SetupError" || error.syscall))
            throw error;
        console.error(error.message);
        process.exitCode = 1;
    }
}
