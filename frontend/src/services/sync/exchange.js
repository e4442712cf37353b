import { pull } from "./pull.js";
import { push } from "./push.js";
import { beginRecovery } from "./recovery.js";

/** One round of sync: push in order, then pull. */
export async function exchangeChanges(workspace, api, onProgress) {
    try {
        if (workspace.getSyncState().recovering) await pull(workspace, api, onProgress);
        await push(workspace, api);
        await pull(workspace, api, onProgress);
    } catch (error) {
        if (error.code !== "stale_cursor") throw error;
        await workspace.transact(beginRecovery);
        await exchangeChanges(workspace, api, onProgress);
    }
}
