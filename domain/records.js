import { TABLE_NAMES, TABLES } from "./tables.js";

/** Input that breaks a rule. `field` says where to show the message. */
export class RuleError extends Error {
    constructor(code, message, field) {
        super(message);
        this.name = "RuleError";
        this.code = code;
        this.field = field;
    }
}

/** The message for a wrong value, or undefined for a right one. */
export const fieldError = (table, name, value) =>
    TABLES[table].fields[name].schema.safeParse(value).error?.issues[0].message;

/** The cleaned fields of a payload that a device may set. Throws a RuleError for a wrong one. */
export function checkPayload(table, payload, { creating }) {
    const { fields, noun } = TABLES[table];
    const checked = {};
    for (const [name, field] of Object.entries(fields)) {
        if (field.serverOwned || (field.fixed && !creating)) continue;
        if (payload[name] !== undefined) {
            const { data, error } = field.schema.safeParse(payload[name]);
            if (error) throw new RuleError("invalid", error.issues[0].message, name);
            checked[name] = data;
        } else if (creating && !("initial" in field)) {
            throw new RuleError("invalid", `A new ${noun} needs its ${name}.`, name);
        }
    }
    return checked;
}

export function blankRecord(table, id, createdAt) {
    const record = { id, createdAt, updatedAt: createdAt, deletedAt: null };
    for (const [name, field] of Object.entries(TABLES[table].fields)) record[name] = field.initial;
    return record;
}

const initialsByTable = Object.fromEntries(
    TABLE_NAMES.map((table) => [
        table,
        Object.entries(TABLES[table].fields).filter(([, field]) => "initial" in field),
    ]),
);

/** Fills in, in place, the fields that were declared after the record was stored. */
export function withInitials(table, record) {
    if (!record || record.purged) return record;
    for (const [name, { initial }] of initialsByTable[table]) {
        if (record[name] === undefined) record[name] = initial;
    }
    return record;
}

function flipSwitches(ids, switches) {
    const switchedOn = Object.keys(switches).filter((id) => switches[id]);
    return [...new Set([...ids, ...switchedOn])].filter((id) => switches[id] !== false);
}

/** A copy of the record with the fields of a checked payload set, by a change made `at`. */
export function withPayload(table, record, payload, at) {
    const changed = { ...record, ...payload };
    for (const name of Object.keys(payload)) {
        const { switches, stampedIn } = TABLES[table].fields[name] ?? {};
        if (switches) changed[name] = flipSwitches(record[name], payload[name]);
        if (stampedIn && at) changed[stampedIn] = at;
    }
    return changed;
}

/** What is left of a purged record: enough to tell a device that it is gone. */
export const tombstone = ({ id, createdAt, updatedAt, deletedAt }) => ({
    id,
    createdAt,
    updatedAt,
    deletedAt,
    purged: true,
});

/** Whether a payload adds anew a record whose id is derived, and so may be a tombstone's. */
export const addsAgain = (table, payload) =>
    Boolean(TABLES[table].derivedId) &&
    Object.entries(TABLES[table].fields).every(([name, { fixed }]) => !fixed || payload?.[name]);

/** Only a change of priority, which a drag makes for every item, leaves a deleted record deleted. */
export function canRevive(table, payload) {
    const names = Object.keys(payload);
    return !TABLES[table].staysDeleted && !(names.length === 1 && names[0] === "priority");
}
