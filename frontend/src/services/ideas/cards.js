import { typedChildTables } from "../../../../domain/relations.js";
import { findExcerpt } from "../../../../domain/excerpt.js";
import { missingTerms, searchTerms } from "../../../../domain/search.js";
import { STAGES } from "../../../../domain/stages.js";
import { TABLES } from "../../../../domain/tables.js";
import { NEWEST_FIRST } from "../database/records.js";
import { IN_LIST } from "../database/database.js";
import { holdsTerms, searchedTexts, updateSearchIndex } from "../search/searchIndex.js";

/** The tables that a list of cards depends on. */
export const CARD_TABLES = ["ideas", ...typedChildTables("ideas"), "conflicts", "teamState"];

export const UNCATEGORISED = "uncategorised";

const ORDERS = {
    newest: () => NEWEST_FIRST,
    nextDate: () => `nextDate IS NULL, nextDate, ${NEWEST_FIRST}`,
    published: () => `publishDate DESC, ${NEWEST_FIRST}`,
    edited: (db) => `max(updatedAt, coalesce((SELECT max(updatedAt) FROM versions
        WHERE account = ${db.account} AND ideaId = ideas.id), '')) DESC, ${NEWEST_FIRST}`,
};

/** The rowid of the chosen, or else the newest, version of a row of `ideas`. */
export const VERSION_TO_RECORD = `coalesce(
    (SELECT rowid FROM versions WHERE account = ideas.account AND +deletedAt IS NULL
        AND id = ideas.data ->> 'chosenVersionId'),
    (SELECT rowid FROM versions WHERE account = ideas.account AND deletedAt IS NULL
        AND ideaId = ideas.id ORDER BY createdAt DESC, id DESC LIMIT 1))`;

// More than a card's one line can show.
const HOOK_LENGTH = 240;

/**
 * Ideas as cards show them: without the description, and with `versionCount`, `hasConflict`,
 * `assigneeName`, `postCount`, `postedCount`, `nextPostDay` and the start of the script's `hook`.
 */
export async function listCards(db, { where = "1", params = [], orderBy, limit = -1 }) {
    const order = orderBy ?? ORDERS.newest();
    const live = `account = ${db.account} AND deletedAt IS NULL`;
    const itsOwn = `${live} AND ideaId = ideas.id`;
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
            '$.versionCount', (SELECT count(*) FROM versions WHERE ${itsOwn}),
            '$.postCount', postCount,
            '$.postedCount', (SELECT count(*) FROM posts WHERE ${itsOwn} AND +posted = 1),
            '$.nextPostDay', (SELECT min(+day) FROM posts WHERE ${itsOwn} AND +posted = 0),
            '$.hook', (SELECT substr(data ->> 'hook', 1, ${HOOK_LENGTH}) FROM versions
                WHERE rowid = ${VERSION_TO_RECORD}),
            '$.assigneeName', iif(data ->> 'assigneeId' IS NULL, NULL, (
                SELECT value ->> 'displayName' FROM teamState, json_each(teamState.data, '$.members')
                WHERE account = ${db.account} AND value ->> 'state' = 'active'
                    AND value ->> 'memberUserId' = ideas.data ->> 'assigneeId')),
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
    { categoryId, statusIds = [], withoutStatusIds = [], stage, outsideCampaignId, ids },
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
    if (stage === "unpublished") conditions.push(["stage != 'published'"]);
    if (stage === "unrecorded") conditions.push(["+stage IN ('idea', 'scripting', 'ready')"]);
    if (STAGES.includes(stage)) conditions.push(["stage = ?", stage]);
    if (ids) conditions.push([`id ${IN_LIST}`, JSON.stringify(ids)]);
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
async function addExcerpts(db, cards, terms) {
    const unexplained = (card) => missingTerms([card.title], terms);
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

/** Runs `task` with the SQL condition for a filter, and the terms that it searches for. */
function readFiltered(workspace, { search = "", ...filter }, task) {
    const terms = searchTerms(search);
    return workspace.read((db) => {
        const conditions = [conditionFor(db, filter), holdsTerms("ideas", terms)];
        const where = conditions.map((condition) => condition.where).join(" AND ");
        return task(db, { where, params: conditions.flatMap(({ params }) => params) }, terms);
    });
}

/**
 * The first `limit` cards that pass a filter of { search, categoryId, statusIds, withoutStatusIds,
 * stage, outsideCampaignId, ids, sort }. `stage` may also be "unrecorded" or "unpublished".
 * A search finds only what the search index holds so far.
 */
export const findCards = (workspace, filter, limit) =>
    readFiltered(workspace, filter, async (db, condition, terms) => {
        const orderBy = ORDERS[filter.sort ?? "newest"](db);
        return addExcerpts(db, await listCards(db, { ...condition, orderBy, limit }), terms);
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

/** The ids of all the ideas that pass a filter, for which a search waits for the whole index. */
export async function findIdeaIds(workspace, filter) {
    if (filter.search) await updateSearchIndex(workspace);
    return readFiltered(workspace, filter, async (db, { where, params }) => {
        const { ids } = await db.get(
            `SELECT json_group_array(id) AS ids FROM ideas
            WHERE account = ${db.account} AND deletedAt IS NULL AND ${where}`,
            params,
        );
        return JSON.parse(ids);
    });
}
