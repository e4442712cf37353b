import { fork } from "node:child_process";
import { once } from "node:events";
import { createAccount } from "../../e2e/support/account.js";

let child;

async function tell(...message) {
    child.send(message);
    await once(child, "message");
}

/** The real server, which runs beside the test file in a process of its own. Await its switches. */
export const server = {
    url: null,
    setOffline: (offline) => tell("setOffline", offline),
    setLatency: (milliseconds) => tell("setLatency", milliseconds),
};

/** A fresh account on that server, with the same functions as in the browser tests. */
export const newAccount = (fields) => createAccount(server.url, fields);

beforeAll(async () => {
    child = fork(require.resolve("./standInProcess.mjs"), { execArgv: [] });
    [server.url] = await once(child, "message");
    process.env.EXPO_PUBLIC_API_URL = server.url;
});

afterEach(async () => {
    await server.setOffline(false);
    await server.setLatency(0);
});

afterAll(async () => {
    child.disconnect();
    await once(child, "exit");
});
