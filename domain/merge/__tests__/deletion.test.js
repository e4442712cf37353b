import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { inBothOrders, newScript, newWorkspace, NOW } from "./workspace.js";

const isDeleted = (w, table, id) => Boolean(w.get(table, id).deletedAt);

for (const [deleteStamp, deleted] of [
    [4, false],
    [5, true],
    [6, true],
]) {
    const outcome = deleted ? "deleted" : "live";

    test(`a delete at ${deleteStamp} and an edit at 5 leave the record ${outcome}, with the text`, () => {
        inBothOrders(
            (w) => w.remove("versions", w.version, deleteStamp),
            (w) => w.type(5, "start", "edit"),
            (w) => {
                assert.equal(isDeleted(w, "versions", w.version), deleted);
                assert.equal(w.get("versions", w.version).body, "edit");
                assert.equal(w.updatedAt("versions", w.version), Math.max(5, deleteStamp));
            },
        );
    });

    test(`a delete at ${deleteStamp} and a version written at 5 leave the idea ${outcome}`, () => {
        inBothOrders(
            (w) => w.remove("ideas", w.idea, deleteStamp),
            (w) => w.type(5, "start", "edit"),
            (w) => assert.equal(isDeleted(w, "ideas", w.idea), deleted),
        );
    });
}

test("a version write does not touch its live idea", () => {
    const w = newScript();
    w.set.touched.clear();
    w.type(5, "start", "edit");
    assert.deepEqual(
        [...w.set.touched].map(({ table }) => table),
        ["versions"],
    );
});

test("a fast clock can delete an idea after its versions, and write one after that", () => {
    const w = newScript();
    for (const step of [1, 2, 3]) w.type(NOW * 9 + step, "start", "start");
    w.remove("ideas", w.idea, NOW * 9 + 4);
    assert.ok(isDeleted(w, "ideas", w.idea));
    w.add("versions", NOW * 9 + 5, { ideaId: w.idea, format: "story" });
    assert.ok(!isDeleted(w, "ideas", w.idea));
});

test("an empty upsert restores, and calls off the purge", () => {
    const w = newScript();
    w.remove("ideas", w.idea, 2);
    assert.equal(w.set.get("ideas", w.idea).purgeAt, NOW + 30 * 86_400_000);
    w.edit("ideas", w.idea, 3, {});
    assert.ok(!isDeleted(w, "ideas", w.idea));
    assert.equal(w.set.get("ideas", w.idea).purgeAt, null);
});

test("a later drag never keeps or revives a removed item, but adding it again does", () => {
    for (const dragFirst of [true, false]) {
        const w = newScript();
        const campaignId = w.add("campaigns", 1, { name: "Spring", color: "#000" });
        const fields = { campaignId, ideaId: w.idea, priority: 1 };
        const item = w.add("campaignItems", 1, fields);
        if (dragFirst) w.edit("campaignItems", item, 5, { priority: 2 });
        w.remove("campaignItems", item, 3);
        w.edit("campaignItems", item, 6, { priority: 3 });
        assert.ok(isDeleted(w, "campaignItems", item));
        w.purge("campaignItems", item, 7);
        w.edit("campaignItems", item, 8, fields);
        assert.ok(!isDeleted(w, "campaignItems", item));
    }
});

test("a deleted category stays deleted, whichever way a later rename arrives", () => {
    const w = newWorkspace();
    const id = w.add("categories", 1, { name: "Vlogs", color: "#000" });
    w.edit("categories", id, 5, { name: "Before" });
    w.remove("categories", id, 3);
    w.edit("categories", id, 6, { name: "After" });
    assert.ok(isDeleted(w, "categories", id));
});

test("deleting the chosen version clears the choice, also a late one", () => {
    inBothOrders(
        (w) => w.remove("versions", w.version, 3),
        (w) => w.edit("ideas", w.idea, 2, { chosenVersionId: w.version }),
        (w) => {
            assert.equal(w.get("ideas", w.idea).chosenVersionId, null);
            assert.equal(w.updatedAt("ideas", w.idea), 2);
        },
    );
});

test("deleting or purging an unknown record does nothing", () => {
    const w = newWorkspace();
    w.remove("ideas", randomUUID(), 1);
    w.purge("ideas", randomUUID(), 1);
    assert.equal(w.set.touched.size, 0);
});

test("a record that was revived meanwhile is not purged", () => {
    const w = newScript();
    w.type(9, "start", "newer");
    w.remove("ideas", w.idea, 2);
    assert.throws(() => w.purge("ideas", w.idea, 3), { code: "not_deleted" });
});

test("a deleted kept copy loses its text", () => {
    const w = newScript();
    w.edit("versions", w.version, 2, { body: "new" });
    const [{ record }] = w.set.childrenOf(w.version, "conflicts");
    w.remove("conflicts", record.id, 3);
    assert.equal(w.get("conflicts", record.id).text, "");
});
