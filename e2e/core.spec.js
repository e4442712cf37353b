import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    GOLD,
    GREEN,
    GREY,
    openFromMore,
    radio,
    stripeColors,
    syncNow,
    tab,
    test,
} from "./support/index.js";

test("a new account starts empty", async ({ page }) => {
    await page.goto("/");
    await button(page, "Create account").click();
    await field(page, "Email").fill(" New.Owner@Example.com ");
    await page.getByLabel("Password", { exact: true }).fill("short");
    await button(page, "Create account").click();
    await expect(page.getByText("Use at least 8 characters for your password.")).toBeVisible();
    await field(page, "Email").fill(` Owner-${Date.now()}@Example.com `);
    await page.getByLabel("Password", { exact: true }).fill("long enough now");
    await button(page, "Create account").click();

    await expect(page.getByText("No ideas yet. Tap + to capture one.")).toBeVisible();
    await expect(radio(page, "General")).toBeVisible();
});

test("a wrong password is explained", async ({ page, account }) => {
    await page.goto("/");
    await field(page, "Email").fill(account.email);
    await page.getByLabel("Password", { exact: true }).fill("not the password");
    await button(page, "Sign in").click();
    await expect(page.getByRole("alert")).toContainText(/password/i);
});

test("a card has one stripe for each status, and is grey with none", async ({ app }) => {
    await button(app, "New idea").click();
    await field(app, "Title").fill("Lighting tips");
    await checkbox(app, "Recorded").click();
    await checkbox(app, "Favourite").click();
    await goBack(app);
    const idea = card(app, "Lighting tips");
    await expect.poll(() => stripeColors(idea)).toEqual([GOLD, GREEN]);
    await expect(idea).toHaveAccessibleName(/^Lighting tips, Favourite, Recorded, Idea/);

    await idea.click();
    await checkbox(app, "Recorded").click();
    await checkbox(app, "Favourite").click();
    await goBack(app);
    await expect.poll(() => stripeColors(idea)).toEqual([GREY]);
});

test("an offline edit is counted, and reaches a second device", async ({ account, newDevice }) => {
    const ideaId = await account.add("ideas", { title: "Lamp" });
    await account.add("versions", { ideaId, format: "story", hook: "One lamp" });
    const [phone, laptop] = [await newDevice(account), await newDevice(account)];
    for (const device of [phone, laptop]) {
        await card(device, "Lamp").click();
        await card(device, "Story").click();
    }

    await phone.context().setOffline(true);
    await field(phone, "Script").pressSequentially("Written in airplane mode", { delay: 40 });
    await expect(phone.getByText("Offline – changes saved on device")).toBeVisible();
    await expect(phone.getByText("1 pending change", { exact: true })).toBeVisible();
    await expectSaved(phone);

    await phone.context().setOffline(false);
    await expect(phone.getByText("Offline – changes saved on device")).toBeHidden();
    await expect(async () => {
        await syncNow(laptop);
        await expect(field(laptop, "Script")).toHaveValue("Written in airplane mode", {
            timeout: 1000,
        });
    }).toPass();
});

test("the app opens with its data while the server is unreachable", async ({
    app,
    account,
    server,
}) => {
    await account.add("ideas", { title: "Lamp" });
    await syncNow(app);
    await expect(card(app, "Lamp")).toBeVisible();
    server.setOffline(true);
    await app.reload();
    await expect(card(app, "Lamp")).toBeVisible();
    await expect(app.getByText("Offline – changes saved on device")).toBeVisible();
});

test("a 401 leads to sign-in and keeps the queue", async ({ app, account, server }) => {
    server.setOffline(true);
    await button(app, "New idea").click();
    await field(app, "Title").fill("Waiting to sync");
    await expect(app.getByText("1 pending change", { exact: true })).toBeVisible();
    await app.evaluate(() => {
        const signIn = JSON.parse(localStorage.getItem("signIn"));
        localStorage.setItem("signIn", JSON.stringify({ ...signIn, token: "expired" }));
    });
    await app.goto("/");
    server.setOffline(false);
    await syncNow(app);

    await expect(app.getByText(/You were signed out/)).toBeVisible();
    await expect(field(app, "Email")).toHaveValue(account.email);
    await app.getByLabel("Password", { exact: true }).fill(account.password);
    await button(app, "Sign in").click();
    await expect(card(app, "Waiting to sync")).toBeVisible();
    await expect.poll(async () => (await account.records("ideas")).length).toBe(1);
});

test("signing out warns of unsynced work, and then removes it", async ({
    app,
    account,
    server,
}) => {
    server.setOffline(true);
    await button(app, "New idea").click();
    await field(app, "Title").fill("Never synced");
    await button(app, "Add another").click();
    await expect(field(app, "Title")).toHaveValue("");
    await field(app, "Description").fill("No title yet");
    await goBack(app);
    await openFromMore(app, "Settings");
    await button(app, "Sign out").click();
    await expect(dialog(app)).toContainText(
        "Not synced yet: 1 change, 1 draft. This work will be lost",
    );
    await button(dialog(app), "Sign out").click();

    server.setOffline(false);
    await field(app, "Email").fill(account.email);
    await app.getByLabel("Password", { exact: true }).fill(account.password);
    await button(app, "Sign in").click();
    await expect(tab(app, "Ideas")).toBeVisible();
    await expect(app.getByText("No ideas yet. Tap + to capture one.")).toBeVisible();
    await expect(app.getByText("No title yet")).toBeHidden();
});

test("a second tab explains itself and can take over", async ({ app }) => {
    await button(app, "New idea").click();
    await field(app, "Title").fill("Typed in the first tab");
    const second = await app.context().newPage();
    await second.goto("/");
    await expect(second.getByText("Open in another tab")).toBeVisible();
    await button(second, "Use here").click();

    await expect(card(second, "Typed in the first tab")).toBeVisible();
    await expect(app.getByText("Open in another tab")).toBeVisible();
});

test("an unknown address leads somewhere useful", async ({ app, newDevice }) => {
    const signedOut = await newDevice();
    await signedOut.goto("/nowhere");
    await expect(button(signedOut, "Sign in")).toBeVisible();
    await app.goto("/nowhere");
    await expect(button(app, "New idea")).toBeVisible();
    await app.goto("/idea/unknown");
    await expect(app.getByText(/This is not on this device/)).toBeVisible();
});
