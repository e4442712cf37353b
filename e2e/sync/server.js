import { after, before } from "node:test";
import { startTestServer } from "../../backend/tests/support/testServer.js";

/** A real server for the tests of one file; its members are there once they run. */
export function serverForTests() {
    const server = {};
    before(async () => Object.assign(server, await startTestServer()));
    after(() => server.close());
    return server;
}
