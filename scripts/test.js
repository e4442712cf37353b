import { openSync, readFileSync } from "node:fs";
import { announce, runTask, succeeds, TaskError } from "./lib/commands.js";
import { installApp, installServer } from "./lib/dependencies.js";
import { freshOutput, LANES, STAGES } from "./lib/testStages.js";

const [chosen, ...args] = process.argv.slice(2);

const describe = ({ passed, failed, skipped }) =>
    `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ""}`;

/** A stage that runs beside others writes to a file, which is printed whole when it ends. */
async function runStage(name) {
    announce(`Stage: ${name}`);
    const log = !chosen && freshOutput(`${name}.log`);
    const output = log ? openSync(log, "a") : "inherit";
    const stdio = [log ? "ignore" : "inherit", output, output];
    const run = (command, options) => succeeds(command, { stdio, ...options });

    let counts = { passed: 0, failed: 1 };
    await runTask(async () => (counts = await STAGES[name](args, { name, run })));
    if (log) console.log(`\n── ${name} ──\n${readFileSync(log, "utf8")}`);
    return { name, skipped: 0, ...counts };
}

async function runLane(names) {
    const results = [];
    for (const name of names) results.push(await runStage(name));
    return results;
}

await runTask(async () => {
    const names = Object.keys(STAGES);
    if (chosen && !names.includes(chosen)) {
        throw new TaskError(`There is no stage "${chosen}". Choose one of: ${names.join(", ")}.`);
    }
    await Promise.all([installServer(), installApp()]);
    const results = (await Promise.all((chosen ? [[chosen]] : LANES).map(runLane))).flat();

    const sum = (kind) => results.reduce((total, result) => total + result[kind], 0);
    const total = { passed: sum("passed"), failed: sum("failed"), skipped: sum("skipped") };
    const lines = results.map(
        (result) => `${result.failed ? "✖" : "✔"} ${result.name.padEnd(8)} ${describe(result)}`,
    );
    console.log(["", ...lines, "", describe(total)].join("\n"));
    process.exitCode = total.failed ? 1 : 0;
});
