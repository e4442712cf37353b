const MOST_KEPT = 100;
// A statement holds on to its last values, which in a bulk insert are megabytes.
const MOST_PARAMETERS = 100;

/**
 * An expo-sqlite connection that keeps its recent statements. Preparing one and letting go of it
 * are each a trip to SQLite's thread, and an edit runs about twenty.
 */
export function keepStatements(connection) {
    const idle = new Map();

    // The task that used the statement need not wait for this.
    const release = (statement) => statement.finalizeAsync().catch(() => {});

    function keep(sql, statement) {
        if (idle.has(sql)) return release(statement);
        idle.set(sql, statement);
        if (idle.size <= MOST_KEPT) return;
        const [[oldestSql, oldest]] = idle;
        idle.delete(oldestSql);
        release(oldest);
    }

    async function getAllAsync(sql, params) {
        if (params.length > MOST_PARAMETERS) return connection.getAllAsync(sql, params);
        const kept = idle.get(sql);
        // Reads overlap, and two must not share a statement.
        idle.delete(sql);
        const statement = kept ?? (await connection.prepareAsync(sql));
        try {
            const rows = await (await statement.executeAsync(params)).getAllAsync();
            keep(sql, statement);
            return rows;
        } catch (error) {
            await release(statement);
            throw error;
        }
    }

    return { execAsync: (sql) => connection.execAsync(sql), getAllAsync, runAsync: getAllAsync };
}
