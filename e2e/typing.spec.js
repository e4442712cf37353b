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

const HOOK = "Stop scrolling now";
let versionId;

test.beforeEach(async ({ page, account }) => {
    const ideaId = await account.add("ideas", { title: "Lamp" });
    versionId = await account.add("versions", { ideaId, format: "story", body: "Start. End." });
    await signIn(page, account);
    await card(page, "Lamp").click();
    await card(page, "Story").click();
});

const caretOf = (input) => input.evaluate((element) => element.selectionStart);
const stored = (account, name) =>
    expect.poll(async () => (await account.record("versions", versionId))[name]);

const WAYS_TO_LEAVE = {
    "going back": (page) => button(page, "Back").dispatchEvent("click"),
    "sending the app to the background": (page) =>
        page.evaluate(() => {
            Object.defineProperty(document, "visibilityState", { value: "hidden" });
            document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
        }),
    "closing the page": () => {},
};

for (const [way, leave] of Object.entries(WAYS_TO_LEAVE)) {
    test(`${way} keeps the last keystroke`, async ({ page, account }) => {
        await field(page, "Hook").pressSequentially(HOOK);
        await leave(page);
        await page.goto(`/version/${versionId}`);
        await expect(field(page, "Hook")).toHaveValue(HOOK);
        await stored(account, "hook").toBe(HOOK);
        expect(await account.records("conflicts")).toEqual([]);
    });
}

test("an edit of a long script reaches the server as a splice", async ({ page, account }) => {
    const body = "灯光 🎬 One lamp.\n".repeat(80);
    await field(page, "Script").fill(body);
    await stored(account, "body").toBe(body);

    const pushing = page.waitForResponse("**/sync/push");
    await field(page, "Script").fill(`${body}End`);
    const reply = await pushing;
    const [{ payload }] = reply.request().postDataJSON().changes;
    expect([payload.body.text, reply.status()]).toEqual(["End", 200]);
    await stored(account, "body").toBe(`${body}End`);
});

test("typing goes on undisturbed through a slow sync", async ({ page, server, account }) => {
    server.setLatency(3000);
    const hook = field(page, "Hook");
    const pushing = page.waitForRequest("**/sync/push");
    await hook.pressSequentially("one");
    const request = await pushing;
    await hook.pressSequentially(" two");
    await hook.press("ArrowLeft");
    await request.response();
    await expect(page.getByText("1 pending change", { exact: true })).toBeVisible();
    await page.waitForResponse("**/sync/push");
    server.setLatency(0);

    await stored(account, "hook").toBe("one two");
    await expect(hook).toHaveValue("one two");
    expect(await caretOf(hook)).toBe(6);
    expect(await account.records("conflicts")).toEqual([]);
});

test("saving and syncing never interrupt an input method", async ({ page, account }) => {
    const browser = await page.context().newCDPSession(page);
    const compose = (text) =>
        browser.send("Input.imeSetComposition", {
            text,
            selectionStart: text.length,
            selectionEnd: text.length,
        });
    await field(page, "Hook").click();
    await compose("deng");
    await stored(account, "hook").toBe("deng");
    await account.update(
        "versions",
        versionId,
        { hook: "from elsewhere", whyItWorks: "pulled" },
        { hook: "deng" },
    );
    await syncNow(page);
    await expect(field(page, "Why it works")).toHaveValue("pulled");

    await compose("deng guang");
    await browser.send("Input.insertText", { text: "灯光" });
    await expect(field(page, "Hook")).toHaveValue("灯光");
    await stored(account, "hook").toBe("灯光");
    expect((await account.records("conflicts")).map(({ text }) => text)).toEqual([
        "from elsewhere",
    ]);
});

test("pulled text reaches an idle field without moving its caret", async ({ page, account }) => {
    const script = field(page, "Script");
    await script.click();
    await script.press("Home");
    await script.press("ArrowRight");
    await account.update(
        "versions",
        versionId,
        { body: "Start. Middle. End." },
        { body: "Start. End." },
    );
    await syncNow(page);
    await expect(script).toHaveValue("Start. Middle. End.");
    expect(await caretOf(script)).toBe(1);
});

test("the caret stays in view at the end of a long script", async ({ page }) => {
    // A keyboard leaves about this much of the window.
    await page.setViewportSize({ width: 390, height: 480 });
    const script = field(page, "Script");
    await script.fill(Array.from({ length: 80 }, (_, line) => `Line ${line}`).join("\n"));
    await page.keyboard.type("\nand more\nand more");
    const bottomOf = async (locator) => {
        const { y, height } = await locator.boundingBox();
        return y + height;
    };
    const footerTop = (await page.getByLabel("Read time").boundingBox()).y;
    const INNER_PADDING = 16;
    expect((await bottomOf(script)) - INNER_PADDING).toBeLessThan(footerTop);
    expect(await bottomOf(script)).toBeGreaterThan(100);

    await page.keyboard.press("Tab");
    await page.keyboard.type("Because");
    await expect(field(page, "Why it works")).toBeInViewport();
    await expectSaved(page);
    await goBack(page);
});
