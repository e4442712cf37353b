import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { startStandIn } from "../backend/app/standIn.js";
import { WEB_BUILD } from "../scripts/lib/paths.js";
import { writeServiceWorker } from "../scripts/lib/serviceWorker.js";
import { expect, tab, test as base } from "./support/index.js";

// Each test serves its own copy of the build, which it can stop serving or replace.
const test = base.extend({
    server: async ({}, use, testInfo) => {
        const webRoot = testInfo.outputPath("web");
        await cp(WEB_BUILD, webRoot, { recursive: true });
        const server = await startStandIn({ webRoot });
        let closing;
        const close = () => (closing ??= server.close());
        await use({ ...server, webRoot, close });
        await close();
    },
});

test.use({ serviceWorkers: "allow" });

const untilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const nextRelease = (page) => page.locator("meta[name=next-release]");

async function publishNextRelease({ webRoot }) {
    const file = path.join(webRoot, "index.html");
    const html = await readFile(file, "utf8");
    await writeFile(file, html.replace("</head>", '<meta name="next-release" /></head>'));
    await writeServiceWorker(webRoot);
}

const returnToApp = (page) =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

test("after one visit the app opens with the server gone", async ({
    account,
    newDevice,
    server,
}) => {
    await account.add("ideas", { title: "Lighting tips" });
    const page = await newDevice(account);
    const card = page.getByRole("button", { name: /^Lighting tips/ });
    await expect(card).toBeVisible();
    await untilKept(page);
    await tab(page, "Board").click();

    await server.close();
    const session = await page.context().newCDPSession(page);
    await session.send("Network.clearBrowserCache");
    await page.reload();

    await expect(page).toHaveURL("/board");
    await tab(page, "Ideas").click();
    await expect(card).toBeVisible();
    await expect(page.getByText("Offline – changes saved on device")).toBeVisible();
    expect(await page.evaluate(() => document.fonts.load("16px ionicons"))).toHaveLength(1);
});

test("the API is never cached or answered with the page", async ({ page, server }) => {
    await page.goto("/");
    await untilKept(page);
    const status = (address) =>
        page.evaluate((url) => fetch(url).then(({ status }) => status, String), address);
    expect(await status("/health")).toBe(200);

    for (const address of ["/health", "/sync/pull", "/files/1", "/team", "/assigned"]) {
        const opened = await page.context().newPage();
        expect((await opened.goto(address)).fromServiceWorker(), address).toBe(false);
        await opened.close();
    }
    await server.close();
    expect(await status("/health")).toMatch(/Failed to fetch/);
});

test("an untouched page takes a new release by itself", async ({ page, server }) => {
    await page.goto("/");
    await untilKept(page);
    await expect(page.getByLabel("Email", { exact: true })).toBeVisible();
    await publishNextRelease(server);

    await returnToApp(page);
    await expect(nextRelease(page)).toBeAttached();
});

test("a new release waits for the next opening once text is typed", async ({ page, server }) => {
    await page.goto("/");
    await untilKept(page);
    const email = page.getByLabel("Email", { exact: true });
    await email.pressSequentially("owner@exam");

    await publishNextRelease(server);
    await returnToApp(page);
    const isWaiting = async () => Boolean((await navigator.serviceWorker.ready).waiting);
    await expect.poll(() => page.evaluate(isWaiting)).toBe(true);
    await email.pressSequentially("ple.com", { delay: 150 });
    await expect(email).toHaveValue("owner@example.com");
    await expect(nextRelease(page)).not.toBeAttached();

    // After a mere reload, Chromium may keep the old worker for minutes if a request reaches it.
    const newWorker = page.context().serviceWorkers().at(-1);
    await page.goto("about:blank");
    await expect.poll(() => newWorker.evaluate(() => self.serviceWorker.state)).toBe("activated");
    await page.goto("/");
    await expect(nextRelease(page)).toBeAttached();
});

test("the app asks the browser to keep its storage", async ({ page }) => {
    await page.addInitScript(() => {
        navigator.storage.persist = async () => (window.askedToPersist = true);
    });
    await page.goto("/");
    await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

test("the browser finds nothing against adding it to a home screen", async ({ page }) => {
    await page.goto("/");
    const session = await page.context().newCDPSession(page);
    const { errors, data } = await session.send("Page.getAppManifest");
    expect(errors).toEqual([]);
    const { display, icons } = JSON.parse(data);
    expect(display).toBe("standalone");
    for (const { src } of icons) {
        expect((await page.request.get(src)).headers()["content-type"]).toBe("image/png");
    }

    const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
    // Every test profile is a private one.
    expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});
