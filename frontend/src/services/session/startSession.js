import Constants from "expo-constants";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { countOf } from "../../../../domain/text.js";
import { createApi } from "../api/client.js";
import { deviceAccountId, serverAddress } from "../api/serverAddress";
import { countPending } from "../database/changeQueue.js";
import { onStorageWanted } from "../database/claimStorage";
import { deviceDatabase } from "../database/deviceDatabase.js";
import { drafts, rejections } from "../database/keyedRows.js";
import { openWorkspace } from "../database/workspace.js";
import { createEditors } from "../editing/editors.js";
import { protectLastWords } from "../editing/lastWords";
import { createSyncEngine } from "../sync/engine.js";
import { countUnconfirmed } from "../sync/recovery.js";
import { startSyncTriggers } from "../sync/triggers.js";
import { createWatcher } from "../sync/watcher.js";
import { askAccountState } from "./earlierAccounts.js";
import { FEATURES } from "./features.js";

export { takeOverStorage } from "../database/claimStorage";

const PATIENCE_MS = 2000;
/** Work in the background leaves this much time to the first screen. */
export const FIRST_SCREEN_MS = 150;

async function describeUnsyncedRecords(db, editors) {
    const counts = {
        "unsaved edit": editors.unsavedWork().length,
        change: await countPending(db),
        "unconfirmed record": await countUnconfirmed(db),
        draft: (await drafts.list(db)).length,
        "rejected change": (await rejections.list(db)).length,
    };
    return Object.entries(counts).map(([noun, count]) => count > 0 && countOf(count, noun));
}

/** Opens an account's data on this device and keeps it in sync until `stop`. */
export async function startSession({ token, user }, onSyncState) {
    const baseUrl = serverAddress();
    const requests = new AbortController();
    const api = createApi({ baseUrl, token, signal: requests.signal });
    const workspace = await openWorkspace({
        database: await deviceDatabase(),
        userId: deviceAccountId(user.id),
        now: Date.now,
        newId: randomUUID,
        sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    });
    const editors = createEditors(workspace);
    const stopProtecting = await protectLastWords(editors, user.id);

    const features = {};
    async function askFeatures(member) {
        const answers = [];
        for (const feature of Object.values(features)) answers.push(await feature[member]?.());
        return answers;
    }
    const engine = createSyncEngine({
        workspace,
        api,
        version: Constants.expoConfig.version,
        afterRecords: () => askFeatures("syncStep"),
        onState: onSyncState,
    });
    for (const [name, start] of Object.entries(FEATURES)) {
        features[name] = start({ workspace, api, user, baseUrl, token, sync: engine.sync });
    }
    const watch = createWatcher({ workspace, api, engine, onTeamChange: features.team.markStale });
    function begin() {
        stoppers.push(startSyncTriggers(workspace, engine, watch));
        for (const feature of Object.values(features)) feature.begin?.();
    }
    // A new device has nothing to draw until it has synced.
    const beginning = setTimeout(begin, workspace.getSyncState().caughtUp ? FIRST_SCREEN_MS : 0);
    const stoppers = [
        () => clearTimeout(beginning),
        onStorageWanted(editors.flushAll),
        stopProtecting,
        engine.stop,
        () => requests.abort(),
    ];

    return {
        user,
        workspace,
        api,
        editors,
        features,
        sync: engine.sync,
        /** What signing out would lose, such as ["2 changes", "1 draft"]. */
        async describeUnsynced() {
            await editors.flushAll();
            const records = await workspace.read((db) => describeUnsyncedRecords(db, editors));
            return [...records, ...(await askFeatures("describeUnsynced"))].filter(Boolean);
        },
        /** Syncs, and says whether the server has just shown what it holds. It does not wait long. */
        checkServer() {
            let timer;
            return Promise.race([
                engine.sync().then((problem) => !problem),
                new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS, false))),
            ]).finally(() => clearTimeout(timer));
        },
        /** What became of the account, or null while the server is out of reach. */
        askAccountState: () =>
            askAccountState(api, user.id).catch((error) => (error.offline ? null : "exists")),
        // Signing out must work offline too, where the token is simply forgotten.
        revokeToken: () =>
            createApi({ baseUrl, token })
                .post("/auth/logout")
                .catch(() => {}),
        async stop() {
            stoppers.forEach((stop) => stop());
            await editors.flushAll();
            editors.stop();
            await askFeatures("stop");
        },
        async erase() {
            await askFeatures("erase");
            await workspace.erase();
        },
    };
}
