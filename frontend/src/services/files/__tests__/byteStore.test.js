import { resolveObjectURL } from "node:buffer";
import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import * as phone from "../byteStore.js";
import * as browser from "../byteStore.web.js";

const BYTES = [0, 255, 13, 10, 128];
const FILE = { id: "a", fileName: '脚本 #2 50% "final".html', mimeType: "text/html" };

/** The part of a browser's Cache Storage that the store uses. */
function createCaches() {
    const named = new Map();
    return {
        has: async (name) => named.has(name),
        delete: async (name) => named.delete(name),
        async open(name) {
            const entries = named.get(name) ?? named.set(name, new Map()).get(name);
            return {
                put: async (url, reply) => void entries.set(url, await reply.blob()),
                match: async (url) => entries.has(url) && new Response(entries.get(url)),
                keys: async () => [...entries.keys()].map((url) => ({ url })),
                delete: async (url) => entries.delete(url),
            };
        },
    };
}

const PLATFORMS = {
    phone: {
        ...phone,
        pick(bytes) {
            const file = new File(Paths.cache, randomUUID());
            file.write(new Uint8Array(bytes));
            return { uri: file.uri };
        },
        open: (uri) => (new File(uri).exists ? new File(uri) : undefined),
    },
    browser: {
        ...browser,
        pick(bytes) {
            const file = new Blob([new Uint8Array(bytes)]);
            return { file, uri: URL.createObjectURL(file) };
        },
        open: resolveObjectURL,
    },
};

beforeAll(() => {
    globalThis.caches = createCaches();
    // Expo's URL makes addresses for a phone's blobs.
    globalThis.URL = require("node:url").URL;
});

describe.each(Object.keys(PLATFORMS))("the byte store of a %s", (platform) => {
    const { openByteStore, releasePicked, pick, open } = PLATFORMS[platform];
    const bytesAt = async (uri) => [...new Uint8Array(await open(uri).arrayBuffer())];

    test.each([[BYTES], [[]]])("keeps %j after the picker's copy has gone", async (bytes) => {
        const userId = randomUUID();
        const picked = pick(bytes);
        expect(await openByteStore(userId).keepPicked("a", picked)).toBe(bytes.length);
        releasePicked(picked);
        expect(open(picked.uri)).toBeUndefined();

        const reopened = openByteStore(userId);
        expect(await reopened.ids()).toEqual(["a"]);
        expect([...(await reopened.readStart("a", 2))]).toEqual(bytes.slice(0, 2));
        expect(await bytesAt(await reopened.previewUri(FILE))).toEqual(bytes);
    });

    test("removing a file also ends the copy that was handed out", async () => {
        const store = openByteStore(randomUUID());
        await store.write("a", new Uint8Array(BYTES));
        await store.exportUri(FILE);
        const uri = await store.exportUri(FILE);
        expect(await bytesAt(uri)).toEqual(BYTES);

        await store.remove("a");
        await store.remove("never stored");
        expect(await store.ids()).toEqual([]);
        expect(open(uri)).toBeUndefined();
    });

    test("erasing one account leaves another's file of the same id", async () => {
        const [ours, theirs] = [openByteStore(randomUUID()), openByteStore(randomUUID())];
        await ours.write("a", new Uint8Array([1]));
        await theirs.write("a", new Uint8Array([2]));
        const uri = await ours.exportUri(FILE);

        await ours.erase();
        expect(await ours.ids()).toEqual([]);
        expect(open(uri)).toBeUndefined();
        expect([...(await theirs.readStart("a", 9))]).toEqual([2]);
    });
});
