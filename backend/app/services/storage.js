import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError } from "../errors.js";

export const filesFolder = (dataDir) => join(dataDir, "files");

// Even an empty file takes about a block.
const BLOCK = 4096;
const roomTakenBy = (stats) => (stats ? Math.max(stats.size, BLOCK) : 0);

export function unlessMissing(error) {
    if (error.code !== "ENOENT") throw error;
}

/** Puts a file's bytes, or a folder's list of names, on disk. */
export async function syncToDisk(path) {
    const handle = await open(path, "r");
    try {
        await handle.sync();
    } catch (error) {
        // Windows cannot sync through a read-only handle.
        if (error.code !== "EPERM") throw error;
    } finally {
        await handle.close();
    }
}

/** Uploaded bytes, kept as files/<owner id>/<record id> in the data folder. */
export function createStorage({ settings }) {
    const root = filesFolder(settings.dataDir);
    const incoming = join(root, "incoming");
    const pathOf = (ownerId, id) => join(root, ownerId, id);

    return {
        /** Writes a stream to disk, out of sight until `keep`. Always end with `discard`. */
        async receive(stream) {
            await mkdir(incoming, { recursive: true, mode: 0o700 });
            const path = join(incoming, randomUUID());
            const discard = () => rm(path, { force: true });
            try {
                await pipeline(stream, createWriteStream(path, { flush: true }));
            } catch (error) {
                await discard();
                if (error.syscall) throw error;
                throw new ApiError(400, "invalid", "The upload was cut short. Send it again.");
            }
            async function keep(ownerId, id) {
                const target = pathOf(ownerId, id);
                if (await mkdir(dirname(target), { recursive: true })) await syncToDisk(root);
                await rename(path, target);
                await syncToDisk(dirname(target));
            }
            return { keep, discard, bytes: roomTakenBy(await stat(path)) };
        },

        has: (ownerId, id) => stat(pathOf(ownerId, id)).then(Boolean, unlessMissing),

        /** The { stream, size } of stored bytes, or undefined. */
        async read(ownerId, id) {
            const handle = await open(pathOf(ownerId, id)).catch(unlessMissing);
            return (
                handle && { size: (await handle.stat()).size, stream: handle.createReadStream() }
            );
        },

        /** The room that an owner's files take. */
        async bytesOf(ownerId) {
            let bytes = 0;
            for (const id of (await readdir(join(root, ownerId)).catch(unlessMissing)) ?? []) {
                bytes += roomTakenBy(await stat(pathOf(ownerId, id)).catch(unlessMissing));
            }
            return bytes;
        },

        remove: (ownerId, id) => rm(pathOf(ownerId, id), { force: true }),

        removeOwner: (ownerId) => rm(join(root, ownerId), { recursive: true, force: true }),

        /** Clears what a crash in mid-upload left behind. */
        async removeIncomingBefore(time) {
            for (const name of (await readdir(incoming).catch(unlessMissing)) ?? []) {
                const path = join(incoming, name);
                const stats = await stat(path).catch(unlessMissing);
                if (stats?.mtimeMs < time) await rm(path, { force: true });
            }
        },
    };
}
