import axios from "axios";
import { opensInBrowser, UNKNOWN_TYPE } from "../../../../domain/files.js";

export const releasePicked = ({ uri }) => URL.revokeObjectURL(uri);

/** One account's file bytes, by record id, in the browser's Cache Storage. */
export function openByteStore(userId) {
    const name = `files-${userId}`;
    const addresses = new Map();
    const keyOf = (id) => `/stored-bytes/${id}`;

    async function put(id, body) {
        const cache = await caches.open(name);
        await cache.put(keyOf(id), new Response(body));
    }

    async function blobOf(id) {
        const cache = await caches.open(name);
        const stored = await cache.match(keyOf(id));
        if (!stored) throw new Error("This file is no longer on this device.");
        return stored.blob();
    }

    async function addressOf(file) {
        // The address has the app's origin, so it never gets a type that a browser would run.
        const type = opensInBrowser(file) ? file.mimeType : UNKNOWN_TYPE;
        const blob = new Blob([await blobOf(file.id)], { type });
        if (!addresses.has(file.id)) addresses.set(file.id, URL.createObjectURL(blob));
        return addresses.get(file.id);
    }

    function forgetAddress(id) {
        if (addresses.has(id)) URL.revokeObjectURL(addresses.get(id));
        addresses.delete(id);
    }

    return {
        async keepPicked(id, { file }) {
            await put(id, file);
            return (await blobOf(id)).size;
        },

        write: put,

        async ids() {
            if (!(await caches.has(name))) return [];
            const cache = await caches.open(name);
            return (await cache.keys()).map(({ url }) => url.split("/").at(-1));
        },

        readStart: async (id, count) =>
            new Uint8Array(await (await blobOf(id)).slice(0, count).arrayBuffer()),

        previewUri: addressOf,

        exportUri: addressOf,

        async upload(id, { url, headers, signal, onProgress }) {
            const form = new FormData();
            form.append("id", id);
            form.append("file", await blobOf(id));
            const { status, data } = await axios.post(url, form, {
                headers,
                signal,
                onUploadProgress: onProgress,
                responseType: "text",
                validateStatus: null,
            });
            return { status, body: data };
        },

        async remove(id) {
            forgetAddress(id);
            await (await caches.open(name)).delete(keyOf(id));
        },

        async erase() {
            [...addresses.keys()].forEach(forgetAddress);
            await caches.delete(name);
        },
    };
}
