import {
    isPurgedAlone,
    referenceFields,
    TYPED_TABLES,
    typedChildTables,
} from "../../../../domain/relations.js";
import { TABLE_NAMES, TABLES } from "../../../../domain/tables.js";
import { IN_LIST } from "../database/database.js";
import { drafts } from "../database/keyedRows.js";
import { listRecords } from "../database/records.js";
import { nameTakenError, writeEdits } from "../database/writeEdits.js";
import { clearReceipt, forgetBatch, readBatches } from "./receipt.js";
import { restyle } from "./starters.js";

const idsOf = (rows) => new Set(rows.map(({ id }) => id));

/** Which of the records, or of their scripts and posts, have been written since a time. */
async function editedSince(db, table, ids, time) {
    const columns = [
        [table, "id"],
        ...typedChildTables(table).map((child) => [child, TABLES[child].parent]),
    ];
    const queries = columns.map(
        ([from, column]) =>
            `SELECT ${column} AS id FROM ${from}
            WHERE account = ${db.account} AND ${column} ${IN_LIST} AND updatedAt > ?`,
    );
    const params = columns.flatMap(() => [JSON.stringify(ids), time]);
    return idsOf(await db.all(queries.join(" UNION "), params));
}

/** The labels and campaigns that a live idea refers to, itself or through a child. */
async function inUse(db, table) {
    const queries = TABLE_NAMES.flatMap((from) =>
        referenceFields(from)
            .filter(([, { refersTo }]) => refersTo === table)
            .map(
                ([field]) =>
                    `SELECT used.value AS id FROM ${from} AS record, json_each(record.data, '$.${field}') AS used
                    WHERE record.account = ${db.account} AND record.deletedAt IS NULL AND EXISTS (
                        SELECT 1 FROM ideas WHERE account = ${db.account} AND deletedAt IS NULL
                        AND id = record.${TABLES[from].parent ?? "id"})`,
            ),
    );
    return idsOf(queries.length > 0 ? await db.all(queries.join(" UNION ")) : []);
}

/** An edited idea can be brought back from Recently deleted. Other edited writing stays where it is. */
function stayingIds(db, table, edited) {
    if (TABLES[table].uniqueName) return inUse(db, table);
    return table !== "ideas" && TYPED_TABLES.includes(table) ? edited : new Set();
}

async function removeMade(db, table, madeIds, storedBy) {
    const live = await db.all(
        `SELECT id FROM ${table} WHERE account = ${db.account} AND deletedAt IS NULL AND id ${IN_LIST}`,
        [JSON.stringify(madeIds)],
    );
    const edited = await editedSince(db, table, madeIds, storedBy);
    const staying = await stayingIds(db, table, edited);
    const removed = [...idsOf(live)].filter((id) => !staying.has(id));
    const purged = removed.filter((id) => !edited.has(id) && isPurgedAlone(table));
    await writeEdits(db, [
        ...removed.map((id) => ({ table, id, op: "delete" })),
        ...purged.map((id) => ({ table, id, op: "purge" })),
    ]);
    return {
        binned: table === "ideas" ? removed.length - purged.length : 0,
        kept: live.length - removed.length,
    };
}

async function restoreLooks(db, looks) {
    const restorable = [];
    for (const { table, id, payload } of looks) {
        const others = (await listRecords(db, table)).filter(
            (label) => !looks.some((look) => look.id === label.id && look.payload.name),
        );
        const { name, ...rest } = payload;
        const taken = name && nameTakenError(table, others, { id, name });
        restorable.push({ table, id, payload: taken ? rest : payload });
    }
    for (const edits of restyle(restorable)) await writeEdits(db, edits);
}

async function removeDrafts(db, imported) {
    for (const { table, id, texts } of imported) {
        const draft = (await drafts.find(db, table, [id])).get(id);
        if (JSON.stringify(draft?.texts) === JSON.stringify(texts))
            await drafts.remove(db, table, [id]);
    }
}

/**
 * Removes what the last import added. Work done since is not lost: an edited idea goes to Recently
 * deleted (`binned`), and a label in use or another edited record stays (`kept`).
 */
export async function undoImport(workspace, { onProgress } = {}) {
    const batches = await workspace.read(readBatches);
    const outcome = { binned: 0, kept: 0 };
    for (const [index, batch] of batches.entries()) {
        await workspace.transact(async (db) => {
            for (const table of TABLE_NAMES) {
                const ids = batch.made.filter((made) => made[0] === table).map((made) => made[1]);
                if (ids.length === 0) continue;
                const { binned, kept } = await removeMade(db, table, ids, batch.storedBy);
                outcome.binned += binned;
                outcome.kept += kept;
            }
            await restoreLooks(db, batch.looks);
            await removeDrafts(db, batch.drafts);
            await forgetBatch(db, batch);
        });
        onProgress?.((index + 1) / batches.length);
    }
    await workspace.transact(clearReceipt);
    return outcome;
}
