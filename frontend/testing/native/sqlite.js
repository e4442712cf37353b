import Database from "better-sqlite3";

const databases = new Map();

// The phone binds whole numbers and booleans as integers; better-sqlite3 needs a BigInt for that.
const toSql = (value) =>
    typeof value === "boolean" || Number.isSafeInteger(value) ? BigInt(value) : (value ?? null);

function bind(params) {
    const [first] = params;
    if (first?.constructor !== Object) return params.flat().map(toSql);
    const named = Object.entries(first).map(([name, value]) => [name.slice(1), toSql(value)]);
    return [Object.fromEntries(named)];
}

// The addon outlives a test file, so its rows and errors come from another realm.
async function inThisRealm(work) {
    try {
        return work();
    } catch (error) {
        throw new Error(error.message);
    }
}

/** expo-sqlite's async calls over a real SQLite in memory, which is kept when closed. */
export async function openDatabaseAsync(name) {
    if (!databases.has(name)) databases.set(name, new Database(":memory:"));
    const database = databases.get(name);

    const getAllAsync = (sql, ...params) =>
        inThisRealm(() => {
            const statement = database.prepare(sql);
            if (statement.reader) {
                return Array.from(statement.all(...bind(params)), (row) => ({ ...row }));
            }
            statement.run(...bind(params));
            return [];
        });

    return {
        execAsync: (sql) => inThisRealm(() => void database.exec(sql)),
        runAsync: (sql, ...params) =>
            inThisRealm(() => {
                const { changes, lastInsertRowid } = database.prepare(sql).run(...bind(params));
                return { changes, lastInsertRowId: lastInsertRowid };
            }),
        getAllAsync,
        async prepareAsync(sql) {
            let finalized = false;
            return {
                async executeAsync(...params) {
                    if (finalized) throw new Error("Access to closed resource");
                    const rows = await getAllAsync(sql, ...params);
                    return { getAllAsync: async () => rows };
                },
                finalizeAsync: async () => void (finalized = true),
            };
        },
        closeAsync: async () => {},
    };
}
