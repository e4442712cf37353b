import { announce, runTask, TaskError } from "./lib/commands.js";
import { installServer } from "./lib/dependencies.js";
import { STAGES } from "./lib/testStages.js";

const [chosen, ...args] = process.argv.slice(2);

const describe = ({ passed, failed, skipped }) =>
    `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ""}`;

await runTask(async () => {
    const names = Object.keys(STAGES);
    if (chosen && !names.includes(chosen)) {
        throw new TaskError(`There is no stage "${chosen}". Choose one of: ${names.join(", ")}.`);
    }
    await installServer();

    const total = { passed: 0, failed: 0, skipped: 0 };
    const lines = [];
    for (const name of chosen ? [chosen] : names) {
        announce(`Stage: ${name}`);
        let counts = { passed: 0, failed: 1 };
        await runTask(async () => (counts = await STAGES[name](args)));
        for (const kind of Object.keys(counts)) total[kind] += counts[kind];
        lines.push(`${counts.failed ? "✖" : "✔"} ${name.padEnd(8)} ${describe(counts)}`);
    }
    console.log(["", ...lines, "", describe(total)].join("\n"));
    process.exitCode = total.failed ? 1 : 0;
});
