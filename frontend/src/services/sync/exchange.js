import { hasChangesToSend } from "../database/changeQueue.js";
import { log } from "../logger.js";
import { pull } from "./pull.js";
import { createPusher } from "./push.js";
import { beginRecovery } from "./recovery.js";
import { reasonToHold, rewindAfterUpdate } from "./versions.js";

/**
 * Gives the function for one round of sync: push in order, then pull. It rejects if the pull
 * fails, and otherwise resolves with the error that keeps changes waiting, or null.
 */
export function createExchange({ workspace, api, version, client }) {
    const pusher = createPusher({ workspace, api, version, client });
    const heldBy = () => reasonToHold(version, workspace.getSyncState());

    async function push() {
        try {
            await pusher.push();
            return null;
        } catch (error) {
            return error;
        }
    }

    async function round(onProgress) {
        const pullAll = () => pull(workspace, api, onProgress);
        const { cursor, recovering } = workspace.getSyncState();
        // Nothing is sent until the server has said what it understands, and what it lacks.
        const pullsFirst = !cursor || recovering || Boolean(heldBy());
        if (pullsFirst) await pullAll();
        const hasChanges = await workspace.read(hasChangesToSend);
        const sends = hasChanges && !heldBy();
        const refusal = sends ? await push() : hasChanges ? heldBy() : null;
        // A push whose echo was stored leaves no receipt, and nothing to pull.
        if (sends ? refusal || workspace.getSyncState().receipt : !pullsFirst) await pullAll();
        if (refusal?.offline) pusher.sendLess();
        if (await rewindAfterUpdate(workspace)) await pullAll();
        return refusal;
    }

    return async function exchange(onProgress) {
        try {
            const refusal = await round(onProgress);
            return refusal?.code === "schema_changed" ? await round(onProgress) : refusal;
        } catch (error) {
            // A server from before this cursor's format has been put back.
            const unreadable = error.code === "invalid" && workspace.getSyncState().server?.id;
            if (error.code !== "stale_cursor" && !unreadable) throw error;
            log("The server lost changes, so recovery begins");
            await workspace.transact(beginRecovery);
            return exchange(onProgress);
        }
    };
}
