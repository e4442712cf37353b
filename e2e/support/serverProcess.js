import { once } from "node:events";
import { createInterface } from "node:readline";
import { launch } from "../../scripts/lib/commands.js";

/** Runs a script that serves the product on a free port, and waits for the address it prints. */
export async function startServerProcess(script, { cwd, env }) {
    const child = launch([process.execPath, script], {
        cwd,
        env: { PORT: "0", HOST: "127.0.0.1", DATABASE_URL: "", ...env },
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(child, "exit");
    for await (const line of createInterface(child.stdout)) {
        const [url] = line.match(/http:\/\/\S+/) ?? [];
        if (url) return { url, close: () => child.kill() && exited };
    }
    throw new Error(`${script} ended before it printed an address.`);
}
