import { RuleError } from "../records.js";
import { TABLE_NAMES, TABLES } from "../tables.js";
import { purge } from "./deletion.js";

const referencesByTable = Object.fromEntries(
    TABLE_NAMES.map((table) => [
        table,
        Object.entries(TABLES[table].fields).filter(([, field]) => field.refersTo),
    ]),
);

// A deleted idea can come back, so a file keeps its link to one.
const CLEARED_WHEN_DELETED = ["categories", "statuses", "versions"];

export const purgedError = (table) =>
    new RuleError("purged", `This ${TABLES[table].noun} was deleted forever.`);

/** The [table, id] pairs that a payload points at. The payload need not be valid. */
export function referencesIn(table, payload) {
    return referencesByTable[table].flatMap(([name, field]) => {
        const ids = field.switches ? Object.keys(Object(payload[name])) : [payload[name]];
        return ids.filter(Boolean).map((id) => [field.refersTo, id]);
    });
}

/** Throws unless the records that a new one cannot exist without are there. */
export function requireOwners(set, table, fields) {
    for (const [name, field] of referencesByTable[table]) {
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

/** Clears the entry's references to deleted records, leaving its stamps alone. */
export function dropDeadReferences(set, entry) {
    for (const [name, field] of referencesByTable[entry.table]) {
        const value = entry.record[name];
        if (!value || !CLEARED_WHEN_DELETED.includes(field.refersTo)) continue;
        const isDead = (id) => Boolean(set.get(field.refersTo, id)?.record.deletedAt);
        if (!(field.switches ? value.some(isDead) : isDead(value))) continue;
        entry.record[name] = field.switches ? value.filter((id) => !isDead(id)) : null;
        set.touch(entry);
    }
}

function purgeWithCampaign(set, item) {
    const campaign = set.get("campaigns", item.record.campaignId);
    if (campaign) purge(set, item, campaign.record.deletedAt);
}

/**
 * A deleted label or a purged campaign affects any number of records, too many for one working set.
 * The caller goes through `table` page by page, and calls `apply` with a set that holds the causes.
 */
export const SWEEPS = [
    {
        isCause: ({ table, record }) =>
            record.deletedAt && ["categories", "statuses"].includes(table),
        table: "ideas",
        apply: dropDeadReferences,
    },
    {
        isCause: ({ table, record }) => record.purged && table === "campaigns",
        table: "campaignItems",
        apply: purgeWithCampaign,
    },
];
