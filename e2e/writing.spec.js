import {
    button,
    card,
    dialog,
    expect,
    expectAccessible,
    field,
    goBack,
    heading,
    radio,
    shown,
    signIn,
    test,
} from "./support/index.js";

test("a first script is named and written beside its idea's description", async ({
    page,
    account,
}) => {
    const description = "Sponsor wants the code earlier. https://example.com/brief";
    const ideaId = await account.add("ideas", { title: "Lamp", description });
    await signIn(page, account);
    await card(page, "Lamp").click();
    await button(page, "Add version").click();
    await expect(heading(page, "Lamp")).toBeVisible();
    await radio(page, "Carousel").click();

    await field(page, "Script").fill("One\n\nTwo\n\nThree");
    await expect(page.getByLabel("Read time")).toContainText("3 words · 3 slides");
    await expect(button(page, "Move to Scripting")).toBeVisible();
    await expect(field(page, "Script")).toBeFocused();
    await button(page, "Idea description").click();
    await expect(shown(page, description)).toBeInViewport();
    await expectAccessible(page);
    await button(page, "Move to Scripting").click();
    await expect.poll(async () => (await account.record("ideas", ideaId)).stage).toBe("scripting");

    await field(page, "Version name").fill("x".repeat(61));
    await expect(field(page, "Version name")).toHaveAccessibleDescription(/the limit is 60/);
    await field(page, "Version name").fill("Approved");
    await goBack(page);
    await expect(card(page, "Approved")).toContainText("Carousel · One");
    await expect(radio(page, "Chosen: Approved")).toBeVisible();

    await page.reload();
    await button(page, "Add version").click();
    await expect(radio(page, "Carousel")).toBeChecked();
});

test("Sections scrolls a long script to a heading, and puts the caret there", async ({
    page,
    account,
}) => {
    const part = `${"Move the lamp a little to the left and look again. ".repeat(5)}\n\n`.repeat(9);
    const body = `# Intro\n${part}# Sponsor\n${part}# End\n${part}`;
    const ideaId = await account.add("ideas", { title: "Lamp" });
    const id = await account.add("versions", { ideaId, format: "youtube", body });
    await signIn(page, account);
    await expect(card(page, "Lamp")).toBeVisible();
    await page.goto(`/version/${id}`);

    const script = field(page, "Script");
    await button(page, "Sections").click();
    await button(dialog(page), "Sponsor, starts at 3:18, lasts 3:18").click();
    // The three sections are equally long, so the second starts a third of the way down.
    const headingTop = async () => {
        const { y, height } = await script.boundingBox();
        return y + height / 3;
    };
    await expect.poll(headingTop).toBeLessThan(130);
    expect(await headingTop()).toBeGreaterThan(56);
    expect(await script.evaluate((input) => input.selectionStart)).toBe(body.indexOf("# Sponsor"));
    expect(await script.evaluate((input) => input.scrollHeight - input.clientHeight)).toBe(0);
});
