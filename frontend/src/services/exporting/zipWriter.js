import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

const CHUNK_LENGTH = 64 * 1024;
const BREATHE_AFTER_MS = 100;

/** Writes a .zip to `write` as it goes, and lets the screen draw meanwhile. It throws once aborted. */
export function createZipWriter(write, signal) {
    let failure;
    const zip = new Zip((error, chunk) => {
        failure ??= error;
        try {
            if (!failure) write(chunk);
        } catch (cause) {
            failure = new Error("The export could not be saved. This device's storage is full.", {
                cause,
            });
        }
    });
    let breathedAt = Date.now();

    async function push(entry, bytes, last) {
        entry.push(bytes, last);
        if (failure) throw failure;
        if (Date.now() - breathedAt > BREATHE_AFTER_MS) {
            await new Promise((resolve) => setTimeout(resolve));
            breathedAt = Date.now();
        }
        if (signal?.aborted) throw new Error("The export was cancelled.");
    }

    return {
        /** Adds a text that comes in pieces. */
        async addText(path, pieces) {
            const entry = new ZipDeflate(path, { level: 1, mem: 4 });
            zip.add(entry);
            let waiting = "";
            for (const piece of pieces) {
                waiting += piece;
                if (waiting.length < CHUNK_LENGTH) continue;
                await push(entry, strToU8(waiting), false);
                waiting = "";
            }
            await push(entry, strToU8(waiting), true);
        },
        /** Adds bytes as they are, since images and documents are compressed already. */
        async addBytes(path, bytes) {
            const entry = new ZipPassThrough(path);
            zip.add(entry);
            await push(entry, bytes, true);
        },
        end() {
            zip.end();
            if (failure) throw failure;
        },
    };
}
