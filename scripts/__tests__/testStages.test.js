import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { readJson } from "../lib/commands.js";
import { countResults } from "../lib/testStages.js";
import { temporaryFolder } from "./folders.js";

test("a stage passes only if its runner succeeded and ran a test", (t) => {
    const folder = temporaryFolder(t, {
        green: '{ "passed": 3, "failed": 0 }',
        red: '{ "passed": 3, "failed": 2 }',
        empty: '{ "passed": 0, "failed": 0 }',
    });
    const failures = (ok, report) => countResults(ok, path.join(folder, report), readJson).failed;

    assert.equal(failures(true, "green"), 0);
    assert.equal(failures(false, "red"), 2);
    assert.equal(failures(false, "green"), 1);
    assert.equal(failures(true, "empty"), 1);
    assert.equal(failures(true, "missing"), 1);
});
