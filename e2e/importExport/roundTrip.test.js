import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { FORMATS } from "../../domain/formats.js";
import { fieldError } from "../../domain/records.js";
import { STAGES } from "../../domain/stages.js";
import { TABLE_NAMES, TABLES } from "../../domain/tables.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { undoImport } from "../../frontend/src/services/importing/undoImport.js";
import { serverForTests } from "../sync/server.js";
import { exportOf, file, importFiles, newDevice, planFor } from "./support.js";
import { readFiles } from "../../frontend/src/services/importing/readers/index.js";

const server = serverForTests();

// Records are made from the declarations, so a table or field that is added joins this test.
const WRITABLE = TABLE_NAMES.filter((table) => !TABLES[table].deleteOnly);
const AWKWARD = [
    "=1+1",
    "../a/b: c?",
    "CON",
    "Favourite",
    "recorded",
    "General",
    '"a",\r\nb',
    " x ",
];
const TYPICAL = [
    ...[true, false, 1, 2, 7, "#12AB34", "#fff", "2027-03-10", "2026-12-31"],
    ...["2027-03-10T09:30:00.000Z", "https://example.com/?a=1", ...STAGES, ...Object.keys(FORMATS)],
];

function valuesOf(table, name, field) {
    if (field.refersTo) return fc.array(fc.nat(), { minLength: 1, maxLength: 3 });
    const anyText = fc.oneof(
        fc.constantFrom(...AWKWARD),
        fc.string({ unit: "grapheme", maxLength: 8 }),
    );
    const allowed = (value) => !fieldError(table, name, value);
    return field.limit
        ? anyText.filter(allowed)
        : fc.constantFrom(...[null, ...TYPICAL].filter(allowed));
}

function stepsOn(table) {
    const fields = Object.entries(TABLES[table].fields).filter(([, field]) => !field.serverOwned);
    return fc.record({
        table: fc.constant(table),
        action: fc.constantFrom("create", "create", "create", "update", "update", "delete"),
        target: fc.nat(),
        values: fc.record(
            Object.fromEntries(fields.map(([name, field]) => [name, valuesOf(table, name, field)])),
        ),
    });
}

async function apply(device, { table, action, target, values }) {
    const payload = { ...values, ...(table === "files" && { sizeBytes: 3 }) };
    for (const [name, { refersTo, switches }] of Object.entries(TABLES[table].fields)) {
        if (!refersTo) continue;
        const options = await device.list(refersTo, { orderBy: "createdAt, data ->> 'name'" });
        const ids =
            options.length > 0 ? values[name].map((n) => options[n % options.length].id) : [];
        payload[name] = switches
            ? Object.fromEntries(ids.map((id) => [id, true]))
            : (ids[0] ?? null);
    }
    const records = await device.list(table, { orderBy: "createdAt, data ->> 'name'" });
    const record = records[target % records.length];
    if (action === "delete") return record && !record.builtIn && device.remove(table, record.id);
    if (action === "update" && record && !TABLES[table].derivedId)
        return device.update(table, record.id, payload);
    const id = TABLES[table].derivedId?.(payload) ?? device.newId();
    await device.write([{ table, id, payload }]);
    if (table === "files") await device.keepFile(id, Uint8Array.of(target % 256, 0, 255), () => {});
}

/** The live records with each id replaced by what it stands for, so that two accounts compare. */
async function meaningOf(device) {
    const contents = await device.contents();
    const live = new Map();
    for (const table of WRITABLE) {
        const owners = Object.entries(TABLES[table].fields).filter(
            ([, f]) => f.fixed && f.refersTo,
        );
        for (const record of contents[table]) {
            if (!record.deletedAt && owners.every(([name]) => live.has(record[name])))
                live.set(record.id, { table, record });
        }
    }
    function describe(id, depth) {
        if (!live.has(id)) return null;
        const { table, record } = live.get(id);
        const isStarter = record.builtIn || record.builtInKey;
        const fields = Object.entries(TABLES[table].fields).map(([name, field]) => {
            if (field.serverOwned) return name.startsWith("builtIn") ? record[name] : null;
            if (!field.refersTo) return record[name];
            const ids = depth > 0 ? [record[name]].flat() : [];
            return ids
                .map((other) => describe(other, depth - 1))
                .filter(Boolean)
                .sort();
        });
        return JSON.stringify([
            table,
            isStarter || record.createdAt,
            [...(device.bytes.get(id) ?? [])],
            fields,
        ]);
    }
    return [...live.keys()].map((id) => describe(id, 1)).sort();
}

test("export, then import into an empty account, gives the same workspace", async () => {
    const steps = fc.array(fc.oneof(...WRITABLE.map(stepsOn)), {
        minLength: 20,
        maxLength: 70,
        size: "max",
    });
    const property = fc.asyncProperty(steps, fc.boolean(), async (edits, syncFirst) => {
        const [source, target] = [await newDevice(server.url), await newDevice(server.url)];
        for (const edit of edits) {
            // A taken name, or a missing idea, is refused as it would be on a screen.
            await apply(source, edit).catch((error) => assert.equal(error.name, "RuleError"));
        }
        if (syncFirst) await source.sync();
        const empty = await meaningOf(target);
        const zip = [file("export.zip", await exportOf(source))];

        await importFiles(target, zip);
        assert.deepEqual(await meaningOf(target), await meaningOf(source));
        await target.sync();
        assert.deepEqual(await target.read(rejections.list), []);
        assert.deepEqual(await meaningOf(target), await meaningOf(source));

        for (const device of [source, target]) {
            const { units, preparations } = await planFor(device, await readFiles(zip));
            assert.deepEqual([units, preparations.flat()], [[], []]);
        }
        await undoImport(target.workspace);
        await target.sync();
        assert.deepEqual(await meaningOf(target), empty);
    });
    await fc.assert(property, {
        seed: Number(process.env.SEED ?? 1),
        numRuns: Number(process.env.RUNS ?? 12),
        endOnFailure: true,
    });
});
