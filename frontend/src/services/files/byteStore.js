import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system";
import { nameOnDisk, UNKNOWN_TYPE } from "../../../../domain/files.js";

// iOS takes an image path with no extension to mean ".png".
const EXTENSION = ".bytes";

const discard = (entry) => entry.exists && entry.delete();

function made(directory) {
    directory.create({ intermediates: true, idempotent: true });
    return directory;
}

/** Where an account's copies for other apps lie. Signing out removes it. */
export const copiesFolder = (userId, ...path) =>
    new Directory(Paths.cache, "shared-files", userId, ...path);

/** Drops the copy that a picker left in the cache. */
export function releasePicked({ uri }) {
    if (uri.startsWith(Paths.cache.uri)) discard(new File(uri));
}

/** One account's file bytes, by record id. No path is stored: iOS moves them on an update. */
export function openByteStore(userId) {
    const folder = () => new Directory(Paths.document, "files", userId);
    const copies = (...id) => copiesFolder(userId, ...id);
    const fileOf = (id) => new File(folder(), id + EXTENSION);

    return {
        /** Copies a picked file in, and gives the size of the copy. */
        async keepPicked(id, { uri }) {
            made(folder());
            await new File(uri).copy(fileOf(id));
            return fileOf(id).size;
        },

        async write(id, bytes) {
            made(folder());
            fileOf(id).create({ overwrite: true });
            await fileOf(id).write(bytes);
        },

        ids: async () =>
            (folder().exists ? folder().list() : []).map(({ name }) => name.replace(EXTENSION, "")),

        async readStart(id, count) {
            const handle = fileOf(id).open(FileMode.ReadOnly);
            try {
                return handle.readBytes(Math.min(count, handle.size));
            } finally {
                handle.close();
            }
        },

        /** An address from which an Image can show the file. */
        previewUri: async ({ id }) => fileOf(id).uri,

        /** An address to hand to another app, which sees the file's own name. */
        async exportUri(file) {
            discard(copies(file.id));
            const copy = new File(made(copies(file.id)), nameOnDisk(file));
            await fileOf(file.id).copy(copy);
            return copy.uri;
        },

        /** Posts the form of `id` and `file`, and gives any reply as { status, body }. */
        upload: (id, { url, headers, signal, onProgress }) =>
            fileOf(id).upload(url, {
                uploadType: UploadType.MULTIPART,
                parameters: { id },
                fieldName: "file",
                mimeType: UNKNOWN_TYPE,
                // In the background session iOS would wait out a failure instead of reporting it.
                sessionType: "foreground",
                headers,
                signal,
                onProgress,
            }),

        remove: async (id) => [fileOf(id), copies(id)].forEach(discard),

        erase: async () => [folder(), copies()].forEach(discard),
    };
}
