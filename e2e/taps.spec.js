import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    field,
    goBack,
    openFromMore,
    radio,
    signIn,
    tab,
    test,
} from "./support/index.js";
import { addCampaign, openCampaign } from "./support/production.js";
import { doubleTap, playTouches, spotOf } from "./support/taps.js";

const titled = (...titles) => titles.map((title) => ({ title }));

test("a double tap acts once, and misses what slid or opened under it", async ({
    page,
    account,
}) => {
    await account.addMany("todos", titled("One", "Two", "Three", "Four", "Five"));
    await addCampaign(account, "Spring", ["Lamp", "Mic", "Desk"]);
    await signIn(page, account);

    await test.step("to-dos, at each speed", async () => {
        await openFromMore(page, "To-dos");
        const open = page.getByRole("checkbox", { checked: false });
        for (const [done, gap] of [40, 120, 200].entries()) {
            await expect(open).toHaveCount(5 - done);
            await doubleTap(page, open.first(), gap);
        }
        await button(page, "Undo").click();
        await expect(open).toHaveCount(3);
        await goBack(page);
    });

    await test.step("a campaign's ideas", async () => {
        await openCampaign(page, "Spring");
        await doubleTap(page, button(page, "Remove Lamp"));
        await expect(page.getByTestId("campaign-idea")).toHaveCount(2);
        await doubleTap(page, button(page, "Move Desk"));
        await button(dialog(page), "Cancel").click();
        await card(page, "Mic").click();
        await doubleTap(page, button(page, "Back"));
        await expect(button(page, "Remove Mic")).toBeVisible();
        await goBack(page);
    });

    await test.step("a board card's menu", async () => {
        await tab(page, "Board").click();
        await doubleTap(page, button(page, /^Move .*Lamp/));
        await button(dialog(page), "Cancel").click();
    });

    await test.step("a status for several ideas, and its Undo", async () => {
        await tab(page, "Ideas").click();
        await button(page, "Select").click();
        await checkbox(page, /^Mic/).click();
        await button(page, "Status").click();
        await doubleTap(page, button(page, "Set Favourite"), 40);
        await expect(card(page, "Mic, Favourite")).toBeVisible();
        await button(page, "Undo").click();
        await expect(card(page, "Mic, No status")).toBeVisible();
    });

    await test.step("an invitation", async () => {
        await openFromMore(page, "Team");
        await doubleTap(page, button(page, "Invite"), 200);
        await expect(button(page, /^Revoke/)).toHaveCount(1);
    });

    const stages = (await account.records("ideas")).map(({ stage }) => stage);
    expect(stages).toEqual(["idea", "idea", "idea"]);
});

test("quick taps on different controls, and on a stepper, all count", async ({ page, account }) => {
    await account.add("ideas", { title: "Lamp", recordDate: "2027-03-10" });
    await signIn(page, account);
    await card(page, "Lamp").click();

    await card(page, "Recording date").click();
    await doubleTap(page, button(page, "Next month"), 60);
    await expect(dialog(page).getByText("May 2027")).toBeVisible();
    await radio(page, /^Monday 3 May 2027/).click();
    await expect(card(page, "Recording date")).toContainText("Mon 3 May");
    await goBack(page);

    const chips = ["Favourite", "In progress"].map((name) => checkbox(page, name));
    const spots = [await spotOf(chips[0]), { ...(await spotOf(chips[1])), gap: 60 }];
    await playTouches(page, spots);
    for (const chip of chips) await expect(chip).toBeChecked();
});

test("the lift after a hold presses nothing", async ({ page, account }) => {
    await account.addMany("ideas", titled("One", "Two", "Three", "Four", "Five"));
    await signIn(page, account);
    await playTouches(page, [{ ...(await spotOf(card(page, "Five"))), hold: 1000 }]);
    const status = await spotOf(checkbox(dialog(page), "Favourite"));
    await button(dialog(page), "Done").click();

    await playTouches(page, [{ ...status, hold: 1000 }]);
    await checkbox(dialog(page), "Recorded").click();
    await expect(dialog(page).getByRole("checkbox", { checked: true })).toHaveText(/Recorded/);
    await expect(checkbox(dialog(page), "Favourite")).not.toBeChecked();
});

test("a dialog holds the keyboard, keeps the caret, and gives the focus back", async ({ app }) => {
    await tab(app, "Campaigns").click();
    await button(app, "New campaign").press("Enter");
    await expect(field(app, "Name")).toBeFocused();
    await app.keyboard.type("Sng");
    for (const key of ["ArrowLeft", "ArrowLeft", "p", "r", "i"]) await app.keyboard.press(key);
    await expect(field(app, "Name")).toHaveValue("Spring");

    await card(app, "Deadline").press("Enter");
    await field(app, "Date").fill("2027-03-10");
    await app.keyboard.press("Home");
    await app.keyboard.type("x");
    await app.keyboard.press("Backspace");
    await expect(field(app, "Date")).toHaveValue("2027-03-10");
    await app.mouse.click(4, 4);
    await expect(card(app, "Deadline")).toContainText("10 Mar");
    await expect(card(app, "Deadline")).toBeFocused();

    await app.keyboard.press("Escape");
    await expect(dialog(app)).toContainText("Discard changes?");
    await app.keyboard.press("Tab");
    await expect(button(app, "Keep editing")).toBeFocused();
    await button(app, "Discard").press("Enter");
    await expect(button(app, "New campaign")).toBeFocused();
});
