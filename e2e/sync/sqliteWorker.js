import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";

const database = new Database(workerData);
const METHODS = {
    exec: (sql) => void database.exec(sql),
    run: (sql, params) => void database.prepare(sql).run(params),
    all: (sql, params) => database.prepare(sql).all(params),
    close: () => void database.close(),
};

parentPort.on("message", ({ method, sql, params }) => {
    try {
        parentPort.postMessage({ rows: METHODS[method](sql, params) });
    } catch (error) {
        parentPort.postMessage({ error: error.message });
    }
});
