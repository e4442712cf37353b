import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { expo, expoOptions, readJson, TaskError, tool } from "./commands.js";
import { installSqlite } from "./dependencies.js";
import { FRONTEND, listFiles, ROOT } from "./paths.js";
import { buildWeb } from "./webBuild.js";

const PACKAGE_TESTS = "e2e/package/";

function once(task) {
    let result;
    return () => (result ??= task());
}

// Stages that run side by side share these.
const sqlite = once(installSqlite);
const webBuild = once(buildWeb);

export function freshOutput(name) {
    const file = path.join(ROOT, "test-results", name);
    rmSync(file, { recursive: true, force: true });
    mkdirSync(path.dirname(file), { recursive: true });
    return file;
}

const asOneTest = (ok) => ({ passed: ok ? 1 : 0, failed: ok ? 0 : 1 });

/** A runner's counts. One that crashed or ran nothing counts as a failure whatever it reported. */
export function countResults(ok, report, readCounts) {
    const counts = existsSync(report) ? readCounts(report) : { passed: 0, failed: 0 };
    return ok && counts.passed > 0 ? counts : { ...counts, failed: counts.failed || 1 };
}

function readTap(report) {
    const text = readFileSync(report, "utf8");
    const total = (name) => Number(text.match(new RegExp(`^# ${name} (\\d+)$`, "m"))?.[1] ?? 0);
    return {
        passed: total("pass"),
        failed: total("fail") + total("cancelled"),
        skipped: total("skipped"),
    };
}

/** Flags go to Node's test runner, and other arguments pick the files whose path holds them. */
async function runNodeTests(belongs, args, { name, run }) {
    const flags = args.filter((arg) => arg.startsWith("-"));
    const parts = args.filter((arg) => !flags.includes(arg)).map((a) => a.replaceAll("\\", "/"));
    const files = listFiles(ROOT, (file) => /^(?:\.|frontend$|test-results$)/.test(file))
        .filter((file) => file.endsWith(".test.js") && belongs(file))
        .filter((file) => parts.length === 0 || parts.some((part) => file.includes(part)));
    if (files.length === 0) throw new TaskError(`No test file matches "${parts.join(" ")}".`);

    await sqlite();
    const report = freshOutput(`${name}.tap`);
    const ok = await run([
        process.execPath,
        "--test",
        ...["--test-reporter=spec", "--test-reporter-destination=stdout"],
        ...["--test-reporter=tap", `--test-reporter-destination=${report}`],
        ...flags,
        ...files,
    ]);
    return countResults(ok, report, readTap);
}

/** Each stage takes its runner's arguments and a way to `run` commands, and gives counts. */
export const STAGES = {
    async lint(args, { run }) {
        const targets = args.length > 0 ? args : ["."];
        const linted = await run(tool(ROOT, "eslint", "--max-warnings=0", ...targets));
        const formatted = await run(tool(ROOT, "prettier", "--check", ...targets));
        return asOneTest(linted && formatted);
    },

    unit: (args, stage) => runNodeTests((file) => !file.startsWith(PACKAGE_TESTS), args, stage),

    async phone(args, { run }) {
        await sqlite();
        const report = freshOutput("jest.json");
        const command = tool(FRONTEND, "jest", "--json", `--outputFile=${report}`, ...args);
        const ok = await run(command, { cwd: FRONTEND, env: { NODE_ENV: "test" } });
        return countResults(ok, report, (file) => {
            const totals = readJson(file);
            return {
                passed: totals.numPassedTests,
                failed: totals.numFailedTests + totals.numRuntimeErrorTestSuites,
                skipped: totals.numPendingTests,
            };
        });
    },

    async export(args, { run }) {
        const output = path.join(FRONTEND, ".expo", "phone-bundles");
        // Hermes ships no compiler for Linux on Arm.
        const noCompiler = process.platform === "linux" && process.arch !== "x64";
        const command = expo(
            "export",
            ...["--platform", "ios", "--platform", "android", "--output-dir", output],
            ...(noCompiler ? ["--no-bytecode"] : []),
            ...args,
        );
        const ok = await run(command, expoOptions({ NODE_ENV: "production" }));
        rmSync(output, { recursive: true, force: true });
        return asOneTest(ok);
    },

    async browser(args, { run }) {
        const { installChromium } = await import("./chromium.js");
        await Promise.all([installChromium(), webBuild(), sqlite()]);
        const report = freshOutput("playwright.json");
        const ok = await run(tool(ROOT, "playwright", "test", "--reporter=list,json", ...args), {
            env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
        });
        return countResults(ok, report, (file) => {
            const { expected, unexpected, flaky, skipped } = readJson(file).stats;
            return { passed: expected, failed: unexpected + flaky, skipped };
        });
    },

    async package(args, stage) {
        await webBuild();
        return runNodeTests((file) => file === `${PACKAGE_TESTS}tarball.test.js`, args, stage);
    },

    git: (args, stage) =>
        runNodeTests((file) => file === `${PACKAGE_TESTS}git.test.js`, args, stage),
};

/** What `npm test` runs: the lanes side by side, and each lane's stages in turn. */
export const LANES = [["browser"], ["lint", "unit", "export", "phone", "package"]];
