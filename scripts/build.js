import { announce, runTask } from "./lib/commands.js";
import { buildWeb } from "./lib/webBuild.js";

await runTask(async () => {
    await buildWeb();
    announce("The web app in frontend/dist is up to date.");
});
