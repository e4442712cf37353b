import { parentTable, referenceFields } from "../../../../domain/relations.js";
import { TABLE_NAMES, TABLES } from "../../../../domain/tables.js";
import { isBlank } from "../../../../domain/text.js";
import { drafts, rejections } from "../database/keyedRows.js";
import { listRecords } from "../database/records.js";
import { listHeld } from "../files/heldFiles.js";
import { rejectedText } from "../sync/rejections.js";

const oldestFirst = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/** Live records by table, without those of a deleted idea or campaign, and a Map of all by id. */
async function readRecords(db) {
    const records = {};
    const byId = new Map();
    for (const table of TABLE_NAMES.filter((table) => !TABLES[table].deleteOnly)) {
        const owners = referenceFields(table).filter(([, { fixed }]) => fixed);
        records[table] = (await listRecords(db, table))
            .filter((record) => owners.every(([field]) => byId.has(record[field])))
            .sort(oldestFirst);
        for (const record of records[table]) byId.set(record.id, record);
    }
    return { records, byId };
}

async function readLooseTexts(db, byId) {
    const titleOf = (id) => (byId.get(byId.get(id)?.ideaId) ?? byId.get(id))?.title;
    const headed = (heading, title) => (title ? `${heading}: ${title}` : heading);
    const copies = (await listRecords(db, "conflicts")).map(({ id, recordId, text }) => ({
        id,
        title: headed("Changed on two devices", titleOf(recordId)),
        text,
    }));
    const refused = (await rejections.list(db)).map((rejection) => ({
        id: rejection.id,
        title: headed("Not accepted by the server", rejection.title),
        text: rejectedText(rejection),
    }));
    return [...copies, ...refused].filter(({ text }) => !isBlank(text));
}

/**
 * Everything that an export holds, as of one moment: { records, byId, drafts, looseTexts, heldIds }.
 * `unsaved` is the editors' text that could not be stored, which a full disk must not keep out.
 */
export async function readSnapshot(db, unsaved) {
    const { records, byId } = await readRecords(db);
    const latest = new Map(
        [...(await drafts.list(db)), ...unsaved].map((draft) => [draft.id, draft]),
    );
    const hasHome = ({ table, id, initial }) =>
        !parentTable(table) || byId.has(id) || byId.has(initial[TABLES[table].parent]);
    const homeless = [...latest.values()]
        .filter((draft) => !hasHome(draft))
        .map(({ id, texts }) => ({
            id,
            title: "Draft for a deleted idea",
            text: Object.values(texts).join("\n\n"),
        }));
    return {
        records,
        byId,
        drafts: [...latest.values()].filter(hasHome),
        looseTexts: [...(await readLooseTexts(db, byId)), ...homeless],
        heldIds: new Set((await listHeld(db)).map(({ id }) => id)),
    };
}

export const OVERVIEW_TABLES = ["ideas", "notes", "todos", "files", "heldFiles"];

/** What the Export screen says beforehand: { counts, absent }, the files that are not on the device. */
export async function readOverview(db) {
    const counts = {};
    for (const table of ["ideas", "notes", "todos", "files"]) {
        const sql = `SELECT count(*) AS count FROM ${table} WHERE account = ${db.account} AND deletedAt IS NULL`;
        counts[table] = (await db.get(sql)).count;
    }
    const where = `id NOT IN (SELECT id FROM heldFiles WHERE account = ${db.account})`;
    return { counts, absent: await listRecords(db, "files", { where }) };
}
