import {
    button,
    card,
    dialog,
    expect,
    field,
    goBack,
    radio,
    tab,
    test,
    touchDrag,
} from "./support/index.js";

test("a new creator takes an idea to Published, and sees it on a second device", async ({
    page,
    newDevice,
}) => {
    const account = { email: `owner-${Date.now()}@example.com`, password: "lamp window tripod" };
    await page.goto("/");
    await button(page, "Create account").click();
    await field(page, "Email").fill(account.email);
    await page.getByLabel("Password", { exact: true }).fill(account.password);
    await button(page, "Create account").click();

    await button(page, "New idea").click();
    await field(page, "Title").fill("Lighting tips");
    for (const [format, hook] of [
        ["60 seconds", "Your lamp is too far away"],
        ["Story", "One lamp, three looks"],
    ]) {
        await button(page, "Add version").click();
        await radio(page, format).click();
        await field(page, "Hook").fill(hook);
        await goBack(page);
    }
    await radio(page, "Chosen: 60 seconds").click();
    await goBack(page);

    await tab(page, "Board").click();
    const published = page.getByRole("group", { name: "Published" });
    const afterScrolling = async () => {
        await expect(published).toBeInViewport({ ratio: 0.99 });
        return published;
    };
    await touchDrag(page, card(page, "Lighting tips"), [{ x: 385, y: 300 }, afterScrolling]);
    await button(dialog(page), "Not now").click();

    const second = await newDevice(account);
    await card(second, "Lighting tips, No status, Published").click();
    await expect(radio(second, "Chosen: 60 seconds")).toBeChecked();
    await expect(card(second, "60 seconds")).toContainText("Your lamp is too far away");
    await expect(card(second, "Story")).toContainText("One lamp, three looks");
});
