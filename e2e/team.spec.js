import { newEmail, PASSWORD } from "../backend/tests/support/client.js";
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
    shown,
    signIn,
    syncNow,
    tab,
    test as base,
} from "./support/index.js";
import { assign, invite, join } from "./support/team.js";

const test = base.extend({
    owner: async ({ account }, use) => use(account),
    member: async ({ owner, newAccount }, use) => {
        const member = await newAccount({ displayName: "Camera operator" });
        await use({ ...member, membershipId: await join(owner, member) });
    },
});

/** Fails the test if the owner's tabs are ever drawn in this page. */
const forbidOwnerTabs = (page) =>
    page.addInitScript(() => {
        new MutationObserver(() => {
            if (document.querySelector('[role="tab"][aria-label="Ideas"]')) {
                throw new Error("The owner's tabs were drawn.");
            }
        }).observe(document, { childList: true, subtree: true });
    });

test("acceptance 10: a collaborator sees one of five ideas and marks it recorded", async ({
    app,
    account,
    newDevice,
}) => {
    const titles = ["Lighting tips", "Private 1", "Private 2", "Private 3", "Private 4"];
    const [ideaId] = await account.addMany(
        "ideas",
        titles.map((title) => ({ title })),
    );
    await account.add("versions", {
        ideaId,
        format: "story",
        hook: "One lamp",
        body: "Three looks",
    });
    await account.add("versions", { ideaId, format: "ad", hook: "Private hook" });

    await openFromMore(app, "Team");
    await radio(app, "Camera").click();
    await button(app, "Invite").click();
    const link = await app.getByText(/\/join#/).textContent();

    const camera = await newDevice();
    await forbidOwnerTabs(camera);
    await camera.goto(link);
    await expect(shown(camera, "You are invited to a team.")).toBeVisible();
    await camera.reload();
    const credentials = { email: newEmail().replaceAll("-", "."), password: PASSWORD };
    await camera.setViewportSize({ width: 375, height: 667 });
    await expect(button(camera, "Create account")).toBeInViewport({ ratio: 1 });
    await button(camera, "Create account").click();
    await expect(button(camera, "Create account")).toBeInViewport({ ratio: 1 });
    await field(camera, "Email").fill(credentials.email);
    await field(camera, "Password").fill(PASSWORD);
    await button(camera, "Create account").click();
    await expect(shown(camera, `’s team as ${credentials.email}?`)).toBeInViewport({ ratio: 1 });
    await button(camera, "Join").click();
    await expect(shown(camera, "Nothing to record yet.")).toBeVisible();

    await syncNow(app);
    await expect(shown(app, `Camera · ${credentials.email}`)).toBeVisible();
    await goBack(app);
    await tab(app, "Ideas").click();
    await card(app, "Lighting tips").click();
    await card(app, "Assignee").click();
    await radio(dialog(app), /Camera/).click();
    await button(app, "Choose a version").click();
    await button(dialog(app), "Story").click();
    await button(app, "Make it ready").click();
    await expect.poll(() => account.record("ideas", ideaId)).toMatchObject({ stage: "ready" });

    const onSet = await newDevice();
    await forbidOwnerTabs(onSet);
    await signIn(onSet, credentials, "Assigned");
    await expect(onSet.getByRole("tab")).toHaveText([/Assigned/, /Teleprompter/]);
    await expect(button(onSet, "Mark recorded")).toHaveCount(1);
    await expect(onSet.getByText("Private")).toHaveCount(0);
    await card(onSet, "Lighting tips").click();
    await expect(shown(onSet, "Three looks").last()).toBeVisible();
    await expect(onSet.getByRole("textbox")).toHaveCount(0);
    await button(onSet, "Mark recorded").click();
    await button(dialog(onSet), "Mark recorded").click();

    const statusIds = [await account.statusId("recorded")];
    await expect
        .poll(() => account.record("ideas", ideaId))
        .toMatchObject({ stage: "recorded", statusIds });
    await syncNow(app);
    await expect(checkbox(app, "Recorded")).toBeChecked();
});

test("on set with no network, a mark is queued and outlasts a restart", async ({
    page,
    server,
    owner,
    member,
}) => {
    await assign(owner, member, { title: "Later", recordDate: "2031-03-11" });
    const id = await assign(owner, member, { title: "Sooner", recordDate: "2031-03-10" });
    await forbidOwnerTabs(page);
    await signIn(page, member, "Assigned");
    await expect(card(page, "Sooner")).toBeVisible();

    server.setOffline(true);
    await tab(page, "Teleprompter").click();
    await expect(shown(page, "Sooner hook")).toBeVisible();
    await button(page, "Mark recorded").click();
    await button(dialog(page), "Mark recorded").click();
    await expect(shown(page, "Later hook")).toBeVisible();

    await page.goto("/");
    await expect(shown(page, "1 pending change")).toBeVisible();
    await expect(button(page, "Mark recorded")).toHaveCount(1);
    await radio(page, "To record (1)").click();
    await expect(card(page, "Sooner")).toBeHidden();
    await button(page, "Teleprompter").click();
    await expect(button(page, "Play")).toBeVisible();
    await goBack(page);
    await button(page, "Settings").click();
    await button(page, "Sign out").click();
    await expect(dialog(page)).toContainText("Not synced yet: 1 change.");
    await button(dialog(page), "Cancel").click();

    server.setOffline(false);
    await syncNow(page);
    await expect.poll(() => owner.record("ideas", id)).toMatchObject({ stage: "recorded" });
    await expect(shown(page, "pending change")).toBeHidden();
});

test("revoking removes the ideas, and a queued mark does not jam", async ({
    app,
    owner,
    member,
    newDevice,
}) => {
    const id = await assign(owner, member, { title: "Lamp" });
    const camera = await newDevice(member, { landingTab: "Assigned" });
    await card(camera, "Lamp").click();
    await camera.context().setOffline(true);
    await button(camera, "Mark recorded").click();
    await button(dialog(camera), "Mark recorded").click();
    await expect(shown(camera, "1 pending change")).toBeVisible();

    await openFromMore(app, "Team");
    await button(app, "Revoke Camera operator").click();
    await button(dialog(app), "Revoke").click();
    await expect(shown(app, "Nobody yet.")).toBeVisible();

    await camera.context().setOffline(false);
    await syncNow(camera);
    await expect(shown(camera, "This idea is no longer assigned to you.")).toBeVisible();
    await expect(shown(camera, /pending change|Not synced/)).toBeHidden();
    await expect(shown(camera, "“Lamp” was not marked recorded")).toBeVisible();
    await goBack(camera);
    await expect(tab(camera, "Ideas")).toBeVisible();
    expect((await owner.record("ideas", id)).stage).toBe("ready");
});

test("a fresh account types a code, and later starts its own workspace", async ({
    app,
    account,
    newAccount,
}) => {
    const owner = await newAccount();
    const { inviteCode } = await invite(owner);
    await assign(owner, account, { title: "Lamp", chosenVersionId: null });
    await button(app, "Invited? Join a team").click();
    await field(app, "Invitation code").fill("2222 2222 2222 2222");
    await button(app, "Join").click();
    await expect(shown(app, "No invitation has this code.")).toBeVisible();
    await field(app, "Invitation code").fill(inviteCode.toLowerCase().replaceAll("-", " "));
    await button(app, "Join").click();
    await expect(shown(app, "No script chosen yet")).toBeVisible();

    await button(app, "More options").click();
    await card(dialog(app), "Start my own workspace").click();
    await expect(tab(app, "Ideas")).toBeVisible();
    await app.reload();
    await openFromMore(app, "Assigned");
    await expect(card(app, "Lamp")).toBeVisible();
});

test("an owner who follows a link keeps their tabs, and a dead link says why", async ({
    app,
    account,
    newAccount,
}) => {
    const other = await newAccount();
    const [revoked, good] = [await invite(other), await invite(other)];
    await other.request("DELETE", `/team/${revoked.id}`);
    await account.add("ideas", { title: "My own" });
    await syncNow(app);
    await expect(card(app, "My own")).toBeVisible();

    await app.goto(revoked.link);
    await expect(shown(app, "This invitation was revoked.")).toBeVisible();
    await goBack(app);
    await expect(card(app, "My own")).toBeVisible();

    for (const [answer, message] of [
        ["Decline", "Invitation declined"],
        ["Join", "under More, in Assigned"],
        [null, "You have already used this invitation"],
    ]) {
        await app.goto(good.link);
        if (answer) await button(app, answer).click();
        await expect(shown(app, message)).toBeVisible();
        await expect(card(app, "My own")).toBeVisible();
    }
});

test("several ideas are assigned offline, with their gaps fixed", async ({
    page,
    server,
    owner,
    member,
}) => {
    const [ideaId, bareId] = await owner.addMany("ideas", [
        { title: "Scripted" },
        { title: "Published", stage: "published" },
    ]);
    const chosenVersionId = await owner.add("versions", { ideaId, format: "s60", hook: "Look" });
    await signIn(page, owner);
    await openFromMore(page, "Team");
    await expect(button(page, "Revoke Camera operator")).toBeVisible();
    server.setOffline(true);
    await page.goto("/");

    await button(page, "Select").click();
    await checkbox(page, /^Scripted/).click();
    await checkbox(page, /^Published/).click();
    await button(page, "Assign").click();
    await expect(dialog(page)).toContainText("There is no script yet for 1 idea.");
    await checkbox(page, /^Choose the newest version, 1 idea/).click();
    await checkbox(page, /^Move to Ready to record, 1 idea/).click();
    await button(page, "Apply").click();

    server.setOffline(false);
    await syncNow(page);
    const assigneeId = member.user.id;
    await expect
        .poll(() => owner.record("ideas", ideaId))
        .toMatchObject({ assigneeId, chosenVersionId, stage: "ready" });
    expect(await owner.record("ideas", bareId)).toMatchObject({ assigneeId, stage: "published" });
});

test("a link opened offline is kept, and asks once the server is back", async ({
    app,
    server,
    newAccount,
}) => {
    const { link } = await invite(await newAccount());
    server.setOffline(true);
    await app.goto(link);
    await expect(shown(app, "Can't reach the server.")).toBeVisible();
    await goBack(app);
    await expect(tab(app, "Ideas")).toBeVisible();

    server.setOffline(false);
    await app.reload();
    await button(app, "Join").click();
    await expect(tab(app, "Assigned")).toBeVisible();
});

test("a link opened beside a running tab is followed after taking over", async ({
    app,
    newAccount,
}) => {
    const second = await app.context().newPage();
    await second.goto((await invite(await newAccount())).link);
    await button(second, "Use here").click();
    await button(second, "Join").click();
    await expect(tab(second, "Assigned")).toBeVisible();
});
