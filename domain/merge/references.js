import { RuleError } from "../records.js";
import { referenceFields, typedChildTables } from "../relations.js";
import { TABLE_NAMES, TABLES } from "../tables.js";
import { purge } from "./deletion.js";

export const purgedError = (table) =>
    new RuleError("purged", `This ${TABLES[table].noun} was deleted forever.`);

/** The [table, id] pairs that a payload points at. The payload need not be valid. */
export function referencesIn(table, payload) {
    return referenceFields(table).flatMap(([name, field]) => {
        const ids = field.switches ? Object.keys(Object(payload[name])) : [payload[name]];
        return ids.filter(Boolean).map((id) => [field.refersTo, id]);
    });
}

/** Throws unless the records that a new one cannot exist without are there. */
export function requireOwners(set, table, fields) {
    for (const [name, field] of referenceFields(table)) {
        if (!field.fixed) continue;
        const owner = set.get(field.refersTo, fields[name]);
        if (owner?.record.purged) throw purgedError(field.refersTo);
        if (!owner) {
            const missing = TABLES[field.refersTo].noun;
            const message = `The ${missing} of this ${TABLES[table].noun} does not exist.`;
            throw new RuleError("invalid", message, name);
        }
    }
}

/** Clears the entry's references to deleted records, or just to those of `ids`. Stamps stay. */
export function dropDeadReferences(set, entry, ids) {
    for (const [name, field] of referenceFields(entry.table)) {
        const value = entry.record[name];
        if (!value || !TABLES[field.refersTo].unlinksWhenDeleted) continue;
        const isDead = (id) =>
            (!ids || ids.includes(id)) && set.get(field.refersTo, id)?.record.deletedAt;
        if (!(field.switches ? value.some(isDead) : isDead(value))) continue;
        entry.record[name] = field.switches ? value.filter((id) => !isDead(id)) : null;
        set.touch(entry);
    }
}

function purgeWithOwners(set, entry) {
    for (const [name, field] of referenceFields(entry.table)) {
        const owner = field.fixed && set.get(field.refersTo, entry.record[name]);
        if (owner?.record?.purged) purge(set, entry, owner.record.deletedAt);
    }
}

function sweepsOf(table) {
    const targets = (isSwept) =>
        referenceFields(table)
            .filter(([name, field]) => isSwept(field, name))
            .map(([, field]) => field.refersTo);
    // The merge itself sees to what passes between a record and its parent.
    const unlinked = targets(
        ({ fixed, refersTo }) =>
            !fixed &&
            TABLES[refersTo].unlinksWhenDeleted &&
            !typedChildTables(table).includes(refersTo),
    );
    const owners = targets(({ fixed }, name) => fixed && name !== TABLES[table].parent);
    return [
        unlinked.length > 0 && {
            isCause: (cause) => cause.record.deletedAt && unlinked.includes(cause.table),
            table,
            apply: dropDeadReferences,
        },
        owners.length > 0 && {
            isCause: (cause) => cause.record.purged && owners.includes(cause.table),
            table,
            apply: purgeWithOwners,
        },
    ].filter(Boolean);
}

/**
 * A deleted label or a purged campaign affects any number of records, too many for one working set.
 * The caller goes through `table` page by page, and calls `apply` with a set that holds the causes.
 */
export const SWEEPS = TABLE_NAMES.flatMap(sweepsOf);
