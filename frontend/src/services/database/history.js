import { isDueForSnapshot, isLargeDeletion } from "../../../../domain/history.js";
import { SCRIPT_FIELDS } from "../../../../domain/versions.js";

export const TEXTS_PER_VERSION = 30;
const CHARACTERS_PER_ACCOUNT = 10_000_000;

const textsOf = (version) =>
    Object.fromEntries(SCRIPT_FIELDS.map((field) => [field, version[field]]));

/** Keeps a version's text before an edit, when the moment calls for it or `always` is set. */
export async function keepEarlierText(db, before, after, { always }) {
    const data = JSON.stringify(textsOf(before));
    const isEmpty = Object.values(textsOf(before)).every((text) => text === "");
    if (isEmpty || data === JSON.stringify(textsOf(after))) return;

    const ofVersion = `FROM history WHERE account = ${db.account} AND versionId = ?`;
    const last = await db.get(
        `SELECT keptAt, data = ? AS same ${ofVersion} ORDER BY id DESC LIMIT 1`,
        [data, before.id],
    );
    const now = db.clock();
    const isDue = isDueForSnapshot(last?.keptAt ?? before.createdAt, now);
    if (last?.same || !(always || isDue || isLargeDeletion(before, after))) return;

    const keptAt = new Date(now).toISOString();
    await db.put("history", [
        { account: db.account, versionId: before.id, keptAt, size: data.length, data },
    ]);
    await db.run(
        `DELETE FROM history WHERE id IN
            (SELECT id ${ofVersion} ORDER BY id DESC LIMIT -1 OFFSET ${TEXTS_PER_VERSION})
        OR id IN (SELECT id FROM (
            SELECT id, sum(size) OVER (ORDER BY id DESC) AS total
            FROM history WHERE account = ${db.account}
        ) WHERE total > ${CHARACTERS_PER_ACCOUNT})`,
        [before.id],
    );
    db.touch("history");
}

/** A version's earlier texts, newest first. */
export async function listHistory(db, versionId) {
    const rows = await db.all(
        `SELECT id, keptAt, data FROM history
        WHERE account = ${db.account} AND versionId = ? ORDER BY id DESC`,
        [versionId],
    );
    return rows.map(({ id, keptAt, data }) => ({ id, keptAt, texts: JSON.parse(data) }));
}
