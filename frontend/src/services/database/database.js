import { createReadWriteQueue } from "../taskQueue.js";
import { migrations } from "./migrations/index.js";
import { explainFailure } from "./storageErrors.js";

// Between two statements, taps and arriving pages get their turn.
const ROWS_PER_INSERT = 500;

function statementsOn(connection) {
    const all = (sql, params = []) => connection.getAllAsync(sql, params).catch(explainFailure);
    const run = (sql, params = []) => connection.runAsync(sql, params).catch(explainFailure);
    return {
        all,
        run,
        get: async (sql, params) => (await all(sql, params))[0],
        /** Inserts or replaces items, each as the object of one shape that `toRow` makes of it. */
        async put(table, items, toRow = (row) => row) {
            for (let start = 0; start < items.length; start += ROWS_PER_INSERT) {
                const rows = items.slice(start, start + ROWS_PER_INSERT).map(toRow);
                const columns = Object.keys(rows[0]);
                const slots = Array(rows.length).fill(`(${columns.map(() => "?")})`);
                await run(
                    `INSERT OR REPLACE INTO ${table} (${columns}) VALUES ${slots}`,
                    rows.flatMap(Object.values),
                );
            }
        },
    };
}

/**
 * Wraps an expo-sqlite connection and brings its schema up to date. All work goes through one
 * queue, because overlapping transactions on a connection corrupt each other. Reads may overlap:
 * each takes several trips to SQLite's thread, and a screen makes many.
 */
export async function openDatabase(connection) {
    const queue = createReadWriteQueue();
    const statements = statementsOn(connection);
    const execute = (sql) => connection.execAsync(sql).catch(explainFailure);
    const read = (task) => queue.read(() => task(statements));
    const transact = (task) =>
        queue.write(async () => {
            await execute("BEGIN IMMEDIATE");
            try {
                const result = await task(statements);
                await execute("COMMIT");
                return result;
            } catch (error) {
                // A full disk rolls back by itself, and that error is the one worth reporting.
                await connection.execAsync("ROLLBACK").catch(() => {});
                throw error;
            }
        });

    // A write-ahead log is no quicker here, the web has none, and it would keep purged text.
    await execute(`
        PRAGMA page_size = 16384;
        PRAGMA journal_mode = TRUNCATE;
        PRAGMA synchronous = FULL;
        PRAGMA secure_delete = ON;
        PRAGMA temp_store = MEMORY;
        PRAGMA cache_size = -48000;
    `);
    const { user_version: version } = await statements.get("PRAGMA user_version");
    if (version > migrations.length) {
        throw new Error("Your data was saved by a newer version of the app. Update it to go on.");
    }
    if (version < migrations.length) {
        const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
        await transact(() => execute(steps.join(";\n")));
    }
    return { read, transact };
}

/** With a JSON array as its parameter, this stands in for a list of any length. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";
