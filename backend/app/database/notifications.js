import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { sql } from "kysely";
import pg from "pg";

// How the instances that share a PostgreSQL database tell each other of changes.

const CHANNEL = "planner_changes";
const RECONNECT_MS = 1000;

export const notify = (db, message) =>
    sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`.execute(db);

/** Listens on a connection of its own until `signal`. Messages before `onConnect` were missed. */
export async function listenForNotifications(url, { onConnect, onMessage, onError, signal }) {
    while (!signal.aborted) {
        const client = new pg.Client({
            connectionString: url,
            keepAlive: true,
            connectionTimeoutMillis: 3000,
        });
        // A broken connection can report more than the one error that is awaited below.
        client.on("error", () => {});
        client.on("notification", ({ payload }) => onMessage(JSON.parse(payload)));
        try {
            await client.connect();
            await client.query(`listen ${CHANNEL}`);
            onConnect();
            await once(client, "end", { signal });
        } catch (error) {
            if (!signal.aborted) onError(error);
        }
        await client.end();
        await delay(RECONNECT_MS, null, { signal }).catch(() => {});
    }
}
