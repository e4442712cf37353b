import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectCards,
    field,
    goBack,
    openFromMore,
    pickDay,
    radio,
    signIn,
    syncNow,
    tab,
    test,
} from "./support/index.js";
import { addStatuses, switchedOn } from "./support/labels.js";

test("moving to Published offers the date and link, and changes only the stage", async ({
    page,
    account,
}) => {
    const id = await account.add("ideas", { title: "Lamp", stage: "editing" });
    const idea = expect.poll(() => account.record("ideas", id));
    await signIn(page, account);
    await card(page, "Lamp").click();
    await radio(page, "Published").click();
    await expect(field(dialog(page), "Link")).toBeVisible();
    await idea.toMatchObject({ stage: "published", publishDate: null, publishUrl: null });

    await field(page, "Link").fill("javascript:alert(1)");
    await button(page, "Save").click();
    await expect(field(page, "Link")).toHaveAccessibleDescription(/starts with https/);
    await field(page, "Link").fill(" example.com/watch?v=1 ");
    await button(page, "Save").click();
    await expect(card(page, "Published link")).toContainText("https://example.com/watch?v=1");
    await idea.toMatchObject({ publishDate: new Date().toISOString().slice(0, 10) });
    await pickDay(page, "Publish date", "2027-03-12");
    await idea.toMatchObject({
        publishDate: "2027-03-12",
        publishUrl: "https://example.com/watch?v=1",
    });
});

test("a shoot is planned for several ideas at once, and can be undone", async ({
    page,
    account,
}) => {
    await account.addMany("ideas", [
        { title: "One", recordDate: "2027-02-01" },
        { title: "Two" },
        { title: "Three" },
    ]);
    const plans = expect.poll(async () =>
        (await account.records("ideas"))
            .map((idea) => `${idea.title} ${idea.stage} ${idea.recordDate}`)
            .sort(),
    );
    async function planShoot() {
        await button(page, "Select").click();
        await checkbox(page, /^One/).click();
        await checkbox(page, /^Two/).click();
        await button(page, "Plan shoot").click();
        await pickDay(page, "Recording date", "2027-03-10");
        await button(page, "Apply").click();
        await expect(card(page, "Two")).toHaveAccessibleName(/Ready to record.*10 Mar/);
    }
    await signIn(page, account);
    await planShoot();
    await button(page, "Undo").click();
    await expect(card(page, "One")).toHaveAccessibleName(/, Idea,.*1 Feb/);
    await expect(card(page, "Two")).not.toHaveAccessibleName(/Mar/);
    await planShoot();
    await plans.toEqual(["One ready 2027-03-10", "Three idea null", "Two ready 2027-03-10"]);
});

test.describe("deleting", () => {
    let ideaId;
    let versionId;
    test.beforeEach(async ({ page, account }) => {
        ideaId = await account.add("ideas", { title: "Lamp" });
        versionId = await account.add("versions", { ideaId, format: "story", hook: "Secret hook" });
        await account.update("ideas", ideaId, { chosenVersionId: versionId });
        await signIn(page, account);
        await card(page, "Lamp").click();
    });

    async function deleteIdea(page) {
        await button(page, "Delete").click();
        await expect(dialog(page)).toContainText("“Lamp”");
        await button(dialog(page), "Delete").click();
        await expectCards(page, []);
    }
    async function deleteVersion(page) {
        await card(page, "Story").click();
        await button(page, "More actions").click();
        await button(dialog(page), "Delete").click();
        await expect(dialog(page)).toContainText("Delete this version?");
        await button(dialog(page), "Delete").click();
        await expect(page.getByText(/No script yet/)).toBeVisible();
    }
    async function restoreLater(page, name) {
        await openFromMore(page, "Recently deleted");
        await button(page, `Restore ${name}`).click();
        await expect(page.getByText(/Nothing is deleted/)).toBeVisible();
        await goBack(page);
        await tab(page, "Ideas").click();
        await card(page, "Lamp").click();
    }

    test("an idea comes back whole, at once or later", async ({ page }) => {
        await deleteIdea(page);
        await button(page, "Undo").click();
        await card(page, "Lamp").click();
        await deleteIdea(page);
        await restoreLater(page, "Lamp");
        await expect(radio(page, "Chosen: Story")).toBeChecked();
    });

    test("a chosen version comes back chosen, at once or later", async ({ page, account }) => {
        const choice = expect.poll(
            async () => (await account.record("ideas", ideaId)).chosenVersionId,
        );
        await deleteVersion(page);
        await button(page, "Undo").click();
        await expect(radio(page, "Chosen: Story")).toBeChecked();
        await deleteVersion(page);
        await choice.toBe(null);
        await goBack(page);
        await restoreLater(page, "Lamp · Story");
        await expect(radio(page, "Chosen: Story")).toBeChecked();
        await choice.toBe(versionId);
    });

    test("Delete forever takes the text off the server", async ({ page, account }) => {
        await deleteIdea(page);
        await openFromMore(page, "Recently deleted");
        await button(page, "Delete forever Lamp").click();
        await button(dialog(page), "Delete forever").click();
        await expect(page.getByText(/Nothing is deleted/)).toBeVisible();
        await expect
            .poll(async () => JSON.stringify(await account.pull()))
            .not.toMatch(/Lamp|Secret/);
    });

    test("an idea that another device deleted says so, and can be restored", async ({
        page,
        account,
    }) => {
        await account.remove("ideas", ideaId);
        await syncNow(page);
        await expect(page.getByText("This idea was deleted.")).toBeVisible();
        await button(page, "Restore").click();
        await goBack(page);
        await expectCards(page, ["Lamp"]);
    });
});

test("selected ideas get a category, a campaign and a publish date, or are deleted", async ({
    page,
    account,
}) => {
    const [id] = await account.addMany("ideas", [{ title: "One" }, { title: "Two" }]);
    await account.add("campaigns", { name: "Spring", color: "#FF0000" });
    async function withAll(action) {
        await button(page, "Select").click();
        await button(page, "Select all").click();
        await button(page, action).click();
    }
    await signIn(page, account);
    await withAll("Category");
    await button(dialog(page), "General").click();
    await expect(page.getByText("2 ideas put in General")).toBeVisible();
    await withAll("Campaign");
    await button(dialog(page), "Spring").click();
    await expect.poll(() => account.records("campaignItems")).toHaveLength(2);
    await withAll("Publish date");
    await field(dialog(page), "Date").fill("2090-03-12");
    await button(dialog(page), "Done").click();
    await expect
        .poll(() => account.record("ideas", id))
        .toMatchObject({ publishDate: "2090-03-12" });

    await withAll("Delete");
    await button(dialog(page), "Delete").click();
    await expect(page.getByText("2 ideas deleted")).toBeVisible();
    await expectCards(page, []);
    await button(page, "Undo").click();
    await expectCards(page, ["Two", "One"]);
    await tab(page, "Campaigns").click();
    await card(page, "Spring").click();
    await expect(page.getByText("0 of 2 published")).toBeVisible();
});

test("an idea's statuses take two rows and hold still, and its files are at hand", async ({
    page,
    account,
}) => {
    const ids = await addStatuses(account, 12);
    const id = await account.add("ideas", { title: "Lamp", statusIds: switchedOn(ids[11]) });
    await page.setViewportSize({ width: 375, height: 667 });
    await signIn(page, account);
    await card(page, "Lamp").click();
    const chips = page.getByRole("group", { name: "Statuses" });
    const places = () =>
        chips
            .getByRole("checkbox")
            .evaluateAll((all) =>
                all.map((chip) => `${chip.ariaLabel} ${chip.offsetLeft} ${chip.offsetTop}`),
            );
    const more = button(chips, /more statuses$/);
    await expect(more).toBeVisible();
    await expect(checkbox(chips, "Step 12")).toBeChecked();
    expect((await chips.boundingBox()).height).toBe(2 * 44);

    const before = await places();
    await checkbox(chips, "In progress").click();
    await checkbox(chips, "Step 12").click();
    await expect(checkbox(chips, "Step 12")).not.toBeChecked();
    expect(await places()).toEqual(before);
    await more.click();
    await expect(chips.getByRole("checkbox")).toHaveCount(16);
    expect((await places()).slice(0, before.length)).toEqual(before);

    await button(page, "Add file").click();
    const choosing = page.waitForEvent("filechooser");
    await button(dialog(page), "Document").click();
    const brief = { name: "Brief.txt", mimeType: "text/plain", buffer: Buffer.from("Warm light") };
    await (await choosing).setFiles(brief);
    await expect.poll(() => account.records("files")).toMatchObject([{ ideaId: id }]);
    await card(page.getByRole("group", { name: "Files" }), "Brief").click();
    await expect(card(page, "Linked idea")).toContainText("Lamp");
});
