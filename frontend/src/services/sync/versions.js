import { compareSchemas, TABLES_ID } from "../../../../domain/schema.js";
import { log } from "../logger.js";

const HELD = {
    server: "The server is older than this app. Your changes wait on this device until the server is updated.",
    app: "This app is older than the server. Your changes wait on this device until you update the app.",
};

/** The error that holds the queue, if the server could drop part of it, or else null. */
export function reasonToHold(version, { server = {} }) {
    const { holds, update } = compareSchemas(version, server);
    return holds ? Object.assign(new Error(HELD[update]), { code: `update_${update}` }) : null;
}

/**
 * After an update that declares a table or field, goes back for what the app skipped before, and
 * says whether it did. The cursor stays on as the receipt, so that a restore is still noticed.
 */
export async function rewindAfterUpdate(workspace) {
    const { tablesId, cursor } = workspace.getSyncState();
    if (tablesId === TABLES_ID) return false;
    log("Pulling again after an update");
    await workspace.transact((db) =>
        db.saveSyncState({ tablesId: TABLES_ID, cursor: null, receipt: cursor }),
    );
    return true;
}
