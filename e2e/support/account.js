import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { clientOf, newEmail, PASSWORD } from "../../backend/tests/support/client.js";
import { MAX_PUSH_CHANGES } from "../../domain/limits.js";

function bodyOf({ status, body }) {
    assert.ok(status < 300, `The server answered ${status}: ${JSON.stringify(body)}`);
    return body;
}

/** Signs up a new account through the API and returns it with functions that act as it. */
export async function createAccount(url, fields) {
    const credentials = { email: newEmail(), password: PASSWORD, ...fields };
    const { token, user } = bodyOf(await clientOf(url).post("/auth/signup", credentials));
    const client = clientOf(url, token);
    let lastStamp = 0;
    // In the past, because the server would lower a run of future times to one and the same.
    let lastCreated = Date.now() - 60_000;

    function complete(change) {
        lastStamp = Math.max(lastStamp + 1, Date.now());
        const updatedAt = new Date(lastStamp).toISOString();
        return { id: randomUUID(), op: "upsert", updatedAt, ...change };
    }

    /** Sends changes, filling in `id`, `op` and a rising `updatedAt`. Throws if one is rejected. */
    async function push(changes) {
        for (let start = 0; start < changes.length; start += MAX_PUSH_CHANGES) {
            await client.apply(...changes.slice(start, start + MAX_PUSH_CHANGES).map(complete));
        }
    }

    async function addMany(table, payloads) {
        const changes = payloads.map((payload) => ({
            table,
            recordId: randomUUID(),
            payload: { createdAt: new Date(++lastCreated).toISOString(), ...payload },
        }));
        await push(changes);
        return changes.map(({ recordId }) => recordId);
    }

    return {
        ...credentials,
        token,
        user,
        push,
        addMany,
        addFile: client.addFile,
        add: async (table, payload) => (await addMany(table, [payload]))[0],
        update: (table, recordId, payload, was) => push([{ table, recordId, payload, was }]),
        remove: (table, recordId) => push([{ table, recordId, op: "delete" }]),
        request: async (method, path, body) => bodyOf(await client.send(method, path, body)),
        pull: async () => (await client.pull()).records,
        record: client.find,
        records: async (table) => (await client.all(table)).filter(({ deletedAt }) => !deletedAt),
        statusId: async (builtInKey) =>
            (await client.all("statuses")).find((status) => status.builtInKey === builtInKey).id,
    };
}
