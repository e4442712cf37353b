import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectAccessible,
    field,
    goBack,
    openFromMore,
    signIn,
    syncNow,
    tab,
    test,
} from "../support/index.js";
import { assign, invite, join } from "../support/team.js";

async function check(page, landmark) {
    await expect(landmark).toBeVisible();
    await expectAccessible(page);
}

async function checkDialog(page, opener, closer = "Cancel") {
    await opener.click();
    await check(page, dialog(page));
    await button(dialog(page), closer).click();
}

test("Team and joining one", async ({ app, account, newAccount }) => {
    await openFromMore(app, "Team");
    await check(app, app.getByText("Nobody yet."));
    await join(account, await newAccount());
    await field(app, "Email").fill("editor@example.com");
    await button(app, "Invite").click();
    await check(app, button(app, "Copy link"));
    await expect(field(app, "Email")).toHaveValue("");
    await checkDialog(app, button(app, "Revoke editor@example.com"));
    await goBack(app);
    await card(app, "Join a team").click();
    await button(app, "Join").click();
    await check(app, app.getByText("Enter your invitation code."));
});

test("the assignee pickers", async ({ app, account, newAccount }) => {
    const member = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp" });
    await account.add("versions", { ideaId, format: "s60" });
    await syncNow(app);
    await card(app, "Lamp").click();
    await checkDialog(app, card(app, "Assignee"), "Not now");
    await join(account, member);
    await account.update("ideas", ideaId, { assigneeId: member.user.id });
    await syncNow(app);
    await check(app, button(app, "Choose a version"));
    await checkDialog(app, card(app, "Assignee"));
    await goBack(app);
    await button(app, "Select").click();
    await checkbox(app, /^Lamp/).click();
    await checkDialog(app, button(app, "Assign"));
});

test("the collaborator's app", async ({ page, account, newAccount }) => {
    const member = await newAccount();
    await page.goto((await invite(account)).link);
    await check(page, page.getByText("You are invited to a team."));
    await signIn(page, member, "Assigned");
    await check(page, page.getByText("Nothing to record yet."));
    await tab(page, "Teleprompter").click();
    await check(page, page.getByText("No script is waiting"));

    await assign(account, member, { title: "Lamp", recordDate: "2031-03-10" });
    const statusIds = { [await account.statusId("recorded")]: true };
    await assign(account, member, { title: "Desk", chosenVersionId: null, statusIds });
    await syncNow(page);
    await check(page, button(page, "Play"));
    await tab(page, "Assigned").click();
    await check(page, card(page, "Desk"));
    await checkDialog(page, button(page, "More options"));
    await card(page, "Lamp").click();
    await check(page, button(page, "Back"));
    await goBack(page);
    await button(page, "Settings").click();
    await checkDialog(page, button(page, "Delete account"));
});
