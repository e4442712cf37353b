import { MAX_FILE_BYTES } from "../../../domain/limits.js";
import { recordsOf } from "../database/records.js";
import { ApiError, notFound } from "../errors.js";

export const fileTooLarge = () =>
    new ApiError(413, "too_large", `A file can be at most ${MAX_FILE_BYTES / 2 ** 20} MB.`);

async function liveFile(records, id) {
    const entry = await records.find("files", id);
    if (!entry || entry.record.deletedAt) throw notFound("file");
    return entry;
}

/** The bytes behind an owner's file records. */
export function createFiles({ db, storage, quotas, workspaces }) {
    async function store(ownerId, id, stream) {
        await liveFile(recordsOf(db, ownerId), id);
        // The parser would read an oversized file to its end, then hand over the start as whole.
        stream.once("limit", () => stream.destroy());
        const received = await storage.receive(stream).catch((error) => {
            throw stream.truncated ? fileTooLarge() : error;
        });
        try {
            if (stream.truncated) throw fileTooLarge();
            await quotas.recountFilesFor(ownerId, received.bytes);
            await workspaces.writeAs(ownerId, async ({ trx, records, save }) => {
                const entry = await liveFile(records, id);
                if (entry.record.remoteStorageId && (await storage.has(ownerId, id))) return;
                await quotas.chargeFile(trx, ownerId, received.bytes);
                await received.keep(ownerId, id);
                entry.record.remoteStorageId = id;
                await save([entry]);
            });
        } finally {
            await received.discard();
        }
        return { remoteStorageId: id };
    }

    return {
        /** Stores a multipart file stream for a record. The first complete upload is the one kept. */
        upload: (ownerId, id, stream) => quotas.asUpload(ownerId, () => store(ownerId, id, stream)),

        async download(ownerId, id) {
            const { record } = await liveFile(recordsOf(db, ownerId), id);
            const bytes = record.remoteStorageId && (await storage.read(ownerId, id));
            if (!bytes) throw new ApiError(404, "not_found", "This file is not uploaded yet.");
            return { record, ...bytes };
        },
    };
}
