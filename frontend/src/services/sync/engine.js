import { exchangeChanges } from "./exchange.js";

const SLOW_AFTER_MS = 2000;

/**
 * Runs one sync at a time. `afterRecords` does further work that needs the server, such as
 * uploads. `onState` hears of changes to `problem` (the error that ended the last
 * sync, or null), `progress` (0 to 1 during a long pull, else null) and `slow`.
 */
export function createSyncEngine({ workspace, api, afterRecords, onState }) {
    let running = null;
    let waiting = null;
    let stopped = false;

    async function syncOnce() {
        if (stopped) return null;
        const report = (state) => !stopped && onState?.(state);
        const slowTimer = setTimeout(() => report({ slow: true }), SLOW_AFTER_MS);
        let problem = null;
        try {
            await exchangeChanges(workspace, api, (progress) =>
                report({ problem: null, progress }),
            );
            await afterRecords?.();
        } catch (error) {
            problem = error;
        }
        clearTimeout(slowTimer);
        report({ problem, progress: null, slow: false });
        return problem;
    }

    /** Resolves, with its error or null, once a sync that began after this call has ended. */
    function sync() {
        if (!running) {
            running = syncOnce().finally(() => (running = null));
            return running;
        }
        waiting ??= running.then(() => {
            waiting = null;
            return sync();
        });
        return waiting;
    }

    return {
        sync,
        stop() {
            stopped = true;
        },
    };
}
