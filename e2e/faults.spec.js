import {
    button,
    card,
    expect,
    expectSaved,
    field,
    goBack,
    signIn,
    syncNow,
    test,
} from "./support/index.js";

const LONG_SCRIPT = "A line of the script that takes up some room on the disk. ".repeat(3000);

async function openScript(page, account) {
    const ideaId = await account.add("ideas", { title: "Lamp" });
    const id = await account.add("versions", { ideaId, format: "youtube", body: "start" });
    await signIn(page, account);
    await card(page, "Lamp").click();
    await card(page, "YouTube").click();
    return {
        id,
        onServer: expect.poll(async () => (await account.record("versions", id)).body.length),
    };
}

/** Ends the page's process with no warning, as a phone does, and opens the app again. */
async function crashAndReopen(page, path) {
    const browser = await page.context().newCDPSession(page);
    const crashed = page.waitForEvent("crash");
    browser.send("Page.crash").catch(() => {});
    await crashed;
    const reopened = await page.context().newPage();
    await reopened.goto(path);
    return reopened;
}

test("a proxy that answers 200 with a page acknowledges nothing", async ({ page, account }) => {
    const { onServer } = await openScript(page, account);
    await page.route("**/sync/**", (route) =>
        route.fulfill({ contentType: "text/html", body: "<h1>Hotel Wi-Fi</h1>" }),
    );
    await field(page, "Script").fill("twelve chars");
    await expect(
        page.getByText(/Not synced. Something other than the server answered/),
    ).toBeVisible();
    await expect(page.getByText("1 pending change", { exact: true })).toBeVisible();

    await page.unrouteAll();
    await syncNow(page);
    await onServer.toBe(12);
    await expect(page.getByText(/Not synced/)).toBeHidden();
});

test("on a full device nothing is called saved until it is", async ({ page, account, server }) => {
    const { onServer } = await openScript(page, account);
    const browser = await page.context().newCDPSession(page);
    const limitStorage = (quotaSize) =>
        browser.send("Storage.overrideQuotaForOrigin", { origin: server.url, quotaSize });
    await limitStorage(1);
    await field(page, "Script").fill(LONG_SCRIPT.replaceAll("o", "光"));
    await expect(page.getByRole("alert")).toContainText("This device's storage is full");
    await expect(page.getByText("Can't save")).toBeVisible();

    await goBack(page);
    await card(page, "YouTube").click();
    expect((await field(page, "Script").inputValue()).length).toBe(LONG_SCRIPT.length);
    await limitStorage(undefined);
    await expectSaved(page);
    await onServer.toBe(LONG_SCRIPT.length);
});

test("a crash in mid-write keeps what was called saved", async ({ page, account }) => {
    const { id } = await openScript(page, account);
    for (const delay of [0, 20, 60]) {
        const saved = `${LONG_SCRIPT}${delay}`;
        await field(page, "Script").fill(saved);
        await expectSaved(page);
        await field(page, "Script").fill(`${saved} and more`);
        await field(page, "Script").blur();
        await page.waitForTimeout(delay);
        page = await crashAndReopen(page, `/version/${id}`);
        expect(
            [saved, `${saved} and more`].includes(await field(page, "Script").inputValue()),
        ).toBe(true);
    }
    expect(await account.records("conflicts")).toEqual([]);
});

test("a first sync shows ideas and its progress, and survives crashes", async ({
    page,
    account,
    server,
}) => {
    const ideaIds = await account.addMany(
        "ideas",
        Array.from({ length: 1500 }, (_, index) => ({ title: `Idea ${index}` })),
    );
    const body = LONG_SCRIPT.slice(0, 4000);
    await account.addMany(
        "versions",
        [...ideaIds, ...ideaIds].map((ideaId, index) => ({
            ideaId,
            format: "s60",
            hook: `hook-${index}.`,
            body,
        })),
    );
    server.setLatency(500);
    await signIn(page, account);
    await expect(page.getByText(/^Syncing – \d+%$/)).toBeVisible();
    await expect(card(page, "Idea ").first()).toBeVisible();

    server.setLatency(0);
    for (const delay of [0, 100]) {
        await page.waitForTimeout(delay);
        page = await crashAndReopen(page, "/");
        await expect(button(page, "New idea")).toBeVisible();
    }
    await expect(page.getByText("1,500 ideas")).toBeVisible();
    for (const index of [2999, 1500]) {
        await field(page, "Search").fill(`hook-${index}.`);
        await expect(card(page, `Idea ${index - 1500},`)).toHaveAccessibleName(/2 versions/, {
            timeout: 60_000,
        });
    }
});
