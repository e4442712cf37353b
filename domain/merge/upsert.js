import { instantSchema } from "../fields.js";
import {
    addsAgain,
    blankRecord,
    canRevive,
    checkPayload,
    RuleError,
    withPayload,
} from "../records.js";
import { editedParent, referenceFields } from "../relations.js";
import { TABLES } from "../tables.js";
import { cutText, formatCount } from "../text.js";
import { reviveIfOlder } from "./deletion.js";
import { newEntry, raiseUpdatedAt, toInstant, toTime } from "./entries.js";
import { settleCopies } from "./keptCopies.js";
import { dropDeadReferences, purgedError, referencesIn, requireOwners } from "./references.js";

const MAX_SWITCHES = 1000;
const createdAtSchema = instantSchema("createdAt");

function startEntry({ table, recordId, payload }, stamp, now) {
    const sent = payload.createdAt && createdAtSchema.safeParse(payload.createdAt).data;
    const createdAt = sent && toTime(sent) <= now ? sent : toInstant(stamp);
    const record = { ...blankRecord(table, recordId, createdAt), updatedAt: toInstant(stamp) };
    return newEntry(table, record);
}

function checkSwitchCount({ table, record }, fields) {
    for (const [name, { switches, refersTo }] of referenceFields(table)) {
        if (!switches || !fields[name]) continue;
        const switchedOn = withPayload(table, record, { [name]: fields[name] })[name];
        if (Math.max(switchedOn.length, Object.keys(fields[name]).length) <= MAX_SWITCHES) continue;
        const most = `${formatCount(MAX_SWITCHES)} ${refersTo}`;
        throw new RuleError("invalid", `One ${TABLES[table].noun} can have at most ${most}.`, name);
    }
}

/** Stamps the key and answers true, unless a later change has set it. */
function claim({ stamps }, key, stamp) {
    if (stamps[key] > stamp) return false;
    stamps[key] = stamp;
    return true;
}

function mergeTypedField(set, entry, { field, text, was, stamp }, context) {
    const previous = { text: entry.record[field], stamp: entry.stamps[field] };
    let displaced = { text, stamp };
    if (claim(entry, field, stamp)) {
        entry.record[field] = text;
        displaced = previous.text === was ? null : previous;
    }
    settleCopies(set, entry, { field, was, displaced }, context);
}

function mergeFields(set, entry, { fields, was, stamp }, context) {
    const taken = {};
    for (const [name, value] of Object.entries(fields)) {
        const field = TABLES[entry.table].fields[name];
        if (field.typed) {
            const edit = { field: name, text: value, was: was[name] ?? "", stamp };
            mergeTypedField(set, entry, edit, context);
        } else if (field.switches) {
            const won = Object.entries(value).filter(([id]) => claim(entry, id, stamp));
            taken[name] = Object.fromEntries(won);
        } else if (claim(entry, name, stamp)) {
            taken[name] = value;
        }
    }
    entry.record = withPayload(entry.table, entry.record, taken);
}

function numberTakenName(set, entry) {
    const { limit } = TABLES[entry.table].fields.name;
    const wanted = entry.record.name.trim();
    for (let number = 2; set.isNameTaken(entry, entry.record.name); number++) {
        const suffix = ` (${number})`;
        entry.record.name = cutText(wanted, limit - suffix.length).trimEnd() + suffix;
    }
}

export function upsert(set, change, stamp, context) {
    const { table, recordId, payload, was } = change;
    const { deleteOnly, uniqueName } = TABLES[table];
    if (deleteOnly) throw new RuleError("invalid", "A kept copy can only be deleted.");

    const stored = set.get(table, recordId);
    if (stored?.record.purged && !addsAgain(table, payload)) throw purgedError(table);
    const creating = !stored || Boolean(stored.record.purged);
    const fields = checkPayload(table, payload, { creating });
    if (creating) requireOwners(set, table, fields);
    const entry = creating ? startEntry(change, stamp, context.now) : stored;
    checkSwitchCount(entry, fields);

    // Nothing below throws, so a rejected change leaves no trace.
    mergeFields(set, entry, { fields, was, stamp }, context);
    raiseUpdatedAt(entry, stamp);
    if (canRevive(table, payload)) {
        entry.editedAt = Math.max(entry.editedAt ?? stamp, stamp);
        reviveIfOlder(entry, stamp);
    }
    if (uniqueName && !entry.record.deletedAt) numberTakenName(set, entry);
    if (creating && stored) set.replace(stored, entry);
    const parentKey = editedParent(table, entry.record);
    const parent = parentKey && set.get(...parentKey);
    if (parent && reviveIfOlder(parent, stamp)) set.touch(parent);
    dropDeadReferences(
        set,
        entry,
        referencesIn(table, fields).map(([, id]) => id),
    );
    set.touch(entry);
}
