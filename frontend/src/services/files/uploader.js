import { afterFailedUpload, FRESH_UPLOAD, timeUntilRetry } from "../../../../domain/uploads.js";
import { oneAtATime } from "../taskQueue.js";
import { nextUpload, saveUploadState } from "./heldFiles.js";

const AFTER_GAP_MS = 15_000;

/**
 * Sends the bytes that the server lacks, one file at a time and beside the sync of records. `run`
 * is for the end of each sync; `onSending` hears the id that is on its way, and then null.
 */
export function createUploader({ workspace, api, sync, transfers, onSending }) {
    let timer;
    let stopped = false;

    const serverAnswers = () =>
        api.get("/health").then(
            () => true,
            (error) => !error.offline && error.code !== "unexpected_reply",
        );
    const save = (id, state) => workspace.transact((db) => saveUploadState(db, id, state));

    /** Says whether the server is still there for the next file. */
    async function send(upload) {
        try {
            await transfers.upload(upload.id);
        } catch ({ status, message }) {
            // A broken connection is this upload's own failure only if the server answers otherwise.
            const offline = stopped || !(await serverAnswers());
            await save(
                upload.id,
                afterFailedUpload(upload, { status, message, offline }, workspace.now()),
            );
            return !offline;
        }
        await save(upload.id, FRESH_UPLOAD);
        // The pull brings the remoteStorageId, without which the file would be sent again.
        return (await sync()) === null;
    }

    async function sendAll() {
        clearTimeout(timer);
        for (let reachable = true; reachable;) {
            const upload = await workspace.read(nextUpload);
            if (!upload || stopped) return;
            const wait = timeUntilRetry(upload, workspace.now());
            if (wait > 0) {
                timer = setTimeout(sync, wait);
                return;
            }
            onSending(upload.id);
            reachable = await send(upload).finally(() => onSending(null));
        }
        // A gap too short for sync to notice would leave the file waiting for the next edit.
        if (!stopped) timer = setTimeout(sync, AFTER_GAP_MS);
    }

    return {
        // If the database fails here, the upload stays pending and the next sync starts it again.
        run: oneAtATime(() => sendAll().catch(() => {})),
        async retry(id) {
            await save(id, FRESH_UPLOAD);
            sync();
        },
        stop() {
            stopped = true;
            clearTimeout(timer);
        },
    };
}
