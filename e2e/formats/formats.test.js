import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { expect } from "@playwright/test";
import { startServer } from "../../backend/app/server.js";
import { updateSearchIndex } from "../../frontend/src/services/search/searchIndex.js";
import { findCards } from "../../frontend/src/services/ideas/cards.js";
import { startDevice } from "../sync/device.js";
import { connectToSqlite } from "../sync/sqliteConnection.js";
import { readDevice, readServer } from "./contents.js";

// Each folder was written by a release and never changes. Later releases may add fields.
const FORMATS = ["1", "2", "3"];

for (const format of FORMATS) {
    test(`a device and a server stored in format ${format} open whole, and sync`, async (t) => {
        const folder = await mkdtemp(join(tmpdir(), "planner-format-"));
        await cp(join(import.meta.dirname, format), folder, { recursive: true });
        const expected = JSON.parse(await readFile(join(folder, "expected.json"), "utf8"));
        // The tag is a digest of the reply, so it changes whenever the reply gains a field.
        delete expected.server.assigned.tag;
        // The day after, so that the deleted idea is not yet due to be purged.
        const now = () => expected.writtenAt + 86_400_000;
        const server = await startServer({ port: 0, dataDir: join(folder, "server"), now });
        const connection = connectToSqlite(join(folder, "device.db"));
        t.after(async () => {
            await connection.closeAsync();
            await server.close();
            await rm(folder, { recursive: true });
        });

        const device = await startDevice(server.url, expected.signIn, connection);
        expect(await readDevice(device)).toMatchObject(expected.device);
        expect(await readServer(server.url, expected)).toMatchObject(expected.server);
        await updateSearchIndex(device.workspace);
        assert.equal((await findCards(device.workspace, { search: "灯光 queued" }, 10)).length, 1);

        await device.sync();
        const onServer = JSON.stringify((await readServer(server.url, expected)).records);
        assert.match(onServer, /"body":"Queued".*"title":"Not synced yet"/);
    });
}
