import {
    differs,
    entryToDrop,
    hasAdditions,
    isDueForSnapshot,
    isLargeDeletion,
    isMoreThanRemnant,
    isMuchShorter,
    isShorter,
    TEXTS_PER_VERSION,
    textsOf,
} from "../../../../domain/history.js";

export { TEXTS_PER_VERSION };

const CHARACTERS_PER_ACCOUNT = 10_000_000;

// `versionId` is the id of any record with typed text.
const entriesOf = (db) =>
    `FROM history WHERE account = ${db.account} AND versionId = ? AND reason IS NOT 'run'`;
const runs = (db) => `FROM history WHERE account = ${db.account} AND reason = 'run'`;

const textsIn = (row) => row && JSON.parse(row.data);
const lastEntry = (db, id, columns) =>
    db.get(`SELECT ${columns} ${entriesOf(db)} ORDER BY id DESC LIMIT 1`, [id]);

function insert(db, versionId, texts, reason) {
    const data = JSON.stringify(texts);
    const keptAt = new Date(db.clock()).toISOString();
    const row = { account: db.account, versionId, keptAt, size: data.length, data, reason };
    return db.put("history", [row]);
}

/** Adds [{ id, texts }] to their records' histories. `reason` is null for the user's own editing. */
export async function keepTexts(db, kept, reason = null) {
    if (kept.length === 0) return;
    for (const { id, texts } of kept) {
        const last = textsIn(await lastEntry(db, id, "data"));
        if (!Object.values(texts).some(Boolean) || (last && !differs(last, texts))) continue;
        await insert(db, id, texts, reason);
        const entries = await db.all(`SELECT id, keptAt, reason ${entriesOf(db)} ORDER BY id`, [
            id,
        ]);
        if (entries.length > TEXTS_PER_VERSION)
            await db.run("DELETE FROM history WHERE id = ?", [entryToDrop(entries).id]);
    }
    await db.run(
        `DELETE FROM history WHERE id IN (SELECT id FROM (
            SELECT id, sum(size) OVER (ORDER BY id DESC) AS total
            FROM history WHERE account = ${db.account}
        ) WHERE total > ${CHARACTERS_PER_ACCOUNT})`,
    );
    db.touch("history");
}

/** The text from before a run of small deletions, once they add up to a large one; else null. */
async function followRun(db, id, before, after) {
    const noted = textsIn(await db.get(`SELECT data ${runs(db)} AND versionId = ?`, [id]));
    const start = noted && !hasAdditions(noted, before) ? noted : before;
    const isLarge = isMuchShorter(start, after);
    if (isLarge || start !== noted) await db.run(`DELETE ${runs(db)}`);
    if (!isLarge && start !== noted) await insert(db, id, start, "run");
    return isLarge ? start : null;
}

/** Keeps a record's text before an edit: a version's when the moment calls for it, any if `always`. */
export async function keepEarlierText(db, table, record, edited, { always }) {
    if (table !== "versions" && !always) return;
    const { id } = record;
    const [before, after] = [record, edited].map((state) => textsOf(table, state));
    if (!differs(before, after)) return;
    if (always) return keepTexts(db, [{ id, texts: before }]);

    const runStart = isShorter(before, after) && (await followRun(db, id, before, after));
    for (const texts of [runStart, isLargeDeletion(before, after) && before].filter(Boolean)) {
        // Holding the delete key down keeps the text once, and not again at each sentence.
        const last = textsIn(await lastEntry(db, id, "data"));
        if (!last || isMoreThanRemnant(last, texts)) await keepTexts(db, [{ id, texts }]);
    }
    const { keptAt = record.createdAt } = (await lastEntry(db, id, "keptAt")) ?? {};
    if (isDueForSnapshot(keptAt, db.clock())) await keepTexts(db, [{ id, texts: before }]);
}

/** A record's earlier texts, newest first: [{ id, keptAt, texts }], some with a `reason`. */
export async function listHistory(db, recordId) {
    const rows = await db.all(`SELECT id, keptAt, reason, data ${entriesOf(db)} ORDER BY id DESC`, [
        recordId,
    ]);
    return rows.map((row) => {
        const { id, keptAt, reason } = row;
        return { id, keptAt, texts: textsIn(row), ...(reason && { reason }) };
    });
}

export const hasHistory = async (db, recordId) => Boolean(await lastEntry(db, recordId, "id"));
