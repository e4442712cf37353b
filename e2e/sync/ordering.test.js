import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { change, signUp } from "../../backend/tests/support/client.js";
import { findCards } from "../../frontend/src/services/ideas/cards.js";
import { findNotes } from "../../frontend/src/services/notes/notes.js";
import { listCompletedTodos, listOpenTodos } from "../../frontend/src/services/todos/todos.js";
import { startDevice } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

const INSTANT = "2026-03-10T09:00:00.000Z";
const COUNT = 8;

const ideasBy = (sort) => ({
    table: "ideas",
    fields: { title: "Lamp" },
    list: (device, limit) => findCards(device, { sort }, limit),
});

const LISTS = {
    "the newest ideas": ideasBy("newest"),
    "ideas by next date": ideasBy("nextDate"),
    "published ideas": ideasBy("published"),
    "the last edited ideas": ideasBy("edited"),
    notes: {
        table: "notes",
        fields: { text: "Sunrise" },
        list: (device, limit) => findNotes(device, "", limit),
    },
    "open to-dos": { table: "todos", fields: { title: "Charge" }, list: listOpenTodos },
    "completed to-dos": {
        table: "todos",
        fields: { title: "Charge", done: true },
        list: listCompletedTodos,
    },
};

for (const [name, { table, fields, list }] of Object.entries(LISTS)) {
    test(`with equal times, ${name} have one order however they arrived`, async () => {
        const owner = await signUp(server.url);
        const ids = Array.from({ length: COUNT }, () => randomUUID());
        const payload = { ...fields, createdAt: INSTANT };
        await owner.apply(
            ...ids.map((id) => change("upsert", table, id, payload, { updatedAt: INSTANT })),
        );
        const device = await startDevice(server.url, owner);
        await device.sync();
        const listed = (await list(device, COUNT)).map(({ id }) => id);
        assert.deepEqual(listed, ids.toSorted().reverse());
    });
}
