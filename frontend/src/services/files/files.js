import { createStore } from "zustand";
import { checkFileSize, describeFile } from "../../../../domain/files.js";
import { countOf } from "../../../../domain/text.js";
import { createQueue } from "../taskQueue.js";
import { writeEdits } from "../database/writeEdits.js";
import { openByteStore, releasePicked } from "./byteStore";
import { countNotUploaded, forgetHeld, listHeld, markHeld } from "./heldFiles.js";
import { isAccessDenied } from "./pickers.js";
import { createTransfers } from "./transfers.js";
import { createUploader } from "./uploader.js";

function explainFailure(cause) {
    if (isAccessDenied(cause)) throw cause;
    const message = "The file could not be saved. This device's storage is full or cannot be used.";
    throw new Error(message, { cause });
}

/** The bytes behind an account's file records: kept on this device, uploaded, and fetched. */
export function startFiles({ workspace, api, baseUrl, token, sync }) {
    const store = openByteStore(workspace.userId);
    const transfers = createTransfers({ baseUrl, token, store });
    const state = createStore(() => ({ sendingId: null }));
    const onSending = (sendingId) => state.setState({ sendingId });
    const uploader = createUploader({ workspace, api, sync, transfers, onSending });
    // Otherwise tidying could take bytes that are waiting for their record to be orphans.
    const enqueue = createQueue();
    let stopped = false;

    /** Bytes count as held only once `task` has stored them and committed their row. */
    const storing = (id, task) =>
        enqueue(async () => {
            if (stopped) throw new Error("This account is no longer signed in on this device.");
            try {
                await task();
            } catch (error) {
                await store.remove(id);
                throw error;
            }
        });

    async function removeLeftovers() {
        if (stopped) return;
        const stored = new Set(await store.ids());
        const held = await workspace.read(listHeld);
        const kept = new Set(
            held.filter(({ id, live }) => live && stored.has(id)).map(({ id }) => id),
        );
        const lost = held.map(({ id }) => id).filter((id) => !kept.has(id));
        transfers.cancel((id) => lost.includes(id));
        for (const id of stored) if (!kept.has(id)) await store.remove(id);
        if (lost.length > 0) await workspace.transact((db) => forgetHeld(db, lost));
    }
    // What cannot be removed now is found again at the next launch.
    const tidy = (task) => enqueue(task).catch(() => {});

    async function removeDeleted() {
        const held = await workspace.read(listHeld);
        if (held.some(({ live }) => !live)) await removeLeftovers();
    }

    /** Stores a file's bytes, and then runs `write`, if given, in the transaction that marks them held. */
    const keep = (id, bytes, write) =>
        storing(id, async () => {
            await store.write(id, bytes).catch(explainFailure);
            await workspace.transact(async (db) => {
                await write?.(db);
                await markHeld(db, id);
            });
        });

    const unsubscribe = workspace.subscribe((tables) => tables.has("files") && tidy(removeDeleted));

    return {
        state,
        store,
        keep,
        retry: uploader.retry,

        /** Stores what a picker gave, then creates its record with any other `fields`, and gives the id. */
        async add(picked, fields) {
            const id = workspace.newId();
            await storing(id, async () => {
                checkFileSize(picked.name, picked.size ?? 0);
                const size = await store.keepPicked(id, picked).catch(explainFailure);
                checkFileSize(picked.name, size);
                await workspace.transact(async (db) => {
                    await writeEdits(db, [
                        {
                            table: "files",
                            id,
                            payload: { ...describeFile(picked, size), ...fields },
                        },
                    ]);
                    await markHeld(db, id);
                });
            }).finally(() => releasePicked(picked));
            return id;
        },

        /** Fetches an uploaded file, and keeps the copy. */
        async download(id) {
            await keep(id, await transfers.download(id));
            // The record may have been deleted while its bytes were on their way.
            tidy(removeDeleted);
        },

        begin: () => void tidy(removeLeftovers),
        syncStep: () => void uploader.run(),
        async describeUnsynced() {
            const count = await workspace.read(countNotUploaded);
            return count > 0 ? countOf(count, "file") : null;
        },
        stop() {
            stopped = true;
            unsubscribe();
            uploader.stop();
            transfers.cancel(() => true);
        },
        erase: () => enqueue(store.erase),
    };
}
