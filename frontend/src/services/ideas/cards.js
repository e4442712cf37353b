import { typedChildTables } from "../../../../domain/relations.js";
import { findExcerpt, foldText, searchWords } from "../../../../domain/search.js";
import { STAGES } from "../../../../domain/stages.js";
import { TABLES } from "../../../../domain/tables.js";
import { NEWEST_FIRST } from "../database/records.js";
import { holdsWords, searchedTexts } from "../database/searchIndex.js";

/** The tables that a list of cards depends on. */
export const CARD_TABLES = ["ideas", ...typedChildTables("ideas"), "conflicts"];

export const UNCATEGORISED = "uncategorised";

const ORDERS = {
    newest: () => NEWEST_FIRST,
    nextDate: () => "nextDate IS NULL, nextDate, createdAt DESC",
    edited: (db) => `max(updatedAt, coalesce((SELECT max(updatedAt) FROM versions
        WHERE account = ${db.account} AND ideaId = ideas.id), '')) DESC`,
};

/** Ideas as cards show them: without the description, and with `versionCount` and `hasConflict`. */
export async function listCards(db, { where = "1", params = [], orderBy, limit = -1 }) {
    const order = orderBy ?? ORDERS.newest();
    const live = `account = ${db.account} AND deletedAt IS NULL`;
    const inConflict = `SELECT recordId FROM conflicts WHERE ${live}`;
    const withConflicts = [
        inConflict,
        ...typedChildTables("ideas").map(
            (table) => `SELECT ${TABLES[table].parent} FROM ${table}
            WHERE account = ${db.account} AND +deletedAt IS NULL AND id IN (${inConflict})`,
        ),
    ];
    const rows = await db.all(
        `SELECT json_set(json_remove(data, '$.description'),
            '$.versionCount', (SELECT count(*) FROM versions WHERE ${live} AND ideaId = ideas.id),
            '$.hasConflict', ideas.id IN (${withConflicts.join(" UNION ALL ")})) AS card
        FROM ideas WHERE rowid IN (
            SELECT rowid FROM ideas WHERE ${live} AND (${where}) ORDER BY ${order} LIMIT ${limit})
        ORDER BY ${order}`,
        params,
    );
    return rows.map((row) => JSON.parse(row.card));
}

function conditionFor(
    db,
    { categoryId, statusIds = [], withoutStatusIds = [], stage, publishBy, outsideCampaignId },
) {
    const conditions = [
        ...statusIds.map((id) => ["instr(statusIds, ?)", id]),
        ...withoutStatusIds.map((id) => ["NOT instr(statusIds, ?)", id]),
    ];
    if (categoryId === UNCATEGORISED) {
        conditions.push([
            `coalesce(categoryId, '') NOT IN
            (SELECT id FROM categories WHERE account = ${db.account} AND deletedAt IS NULL)`,
        ]);
    } else if (categoryId) conditions.push(["categoryId = ?", categoryId]);
    if (stage === "unpublished" || publishBy) conditions.push(["stage != 'published'"]);
    if (STAGES.includes(stage)) conditions.push(["stage = ?", stage]);
    if (publishBy) conditions.push(["publishDate <= ?", publishBy]);
    if (outsideCampaignId) {
        conditions.push([
            `id NOT IN (SELECT ideaId FROM campaignItems
                WHERE account = ${db.account} AND campaignId = ? AND deletedAt IS NULL)`,
            outsideCampaignId,
        ]);
    }
    return {
        where: ["1", ...conditions.map(([sql]) => sql)].join(" AND "),
        params: conditions.flatMap(([, ...values]) => values),
    };
}

/** Gives each card whose title does not explain the hit the passage that does. */
async function addExcerpts(db, cards, words) {
    const unexplained = (card) => words.filter((word) => !foldText(card.title).includes(word));
    const ids = cards.filter((card) => unexplained(card).length > 0).map((card) => card.id);
    if (ids.length === 0) return cards;
    const texts = await searchedTexts(db, "ideas", ids);
    return cards.map((card) => ({
        ...card,
        excerpt: texts.has(card.id)
            ? findExcerpt(texts.get(card.id).join("\n"), unexplained(card))
            : null,
    }));
}

/** Runs `task` with the SQL condition for a filter, and the words that it searches for. */
function readFiltered(workspace, { search = "", ...filter }, task) {
    const words = searchWords(search);
    return workspace.read((db) => {
        const conditions = [conditionFor(db, filter), holdsWords("ideas", words)];
        const where = conditions.map((condition) => condition.where).join(" AND ");
        return task(db, { where, params: conditions.flatMap(({ params }) => params) }, words);
    });
}

/**
 * The first `limit` cards that pass a filter of { search, categoryId, statusIds, withoutStatusIds,
 * stage, publishBy, outsideCampaignId, sort }. `stage` may also be "unpublished"; `publishBy` is a day.
 * A search finds only what the search index holds so far.
 */
export const findCards = (workspace, filter, limit) =>
    readFiltered(workspace, filter, async (db, condition, words) => {
        const orderBy = ORDERS[filter.sort ?? "newest"](db);
        return addExcerpts(db, await listCards(db, { ...condition, orderBy, limit }), words);
    });

/** How many ideas pass a filter, for each value of a column: { value: count }. */
export const countIdeasBy = (workspace, column, filter = {}) =>
    readFiltered(workspace, filter, async (db, { where, params }) => {
        const rows = await db.all(
            `SELECT ${column} AS value, count(*) AS count FROM ideas
            WHERE account = ${db.account} AND deletedAt IS NULL AND ${where} GROUP BY ${column}`,
            params,
        );
        return Object.fromEntries(rows.map(({ value, count }) => [value, count]));
    });
