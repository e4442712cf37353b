import { hash, randomUUID } from "node:crypto";
import { PRODUCT } from "../../backend/app/product.js";
import { signUp } from "../../backend/tests/support/client.js";
import { TABLE_NAMES } from "../../domain/tables.js";
import { createApi, errorFor } from "../../frontend/src/services/api/client.js";
import { countPending } from "../../frontend/src/services/database/changeQueue.js";
import { openDatabase } from "../../frontend/src/services/database/database.js";
import { parseRecords } from "../../frontend/src/services/database/records.js";
import { openWorkspace } from "../../frontend/src/services/database/workspace.js";
import { createEditors } from "../../frontend/src/services/editing/editors.js";
import { createSyncEngine } from "../../frontend/src/services/sync/engine.js";
import { createWatcher } from "../../frontend/src/services/sync/watcher.js";
import { connectToSqlite } from "./sqliteConnection.js";

/**
 * The app's real database, editors and sync engine without its screens. Setting `offline`,
 * `clockError`, `beforeReply` or `loseNextReply` on it plays the part of the network and the clock.
 */
export async function startDevice(url, signIn, connection = connectToSqlite()) {
    const device = {
        offline: false,
        clockError: 0,
        beforeReply: null,
        loseNextReply: false,
        connection,
    };

    function unreliable(api, method) {
        return async (...request) => {
            if (device.offline) throw errorFor();
            const reply = await api[method](...request);
            await device.beforeReply?.(method, request, reply);
            if (!device.loseNextReply) return reply;
            device.loseNextReply = false;
            throw errorFor();
        };
    }

    /** Starts again from what is on disk, optionally with another sign-in or server. */
    device.restart = async (changes = {}) => {
        ({ url = url, signIn = signIn } = changes);
        device.editors?.stop();
        // The connection is reused, so what the last start had under way must end first.
        await device.read?.(() => {});
        const workspace = await openWorkspace({
            database: await openDatabase(connection),
            userId: signIn.user.id,
            now: () => Date.now() + device.clockError,
            newId: randomUUID,
            sha256: (text) => hash("sha256", text),
        });
        const reliable = createApi({ baseUrl: url, token: signIn.token });
        const api = { get: unreliable(reliable, "get"), post: unreliable(reliable, "post") };
        const engine = createSyncEngine({ workspace, version: PRODUCT.version, api });
        Object.assign(device, workspace, {
            workspace,
            editors: createEditors(workspace),
            trySync: engine.sync,
            watch: createWatcher({ workspace, api, engine, onTeamChange() {} }),
        });
    };
    device.sync = async () => {
        const problem = await device.trySync();
        if (problem) throw problem;
    };
    device.pending = () => device.read(countPending);
    device.edit = async (table, id, initial) => {
        const { editor, close } = device.editors.acquire({ table, id, initial });
        await editor.flush();
        return { ...editor, close, text: (field) => editor.getState().values[field] };
    };
    /** Every record as the user sees it, deleted ones included, by table. */
    device.contents = () =>
        device.read(async (db) => {
            const contents = {};
            for (const table of TABLE_NAMES) {
                const sql = `SELECT data FROM ${table} WHERE account = ${db.account} ORDER BY id`;
                contents[table] = parseRecords(table, await db.all(sql));
            }
            return contents;
        });

    await device.restart();
    return device;
}

/** Devices of one new account, synced, and holding one idea with one version. */
export async function startDevices(url, count) {
    const signIn = await signUp(url);
    const devices = [];
    while (devices.length < count) devices.push(await startDevice(url, signIn));
    const ideaId = await devices[0].create("ideas", { title: "Lamp" });
    const versionId = await devices[0].create("versions", { ideaId, format: "s60", body: "start" });
    for (const device of devices) await device.sync();
    return { signIn, devices, ideaId, versionId };
}

export async function syncInTurn(...devices) {
    for (const device of [...devices, ...devices]) await device.sync();
}
