import { DEFAULT_FORMAT } from "../../../../domain/formats.js";
import { titleFrom } from "../../../../domain/ideas.js";
import { purgedError } from "../../../../domain/merge/references.js";
import { recordName } from "../../../../domain/recordNames.js";
import { editedParent, parentTable } from "../../../../domain/relations.js";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { rejections } from "../database/keyedRows.js";
import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";

/** What a refused text belonged to, while this device still has it: { table, values, idea }. */
async function readSource(db, table, id, payload) {
    const record = await findRecord(db, table, id);
    if (table === "conflicts" && record && !record.purged) {
        const source = await readSource(db, record.table, record.recordId, {});
        return { ...source, values: { ...source.values, [record.field]: record.text } };
    }
    const values = record && !record.purged ? record : payload;
    const parent = editedParent(table, values);
    const idea = parent && (await findRecord(db, ...parent));
    return { table, values, ideaId: table === "ideas" ? id : parent?.[1], idea };
}

/** Whether a payload would write over refused text that it did not grow out of. */
const writesOver = (earlier, payload, was) =>
    Object.keys(was).some((field) => {
        const text = earlier.payload[field];
        return text && text !== was[field] && !payload[field].includes(text);
    });

/** The rejection that a record's next one carries on. One that it would write over is set aside. */
async function findEarlier(db, table, id, payload, was) {
    const earlier = (await rejections.find(db, table, [id])).get(id);
    if (!earlier || !writesOver(earlier, payload, was)) return earlier;
    const aside = { ...earlier, id: db.newId(), source: { ...earlier.source, ideaId: null } };
    await rejections.put(db, table, new Map([[aside.id, aside]]));
    return earlier;
}

/** Keeps a refused payload where the user can read it, joined with earlier ones for its record. */
export async function keepRejected(db, table, id, payload, error, was = {}) {
    const earlier = await findEarlier(db, table, id, payload, was);
    const source = earlier?.source ?? (await readSource(db, table, id, payload));
    const { idea, values } = source;
    const rejection = {
        table,
        id,
        error: earlier?.error ?? error,
        title: earlier?.title ?? idea?.title ?? values.title ?? (values.name || null),
        format: earlier?.format ?? values.format ?? null,
        payload: { ...earlier?.payload, ...payload },
        source,
    };
    await rejections.put(db, table, new Map([[id, rejection]]));
}

/** All the typed text of a rejected change, as one. */
export const rejectedText = ({ table, payload }) =>
    (table === "conflicts" ? ["text"] : typedFields(table))
        .map((field) => payload[field])
        .filter(Boolean)
        .join("\n\n");

/** The table and values of the record that a rejection would make. Older ones have no `source`. */
function pieceOf({ table, payload, format, source }) {
    if (table !== "conflicts") return { table, values: { format, ...source?.values, ...payload } };
    if (source && source.table !== "conflicts") return source;
    return { table: "versions", values: { body: payload.text } };
}

export function rejectionName(rejection) {
    const { table, values } = pieceOf(rejection);
    const title = rejection.title ?? `Untitled ${TABLES[table].noun}`;
    const isNamedChild = parentTable(table) && (values.format || values.platform);
    return isNamedChild ? recordName(table, values, { title }) : title;
}

/** The rejections that belong to the same idea as this one, itself included. */
export const piecesOfIdea = (rejection, all) =>
    all.filter(
        (other) =>
            other.id === rejection.id ||
            (other.source?.ideaId && other.source.ideaId === rejection.source?.ideaId),
    );

export const discardRejection = (workspace, { table, id }) =>
    workspace.transact((db) => rejections.remove(db, table, [id]));

function childEdit(db, ideaId, { table, values }) {
    const { fields, derivedId } = TABLES[table];
    const kept = Object.keys(fields).filter((name) => fields[name].typed || fields[name].fixed);
    const payload = { ...Object.fromEntries(kept.map((name) => [name, values[name]])), ideaId };
    if (table === "versions") payload.format = values.format ?? DEFAULT_FORMAT;
    return { table, id: derivedId?.(payload) ?? db.newId(), payload };
}

async function saveAsIdea(db, rejection) {
    const family = piecesOfIdea(rejection, await rejections.list(db)).reverse();
    const pieces = family.filter(rejectedText).map(pieceOf);
    const own = pieces.find(({ table }) => !parentTable(table));
    const children = pieces.filter(({ table }) => parentTable(table));
    // A note, to-do or file has only its text to give.
    const known =
        own && own.table !== "ideas"
            ? { title: own.values.title, description: rejectedText(rejection) }
            : { ...rejection.source?.idea, ...own?.values };
    const title = titleFrom(known.title ?? rejection.title ?? rejectedText(rejection));

    const id = db.newId();
    const edits = children.map((piece) => childEdit(db, id, piece));
    const chosen = children.findIndex(({ values }) => values.id === known.chosenVersionId);
    const idea = {
        title: title || "Recovered text",
        description: known.description,
        categoryId: known.categoryId,
        chosenVersionId: known.chosenVersionId && edits[chosen]?.id,
    };
    await writeEdits(db, [{ table: "ideas", id, payload: idea }, ...edits]);
    for (const piece of family) await rejections.remove(db, piece.table, [piece.id]);
    return id;
}

/** Moves the rejected texts of one idea into one new idea, and resolves with its id. */
export const saveRejectionAsIdea = (workspace, rejection) =>
    workspace.transact((db) => saveAsIdea(db, rejection));

/** Makes a new idea of what an editor shows of a purged record, and resolves with its id. */
export const savePurgedAsIdea = (workspace, table, id, values) =>
    workspace.transact(async (db) => {
        const typed = typedFields(table).filter((field) => field in values);
        const was = Object.fromEntries(typed.map((field) => [field, values[field]]));
        const { code, message } = purgedError(table);
        await keepRejected(db, table, id, values, { code, message }, was);
        return saveAsIdea(db, (await rejections.find(db, table, [id])).get(id));
    });
