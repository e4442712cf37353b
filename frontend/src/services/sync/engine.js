import { log } from "../logger.js";
import { oneAtATime } from "../taskQueue.js";
import { createExchange } from "./exchange.js";

const SLOW_AFTER_MS = 2000;

// A server that reports poor health can still be pulled from.
function unlessAnswered(error) {
    if (error.offline || error.code === "unexpected_reply") throw error;
}

/**
 * Runs one sync at a time. `version` is the app's.
 * `afterRecords` does further work that needs the server, such as
 * uploads. `onState` hears of changes to `problem` (the error that ended the last
 * sync, or null), `progress` (0 to 1 during a long pull, else null) and `slow`.
 */
export function createSyncEngine({ workspace, api, version, afterRecords, onState }) {
    const client = workspace.newId().slice(0, 8);
    const exchange = createExchange({ workspace, api, version, client });
    let problem = null;
    let stopped = false;

    async function syncOnce() {
        if (stopped) return null;
        const report = (state) => !stopped && onState?.(state);
        const slowTimer = setTimeout(() => report({ slow: true }), SLOW_AFTER_MS);
        try {
            // Trying a push marks its changes as sent, and offline autosaves could no longer merge.
            if (problem?.offline) await api.get("/health").catch(unlessAnswered);
            const refusal = await exchange((progress) => {
                // A short pull says nothing, or the banner of a refused push would blink.
                if (progress !== null) report({ problem: null, progress });
            });
            await afterRecords?.();
            if (problem && !refusal) log("Sync works again");
            problem = refusal;
        } catch (error) {
            problem = error;
        }
        if (problem) log("Not synced:", problem);
        clearTimeout(slowTimer);
        report({ problem, progress: null, slow: false });
        return problem;
    }

    return {
        /** Resolves, with its error or null, once a sync that began after this call has ended. */
        sync: oneAtATime(syncOnce),
        /** What this run of the app calls itself, so that its own pushes do not end its wait. */
        client,
        hasProblem: () => Boolean(problem),
        stop() {
            stopped = true;
        },
    };
}
