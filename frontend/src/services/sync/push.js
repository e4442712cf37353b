import { MAX_PUSH_CHANGES } from "../../../../domain/limits.js";
import { ApiError, TIMEOUT_MS, unexpectedReply } from "../api/client.js";
import { recordsWaitingFor, takeBatch } from "../database/changeQueue.js";
import { storeEcho } from "./storeEcho.js";
import { storeResults } from "./storeResults.js";

// A poor mobile line. A large push that always timed out on one would never get through.
const SLOWEST_BYTES_PER_MS = 5;
const NO_ROOM = ["quota_exceeded", "storage_full"];

const tooLargeForProxy = () =>
    new ApiError({
        status: 413,
        code: "too_large",
        message: "One change is larger than the server's proxy accepts. It waits on this device.",
    });

const answersEach = (results, changes) =>
    results?.length === changes.length &&
    results.every(
        ({ id, status }, index) =>
            id === changes[index].id && ["applied", "rejected"].includes(status),
    );

export function createPusher({ workspace, api, version, client }) {
    let firstLimit = MAX_PUSH_CHANGES;
    let lastCount = MAX_PUSH_CHANGES;

    async function send(entries) {
        const changes = entries.map((entry) => entry.change);
        // These let a server that was restored or replaced refuse the push, and apply nothing.
        const { cursor, receipt, server } = workspace.getSyncState();
        const body = {
            changes,
            cursor,
            receipt: receipt ?? undefined,
            schema: server.id,
            app: version,
            client,
        };
        const size = entries.reduce((sum, entry) => sum + entry.size, 0);
        const timeout = TIMEOUT_MS + Math.ceil(size / SLOWEST_BYTES_PER_MS);
        const sentAt = workspace.now();
        const reply = await api.post("/sync/push", body, { timeout });
        const trip = { sentAt, receivedAt: workspace.now() };
        if (!answersEach(reply.results, changes)) throw unexpectedReply();
        await workspace.transact(async (db) => {
            await storeResults(db, entries, reply.results);
            const isCaughtUp = reply.echo && (await storeEcho(db, reply, trip));
            if (!isCaughtUp) await db.saveSyncState({ receipt: reply.receipt });
        });
    }

    /** The batch to try after a refusal, with the `refusal` that will still stand. Or it throws. */
    async function narrow(batch, entries, error) {
        // The server's text has changed since, and only whole texts can be merged or kept.
        if (error.code === "text_changed" && !batch.whole) return { ...batch, whole: true };
        // Deleting is how the user makes room.
        if (NO_ROOM.includes(error.code) && !batch.removalsOnly)
            return { ...batch, removalsOnly: true, refusal: error };
        // A proxy may allow smaller bodies than the server does.
        if (error.status !== 413) throw error;
        if (entries.length > 1) return { ...batch, limit: Math.ceil(entries.length / 2) };
        const stuck = [...batch.except, entries[0].change.recordId];
        const except = await workspace.read((db) => recordsWaitingFor(db, stuck));
        return { ...batch, limit: firstLimit, except, refusal: tooLargeForProxy() };
    }

    return {
        /** Sends the queue in order. Whatever can pass a refused change does, and then it rejects. */
        async push() {
            let batch = { limit: firstLimit, except: [] };
            for (;;) {
                const entries = await workspace.transact((db) => takeBatch(db, batch));
                if (entries.length === 0) break;
                lastCount = entries.length;
                try {
                    await send(entries);
                } catch (error) {
                    batch = await narrow(batch, entries, error);
                }
            }
            firstLimit = MAX_PUSH_CHANGES;
            if (batch.refusal) throw batch.refusal;
        },

        /** For a push that broke off while pulls get through, as when a proxy hangs up on its size. */
        sendLess() {
            firstLimit = Math.ceil(lastCount / 2);
        },
    };
}
