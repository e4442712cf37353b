import { randomUUID } from "node:crypto";
import pg from "pg";
import { startStandIn } from "../../app/standIn.js";
import { clientOf, signUp } from "./client.js";

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
    const client = new pg.Client(POSTGRES_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database as { settings, drop }; without TEST_DATABASE_URL, no settings. */
export async function createTestDatabase() {
    if (!POSTGRES_URL) return { settings: {}, drop() {} };
    const name = `test_${randomUUID().replaceAll("-", "")}`;
    await administer(`create database ${name}`);
    const url = new URL(POSTGRES_URL);
    url.pathname = name;
    return {
        settings: { databaseUrl: url.href },
        drop: () => administer(`drop database ${name} with (force)`),
    };
}

/** The stand-in, on a PostgreSQL database of its own when TEST_DATABASE_URL is set. */
export async function startTestServer(overrides) {
    const database = await createTestDatabase();
    const server = await startStandIn({ ...database.settings, ...overrides });
    return {
        ...server,
        async close() {
            await server.close();
            await database.drop();
        },
    };
}

/** A test server for one test, with a clock that `advance` moves, and a signed-in `owner`. */
export async function serverFor(t, overrides) {
    let ahead = 0;
    const server = await startTestServer({ now: () => Date.now() + ahead, ...overrides });
    t.after(server.close);
    return {
        ...server,
        services: server.app.services,
        guest: clientOf(server.url),
        owner: await signUp(server.url),
        advance: (milliseconds) => (ahead += milliseconds),
    };
}
