import Database from "better-sqlite3";

/** The calls that the app makes of an expo-sqlite connection, on SQLite for Node. */
export function connectToSqlite(file = ":memory:") {
    const database = new Database(file);
    return {
        execAsync: async (sql) => void database.exec(sql),
        runAsync: async (sql, params = []) => database.prepare(sql).run(params),
        getAllAsync: async (sql, params = []) => database.prepare(sql).all(params),
        closeAsync: async () => void database.close(),
    };
}
