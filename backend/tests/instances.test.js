import assert from "node:assert/strict";
import { test } from "node:test";
import { change, clientOf, create, signUp } from "./support/client.js";
import { installationFor } from "./support/installation.js";

async function startTogether(t, count) {
    const { serve } = await installationFor(t);
    const servers = await Promise.all(Array.from({ length: count }, () => serve()));
    return servers.map(({ url }) => url);
}

test("instances that start together on an empty database share accounts and files", async (t) => {
    const urls = await startTogether(t, 4);
    const owner = await signUp(urls[0]);
    const id = await owner.addFile("shared");
    for (const url of urls) {
        assert.equal(`${(await clientOf(url, owner.token).get(`/files/${id}`)).body}`, "shared");
    }
});

test("a live reader misses nothing from eight writers on two instances", async (t) => {
    const urls = await startTogether(t, 2);
    const { token } = await signUp(urls[0]);
    const clients = urls.map((url) => clientOf(url, token));
    const written = new Map();

    async function write(writer) {
        let previous = [];
        for (let round = 0; round < 25; round++) {
            // Pushes of different sizes overtake each other.
            const added = Array.from({ length: 1 + writer * 3 }, () =>
                create("todos", { title: "a" }),
            );
            const done = previous.map(({ recordId }) =>
                change("upsert", "todos", recordId, { done: true }),
            );
            const changes = [...added, ...done.slice(1)];
            await clients[writer % 2].apply(...changes);
            for (const { recordId, payload } of changes)
                written.set(recordId, Boolean(payload.done));
            previous = added;
        }
    }

    let { cursor } = await clients[0].pull();
    let writing = true;
    const writers = Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(
        () => (writing = false),
    );
    const seen = new Map();
    for (let turn = 0, last = false; !last; turn++) {
        last = !writing;
        const pulled = await clients[turn % 2].pull(cursor);
        for (const { record } of pulled.records) seen.set(record.id, record.done);
        cursor = pulled.cursor;
    }
    await writers;
    assert.deepEqual(seen, written);
});

test("the sign-in limit holds across instances", async (t) => {
    const urls = await startTogether(t, 2);
    const guess = { email: "owner@example.com", password: "wrong guess" };
    const replies = await Promise.all(
        Array.from({ length: 16 }, (_, index) =>
            clientOf(urls[index % 2]).post("/auth/login", guess),
        ),
    );
    const count = (wanted) => replies.filter(({ status }) => status === wanted).length;
    assert.deepEqual([count(401), count(429)], [10, 6]);
});
