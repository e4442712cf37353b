import assert from "node:assert/strict";
import { env } from "node:process";
import { test } from "node:test";
import { isOverdue, withDueTime } from "../reminders.js";

env.TZ = "America/New_York";

const at = (local) => new Date(`2027-03-${local}`).toISOString();
const NOW = Date.parse(at("10T12:00"));
const todo = { dueAt: at("13T09:00"), remindAt: at("12T18:00"), done: false };

test("a reminder moves as far as its due time, on the local clock", () => {
    for (const [dueAt, remindAt] of [
        ["13T10:30", "12T19:30"],
        ["11T09:00", "10T18:00"],
        // The clocks go forward early on the 14th.
        ["14T09:00", "13T18:00"],
        ["15T09:00", "14T18:00"],
    ]) {
        assert.deepEqual(withDueTime(todo, at(dueAt), NOW), {
            payload: { dueAt: at(dueAt), remindAt: at(remindAt) },
            reminder: "moved",
        });
    }
});

test("a reminder that would land in the past goes to the due time, or goes", () => {
    assert.deepEqual(withDueTime(todo, at("10T15:00"), NOW), {
        payload: { dueAt: at("10T15:00"), remindAt: at("10T15:00") },
        reminder: "atDueTime",
    });
    assert.deepEqual(withDueTime(todo, at("10T09:00"), NOW), {
        payload: { dueAt: at("10T09:00"), remindAt: null },
        reminder: "removed",
    });
});

test("a reminder stays when there is no distance to keep", () => {
    const dueAt = at("20T09:00");
    assert.deepEqual(withDueTime(todo, null, NOW).payload, { dueAt: null });
    assert.deepEqual(withDueTime({ ...todo, dueAt: null }, dueAt, NOW).payload, { dueAt });
    assert.deepEqual(withDueTime({ ...todo, remindAt: null }, dueAt, NOW).payload, { dueAt });
});

test("an open to-do is overdue from its due time, not from the next day", () => {
    assert.equal(isOverdue({ dueAt: at("10T01:00") }, NOW), true);
    assert.equal(isOverdue({ dueAt: at("10T12:01") }, NOW), false);
    assert.equal(isOverdue({ dueAt: at("10T01:00"), done: true }, NOW), false);
    assert.equal(isOverdue({ dueAt: null }, NOW), false);
});
