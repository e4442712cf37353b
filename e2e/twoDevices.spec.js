import {
    button,
    card,
    expect,
    expectAccessible,
    expectSaved,
    field,
    goBack,
    signIn,
    test,
} from "./support/index.js";
import { doubleTap } from "./support/taps.js";

let ideaId;
let versionId;

test.beforeEach(async ({ page, account }) => {
    ideaId = await account.add("ideas", { title: "Lamp" });
    versionId = await account.add("versions", { ideaId, format: "story", body: "start" });
    await signIn(page, account);
    await card(page, "Lamp").click();
    await card(page, "Story").click();
    await page.context().setOffline(true);
    await field(page, "Script").fill("Written on the phone");
    await expectSaved(page);
    await goBack(page);
});

for (const [choice, scripts] of [
    ["Keep current", ["Written on the laptop"]],
    ["Keep other", ["Written on the phone"]],
    ["Keep both", ["Written on the laptop", "Written on the phone"]],
]) {
    test(`the same text changed on two devices: ${choice}`, async ({ page, account }) => {
        await account.update(
            "versions",
            versionId,
            { body: "Written on the laptop" },
            { body: "start" },
        );
        await page.context().setOffline(false);
        await expect(
            page.getByText("Two devices changed the same text. Both texts are kept."),
        ).toBeVisible();
        await goBack(page);
        await expect(card(page, "Lamp")).toContainText("Changed on two devices");
        await card(page, "Lamp").click();
        await button(page, "Review").click();
        await expect(page.getByText(/^Other: written on this device, /)).toBeVisible();
        await expect(page.getByText(/^Current: written on another device, /)).toBeVisible();
        await expect(page.getByRole("deletion").last()).toHaveText("phone");
        await expect(page.getByRole("insertion").last()).toHaveText("laptop");
        await expectAccessible(page);
        await button(page, choice).click();

        await expect(field(page, "Title")).toBeVisible();
        await expect(button(page, "Review")).toBeHidden();
        await expect.poll(() => account.records("conflicts")).toEqual([]);
        expect((await account.records("versions")).map(({ body }) => body).sort()).toEqual(scripts);
    });
}

test("a rejected change is reached from the banner, and saved as a new idea", async ({
    page,
    account,
}) => {
    await account.push(["delete", "purge"].map((op) => ({ table: "ideas", recordId: ideaId, op })));
    await page.context().setOffline(false);
    await card(page, "1 rejected change").click();
    await expect(page.getByText("This version was deleted forever.")).toBeVisible();
    await expect(page.getByText("Written on the phone")).toBeVisible();
    await expectAccessible(page);
    await doubleTap(page, button(page, "Save as a new idea"), 40);

    await expect(card(page, "Story")).toContainText("Written on the phone");
    await expect(card(page, "1 rejected change")).toBeHidden();
    await expect
        .poll(async () => (await account.records("versions")).map(({ body }) => body))
        .toEqual(["Written on the phone"]);
});
