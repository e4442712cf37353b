import { createAccount } from "../../e2e/support/account.js";
import { processForTests } from "./processForTests.js";

const standIn = processForTests(require.resolve("./standInProcess.mjs"));

/** The real server, which runs beside the test file in a process of its own. Await its switches. */
export const server = {
    url: null,
    setOffline: (offline) => standIn.ask("setOffline", offline),
    setLatency: (milliseconds) => standIn.ask("setLatency", milliseconds),
    /** As a backup from before the account does. */
    loseAccount: (userId) => standIn.ask("loseAccount", userId),
};

/** A fresh account on that server, with the same functions as in the browser tests. */
export const newAccount = (fields) => createAccount(server.url, fields);

beforeAll(() => {
    server.url = standIn.url;
    process.env.EXPO_PUBLIC_API_URL = server.url;
});

afterEach(async () => {
    await server.setOffline(false);
    await server.setLatency(0);
});
