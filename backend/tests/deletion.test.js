import assert from "node:assert/strict";
import { test } from "node:test";
import { change, create } from "./support/client.js";
import { DAY, serverFor } from "./support/testServer.js";

const color = "#FF0000";
const FUTURE = { updatedAt: "2999-01-01T00:00:00.000Z" };

/** An idea in a campaign, with a version, and a kept copy of each. Every text says "secret". */
async function addIdea(owner) {
    const idea = create("ideas", { title: "secret title" });
    const ideaId = idea.recordId;
    const version = create("versions", { ideaId, format: "ad", body: "secret body" });
    const campaign = create("campaigns", { name: "Spring", color });
    const item = create("campaignItems", { campaignId: campaign.recordId, ideaId, priority: 1 });
    await owner.apply(
        ...[idea, version, campaign, item],
        change("upsert", "ideas", ideaId, { title: "secret 2" }),
        change("upsert", "versions", version.recordId, { body: "secret 3" }),
    );
    return { ideaId, versionId: version.recordId, campaignId: campaign.recordId };
}

async function purgedTables(owner) {
    const { records } = await owner.pull();
    return records
        .filter(({ record }) => record.purged)
        .map(({ table }) => table)
        .sort();
}

const WHOLE_IDEA = ["campaignItems", "conflicts", "conflicts", "ideas", "versions"];

test("deleting labels clears them from every idea, and from late edits, without new stamps", async (t) => {
    const { owner } = await serverFor(t);
    const [kept] = await owner.all("statuses");
    const [category, ...statuses] = ["categories", "statuses", "statuses"].map((table, index) =>
        create(table, { name: `Label ${index}`, color }),
    );
    const statusIds = {
        [kept.id]: true,
        [statuses[0].recordId]: true,
        [statuses[1].recordId]: true,
    };
    const labelled = () =>
        create("ideas", { title: "a", categoryId: category.recordId, statusIds });
    const ideas = Array.from({ length: 601 }, labelled);
    await owner.apply(category, ...statuses, ...ideas.slice(1));
    await owner.apply(change("delete", "categories", category.recordId));
    await owner.apply(...statuses.map(({ recordId }) => change("delete", "statuses", recordId)));
    await owner.apply(ideas[0]);

    const pulled = new Map((await owner.all("ideas")).map((idea) => [idea.id, idea]));
    for (const { recordId, updatedAt } of ideas) {
        const idea = pulled.get(recordId);
        assert.deepEqual(
            [idea.categoryId, idea.statusIds, idea.updatedAt],
            [null, [kept.id], updatedAt],
        );
    }
});

test("a purge leaves only tombstones, and later writes are rejected as purged", async (t) => {
    const { owner } = await serverFor(t);
    const { ideaId, versionId } = await addIdea(owner);
    await owner.apply(change("delete", "ideas", ideaId));
    await owner.apply(change("purge", "ideas", ideaId));

    assert.deepEqual(await purgedTables(owner), WHOLE_IDEA);
    assert.doesNotMatch(JSON.stringify(await owner.pull()), /secret/);
    const version = await owner.find("versions", versionId);
    assert.deepEqual(Object.keys(version), ["id", "createdAt", "updatedAt", "deletedAt", "purged"]);
    assert.ok(version.deletedAt && version.updatedAt >= version.deletedAt);

    const results = await owner.push(
        change("upsert", "ideas", ideaId, {}),
        change("upsert", "versions", versionId, { body: "late" }),
        create("versions", { ideaId, format: "ad" }),
    );
    assert.deepEqual(
        results.map(({ error }) => error.code),
        ["purged", "purged", "purged"],
    );
});

test("a purged campaign takes its items, and leaves their ideas", async (t) => {
    const { owner } = await serverFor(t);
    const { campaignId } = await addIdea(owner);
    await addIdea(owner);
    await owner.apply(
        change("delete", "campaigns", campaignId),
        change("purge", "campaigns", campaignId),
    );
    assert.deepEqual(await purgedTables(owner), ["campaignItems", "campaigns"]);
});

test("a delete is purged 30 days after it arrived, unless it was undone", async (t) => {
    const { owner, services, advance } = await serverFor(t);
    const [gone, restored] = [await addIdea(owner), await addIdea(owner)];
    const deletes = [gone, restored].map(({ ideaId }) => change("delete", "ideas", ideaId));
    advance(20 * DAY);
    await owner.apply(...deletes);

    advance(29 * DAY);
    await services.housekeeping.run();
    assert.deepEqual(await purgedTables(owner), []);
    await owner.apply(change("upsert", "versions", restored.versionId, { hook: "Back" }, FUTURE));

    advance(DAY);
    await Promise.all([services.housekeeping.run(), services.housekeeping.run()]);
    assert.deepEqual(await purgedTables(owner), WHOLE_IDEA);
    assert.equal((await owner.find("ideas", restored.ideaId)).deletedAt, null);
});
