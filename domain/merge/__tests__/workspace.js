import { randomUUID } from "node:crypto";
import { readChange } from "../change.js";
import { toInstant } from "../entries.js";
import { mergeChange } from "../mergeChange.js";
import { WorkingSet } from "../WorkingSet.js";

export const NOW = 1000;

/** A working set that holds everything, with stamps written as small numbers. */
export function newWorkspace() {
    const set = new WorkingSet();
    function send(op, table, recordId, stamp, payload, was) {
        const updatedAt = toInstant(stamp);
        const change = readChange({
            id: randomUUID(),
            op,
            table,
            recordId,
            updatedAt,
            payload,
            was,
        });
        if (change.error) throw change.error;
        mergeChange(set, change, { now: NOW, newId: randomUUID });
        return recordId;
    }
    const get = (table, id) => set.get(table, id).record;
    return {
        set,
        get,
        add: (table, stamp, payload) => send("upsert", table, randomUUID(), stamp, payload),
        edit: (...change) => send("upsert", ...change),
        remove: (...change) => send("delete", ...change),
        purge: (...change) => send("purge", ...change),
        updatedAt: (table, id) => Date.parse(get(table, id).updatedAt),
        /** The live kept copies of a record, as sorted "field: text". */
        copies: (id) =>
            set
                .childrenOf(id, "conflicts")
                .filter(({ record }) => !record.deletedAt)
                .map(({ record }) => `${record.field}: ${record.text}`)
                .sort(),
    };
}

/** A workspace with one idea and one version of it, both written at time 1. */
export function newScript() {
    const workspace = newWorkspace();
    const idea = workspace.add("ideas", 1, { title: "Lighting" });
    const version = workspace.add("versions", 1, { ideaId: idea, format: "ad", body: "start" });
    const type = (stamp, was, body) =>
        workspace.edit("versions", version, stamp, { body }, { body: was });
    return { ...workspace, idea, version, type };
}

/** Runs two steps in each order, each time on a new script, and checks the outcome. */
export function inBothOrders(first, second, check) {
    for (const steps of [
        [first, second],
        [second, first],
    ]) {
        const script = newScript();
        for (const step of steps) step(script);
        check(script);
    }
}
