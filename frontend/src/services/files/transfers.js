import axios, { isAxiosError } from "axios";
import { errorFor, unexpectedReply } from "../api/client.js";
import { log } from "../logger.js";

const STALLED_AFTER_MS = 120_000;
// The app sends nothing over the server's own limit, so a bare 413 comes from a proxy.
const PROXY_LIMIT = {
    error: { code: "too_large", message: "The server's proxy does not accept a file this large." },
};

function parsed(text) {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

/** Moves file bytes to and from the server. A slow transfer may take as long as it needs. */
export function createTransfers({ baseUrl, token, store }) {
    const headers = { Authorization: `Bearer ${token}` };
    const running = new Map();

    /** Gives the reply to a request, which is dropped only once nothing has moved for a while. */
    async function watched(id, request) {
        const controller = new AbortController();
        let timer;
        function onProgress() {
            clearTimeout(timer);
            if (running.has(controller))
                timer = setTimeout(() => controller.abort(), STALLED_AFTER_MS);
        }
        running.set(controller, id);
        onProgress();
        try {
            return await request({ signal: controller.signal, onProgress });
        } catch (cause) {
            log("A transfer failed:", cause);
            if (controller.signal.aborted || isAxiosError(cause)) throw errorFor();
            // On a phone this may as well be a file that cannot be read, so the system's words stay.
            throw new Error(`The file could not be sent: ${cause.message}`, { cause });
        } finally {
            running.delete(controller);
            clearTimeout(timer);
        }
    }

    return {
        async upload(id) {
            const { status, body } = await watched(id, (watch) =>
                store.upload(id, { url: `${baseUrl}/files`, headers, ...watch }),
            );
            const data = parsed(body) ?? (status === 413 ? PROXY_LIMIT : null);
            if (status >= 400) throw errorFor({ status, data });
            if (!data?.remoteStorageId) throw unexpectedReply(status);
        },

        async download(id) {
            const reply = await watched(id, ({ signal, onProgress }) =>
                axios.get(`${baseUrl}/files/${id}`, {
                    headers,
                    signal,
                    onDownloadProgress: onProgress,
                    responseType: "arraybuffer",
                    validateStatus: null,
                }),
            );
            const { status } = reply;
            const bytes = new Uint8Array(reply.data);
            if (status >= 400) {
                throw errorFor({ status, data: parsed(new TextDecoder().decode(bytes)) });
            }
            // A file may itself be HTML, so only this header tells it from a Wi-Fi's sign-in page.
            if (!reply.headers["content-disposition"]?.startsWith("attachment")) {
                throw unexpectedReply(status);
            }
            return bytes;
        },

        /** Drops the transfers of the files whose ids pass the test. */
        cancel: (test) => running.forEach((id, controller) => test(id) && controller.abort()),
    };
}
