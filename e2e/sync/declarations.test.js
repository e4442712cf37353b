import assert from "node:assert/strict";
import { test } from "node:test";
import { TABLE_NAMES, TABLES } from "../../domain/tables.js";
import { startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

test("the device has a table for each declared one, with a column for its parent", async () => {
    const [device] = (await startDevices(server.url, 1)).devices;
    for (const table of TABLE_NAMES) {
        const columns = await device.read((db) =>
            db.all("SELECT name FROM pragma_table_info(?)", [table]),
        );
        const needed = TABLES[table].parent ?? "id";
        assert.ok(
            columns.some(({ name }) => name === needed),
            `${table}.${needed}`,
        );
    }
});

test("a record stored before a field was declared reads and merges with its initial value", async () => {
    const { devices, ideaId } = await startDevices(server.url, 2);
    const [a, b] = devices;
    const { db } = server.app.services;
    const stored = db.selectFrom("records").select("json").where("id", "=", ideaId);
    const { description, statusIds, ...older } = JSON.parse((await stored.executeTakeFirst()).json);
    const json = JSON.stringify(older);
    await db.updateTable("records").set({ json }).where("id", "=", ideaId).execute();
    await a.transact((sql) => sql.run("UPDATE ideas SET data = ?", [json]));

    assert.deepEqual(await a.find("ideas", ideaId), { ...older, description, statusIds });
    const [status] = await a.list("statuses");
    await a.update("ideas", ideaId, { description: "New", statusIds: { [status.id]: true } });
    await syncInTurn(a, b);
    const idea = await b.find("ideas", ideaId);
    assert.deepEqual([idea.description, idea.statusIds], ["New", [status.id]]);
    assert.deepEqual(await b.list("conflicts"), []);
});
