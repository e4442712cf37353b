import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { toInstant } from "../entries.js";
import { inBothOrders, newScript, newWorkspace, NOW } from "./workspace.js";

const color = "#FF0000";

test("edits of different fields both survive, with no copy", () => {
    inBothOrders(
        (w) => w.edit("versions", w.version, 9, { hook: "Stop" }),
        (w) => w.type(5, "start", "body"),
        (w) => {
            const { hook, body } = w.get("versions", w.version);
            assert.deepEqual([hook, body, w.copies(w.version)], ["Stop", "body", []]);
            assert.equal(w.updatedAt("versions", w.version), 9);
        },
    );
});

test("the later run of autosaves wins a field, and the other leaves one copy", () => {
    inBothOrders(
        (w) => [w.type(2, "start", "a"), w.type(6, "a", "ab")],
        (w) => [w.type(3, "start", "x"), w.type(4, "x", "xy"), w.type(5, "xy", "xyz")],
        (w) => {
            assert.equal(w.get("versions", w.version).body, "ab");
            assert.deepEqual(w.copies(w.version), ["body: xyz"]);
        },
    );
});

test("devices that end on the same text leave no copy", () => {
    inBothOrders(
        (w) => w.type(2, "start", "same"),
        (w) => [w.type(3, "start", "sam"), w.type(4, "sam", "same")],
        (w) => assert.deepEqual(w.copies(w.version), []),
    );
});

test("empty text and a second identical copy are not kept", () => {
    const w = newScript();
    w.type(9, "start", "winner");
    w.type(2, "start", "");
    w.type(3, "start", "loser");
    w.type(4, "start", "loser");
    assert.deepEqual(w.copies(w.version), ["body: loser"]);
});

test("text that is overwritten with no `was` is kept", () => {
    const w = newScript();
    w.edit("versions", w.version, 2, { body: "new" });
    assert.deepEqual(w.copies(w.version), ["body: start"]);
});

test("`was` is cleaned as the text was, so a NUL causes no conflict", () => {
    const w = newScript();
    w.type(2, "start", "a\0\uD800");
    w.type(3, "a\0\uD800", "b");
    assert.deepEqual(w.copies(w.version), []);
});

test("of equal stamps, the change that arrives last takes the field", () => {
    const w = newScript();
    w.edit("ideas", w.idea, 5, { stage: "ready" });
    w.edit("ideas", w.idea, 5, { stage: "editing" });
    assert.equal(w.get("ideas", w.idea).stage, "editing");
});

test("a future stamp is lowered to the clock, or to just after the record", () => {
    const w = newScript();
    w.type(NOW * 9, "start", "one");
    assert.equal(w.updatedAt("versions", w.version), NOW);
    w.type(NOW * 9, "one", "two");
    assert.equal(w.updatedAt("versions", w.version), NOW + 1);
});

test("each status switch merges by itself", () => {
    const [gold, green] = [randomUUID(), randomUUID()];
    inBothOrders(
        (w) => w.edit("ideas", w.idea, 2, { statusIds: { [gold]: true, [green]: true } }),
        (w) => w.edit("ideas", w.idea, 3, { statusIds: { [gold]: false } }),
        (w) => assert.deepEqual(w.get("ideas", w.idea).statusIds, [green]),
    );
});

test("an idea cannot collect statuses without end", () => {
    const w = newScript();
    const switches = () =>
        Object.fromEntries(Array.from({ length: 600 }, () => [randomUUID(), true]));
    w.edit("ideas", w.idea, 2, { statusIds: switches() });
    assert.throws(() => w.edit("ideas", w.idea, 3, { statusIds: switches() }), /at most 1,000/);
});

test("nor can it collect the stamps of statuses that are off", () => {
    const w = newScript();
    const switchOff = () => {
        const switches = Array.from({ length: 1000 }, () => [randomUUID(), false]);
        w.edit("ideas", w.idea, 2, { statusIds: Object.fromEntries(switches) });
    };
    for (let round = 0; round < 5; round++) switchOff();
    assert.throws(switchOff, /at most/);
});

test("createdAt is taken from a first upsert unless it is invalid or in the future", () => {
    const w = newWorkspace();
    const createdAt = (sent) =>
        w.get("notes", w.add("notes", 50, { text: "a", createdAt: sent })).createdAt;
    assert.deepEqual(
        [toInstant(7), toInstant(NOW + 1), "yesterday", 7].map(createdAt),
        [7, 50, 50, 50].map(toInstant),
    );
});

test("a payload cannot set what the server owns, or move a version", () => {
    const w = newScript();
    const other = w.add("ideas", 2, { title: "Other" });
    w.edit("versions", w.version, 2, { ideaId: other, deletedAt: toInstant(2), ownerId: other });
    const { ideaId, deletedAt, ownerId } = w.get("versions", w.version);
    assert.deepEqual([ideaId, deletedAt, ownerId], [w.idea, null, undefined]);
    const status = w.add("statuses", 2, { name: "Mine", color, builtInKey: "recorded" });
    assert.equal(w.get("statuses", status).builtInKey, null);
});

test("a taken name gets the next free number, within its limit", () => {
    const w = newWorkspace();
    const nameOf = (name) => w.get("statuses", w.add("statuses", 1, { name, color })).name;
    const long = "🎬".repeat(30);
    assert.deepEqual(["Été", "ÉTÉ", "été", long, long].map(nameOf), [
        "Été",
        "ÉTÉ (2)",
        "été (3)",
        long,
        `${"🎬".repeat(26)} (2)`,
    ]);
});

test("a rename or a delete frees a name, and a revived record gives way", () => {
    const w = newWorkspace();
    const add = (stamp) => w.add("campaigns", stamp, { name: "Spring", color });
    const renamed = add(1);
    w.edit("campaigns", renamed, 2, { name: "Winter" });
    const deleted = add(3);
    w.remove("campaigns", deleted, 4);
    const last = add(5);
    w.edit("campaigns", last, 6, { name: "SPRING" });
    w.edit("campaigns", deleted, 7, {});
    const names = [renamed, deleted, last].map((id) => w.get("campaigns", id).name);
    assert.deepEqual(names, ["Winter", "Spring (2)", "SPRING"]);
});

test("a rejected change leaves no trace", () => {
    const w = newScript();
    w.set.touched.clear();
    assert.throws(
        () => w.edit("ideas", w.idea, 2, { title: "New", recordDate: "2027-02-30" }),
        /real day/,
    );
    assert.throws(
        () => w.add("versions", 2, { ideaId: randomUUID(), format: "ad" }),
        /does not exist/,
    );
    assert.throws(() => w.add("conflicts", 2, {}), /can only be deleted/);
    assert.equal(w.get("ideas", w.idea).title, "Lighting");
    assert.equal(w.set.touched.size, 0);
});
