import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { newScript } from "./workspace.js";

const FIELDS = ["hook", "body"];
const DEVICES = [0, 1, 2];

const actions = fc.array(
    fc.record({
        device: fc.constantFrom(...DEVICES),
        kind: fc.constantFrom(
            ...FIELDS,
            ...FIELDS,
            "delete version",
            "delete idea",
            "restore idea",
        ),
    }),
    { maxLength: 25, size: "max" },
);

const arrivalOrder = fc.array(fc.constantFrom(...DEVICES), { maxLength: 25, size: "max" });

/** What offline devices queue, given their users' actions in the order of time. */
function queuesOf(history) {
    const editors = DEVICES.map(() => ({ hook: "", body: "start" }));
    const queues = DEVICES.map(() => []);
    history.forEach(({ device, kind }, index) => {
        const stamp = index + 2;
        const was = editors[device][kind];
        editors[device][kind] = `text ${stamp}`;
        queues[device].push({ kind, stamp, was, text: editors[device][kind] });
    });
    return queues;
}

function sync(queues, order) {
    const w = newScript();
    const waiting = queues.map((queue) => [...queue]);
    const early = order.flatMap((device) => waiting[device].splice(0, 1));
    for (const { kind, stamp, was, text } of [...early, ...waiting.flat()]) {
        if (kind === "delete version") w.remove("versions", w.version, stamp);
        else if (kind === "delete idea") w.remove("ideas", w.idea, stamp);
        else if (kind === "restore idea") w.edit("ideas", w.idea, stamp, {});
        else w.edit("versions", w.version, stamp, { [kind]: text }, { [kind]: was });
    }
    const { hook, body, deletedAt } = w.get("versions", w.version);
    return {
        text: { hook, body },
        copies: w.copies(w.version),
        versionDeleted: Boolean(deletedAt),
        ideaDeleted: Boolean(w.get("ideas", w.idea).deletedAt),
    };
}

/** Each device's last text survives: the latest in the record, and the others as copies. */
function expected(queues) {
    const latest = (...kinds) =>
        Math.max(0, ...queues.flat().map(({ kind, stamp }) => (kinds.includes(kind) ? stamp : 0)));
    const text = { hook: "", body: "start" };
    const copies = [];
    for (const field of FIELDS) {
        for (const last of queues.map((queue) => queue.findLast(({ kind }) => kind === field))) {
            if (last?.stamp === latest(field)) text[field] = last.text;
            else if (last) copies.push(`${field}: ${last.text}`);
        }
    }
    return {
        text,
        copies: copies.sort(),
        versionDeleted: latest("delete version") > latest(...FIELDS),
        ideaDeleted: latest("delete idea") > latest(...FIELDS, "restore idea"),
    };
}

test("three offline devices get the same text, copies and deletions in any order of arrival", () => {
    fc.assert(
        fc.property(actions, arrivalOrder, (history, order) => {
            const queues = queuesOf(history);
            assert.deepEqual(sync(queues, order), expected(queues));
        }),
        { seed: 20270106, numRuns: 1000 },
    );
});

test("a lone device never conflicts with itself, however fast its clock and whatever it types", () => {
    const typing = fc.array(fc.constantFrom("", "a", "b", "start"), {
        minLength: 1,
        maxLength: 12,
    });
    fc.assert(
        fc.property(typing, fc.integer({ min: 2, max: 5000 }), (texts, firstStamp) => {
            const w = newScript();
            texts.forEach((text, index) =>
                w.type(firstStamp + index, texts[index - 1] ?? "start", text),
            );
            assert.equal(w.get("versions", w.version).body, texts.at(-1));
            assert.deepEqual(w.copies(w.version), []);
        }),
        { seed: 20270106, numRuns: 300 },
    );
});
