import { runTask } from "./lib/commands.js";
import { loadServer, runCommand } from "./lib/server.js";
import { buildWeb, isWebBuilt } from "./lib/webBuild.js";

await runTask(async () => {
    const { settings, startServer } = await loadServer();
    if (!isWebBuilt()) {
        // A trial start reports a busy port or an unusable database now, not minutes from now.
        const trial = await startServer(settings);
        await trial.close();
        await buildWeb();
    }
    await runCommand(process.argv.slice(2));
});
