import { WAIT_MS } from "../../../../domain/limits.js";

const TIMEOUT_MS = WAIT_MS + 10_000;
const FIRST_PAUSE_MS = 1000;
export const LONGEST_PAUSE_MS = 15_000;

const pause = (milliseconds, signal) =>
    new Promise((resolve) => {
        const timer = setTimeout(resolve, milliseconds);
        signal.onabort = () => resolve(clearTimeout(timer));
    });

/**
 * Gives a function that keeps one request waiting at the server until its `signal`, and syncs
 * whenever that brings news. Where waiting fails, as it does offline, it syncs after each pause.
 */
export function createWatcher({ workspace, api, engine, onTeamChange }) {
    const cursor = () => workspace.getSyncState().cursor;
    let team;

    /** Says whether to ask again at once. A pull that failed would only get the same news. */
    async function waitAndSync(signal) {
        const [since, askedAt] = [cursor(), Date.now()];
        const params = { since, team, client: engine.client };
        const news = await api.get("/sync/wait", { params, signal, timeout: TIMEOUT_MS });
        // A proxy that answers everything with nothing must not make this spin.
        if (!news) return Date.now() - askedAt > FIRST_PAUSE_MS;
        const teamChanged = news.team !== team;
        team = news.team;
        if (teamChanged) onTeamChange();
        if (teamChanged || news.cursor !== cursor()) await engine.sync();
        return teamChanged || cursor() !== since;
    }

    return async function watch(signal) {
        let failures = 0;
        while (!signal.aborted) {
            failures = (await waitAndSync(signal).catch(() => false)) ? 0 : failures + 1;
            if (failures === 0 || signal.aborted) continue;
            await pause(Math.min(FIRST_PAUSE_MS * 2 ** (failures - 1), LONGEST_PAUSE_MS), signal);
            onTeamChange();
            if (!signal.aborted) await engine.sync();
        }
    };
}
