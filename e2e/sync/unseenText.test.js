import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, serverFor } from "../../backend/tests/support/testServer.js";
import { listDeleted } from "../../frontend/src/services/deleted/listDeleted.js";
import {
    dismissDeleteNotices,
    listDeleteNotices,
} from "../../frontend/src/services/deleted/notices.js";
import {
    deleteForever,
    deleteRecord,
    restoreRecord,
} from "../../frontend/src/services/ideas/deleted.js";
import { addPosts } from "../../frontend/src/services/posts/posts.js";
import { syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";
import { copiesOn, startWithScript } from "./texts.js";

const server = serverForTests();
const toldOf = async (device) => (await listDeleteNotices(device.workspace)).map(({ id }) => id);
const deletedOn = async (device) =>
    (await listDeleted(device.workspace, 20)).map(({ name }) => name);
async function purge({ workspace }, id) {
    await deleteRecord(workspace, "ideas", id);
    await deleteForever(workspace, "ideas", id);
}

const made = (table, field, others) => (device) =>
    device.create(table, { [field]: "Stale", ...others });
async function makePost(device, ideaId) {
    await addPosts(device.workspace, ideaId, ["Reels"]);
    return (await device.list("posts"))[0].id;
}

for (const [table, field, make, name] of [
    ["notes", "text", made("notes", "text"), "Fresh"],
    ["todos", "title", made("todos", "title"), "Fresh"],
    ["campaigns", "name", made("campaigns", "name", { color: "#000" }), "Fresh"],
    ["posts", "caption", makePost, "Lamp · Reels"],
]) {
    for (const first of ["edit", "delete"]) {
        test(`${table}: an edit and a later delete of the stale copy, the ${first} arriving first`, async () => {
            const { a, b, ideaId, write, inOrder } = await startWithScript(server.url);
            const id = await make(a, ideaId);
            await syncInTurn(a, b);
            await write(a, { [field]: "Fresh" }, table, id);
            await inOrder(() => deleteRecord(b.workspace, table, id));
            await syncInTurn(...(first === "edit" ? [a, b] : [b, a]));
            assert.deepEqual([await toldOf(a), await deletedOn(a)], [[id], [name]]);

            await restoreRecord(a.workspace, table, id);
            assert.deepEqual([await toldOf(a), await deletedOn(a)], [[], []]);
            await syncInTurn(a, b);
            assert.equal((await b.list(table))[0][field], "Fresh");
            assert.deepEqual(await toldOf(b), []);
        });
    }
}

test("a delete that saw everything tells nobody, and its purge is one", async () => {
    const { a, b, ideaId, versionId, write } = await startWithScript(server.url);
    await write(a, { hook: "From A" });
    await syncInTurn(a, b);
    await write(b, { body: "Not synced yet" });
    await deleteRecord(b.workspace, "ideas", ideaId);
    await syncInTurn(b, a);
    assert.deepEqual([await toldOf(a), await toldOf(b), await deletedOn(a)], [[], [], ["Lamp"]]);
    await deleteForever(b.workspace, "ideas", ideaId);
    await syncInTurn(b, a);
    assert.ok((await a.find("versions", versionId)).purged);
});

test("a writer who returns on day 29 is told once, and has 30 days from then", async (t) => {
    const { url, advance, services } = await serverFor(t);
    const { a, b, ideaId, versionId, write, inOrder } = await startWithScript(url);
    await write(a, { body: "Written offline" });
    await inOrder(() => deleteRecord(b.workspace, "ideas", ideaId));
    await b.sync();
    async function passDays(days) {
        advance(days * DAY);
        await services.housekeeping.run();
        await a.sync();
    }

    await passDays(29);
    assert.deepEqual(await toldOf(a), [ideaId]);
    const [{ keptUntil, deletedAt }] = await listDeleted(a.workspace, 1);
    assert.equal(Math.round((Date.parse(keptUntil) - Date.parse(deletedAt)) / DAY), 59);
    await dismissDeleteNotices(a.workspace);
    await passDays(29);
    assert.deepEqual(await toldOf(a), []);
    assert.equal((await a.find("versions", versionId)).body, "Written offline");
    await passDays(1);
    assert.ok((await a.find("versions", versionId)).purged);
});

for (const [what, writeUnseen] of Object.entries({
    "a new script": ({ a, ideaId }) =>
        a.create("versions", { ideaId, format: "ad", body: "Unseen" }),
    "an edit": ({ a, write }) => write(a, { body: "Unseen" }),
    async "an edit that is older than one of its own"({ a, b, write }) {
        await write(a, { body: "Unseen" });
        await write(b, { hook: "Later" });
        await b.sync();
    },
    async "a kept copy"({ a, b, write }) {
        await write(a, { body: "Unseen" });
        await write(b, { body: "Later" });
        await b.sync();
    },
})) {
    test(`a purge by a device that never saw ${what} is a plain delete, until it has`, async () => {
        const story = await startWithScript(server.url);
        const { a, b, ideaId, inOrder } = story;
        await inOrder(() => writeUnseen(story));
        await a.sync();
        await inOrder(() => purge(b, ideaId));
        await syncInTurn(b, a);
        for (const device of [a, b]) {
            assert.deepEqual([await toldOf(device), await deletedOn(device)], [[ideaId], ["Lamp"]]);
            const bodies = (await device.list("versions")).map(({ body }) => body);
            assert.ok([...bodies, ...(await copiesOn(device))].includes("Unseen"));
        }

        await deleteForever(b.workspace, "ideas", ideaId);
        await syncInTurn(b, a);
        assert.doesNotMatch(JSON.stringify(await a.contents()), /Unseen/);
    });
}

test("a purge that overtakes its device's own queued edit still purges", async () => {
    const { a, b, ideaId, versionId, write } = await startWithScript(server.url);
    await write(b, { body: "Held back, as over a quota" });
    await purge(b, ideaId);
    await b.read((db) => db.run("DELETE FROM changes WHERE kind = 'versions'"));
    await syncInTurn(b, a);
    assert.ok((await a.find("versions", versionId)).purged);
});
