import { once } from "node:events";
import { Worker } from "node:worker_threads";

/**
 * The calls that the app makes of an expo-sqlite connection, on SQLite for Node. As on phones and
 * in browsers, the database has a thread of its own.
 */
export function connectToSqlite(file = ":memory:") {
    const worker = new Worker(new URL("sqliteWorker.js", import.meta.url), { workerData: file });
    const call =
        (method) =>
        async (sql, params = []) => {
            worker.ref();
            worker.postMessage({ method, sql, params });
            const [{ rows, error }] = await once(worker, "message");
            worker.unref();
            if (error) throw new Error(error);
            return rows;
        };
    return {
        execAsync: call("exec"),
        runAsync: call("run"),
        getAllAsync: call("all"),
        closeAsync: call("close"),
    };
}
