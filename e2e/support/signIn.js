import { keptMail, linkIn } from "../../backend/tests/support/mail.js";
import { startProviders } from "../../backend/tests/support/providers/index.js";
import { test as base } from "./fixtures.js";
import { button } from "./screens.js";

/** Tests whose server is set up for the stand-in `providers`. */
export const test = base.extend({
    sharedProviders: [
        async ({}, use) => {
            const providers = await startProviders();
            await use(providers);
            await providers.close();
        },
        { scope: "worker" },
    ],
    serverOptions: [
        ({ sharedProviders }, use) => use(sharedProviders.settings),
        { scope: "worker" },
    ],
    providers: async ({ sharedProviders }, use) => {
        await use(sharedProviders);
        sharedProviders.setOutage(null);
    },
});

export const press = (page, name) => button(page, name).click();

export const type = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

export const lastLink = async (server, email) =>
    linkIn((await keptMail(server.app.services, email)).at(-1));

export async function newResetLink(server, account) {
    await account.request("POST", "/auth/forgot", { email: account.email });
    return lastLink(server, account.email);
}
