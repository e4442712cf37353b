import Constants from "expo-constants";
import { Platform } from "react-native";
import { TABLE_NAMES } from "../../../../domain/tables.js";
import { countPending } from "../database/changeQueue.js";
import { readLog } from "../logger.js";
import { countUnconfirmed } from "../sync/recovery.js";

async function readCounts(db) {
    const records = [];
    for (const table of TABLE_NAMES) {
        const sql = `SELECT count(*) AS count FROM ${table} WHERE account = ${db.account}`;
        records.push(`${table} ${(await db.get(sql)).count}`);
    }
    const { user_version: format } = await db.get("PRAGMA user_version");
    return [
        `Storage format: ${format}`,
        `Records: ${records.join(", ")}`,
        `Pending changes: ${await countPending(db)}`,
        `Not confirmed after a restore: ${await countUnconfirmed(db)}`,
    ];
}

/** Versions, counts and recent events for a bug report. It has no text, name, address or token. */
export async function describeDevice(workspace) {
    const { server, caughtUp, clockOffset } = workspace.getSyncState();
    // The report matters most when the database fails, and the log then says how.
    const counts = await workspace.read(readCounts).catch(() => []);
    return [
        `Video Script Planner ${Constants.expoConfig.version} on ${Platform.OS} ${Platform.Version}`,
        `Server version: ${server?.version ?? "not stated"}`,
        `First sync finished: ${caughtUp ? "yes" : "no"}`,
        `Clock correction: ${Math.round(clockOffset / 1000)} s`,
        ...counts,
        "",
        ...readLog(),
    ].join("\n");
}
