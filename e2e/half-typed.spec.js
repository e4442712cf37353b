import {
    button,
    card,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    signIn,
    tab,
    test,
} from "./support/index.js";
import { openManager } from "./support/labels.js";

test("a title or a colour that was left unfinished stays as it was, and the user is told", async ({
    page,
    account,
}) => {
    const ideaId = await account.add("ideas", { title: "Backspace test" });
    await signIn(page, account);

    await card(page, "Backspace test").click();
    await field(page, "Title").fill("Backs");
    await expect.poll(() => account.record("ideas", ideaId)).toMatchObject({ title: "Backs" });
    await field(page, "Title").fill("");
    await goBack(page);
    await expect(page.getByText("Title is required. It stays “Backspace test”.")).toBeVisible();
    await expect(card(page, "Backspace test")).toBeVisible();

    await tab(page, "Campaigns").click();
    await button(page, "New campaign").click();
    await field(page, "Name").fill("Spring");
    for (const code of ["#zz", "#FF880"]) {
        await field(page, "Hex code").fill(code);
        await button(dialog(page), "Save").click();
        await expect(field(page, "Hex code")).toBeFocused();
        await expect(field(page, "Hex code")).toHaveAccessibleDescription(/3 or 6 hex digits/);
    }
    await button(dialog(page), "Cancel").click();

    await openManager(page, "Statuses");
    await card(page, "Favourite,").click();
    await field(page, "Hex code").fill("#FF8");
    await expectSaved(page);
    await field(page, "Hex code").pressSequentially("80");
    await goBack(page);
    await expect(page.getByText("That hex code is not a colour. It stays #EAB308.")).toBeVisible();
    await card(page, "Favourite,").click();
    await expect(field(page, "Hex code")).toHaveValue("#EAB308");
    expect(await account.records("campaigns")).toEqual([]);
});
