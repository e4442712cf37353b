import { test as base, expect } from "@playwright/test";
import { startStandIn } from "../../backend/app/standIn.js";
import { createAccount } from "./account.js";

export const tab = (page, name) => page.getByRole("tab", { name });

/** Opens the app with a new session already saved, and waits for the tab that it lands on. */
export async function signIn(page, { email, password }, landingTab = "Ideas") {
    const login = await page.request.post("/auth/login", { data: { email, password } });
    await expect(login).toBeOK();
    // Any small file of the app's origin will do, to reach its storage.
    await page.goto("/manifest.json");
    await page.evaluate((value) => localStorage.setItem("signIn", value), await login.text());
    await page.goto("/");
    await expect(tab(page, landingTab)).toBeVisible();
}

/** The same through the sign-in screen. */
export async function signInByForm(page, { email, password }, landingTab = "Ideas") {
    await page.goto("/");
    await page.getByLabel("Email", { exact: true }).fill(email);
    await page.getByLabel("Password", { exact: true }).fill(password);
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await expect(tab(page, landingTab)).toBeVisible();
}

/** Starts a sync, as a returning connection does. Wait for its effect with an assertion. */
export const syncNow = (page) => page.evaluate(() => window.dispatchEvent(new Event("online")));

export const test = base.extend({
    /** Options for the stand-in, for a file that needs its own: `test.use({ serverOptions })`. */
    serverOptions: [{}, { scope: "worker", option: true }],

    standIn: [
        async ({ serverOptions }, use) => {
            const standIn = await startStandIn(serverOptions);
            await use(standIn);
            await standIn.close();
        },
        { scope: "worker" },
    ],

    /** The worker's stand-in server. Its switches are put back after each test. */
    server: async ({ standIn }, use) => {
        await use(standIn);
        standIn.setOffline(false);
        standIn.setLatency(0);
    },

    baseURL: ({ server }, use) => use(server.url),

    /** Uncaught errors from every page. Any that is still listed at the end fails the test. */
    pageErrors: async ({}, use) => {
        const errors = [];
        await use(errors);
        expect(errors, "uncaught errors in the page").toEqual([]);
    },

    context: ({ context, pageErrors }, use) => use(reportErrors(context, pageErrors)),

    newAccount: ({ server }, use) => use((fields) => createAccount(server.url, fields)),

    account: async ({ newAccount }, use) => use(await newAccount()),

    /** A page signed in as `account`. */
    app: async ({ page, account }, use) => {
        await signIn(page, account);
        await use(page);
    },

    /** Opens a page in a separate browser profile, signed in if an account is given. */
    newDevice: async ({ browser, baseURL, pageErrors }, use) => {
        const contexts = [];
        await use(async (account, { landingTab, ...contextOptions } = {}) => {
            const context = await browser.newContext({ baseURL, ...contextOptions });
            contexts.push(reportErrors(context, pageErrors));
            const page = await context.newPage();
            if (account) await signIn(page, account, landingTab);
            return page;
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

function reportErrors(context, errors) {
    return context.on("weberror", (event) => errors.push(event.error().stack || event.error()));
}
