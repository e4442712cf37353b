import {
    button,
    card,
    checkbox,
    expect,
    expectAccessibleDialog,
    expectAccessibleWith,
    field,
    goBack,
    openFromMore,
    syncNow,
    tab,
    test,
} from "../support/index.js";
import { assign, invite, join } from "../support/team.js";

test("Team and joining one", async ({ app, account, newAccount }) => {
    await openFromMore(app, "Team");
    await expectAccessibleWith(app, app.getByText("Nobody yet."));
    await join(account, await newAccount());
    await field(app, "Email").fill("editor@example.com");
    await button(app, "Invite").click();
    await expectAccessibleWith(app, button(app, "Copy link"));
    await expect(field(app, "Email")).toHaveValue("");
    await expectAccessibleDialog(app, button(app, "Revoke editor@example.com"));
    await goBack(app);
    await card(app, "Join a team").click();
    await button(app, "Join").click();
    await expectAccessibleWith(app, app.getByText("Enter your invitation code."));
});

test("the assignee pickers", async ({ app, account, newAccount }) => {
    const member = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp" });
    await account.add("versions", { ideaId, format: "s60" });
    await syncNow(app);
    await card(app, "Lamp").click();
    await expectAccessibleDialog(app, card(app, "Assignee"), "Not now");
    await join(account, member);
    await account.update("ideas", ideaId, { assigneeId: member.user.id });
    await syncNow(app);
    await expectAccessibleWith(app, button(app, "Choose a version"));
    await expectAccessibleDialog(app, card(app, "Assignee"));
    await goBack(app);
    await button(app, "Select").click();
    await checkbox(app, /^Lamp/).click();
    await expectAccessibleDialog(app, button(app, "Assign"));
});

test("the collaborator's app", async ({ page, account, newAccount }) => {
    const member = await newAccount();
    await page.goto((await invite(account)).link);
    await expectAccessibleWith(page, page.getByText("You are invited to a team."));
    await field(page, "Email").fill(member.email);
    await field(page, "Password").fill(member.password);
    await button(page, "Sign in").click();
    await expectAccessibleWith(page, button(page, "Decline"));
    await button(page, "Join").click();
    await expectAccessibleWith(page, page.getByText("Nothing to record yet."));
    await tab(page, "Teleprompter").click();
    await expectAccessibleWith(page, page.getByText("No script is waiting"));

    await assign(account, member, { title: "Lamp", recordDate: "2031-03-10" });
    const statusIds = { [await account.statusId("recorded")]: true };
    await assign(account, member, { title: "Desk", chosenVersionId: null, statusIds });
    await syncNow(page);
    await expectAccessibleWith(page, button(page, "Play"));
    await tab(page, "Assigned").click();
    await expectAccessibleWith(page, card(page, "Desk"));
    await expectAccessibleDialog(page, button(page, "More options"));
    await card(page, "Lamp").click();
    await expectAccessibleWith(page, button(page, "Back"));
    await goBack(page);
    await button(page, "Settings").click();
    await expectAccessibleDialog(page, card(page, "Your name"));
    await expectAccessibleDialog(page, button(page, "Delete account"));
});
