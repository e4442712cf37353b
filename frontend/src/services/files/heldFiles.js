import { FRESH_UPLOAD } from "../../../../domain/uploads.js";
import { IN_LIST } from "../database/database.js";

/** The tables that listFiles depends on. */
export const FILE_TABLES = ["files", "heldFiles", "ideas"];

const heldAndLive = (db) => `FROM heldFiles AS held JOIN files USING (account, id)
    WHERE account = ${db.account} AND deletedAt IS NULL`;
const NOT_UPLOADED = "data ->> 'remoteStorageId' IS NULL";

/**
 * Live files, newest first, or only the one with `id`. Each has `held` (its bytes are on this
 * device), `failure` (why its upload gave up) and `ideaTitle`.
 */
export async function listFiles(db, { id, limit = 1 }) {
    const rows = await db.all(
        `SELECT files.data, held.id AS heldId, failure, ideas.data ->> 'title' AS ideaTitle
        FROM files LEFT JOIN heldFiles AS held USING (account, id)
        LEFT JOIN ideas ON ideas.account = files.account AND ideas.id = files.ideaId
            AND ideas.deletedAt IS NULL
        WHERE files.account = ${db.account} AND files.deletedAt IS NULL ${id ? "AND files.id = ?" : ""}
        ORDER BY files.createdAt DESC, files.id DESC LIMIT ${limit}`,
        id ? [id] : [],
    );
    return rows.map(({ data, heldId, ...rest }) => ({
        ...JSON.parse(data),
        ...rest,
        held: heldId !== null,
    }));
}

export async function markHeld(db, id) {
    await db.put("heldFiles", [{ account: db.account, id, ...FRESH_UPLOAD }]);
    db.touch("heldFiles");
}

export async function saveUploadState(db, id, { tries, retryAt, failure }) {
    await db.run(
        `UPDATE heldFiles SET tries = ?, retryAt = ?, failure = ?
        WHERE account = ${db.account} AND id = ?`,
        [tries, retryAt, failure, id],
    );
    db.touch("heldFiles");
}

export async function forgetHeld(db, ids) {
    await db.run(`DELETE FROM heldFiles WHERE account = ${db.account} AND id ${IN_LIST}`, [
        JSON.stringify(ids),
    ]);
    db.touch("heldFiles");
}

/** [{ id, live }], where `live` says whether the file's record still exists. */
export const listHeld = (db) =>
    db.all(
        `SELECT id, files.id IS NOT NULL AND deletedAt IS NULL AS live
        FROM heldFiles LEFT JOIN files USING (account, id) WHERE account = ${db.account}`,
    );

export const countNotUploaded = async (db) =>
    (await db.get(`SELECT count(*) AS count ${heldAndLive(db)} AND ${NOT_UPLOADED}`)).count;

/** The upload whose turn comes first, among the records that the server has acknowledged. */
export const nextUpload = (db) =>
    db.get(
        `SELECT id, tries, retryAt ${heldAndLive(db)} AND ${NOT_UPLOADED} AND failure IS NULL
        AND id NOT IN (
            SELECT id FROM bases WHERE account = ${db.account} AND kind = 'files' AND data = 'null')
        ORDER BY retryAt, createdAt LIMIT 1`,
    );
