import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { TABLE_NAMES, TABLES } from "../../domain/tables.js";
import { signUp } from "./support/client.js";
import { serverFor } from "./support/testServer.js";

// Few ids, shared by all tables, so that changes meet each other.
const id = fc.constantFrom(...[1, 2].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`));
const stamp = fc.integer({ min: 0, max: 50 }).map((time) => new Date(time).toISOString());
const text = fc.constantFrom("a", "A", "b", "\0é\uD800", "");
const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
    fc.constantFrom("\0", "__proto__", 2 ** 53, { toString: 1 }, { "\0": true }, [[]]),
    fc.constantFrom("0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"),
);
const mostly = (value) => fc.oneof({ arbitrary: value, weight: 60 }, junk);

const SAMPLES = [
    "#fff",
    "ad",
    "ready",
    1,
    true,
    "2027-03-10",
    "2027-03-10T09:00:00Z",
    "http://a.b",
];

function rightValue({ schema, switches, refersTo, limit }) {
    if (switches) return fc.dictionary(id, fc.boolean(), { maxKeys: 2 });
    if (refersTo) return id;
    const sample = SAMPLES.findLast((value) => schema?.safeParse(value).success);
    return limit ? text : fc.constant(sample);
}

function changeOf(table) {
    const fields = Object.entries(TABLES[table].fields);
    const valuesFrom = (value) =>
        Object.fromEntries(fields.map(([name, field]) => [name, mostly(value(field))]));
    const payload = { ...valuesFrom(rightValue), createdAt: mostly(stamp) };
    return fc.record({
        table: mostly(fc.constant(table)),
        recordId: mostly(id),
        op: mostly(
            fc.constantFrom("upsert", "upsert", "upsert", "upsert", "delete", "delete", "purge"),
        ),
        updatedAt: mostly(stamp),
        payload: mostly(fc.oneof(fc.record(payload), fc.record(payload, { requiredKeys: [] }))),
        was: mostly(
            fc.record(
                valuesFrom(() => text),
                { requiredKeys: [] },
            ),
        ),
    });
}

// A run keeps to ideas, versions and two more tables, so that its records get long histories.
const changeList = fc.subarray(TABLE_NAMES, { minLength: 2, maxLength: 2 }).chain((tables) => {
    const anyChange = fc.oneof(...[...tables, "ideas", "versions"].map(changeOf));
    return fc.array(mostly(anyChange), { minLength: 80, maxLength: 80 });
});

/** What devices would see, without what is random or differs between accounts. */
async function contentOf(client, cursor) {
    const { records } = await client.pull(cursor);
    const comparable = ({ table, record }) =>
        table === "conflicts"
            ? [record.recordId, record.field, record.text, Boolean(record.deletedAt)]
            : [table, record];
    return records.map((item) => JSON.stringify(comparable(item))).sort();
}

test("generated changes never fail a push, and merge alike together and one by one", async (t) => {
    const { url } = await serverFor(t, { now: () => 1000 });
    const outcomes = new Set();
    const property = fc.asyncProperty(changeList, async (generated) => {
        const changes = generated.map((sent) => (sent?.op ? { ...sent, id: randomUUID() } : sent));
        const [together, singly] = [await signUp(url), await signUp(url)];
        const { cursor } = await together.pull();
        const results = await together.push(...changes);
        for (const [index, sent] of changes.entries()) {
            assert.deepEqual(await singly.push(sent), [results[index]]);
            outcomes.add(results[index].error?.code ?? "applied");
        }
        assert.deepEqual(await contentOf(together, cursor), await contentOf(singly, cursor));
    });
    await fc.assert(property, { seed: 20270106, numRuns: 20, endOnFailure: true });
    assert.deepEqual([...outcomes].sort(), ["applied", "invalid", "not_deleted", "purged"]);
});

test("a body of any shape is answered without a server error", async (t) => {
    const { owner } = await serverFor(t);
    const body = fc.oneof(
        junk,
        fc.record({ changes: junk }),
        fc.record({ changes: fc.array(junk), cursor: junk }),
    );
    const property = fc.asyncProperty(body, async (sent) => {
        const json = { "content-type": "application/json" };
        const { status } = await owner.post("/sync/push", JSON.stringify(sent), json);
        assert.ok([200, 400, 409].includes(status), `${status}`);
    });
    await fc.assert(property, { seed: 20270106, numRuns: 200 });
});
