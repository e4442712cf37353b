import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { campaignItemId, renumber } from "../campaigns.js";

test("an item's id is a name-based UUID of its campaign and idea", () => {
    const [campaign, idea] = [randomUUID(), randomUUID()];
    assert.match(campaignItemId(campaign, idea), /^[\da-f]{8}-[\da-f]{4}-5/);
    assert.equal(campaignItemId(campaign, idea), campaignItemId(campaign, idea));
    assert.notEqual(campaignItemId(campaign, idea), campaignItemId(idea, campaign));
});

test("renumbering writes the restated items and any other that is out of line", () => {
    const items = [1, 2, 2, 4, 9].map((priority, index) => ({ id: "abcde"[index], priority }));
    const written = (restated) =>
        renumber(items, restated).map(({ id, priority }) => id + priority);
    assert.deepEqual(written(), ["c3", "e5"]);
    assert.deepEqual(written(1), ["a1", "c3", "e5"]);
});
