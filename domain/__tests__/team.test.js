import assert from "node:assert/strict";
import { test } from "node:test";
import { assignmentGaps, inviteCodeSchema, tabSetFor } from "../team.js";

test("a code is read as people type or paste it", () => {
    for (const typed of [
        "7KQ2-01AB-CDEF-GH3Z",
        " 7kq2 o1ab cdef gh3z\n",
        "7KQ2–OlAB–CDEF–GH3Z",
        "７ＫＱ２0IABCDEFGH3Z",
        "https://planner.example.com/join#7KQ2-01AB-CDEF-GH3Z",
        "Join me: https://planner.example.com/join#7KQ2-01AB-CDEF-GH3Z. See you!",
        "videoscriptplanner://join?code=7KQ2-01AB-CDEF-GH3Z",
    ]) {
        assert.equal(inviteCodeSchema.parse(typed), "7KQ201ABCDEFGH3Z", typed);
    }
});

test("only someone with a team and no workspace gets the collaborator's tabs", () => {
    const teams = [{ id: "team" }];
    assert.equal(tabSetFor({ teams, hasWorkspace: false, caughtUp: true }), "collaborator");
    assert.equal(tabSetFor({ teams, hasWorkspace: true, caughtUp: true }), "owner");
    assert.equal(tabSetFor({ teams: [], hasWorkspace: false, caughtUp: false }), "owner");
    assert.equal(tabSetFor({ hasWorkspace: true, caughtUp: false }), "owner");
    assert.equal(tabSetFor({ teams, hasWorkspace: false, caughtUp: false }), null);
    assert.equal(tabSetFor({ hasWorkspace: false, caughtUp: true }), null);
    assert.equal(tabSetFor({ stalled: true }), "owner");
    assert.equal(tabSetFor({ teams, stalled: true }), "collaborator");
});

test("an assignment's gaps are a missing script or choice, and an early stage", () => {
    const gaps = (stage, chosenVersionId, versions) =>
        Object.entries(assignmentGaps({ stage, chosenVersionId }, versions))
            .filter(([, open]) => open)
            .map(([gap]) => gap);
    assert.deepEqual(gaps("idea", null, []), ["noScript", "notReady"]);
    assert.deepEqual(gaps("ready", "deleted", [{ id: "a" }]), ["noChoice"]);
    assert.deepEqual(gaps("editing", "a", [{ id: "a" }]), []);
});
