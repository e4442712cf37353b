import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { expo, expoOptions, readJson, succeeds, TaskError, tool } from "./commands.js";
import { installApp } from "./dependencies.js";
import { FRONTEND, listFiles, ROOT } from "./paths.js";
import { buildWeb } from "./webBuild.js";

const PACKAGE_TESTS = "e2e/package/";

function freshOutput(name) {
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
async function runNodeTests(belongs, args) {
    const flags = args.filter((arg) => arg.startsWith("-"));
    const parts = args.filter((arg) => !flags.includes(arg)).map((a) => a.replaceAll("\\", "/"));
    const files = listFiles(ROOT, (file) => /^(?:\.|frontend$|test-results$)/.test(file))
        .filter((file) => file.endsWith(".test.js") && belongs(file))
        .filter((file) => parts.length === 0 || parts.some((part) => file.includes(part)));
    if (files.length === 0) throw new TaskError(`No test file matches "${parts.join(" ")}".`);

    const report = freshOutput("node.tap");
    const ok = await succeeds([
        process.execPath,
        "--test",
        ...["--test-reporter=spec", "--test-reporter-destination=stdout"],
        ...["--test-reporter=tap", `--test-reporter-destination=${report}`],
        ...flags,
        ...files,
    ]);
    return countResults(ok, report, readTap);
}

/** The stages of `npm test`, quickest first. Each takes its runner's arguments and gives counts. */
export const STAGES = {
    async lint(args) {
        await installApp();
        const targets = args.length > 0 ? args : ["."];
        const linted = await succeeds(tool(ROOT, "eslint", "--max-warnings=0", ...targets));
        const formatted = await succeeds(tool(ROOT, "prettier", "--check", ...targets));
        return asOneTest(linted && formatted);
    },

    async unit(args) {
        await installApp();
        return runNodeTests((file) => !file.startsWith(PACKAGE_TESTS), args);
    },

    async phone(args) {
        await installApp();
        const report = freshOutput("jest.json");
        const command = tool(FRONTEND, "jest", "--json", `--outputFile=${report}`, ...args);
        const ok = await succeeds(command, { cwd: FRONTEND, env: { NODE_ENV: "test" } });
        return countResults(ok, report, (file) => {
            const totals = readJson(file);
            return {
                passed: totals.numPassedTests,
                failed: totals.numFailedTests + totals.numRuntimeErrorTestSuites,
                skipped: totals.numPendingTests,
            };
        });
    },

    async export(args) {
        await installApp();
        const output = path.join(FRONTEND, ".expo", "phone-bundles");
        // Hermes ships no compiler for Linux on Arm.
        const noCompiler = process.platform === "linux" && process.arch !== "x64";
        const command = expo(
            "export",
            ...["--platform", "ios", "--platform", "android", "--output-dir", output],
            ...(noCompiler ? ["--no-bytecode"] : []),
            ...args,
        );
        const ok = await succeeds(command, expoOptions({ NODE_ENV: "production" }));
        rmSync(output, { recursive: true, force: true });
        return asOneTest(ok);
    },

    async browser(args) {
        const { installChromium } = await import("./chromium.js");
        await installChromium();
        await buildWeb();
        const report = freshOutput("playwright.json");
        const ok = await succeeds(
            tool(ROOT, "playwright", "test", "--reporter=list,json", ...args),
            {
                env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
            },
        );
        return countResults(ok, report, (file) => {
            const { expected, unexpected, flaky, skipped } = readJson(file).stats;
            return { passed: expected, failed: unexpected + flaky, skipped };
        });
    },

    async package(args) {
        await buildWeb();
        return runNodeTests((file) => file.startsWith(PACKAGE_TESTS), args);
    },
};
