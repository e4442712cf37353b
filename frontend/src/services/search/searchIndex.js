import { searchedChildTables } from "../../../../domain/relations.js";
import { searchEntry, splitTerms } from "../../../../domain/search.js";
import { TABLES } from "../../../../domain/tables.js";
import { IN_LIST } from "../database/database.js";
import { findRecords, listRecords } from "../database/records.js";
import { oneAtATime } from "../taskQueue.js";

// Small enough that a tap never waits long behind one round.
const RECORDS_PER_ROUND = 100;

const textsOf = (table, record) =>
    Object.entries(TABLES[table].fields)
        .filter(([, { typed, searched }]) => typed || searched)
        .map(([name]) => record[name]);

/** The texts that each of these live records is found by, its own first: a Map of lists by id. */
export async function searchedTexts(db, kind, ids) {
    const params = [JSON.stringify(ids)];
    const records = await findRecords(db, kind, ids);
    const texts = new Map();
    for (const [id, record] of records) if (!record.deletedAt) texts.set(id, textsOf(kind, record));
    for (const table of searchedChildTables(kind)) {
        const { parent } = TABLES[table];
        for (const child of await listRecords(db, table, { where: `${parent} ${IN_LIST}`, params }))
            texts.get(child[parent])?.push(...textsOf(table, child));
    }
    return texts;
}

async function indexRecords(db, kind, ids) {
    const params = [JSON.stringify(ids)];
    const texts = await searchedTexts(db, kind, ids);
    for (const table of ["searchWords", "searchTexts", "searchBacklog"]) {
        await db.run(
            `DELETE FROM ${table} WHERE account = ${db.account} AND kind = ? AND id ${IN_LIST}`,
            [kind, ...params],
        );
    }
    const { account } = db;
    const entries = [...texts].map(([id, own]) => ({ id, ...searchEntry(own) }));
    await db.put(
        "searchWords",
        entries.map(({ id, words }) => ({ account, kind, id, words })),
    );
    await db.put(
        "searchTexts",
        entries.map(({ id, text }) => ({ account, kind, id, text })),
    );
}

// Notes are short, so they go first. Ideas go in the order that a search reads and shows them.
const readBacklog = (db) =>
    db.all(
        `SELECT kind, json_group_array(id ORDER BY (SELECT createdAt FROM ideas
            WHERE account = ${db.account} AND id = searchBacklog.id) DESC) AS ids
        FROM searchBacklog WHERE account = ${db.account} GROUP BY kind ORDER BY kind = 'ideas'`,
    );

async function indexBacklog(workspace) {
    for (const { kind, ids } of await workspace.read(readBacklog)) {
        const waiting = JSON.parse(ids);
        for (let start = 0; start < waiting.length; start += RECORDS_PER_ROUND) {
            const round = waiting.slice(start, start + RECORDS_PER_ROUND);
            await workspace.transact((db) => indexRecords(db, kind, round));
        }
    }
}

const indexers = new WeakMap();

/** Brings the search index up to date with every record stored so far. */
export function updateSearchIndex(workspace) {
    if (!indexers.has(workspace))
        indexers.set(
            workspace,
            oneAtATime(() => indexBacklog(workspace)),
        );
    return indexers.get(workspace)();
}

const PATIENCE_MS = 500;

/** Waits a moment for the index, and says whether it is up to date. On a new device it may not be. */
export function awaitSearchIndex(workspace) {
    let timer;
    return Promise.race([
        updateSearchIndex(workspace).then(() => true),
        new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, false))),
    ]).finally(() => clearTimeout(timer));
}

// GLOB scans about twice as fast as instr. Brackets make its own symbols plain text.
const patternFor = (term) => `*${term.replace(/[*?[]/g, "[$&]")}*`;

const entryHolds = (kind, table, column, terms) =>
    terms.length === 0
        ? "1"
        : `EXISTS (SELECT 1 FROM ${table} AS entry
        WHERE entry.account = ${kind}.account AND entry.kind = '${kind}' AND entry.id = ${kind}.id
        AND ${terms.map(() => `entry.${column} GLOB ?`).join(" AND ")})`;

/** The condition that a row of "ideas" or "notes" holds all the searchTerms. Update the index first. */
export function holdsTerms(kind, terms) {
    const { words, phrases } = splitTerms(terms);
    return {
        where: `${entryHolds(kind, "searchWords", "words", words)}
            AND ${entryHolds(kind, "searchTexts", "text", phrases)}`,
        params: [...words, ...phrases].map(patternFor),
    };
}

const QUIET_MS = 1500;

/** Indexes once writing or syncing has paused, so that a search seldom has to wait for it. */
export function startSearchIndexing({ workspace }) {
    let timer;
    function postpone() {
        clearTimeout(timer);
        // A failure is met again, and shown, by the next search.
        timer = setTimeout(() => updateSearchIndex(workspace).catch(() => {}), QUIET_MS);
    }
    postpone();
    const unsubscribe = workspace.subscribe(postpone);
    return {
        stop() {
            unsubscribe();
            clearTimeout(timer);
        },
    };
}
