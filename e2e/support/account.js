import { randomUUID } from "node:crypto";

const PASSWORD = "a long test password";

/** Signs up a new account through the API and returns a client that acts as it. */
export async function createAccount(url, fields = {}) {
    const account = { email: `owner-${randomUUID()}@example.com`, password: PASSWORD, ...fields };
    let lastStamp = 0;

    /** The reply's JSON. Throws for any status but a success. */
    async function request(method, path, body) {
        const response = await fetch(url + path, {
            method,
            headers: {
                ...(account.token && { authorization: `Bearer ${account.token}` }),
                ...(body && { "content-type": "application/json" }),
            },
            body: body && JSON.stringify(body),
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
        return text ? JSON.parse(text) : undefined;
    }

    /** Sends changes, filling in `id`, `op` and a rising `updatedAt`. Throws if one is rejected. */
    async function push(changes) {
        for (let start = 0; start < changes.length; start += 1000) {
            const batch = changes.slice(start, start + 1000).map((change) => {
                lastStamp = Math.max(lastStamp + 1, Date.now());
                const updatedAt = new Date(lastStamp).toISOString();
                return { id: randomUUID(), op: "upsert", updatedAt, ...change };
            });
            const { results } = await request("POST", "/sync/push", { changes: batch });
            const rejected = results.find(({ status }) => status !== "applied");
            if (rejected) throw new Error(`A change was rejected: ${JSON.stringify(rejected)}`);
        }
    }

    /** Every `{ table, record }` on the server, deleted ones included. */
    async function pull(since) {
        const query = since ? `?since=${encodeURIComponent(since)}` : "";
        const { records, cursor, hasMore } = await request("GET", `/sync/pull${query}`);
        return hasMore ? records.concat(await pull(cursor)) : records;
    }

    const recordsOf = async (table) =>
        (await pull()).filter((entry) => entry.table === table).map(({ record }) => record);

    async function addMany(table, payloads) {
        const changes = payloads.map((payload) => ({ table, recordId: randomUUID(), payload }));
        await push(changes);
        return changes.map(({ recordId }) => recordId);
    }

    return Object.assign(account, await request("POST", "/auth/signup", account), {
        request,
        push,
        pull,
        addMany,
        add: async (table, payload) => (await addMany(table, [payload]))[0],
        update: (table, recordId, payload, was) => push([{ table, recordId, payload, was }]),
        remove: (table, recordId) => push([{ table, recordId, op: "delete" }]),
        record: async (table, id) => (await recordsOf(table)).find((record) => record.id === id),
        records: async (table) => (await recordsOf(table)).filter(({ deletedAt }) => !deletedAt),
        statusId: async (builtInKey) =>
            (await recordsOf("statuses")).find((status) => status.builtInKey === builtInKey).id,
    });
}
