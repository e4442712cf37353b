import {
    button,
    card,
    dialog,
    expect,
    field,
    openFromMore,
    radio,
    signIn,
    tab,
    test,
} from "./support/index.js";

test.describe("on an American device", () => {
    test.use({ locale: "en-US" });

    test("weeks start on Sunday, and times are am and pm", async ({ page, account }) => {
        await account.add("todos", { title: "Charge", dueAt: "2099-03-10T18:00:00.000Z" });
        await signIn(page, account);
        await tab(page, "Calendar").click();
        await expect(radio(page, /day \d+ \w+ \d{4}/).first()).toHaveAccessibleName(/^Sunday/);

        await openFromMore(page, "To-dos");
        await expect(page.getByText("Due Tue 10 Mar 2099, 6:00 pm")).toBeVisible();
        await button(page, "Edit Charge").click();
        await card(page, "Due time").click();
        await expect(dialog(page).getByRole("textbox")).toHaveValue("6:00 pm");
        await field(page, "Hours and minutes").fill("09:30 p.m.");
        await button(dialog(page), "Done").click();
        await expect(card(page, "Due time")).toContainText("9:30 pm");
        await card(page, "Due date").click();
        await expect(dialog(page)).toContainText("SunMonTue");
    });
});

test("the wheel scrolls chips, and a category named like the app's own chip is marked", async ({
    page,
    account,
}) => {
    const names = ["all", "Uncategorised", "Tutorials", "Vlogs", "Reviews"];
    await account.addMany(
        "categories",
        names.map((name, index) => ({ name, color: "#EF4444", sortOrder: index + 1 })),
    );
    await signIn(page, account);
    await expect(radio(page, "all (your category)")).toBeVisible();
    await expect(radio(page, "Uncategorised (your category)")).toBeVisible();

    await expect(radio(page, "Reviews")).not.toBeInViewport();
    await radio(page, "All").hover();
    await page.mouse.wheel(0, 2000);
    await expect(radio(page, "Reviews")).toBeInViewport();
});
