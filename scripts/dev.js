import { announce, expo, runTask, succeeds } from "./lib/commands.js";
import { installApp } from "./lib/dependencies.js";
import { FRONTEND } from "./lib/paths.js";
import { loadServer } from "./lib/server.js";

await runTask(async () => {
    const { settings, startServer } = await loadServer();
    const server = await startServer({ ...settings, host: "0.0.0.0" });
    try {
        await installApp();
        const port = String(server.app.server.address().port);
        announce(`The API is on port ${port}, open to every device on this network.`);
        const ok = await succeeds(expo("start", "--go", ...process.argv.slice(2)), {
            cwd: FRONTEND,
            env: { EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_PORT: port, EXPO_PUBLIC_API_URL: "" },
        });
        process.exitCode = ok ? 0 : 1;
    } finally {
        await server.close();
    }
});
