import { campaignItemId } from "../domain/campaigns.js";
import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    field,
    goBack,
    mouseDrag,
    radio,
    syncNow,
    tab,
    test,
    touchDrag,
} from "./support/index.js";
import { addCampaign, openCampaign, openIdeaWith } from "./support/production.js";

const rows = (page) => page.getByTestId("campaign-idea");
const numbered = (count) => Array.from({ length: count }, (_, index) => `Clip ${index + 1}.`);

const expectOrder = (page, titles) =>
    expect(rows(page)).toHaveText(
        titles.map((title, index) => new RegExp(`^${index + 1}\\P{L}*${title}`, "u")),
    );

async function storedOrder(account) {
    const titles = new Map((await account.records("ideas")).map(({ id, title }) => [id, title]));
    return (await account.records("campaignItems"))
        .sort((a, b) => a.priority - b.priority)
        .map(({ priority, ideaId }) => `${priority} ${titles.get(ideaId)}`);
}

async function move(page, title, where) {
    await button(page, `Move ${title}`).press("Enter");
    await button(dialog(page), where).click();
}

async function addIdeas(page, titles) {
    await button(page, "Add ideas").click();
    for (const title of titles) await checkbox(page, new RegExp(`^${title}`)).click();
    await button(page, /^Add \d/).click();
}

for (const [pointer, drag] of Object.entries({ finger: touchDrag, mouse: mouseDrag })) {
    test(`the third idea is dragged to the top with a ${pointer}`, async ({ app, account }) => {
        await addCampaign(account, "Spring", ["Lamp", "Mic", "Desk"]);
        await openCampaign(app, "Spring");
        await expectOrder(app, ["Lamp", "Mic", "Desk"]);
        const top = await button(app, "Move Lamp").boundingBox();
        await drag(app, button(app, "Move Desk"), { x: top.x + 22, y: top.y - 10 }, { hold: 200 });

        await expectOrder(app, ["Desk", "Lamp", "Mic"]);
        await expect.poll(() => storedOrder(account)).toEqual(["1 Desk", "2 Lamp", "3 Mic"]);
        await app.reload();
        await expectOrder(app, ["Desk", "Lamp", "Mic"]);
    });
}

test("a campaign is created, edited, deleted and brought back", async ({ app, account }) => {
    await account.add("campaigns", { name: "Été", color: "#EF4444" });
    await syncNow(app);
    await tab(app, "Campaigns").click();
    await expect(card(app, "Été, 0 ideas, No deadline")).toBeVisible();

    await button(app, "New campaign").click();
    for (const [name, error] of [
        [" ", /name/i],
        ["x".repeat(61), /60/],
        [" ÉTÉ ", "You already have a campaign named “Été”."],
    ]) {
        await field(app, "Name").fill(name);
        await button(app, "Save").click();
        await expect(dialog(app).getByRole("alert")).toHaveText(error);
    }
    await field(app, "Name").fill("Spring ");
    await app.keyboard.press("Escape");
    await button(app, "Keep editing").click();
    await radio(app, "Teal").click();
    await card(app, "Deadline").click();
    await dialog(app).getByRole("textbox").fill("2031-03-10");
    await dialog(app).getByRole("textbox").press("Enter");
    await button(app, "Save").click();

    await card(app, "Spring, 0 ideas, Deadline Mon 10 Mar 2031").click();
    await button(app, "Edit").click();
    await field(app, "Name").fill("Spring launch");
    await button(app, "Save").click();
    await expect
        .poll(() => account.records("campaigns"))
        .toContainEqual(
            expect.objectContaining({
                name: "Spring launch",
                color: "#14B8A6",
                deadline: "2031-03-10",
            }),
        );

    await button(app, "Delete").click();
    await button(dialog(app), "Delete").click();
    await expect(card(app, "Été")).toBeVisible();
    await expect(card(app, "Spring launch")).toBeHidden();
    await button(app, "Undo").click();
    await expect(card(app, "Spring launch")).toBeVisible();
});

test("ideas are found, added, removed and added again offline", async ({
    app,
    account,
    server,
}) => {
    await addCampaign(account, "Spring", ["Lamp"]);
    await account.addMany("ideas", [{ title: "Café tour" }, { title: "Mic" }]);
    await openCampaign(app, "Spring, 1 idea");
    await button(app, "Add ideas").click();
    await expect(app.getByRole("checkbox")).toHaveCount(2);
    server.setOffline(true);

    await checkbox(app, /^Mic/).click();
    await field(app, "Search").fill("CAFE");
    await expect(app.getByRole("checkbox")).toHaveCount(1);
    await checkbox(app, /^Café/).click();
    await button(app, "Add 2 ideas").click();
    await expectOrder(app, ["Lamp", "Mic", "Café"]);

    await button(app, "Remove Mic").click();
    await expectOrder(app, ["Lamp", "Café"]);
    await button(app, "Undo").click();
    await expectOrder(app, ["Lamp", "Mic", "Café"]);
    await button(app, "Remove Lamp").click();
    await expectOrder(app, ["Mic", "Café"]);
    await addIdeas(app, ["Lamp"]);
    await expectOrder(app, ["Mic", "Café", "Lamp"]);

    server.setOffline(false);
    await syncNow(app);
    await expect.poll(() => storedOrder(account)).toEqual(["1 Mic", "2 Café tour", "3 Lamp"]);
    expect((await account.records("ideas")).flatMap(({ statusIds }) => statusIds)).toEqual([]);
});

test("an idea joins several campaigns from its editor", async ({ app, account }) => {
    const { campaignId } = await addCampaign(account, "Spring", ["Mic"]);
    await openIdeaWith(app, account, [{ hook: "Watch" }]);
    await button(app, "Campaigns, None").click();
    await checkbox(app, "Spring").click();
    await button(app, "New campaign").click();
    await field(app, "Name").fill("Summer");
    await button(app, "Save").click();
    await expect(checkbox(app, "Summer")).toBeChecked();
    await button(app, "Done").click();

    await button(app, "Campaigns, Summer, Spring").click();
    await checkbox(app, "Summer").click();
    await button(app, "Done").click();
    await expect(button(app, "Campaigns, Spring")).toBeVisible();
    await expect.poll(() => storedOrder(account)).toEqual(["1 Mic", "2 Lighting tips"]);

    await account.remove("campaigns", campaignId);
    await syncNow(app);
    await expect(button(app, "Campaigns, None")).toBeVisible();
});

test("a deleted idea is neither shown nor counted until it returns", async ({ app, account }) => {
    const { campaignId, ideaIds } = await addCampaign(account, "Spring", ["Lamp", "Mic", "Desk"]);
    await account.remove("ideas", ideaIds[1]);
    await openCampaign(app, "Spring, 2 ideas");
    await expectOrder(app, ["Lamp", "Desk"]);

    const deskId = campaignItemId(campaignId, ideaIds[2]);
    await expect.poll(() => account.record("campaignItems", deskId)).toMatchObject({ priority: 2 });
    await account.push([
        { table: "ideas", recordId: ideaIds[1], payload: {} },
        { table: "campaignItems", recordId: deskId, payload: { priority: 3 } },
    ]);
    await expectOrder(app, ["Lamp", "Mic", "Desk"]);
    await goBack(app);
    await expect(card(app, "Spring, 3 ideas")).toBeVisible();
});

test("a long campaign loads as it is scrolled, and its bottom is the real one", async ({
    app,
    account,
}) => {
    await addCampaign(account, "Spring", numbered(70));
    await openCampaign(app, "Spring, 70 ideas");
    await expect(rows(app).first()).toContainText("Clip 1.");
    expect(await rows(app).count()).toBeLessThan(70);

    await move(app, "Clip 1.", "Move to bottom");
    const expected = [...numbered(70).slice(1), "Clip 1."];
    await expect
        .poll(() => storedOrder(account))
        .toEqual(expected.map((title, index) => `${index + 1} ${title}`));
    await expect(async () => {
        await rows(app).last().scrollIntoViewIfNeeded();
        await expect(rows(app).last()).toHaveText(/^70\P{L}*Clip 1\./u, { timeout: 500 });
    }).toPass({ intervals: [100] });
});

test("two devices add and reorder offline, and agree", async ({
    app,
    account,
    newDevice,
    server,
}) => {
    await addCampaign(account, "Spring", ["Lamp", "Mic", "Desk"]);
    await account.add("ideas", { title: "Tripod" });
    const other = await newDevice(account);
    for (const page of [app, other]) await openCampaign(page, "Spring, 3 ideas");
    server.setOffline(true);

    for (const page of [app, other]) {
        await addIdeas(page, ["Tripod"]);
        await expectOrder(page, ["Lamp", "Mic", "Desk", "Tripod"]);
    }
    await move(app, "Tripod", "Move to top");
    await expectOrder(app, ["Tripod", "Lamp", "Mic", "Desk"]);
    await move(other, "Mic", "Move up");
    await expectOrder(other, ["Mic", "Lamp", "Desk", "Tripod"]);

    server.setOffline(false);
    for (const page of [other, app]) await syncNow(page);
    await expect
        .poll(() => storedOrder(account))
        .toEqual(["1 Mic", "2 Lamp", "3 Desk", "4 Tripod"]);
    for (const page of [app, other]) {
        await syncNow(page);
        await expectOrder(page, ["Mic", "Lamp", "Desk", "Tripod"]);
    }
});
