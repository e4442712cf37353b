import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { createTestDatabase } from "./testServer.js";

const COMMAND = fileURLToPath(new URL("../../../bin/video-script-planner.js", import.meta.url));

/**
 * The real command with a folder and a database of its own, all gone after the test. `embedded`
 * keeps it off PostgreSQL, and `wrapper` is a command that the real one is run through.
 */
export async function installationFor(t, { embedded, wrapper = [] } = {}) {
    const folder = await mkdtemp(join(tmpdir(), "planner-test-"));
    const dataDir = join(folder, "data");
    const database = embedded ? undefined : await createTestDatabase();
    const started = [];
    t.after(async () => {
        await Promise.all(started.map(({ stop }) => stop("SIGKILL")));
        await database?.drop();
        await rm(folder, { recursive: true });
    });

    function launch(words, variables) {
        const DATABASE_URL = database?.settings.databaseUrl ?? "";
        const env = { PORT: "0", HOST: "", DATA_DIR: dataDir, DATABASE_URL, ...variables };
        const [program, ...args] = [...wrapper, process.execPath, COMMAND, ...words];
        const child = spawn(program, args, { cwd: folder, env });
        const running = { child, output: "" };
        for (const stream of [child.stdout, child.stderr]) {
            stream.on("data", (text) => (running.output += text));
        }
        running.ended = once(child, "close").then(([code]) => ({ code, output: running.output }));
        running.stop = (signal) => {
            child.kill(signal);
            return running.ended;
        };
        started.push(running);
        return running;
    }

    return {
        folder,
        dataDir,
        /** Runs a command to its end, and gives { code, output }. */
        run: (words, variables) => launch(words, variables).ended,

        serve(variables) {
            const running = launch([], variables);
            return new Promise((resolve, reject) => {
                running.child.stdout.on("data", () => {
                    const url = /running at (\S+)\n/.exec(running.output)?.[1];
                    if (url) resolve({ url, pid: running.child.pid, stop: running.stop });
                });
                running.ended.then(({ output }) =>
                    reject(new Error(`The server ended: ${output}`)),
                );
            });
        },
    };
}
