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
import { formatCount } from "../text.js";
import { writtenFields } from "../writtenText.js";
import { reviveIfOlder } from "./deletion.js";
import { newEntry, raiseUpdatedAt, toInstant, toTime } from "./entries.js";
import { putCopyBack } from "./keptCopies.js";
import { numberTakenName } from "./names.js";
import { dropDeadReferences, purgedError, referencesIn, requireOwners } from "./references.js";
import { applyTexts, planTexts } from "./typedTexts.js";
import { markUnseenText } from "./unseenText.js";

const MAX_SWITCHES = 1000;
// A switch that is off keeps its stamp, so that an older change cannot switch it on again.
const MAX_STAMPS = 6000;
const createdAtSchema = instantSchema("createdAt");

function startEntry({ table, recordId, payload }, stamp, now) {
    const sent = payload.createdAt && createdAtSchema.safeParse(payload.createdAt).data;
    const createdAt = sent && toTime(sent) <= now ? sent : toInstant(stamp);
    const record = { ...blankRecord(table, recordId, createdAt), updatedAt: toInstant(stamp) };
    return newEntry(table, record);
}

function checkSwitchCount({ table, record, stamps }, fields) {
    for (const [name, { switches, refersTo }] of referenceFields(table)) {
        if (!switches || !fields[name]) continue;
        const switchedOn = withPayload(table, record, { [name]: fields[name] })[name];
        const ids = Object.keys(fields[name]);
        const unstamped = ids.filter((id) => !(id in stamps)).length;
        const hasRoom = unstamped === 0 || Object.keys(stamps).length + unstamped <= MAX_STAMPS;
        if (hasRoom && Math.max(switchedOn.length, ids.length) <= MAX_SWITCHES) continue;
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

function mergeUntypedFields(entry, fields, stamp) {
    const taken = {};
    for (const [name, value] of Object.entries(fields)) {
        const field = TABLES[entry.table].fields[name];
        if (field.switches) {
            const won = Object.entries(value).filter(([id]) => claim(entry, id, stamp));
            taken[name] = Object.fromEntries(won);
        } else if (!field.typed && claim(entry, name, stamp)) {
            taken[name] = value;
        }
    }
    entry.record = withPayload(entry.table, entry.record, taken, toInstant(stamp));
}

const bringsWords = ({ table, record }, fields) =>
    writtenFields(table).some((name) => fields[name] && fields[name] !== record[name]);

export function upsert(set, change, stamp, context) {
    const { table, recordId, payload, was, device } = change;
    const { deleteOnly, uniqueName } = TABLES[table];
    if (deleteOnly) return putCopyBack(set, change, stamp);

    const stored = set.get(table, recordId);
    if (stored?.record.purged && !addsAgain(table, payload)) throw purgedError(table);
    const creating = !stored || Boolean(stored.record.purged);
    const fields = checkPayload(table, payload, { creating });
    if (creating) requireOwners(set, table, fields);
    const entry = creating ? startEntry(change, stamp, context.now) : stored;
    checkSwitchCount(entry, fields);
    const texts = planTexts(set, entry, { fields, was, stamp, device });
    const hasNewWords = bringsWords(entry, fields);

    // Nothing below throws, so a rejected change leaves no trace.
    applyTexts(set, entry, texts, context);
    mergeUntypedFields(entry, fields, stamp);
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
    // What is still deleted was deleted later than this was written, and so without sight of it.
    for (const holder of hasNewWords ? [entry, parent].filter(Boolean) : []) {
        markUnseenText(set, holder, context.now);
    }
    dropDeadReferences(
        set,
        entry,
        referencesIn(table, fields).map(([, id]) => id),
    );
    set.touch(entry);
}
