import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

export const PASSWORD = "correct horse";

export const newEmail = () => `owner-${randomUUID()}@example.com`;

/** A change as a device sends it. `extra` adds `was` or replaces the stamp. */
export const change = (op, table, recordId, payload, extra) => ({
    id: randomUUID(),
    table,
    recordId,
    op,
    updatedAt: new Date().toISOString(),
    payload,
    ...extra,
});

export const create = (table, payload) => change("upsert", table, randomUUID(), payload);

export function uploadForm(id, bytes) {
    const form = new FormData();
    form.append("id", id);
    form.append("file", new Blob([bytes]), "upload");
    return form;
}

export const UPLOAD_TYPE = { "content-type": "multipart/form-data; boundary=edge" };

/** An upload's form up to the file's first byte. */
export const startOfUpload = (id) =>
    `--edge\r\nContent-Disposition: form-data; name="id"\r\n\r\n${id}\r\n` +
    `--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n`;

/** A client of the API. Replies are { status, headers, body }. */
export function clientOf(url, token) {
    const authorization = token && { authorization: `Bearer ${token}` };

    async function send(method, path, body, headers) {
        const isJson = body !== undefined && body.constructor === Object;
        const response = await fetch(url + path, {
            method,
            duplex: "half",
            redirect: "manual",
            headers: {
                ...authorization,
                ...(isJson && { "content-type": "application/json" }),
                ...headers,
            },
            body: isJson ? JSON.stringify(body) : body,
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const gotJson = response.headers.get("content-type")?.startsWith("application/json");
        return {
            status: response.status,
            headers: response.headers,
            body: gotJson ? JSON.parse(bytes) : bytes,
        };
    }

    const client = {
        token,
        send,
        get: (path, headers) => send("GET", path, undefined, headers),
        post: (path, body, headers) => send("POST", path, body, headers),

        async push(...changes) {
            const { status, body } = await client.post("/sync/push", { changes });
            assert.equal(status, 200, JSON.stringify(body));
            return body.results;
        },

        /** Pushes changes that must all be applied. */
        async apply(...changes) {
            for (const { error } of await client.push(...changes)) assert.equal(error, undefined);
        },

        /** Pulls every page after the cursor. */
        async pull(cursor = "") {
            const pages = [];
            do {
                const { status, body } = await client.get(
                    `/sync/pull?since=${pages.at(-1)?.cursor ?? cursor}`,
                );
                assert.equal(status, 200, JSON.stringify(body));
                pages.push(body);
            } while (pages.at(-1).hasMore);
            return {
                pages,
                cursor: pages.at(-1).cursor,
                records: pages.flatMap((page) => page.records),
            };
        },

        async all(table) {
            const { records } = await client.pull();
            return records.filter((item) => item.table === table).map(({ record }) => record);
        },

        find: async (table, id) => (await client.all(table)).find((record) => record.id === id),

        upload: (id, bytes) => client.post("/files", uploadForm(id, bytes)),

        /** Creates a file record, uploads its bytes, and gives its id. */
        async addFile(bytes, fields) {
            const sizeBytes = Buffer.byteLength(bytes);
            const file = create("files", {
                title: "Brief",
                mimeType: "text/plain",
                sizeBytes,
                ...fields,
            });
            await client.apply(file);
            assert.equal((await client.upload(file.recordId, bytes)).status, 201);
            return file.recordId;
        },
    };
    return client;
}

async function enter(url, path, email) {
    const { body } = await clientOf(url).post(path, { email, password: PASSWORD });
    assert.ok(body.token, JSON.stringify(body));
    return { ...clientOf(url, body.token), user: body.user };
}

export const signUp = (url, email = newEmail()) => enter(url, "/auth/signup", email);

export const logIn = (url, email) => enter(url, "/auth/login", email);

export function assertRefused({ status, body }, expectedStatus, code, message = /./) {
    assert.deepEqual([status, body.error?.code], [expectedStatus, code]);
    assert.match(body.error.message, message);
}
