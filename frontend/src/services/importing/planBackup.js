import { parentTable, referenceFields } from "../../../../domain/relations.js";
import { TABLES } from "../../../../domain/tables.js";
import { isBlank, nameKey } from "../../../../domain/text.js";
import { splitToFit } from "./fit.js";
import { nameSome, tally } from "./sheet.js";
import { findTwin, isAsGiven, restyle } from "./starters.js";

const pick = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field]]));

/** The fields with each reference pointing at its record here. Teams are not exported. */
function relink(table, fields, ids) {
    const linked = { ...fields, ...(fields.assigneeId && { assigneeId: null }) };
    for (const [name, { switches }] of referenceFields(table)) {
        if (!fields[name]) continue;
        linked[name] = switches
            ? Object.fromEntries(
                  Object.entries(fields[name]).flatMap(([id, on]) =>
                      ids.has(id) ? [[ids.get(id), on]] : [],
                  ),
              )
            : (ids.get(fields[name]) ?? null);
    }
    return linked;
}

const ownersOf = (table, payload) =>
    referenceFields(table).flatMap(([name, { fixed }]) => (fixed ? [payload[name]] : []));

/** The { id, here, twin } that an exported record has in this workspace. */
function placeRecord(table, { stored, payload }, { backup, holdings, ids }) {
    const { derivedId, uniqueName } = TABLES[table];
    if (derivedId) {
        const id = derivedId(relink(table, payload, ids));
        return { id, here: holdings.has(table, id) };
    }
    const owners = ownersOf(table, payload);
    if (holdings.has(table, stored.id) && owners.every((id) => ids.get(id) === id))
        return { id: stored.id, here: true };
    const place = holdings.place(table, [stored.id, ...owners.map((id) => ids.get(id))].join());
    if (place.here || !uniqueName) return place;
    const exported = backup.records[table].map((record) => record.stored);
    const twin = findTwin(stored, holdings.named[table], exported);
    return twin ? { id: twin.id, here: true, twin } : place;
}

/** The edit that makes an untouched built-in look as it did in the export, with the way back. */
function adoptLook(table, twin, payload, holdings) {
    const isTaken = (own) => !isAsGiven(own) && nameKey(own.name) === nameKey(payload.name);
    const fields = Object.keys(payload).filter(
        (field) =>
            payload[field] !== twin[field] &&
            !(field === "name" && holdings.named[table].some(isTaken)),
    );
    const edit = { table, id: twin.id, payload: pick(payload, fields), before: pick(twin, fields) };
    return fields.length > 0 ? [edit] : [];
}

function draftUnits({ backup, holdings, ids }) {
    return backup.drafts.flatMap((draft) => {
        const { table } = draft;
        const place = holdings.place(table, draft.id);
        const id = ids.get(draft.id) ?? place.id;
        const saved = !ids.has(draft.id) && (place.here || holdings.has(table, draft.id));
        if (saved || [draft.id, id].some((known) => holdings.unsavedIds.has(known))) return [];
        const [initial, ...taps] = [draft.initial, ...draft.taps].map((fields) =>
            relink(table, fields, ids),
        );
        return [{ table: "drafts", edits: () => [], draft: { ...draft, id, initial, taps } }];
    });
}

/** Kept copies and refused changes belong to one account's syncing, so their text becomes notes. */
function noteUnits({ backup, holdings }) {
    return backup.looseTexts
        .filter(({ id }) => !holdings.has("conflicts", id) && !holdings.unsavedIds.has(id))
        .flatMap(({ id, title, text }) =>
            splitToFit(`${title}\n\n${text}`, TABLES.notes.fields.text.limit).map(
                (piece, index) => ({
                    ...holdings.place("notes", `${id} ${index}`),
                    piece,
                }),
            ),
        )
        .filter(({ here, piece }) => !here && !isBlank(piece))
        .map(({ id, piece }) => ({
            table: "notes",
            edits: () => [{ table: "notes", id, payload: { text: piece } }],
        }));
}

const isRanked = ({ payload }) => "priority" in payload;

/** A campaign's items go last and from the top: a sync would renumber any that arrived with gaps. */
const inWritingOrder = (records) => [
    ...records.filter((record) => !isRanked(record)),
    ...records.filter(isRanked).sort((a, b) => a.payload.priority - b.payload.priority),
];

/** What importing our own export would do: add each record that is not here, and change none. */
export function planBackup(backup, holdings) {
    const ids = new Map();
    const context = { backup, holdings, ids };
    const [fresh, looks, absent] = [[], [], []];
    let [already, orphans] = [0, 0];
    for (const [table, records] of Object.entries(backup.records)) {
        for (const record of records) {
            const { stored, payload } = record;
            if (!ownersOf(table, payload).every((id) => ids.has(id))) {
                orphans += 1;
                continue;
            }
            const { id, here, twin } = placeRecord(table, record, context);
            if (table === "files" && !here && !backup.bytes.has(stored.id)) {
                absent.push(payload.title);
                continue;
            }
            ids.set(stored.id, id);
            if (twin && isAsGiven(twin)) looks.push(...adoptLook(table, twin, payload, holdings));
            if (!here) fresh.push({ table, id, stored, payload });
            else if (table === "ideas") already += 1;
        }
    }

    const editOf = ({ table, id, stored, payload }) => ({
        table,
        id,
        payload: {
            ...relink(table, payload, ids),
            ...(table === "files" && { sizeBytes: backup.bytes.get(stored.id).length }),
        },
        createdAt: stored.createdAt,
    });
    const labels = fresh.filter(({ table }) => TABLES[table].uniqueName).map(editOf);
    // A record arrives in one unit with those that live and die with it.
    const [units, unitOf, counts] = [[], new Map(), {}];
    for (const record of inWritingOrder(fresh.filter(({ table }) => !TABLES[table].uniqueName))) {
        const { table, id, stored, payload } = record;
        let records =
            parentTable(table) && !isRanked(record) && unitOf.get(payload[TABLES[table].parent]);
        if (!records) {
            records = [];
            const bytes = backup.bytes.get(stored.id);
            units.push({ table, edits: () => records.map(editOf), file: bytes && { id, bytes } });
        }
        records.push(record);
        unitOf.set(stored.id, records);
        counts[table] = (counts[table] ?? 0) + 1;
    }
    const [drafts, notes] = [draftUnits(context), noteUnits(context)];
    const assigned = fresh.filter(({ payload }) => payload.assigneeId).length;
    return {
        name: backup.name,
        labels,
        preparations: [...restyle(looks), labels],
        units: [...units, ...notes, ...drafts],
        counts: { ...counts, notes: (counts.notes ?? 0) + notes.length, drafts: drafts.length },
        already,
        changed: [
            ...tally(
                looks.length,
                "built-in label",
                "given the name, colour and place in the export.",
            ),
            ...tally(
                notes.length,
                "note",
                "made from text that had no place of its own, such as a kept copy.",
            ),
        ],
        leftOut: [
            ...tally(absent.length, "file", `not in this export (${nameSome(absent)}).`),
            ...tally(assigned, "assignment", "a team does not move with its ideas."),
            ...tally(orphans, "item", "its idea or campaign is not in the export."),
            ...backup.leftOut,
        ],
    };
}
