import assert from "node:assert/strict";
import { test } from "node:test";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { readFiles } from "../../frontend/src/services/importing/readers/index.js";
import { readSummary } from "../../frontend/src/services/importing/receipt.js";
import { runImport } from "../../frontend/src/services/importing/runImport.js";
import { undoImport } from "../../frontend/src/services/importing/undoImport.js";
import { syncInTurn } from "../sync/device.js";
import { serverForTests } from "../sync/server.js";
import { CALENDAR } from "./samples.js";
import { file, importFiles, newDevice, planFor } from "./support.js";

const server = serverForTests();

const calendar = [file("plan.csv", CALENDAR)];
const rowsOf = (count) => [
    file(
        "many.csv",
        `Title,Script,Tags\n${Array.from({ length: count }, (_, n) => `Idea ${n},Script ${n},Batch`).join("\n")}`,
    ),
];
const titles = async (device) =>
    (await device.list("ideas", { orderBy: "createdAt DESC" })).map(({ title }) => title);
const names = async (device, table) => (await device.list(table)).map(({ name }) => name).sort();

test("an import made offline syncs like any edit, in the file's order", async () => {
    const device = await newDevice(server.url);
    const other = await newDevice(server.url, device.signIn);
    device.offline = true;
    await importFiles(device, calendar);
    device.offline = false;
    await syncInTurn(device, other);
    assert.deepEqual(await titles(other), ["Why coffee tastes sour", "Kettle review", "Desk tour"]);
    assert.deepEqual(await other.contents(), await device.contents());
    assert.equal((await other.list("posts")).length, 3);
    assert.deepEqual(await device.read(rejections.list), []);
});

test("the same file adds nothing again, on any device, while rows that share a title all arrive", async () => {
    const device = await newDevice(server.url);
    const other = await newDevice(server.url, device.signIn);
    const rows = "Title,Date,Tags\nVlog,2027-03-10,New\nVlog,2027-03-17,\nVlog,2027-03-17,\n";
    await importFiles(device, [file("a.csv", rows)]);
    await importFiles(other, [file("renamed.csv", rows.replaceAll(",", ";"))]);
    await syncInTurn(device, other);
    assert.deepEqual(await titles(device), ["Vlog", "Vlog", "Vlog"]);
    assert.equal((await device.list("statuses")).length, 5);

    const [{ id }] = await device.list("ideas");
    await device.update("ideas", id, { title: "Edited" });
    const plan = await importFiles(device, [file("a.csv", `${rows}Mic,,\n`)]);
    assert.deepEqual([plan.already, plan.counts.ideas], [3, 1]);
    assert.deepEqual((await titles(device)).sort(), ["Edited", "Mic", "Vlog", "Vlog"]);
});

test("a script that differs only in a word far down is not taken for the same", async () => {
    const device = await newDevice(server.url);
    const script = (code) => [file("Kettle.txt", `${"It boils. ".repeat(500)}Use code ${code}.`)];
    await importFiles(device, script("BREW15"));
    const plan = await importFiles(device, script("BREW20"));
    assert.deepEqual([plan.already, plan.counts.ideas], [0, 1]);
});

for (const synced of [false, true]) {
    test(`Undo ${synced ? "after" : "before"} a sync leaves nothing, and the file can come again`, async () => {
        const device = await newDevice(server.url);
        await device.create("ideas", { title: "Mine" });
        const statuses = await names(device, "statuses");
        await importFiles(device, calendar);
        if (synced) await device.sync();
        await device.restart();
        assert.deepEqual(await undoImport(device.workspace), { binned: 0, kept: 0 });
        await device.sync();

        const { ideas, versions, posts } = await device.contents();
        const left = [...ideas, ...versions, ...posts].filter(({ purged }) => !purged);
        assert.deepEqual(
            left.map(({ title }) => title),
            ["Mine"],
        );
        assert.deepEqual(await names(device, "statuses"), statuses);
        assert.deepEqual(await names(device, "categories"), ["General"]);
        assert.equal(await device.read(readSummary), null);

        await importFiles(device, calendar);
        await device.sync();
        assert.equal((await titles(device)).length, 4);
        assert.deepEqual(await names(device, "categories"), ["General", "Reviews", "Tutorials"]);
        assert.deepEqual(await device.read(rejections.list), []);
    });
}

test("Undo loses no work done since the import", async () => {
    const device = await newDevice(server.url);
    const { labels } = await importFiles(device, calendar);
    device.clockError = 1000;
    const [version] = await device.list("versions");
    await device.update("versions", version.id, { body: "Rewritten" });
    await device.create("ideas", { title: "Mine", categoryId: labels[1].id });
    assert.deepEqual(await undoImport(device.workspace), { binned: 1, kept: 1 });
    await device.sync();
    assert.deepEqual(await titles(device), ["Mine"]);
    assert.deepEqual(await names(device, "categories"), ["General", "Reviews"]);
    assert.equal((await device.find("versions", version.id)).body, "Rewritten");
});

test("a cancelled import stops between ideas, and importing again brings the rest", async () => {
    const device = await newDevice(server.url);
    const stopper = new AbortController();
    await importFiles(
        device,
        rowsOf(100),
        {},
        { signal: stopper.signal, onProgress: () => stopper.abort() },
    );
    const stopped = await device.read(readSummary);
    assert.deepEqual([stopped.finished, stopped.ideas], [false, 25]);

    const shares = [];
    await importFiles(device, rowsOf(100), {}, { onProgress: (share) => shares.push(share) });
    const resumed = await device.read(readSummary);
    assert.deepEqual([resumed.finished, resumed.ideas, shares.at(-1)], [true, 100, 1]);
    await undoImport(device.workspace);
    assert.deepEqual(await titles(device), []);
    assert.equal((await device.list("statuses")).length, 4);
});

test("a failure between an idea and its script leaves no half of an idea", async () => {
    const device = await newDevice(server.url);
    const plan = await planFor(device, await readFiles(rowsOf(100)));
    await device.connection.execAsync(`CREATE TRIGGER full BEFORE INSERT ON versions
        WHEN NEW.data LIKE '%Script 40%' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
    await assert.rejects(runImport(device, plan), /storage is full/);
    await device.restart();
    const counts = [(await titles(device)).length, (await device.list("versions")).length];
    assert.deepEqual(counts, [25, 25]);
    assert.equal((await device.read(readSummary)).finished, false);
});
