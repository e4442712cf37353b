import { oneAtATime } from "../taskQueue.js";
import { exchangeChanges } from "./exchange.js";

const SLOW_AFTER_MS = 2000;

/**
 * Runs one sync at a time. `afterRecords` does further work that needs the server, such as
 * uploads. `onState` hears of changes to `problem` (the error that ended the last
 * sync, or null), `progress` (0 to 1 during a long pull, else null) and `slow`.
 */
export function createSyncEngine({ workspace, api, afterRecords, onState }) {
    let problem = null;
    let stopped = false;

    async function syncOnce() {
        if (stopped) return null;
        const report = (state) => !stopped && onState?.(state);
        const slowTimer = setTimeout(() => report({ slow: true }), SLOW_AFTER_MS);
        try {
            // Trying a push marks its changes as sent, and offline autosaves could no longer merge.
            if (problem?.offline) await api.get("/health");
            await exchangeChanges(workspace, api, (progress) =>
                report({ problem: null, progress }),
            );
            await afterRecords?.();
            problem = null;
        } catch (error) {
            problem = error;
        }
        clearTimeout(slowTimer);
        report({ problem, progress: null, slow: false });
        return problem;
    }

    return {
        /** Resolves, with its error or null, once a sync that began after this call has ended. */
        sync: oneAtATime(syncOnce),
        stop() {
            stopped = true;
        },
    };
}
