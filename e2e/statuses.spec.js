import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    field,
    goBack,
    radio,
    signIn,
    stripeColors,
    tab,
    test,
    touchDrag,
} from "./support/index.js";
import {
    addLabel,
    addStatuses,
    labelNames,
    openManager,
    switchedOn,
    syncUntil,
} from "./support/labels.js";

extend([a11y]);

const styleOf = (locator, property) =>
    locator.evaluate((element, name) => getComputedStyle(element)[name], property);

async function expectTitles(page, titles) {
    const shown = () =>
        button(page, /, \d+ versions?/).evaluateAll((cards) =>
            cards.map(({ ariaLabel }) => ariaLabel.split(",")[0]).sort(),
        );
    await expect.poll(shown).toEqual(titles);
}

test("1, 4 and 12 statuses share the same band in equal stripes, in order", async ({
    page,
    account,
}) => {
    const ids = await addStatuses(account, 12);
    const colors = [];
    for (const id of ids)
        colors.push(colord((await account.record("statuses", id)).color).toRgbString());
    for (const count of [1, 4, 12]) {
        const statusIds = switchedOn(...ids.slice(0, count).reverse());
        await account.add("ideas", { title: `With ${count},`, statusIds });
    }
    await signIn(page, account);

    for (const count of [1, 4, 12]) {
        const idea = card(page, `With ${count},`);
        await expect.poll(() => stripeColors(idea)).toEqual(colors.slice(0, count));
        // The band runs from one border of the card to the other.
        const band = (await idea.boundingBox()).width - 2;
        for (const stripe of await idea.getByTestId("stripe").all()) {
            expect((await stripe.boundingBox()).width).toBeCloseTo(band / count, 1);
        }
        await expect(idea).toContainText(`Step ${count}`);
    }
});

test("any colour has a legible label, and an outline where it would vanish", async ({
    page,
    account,
}) => {
    const colors = { Gold: "#FFD700", Navy: "#000080", White: "#FFFFFF", Black: "#000000" };
    for (const [name, color] of Object.entries(colors)) {
        const id = await account.add("statuses", { name, color });
        await account.add("ideas", { title: name, statusIds: switchedOn(id) });
    }
    await signIn(page, account);

    for (const [colorScheme, surface, vanishing] of [
        ["dark", "#232323", ["Navy", "Black"]],
        ["light", "#FFFFFF", ["Gold", "White"]],
    ]) {
        await page.emulateMedia({ colorScheme });
        for (const [name, color] of Object.entries(colors)) {
            await checkbox(page, name).click();
            await expect(checkbox(page, name)).toBeChecked();
            const ink = await styleOf(checkbox(page, name).getByText(name), "color");
            expect(colord(ink).contrast(color), name).toBeGreaterThanOrEqual(4.5);

            await expect(card(page, name)).toHaveCSS(
                "background-color",
                colord(surface).toRgbString(),
            );
            const edge = colord(
                await styleOf(card(page, name).getByTestId("stripe"), "borderTopColor"),
            );
            expect(edge.isEqual(color), name).toBe(!vanishing.includes(name));
            expect(edge.contrast(surface), name).toBeGreaterThanOrEqual(3);
            await checkbox(page, name).click();
        }
    }
});

test("a blue card and a purple card differ in words and icons, not only in colour", async ({
    page,
    account,
}) => {
    const cards = [
        ["Blue", "in_progress", "In progress"],
        ["Purple", "campaign_ready", "Ready for campaign"],
    ];
    for (const [title, key] of cards) {
        await account.add("ideas", { title, statusIds: switchedOn(await account.statusId(key)) });
    }
    await signIn(page, account);

    const icons = new Set();
    for (const [title, , name] of cards) {
        const idea = card(page, `${title}, ${name},`);
        const words = idea.getByText(name, { exact: true });
        await expect(words).toBeVisible();
        const icon = words.locator("xpath=preceding-sibling::*");
        await expect(icon).not.toBeEmpty();
        icons.add(await icon.textContent());
    }
    expect(icons.size).toBe(2);
});

test("a renamed and hidden Recorded is still the status on offer", async ({ page, account }) => {
    const ideaId = await account.add("ideas", { title: "Lamp", stage: "ready" });
    await signIn(page, account);
    await openManager(page, "Statuses");
    await card(page, "Recorded,").click();
    await field(page, "Name").fill("In the can");
    await checkbox(page, /^Hidden/).click();
    await goBack(page);
    await expect(card(page, "In the can, Hidden")).toBeVisible();
    await addLabel(page, "status", "Recorded");
    await goBack(page);
    await tab(page, "Ideas").click();

    await card(page, "Lamp").click();
    await radio(page, "Recorded").click();
    await expect(dialog(page)).toContainText("Set the “In the can” status?");
    await button(page, "Set status").click();
    await expect
        .poll(() => account.record("ideas", ideaId))
        .toMatchObject({ stage: "recorded", statusIds: [await account.statusId("recorded")] });
});

test("statuses filter together with category and search", async ({ page, account }) => {
    const [star, recorded] = [
        await account.statusId("favorite"),
        await account.statusId("recorded"),
    ];
    const hidden = await account.add("statuses", { name: "Old", color: "#000", hidden: true });
    const [{ id: categoryId }] = await account.records("categories");
    await account.addMany("ideas", [
        { title: "Lamp", categoryId, statusIds: switchedOn(star, recorded) },
        { title: "Mic", categoryId, statusIds: switchedOn(star, recorded) },
        { title: "Desk", statusIds: switchedOn(star, recorded) },
        { title: "Hooks", statusIds: switchedOn(star) },
        { title: "Plain", categoryId },
        { title: "Grey", statusIds: switchedOn(hidden) },
    ]);
    await signIn(page, account);

    await checkbox(page, "Favourite").click();
    await expectTitles(page, ["Desk", "Hooks", "Lamp", "Mic"]);
    await checkbox(page, "Recorded").click();
    await expectTitles(page, ["Desk", "Lamp", "Mic"]);
    await radio(page, "General").click();
    await expectTitles(page, ["Lamp", "Mic"]);
    await field(page, "Search").fill("mic");
    await expectTitles(page, ["Mic"]);

    await field(page, "Search").fill("");
    await checkbox(page, "No status").click();
    await expect(checkbox(page, "Favourite")).not.toBeChecked();
    await expectTitles(page, ["Plain"]);
    await radio(page, "All").click();
    await expectTitles(page, ["Grey", "Plain"]);
});

test("holding a card toggles its statuses without opening it", async ({ page, account }) => {
    await account.add("ideas", {
        title: "Lamp",
        statusIds: switchedOn(await account.statusId("recorded")),
    });
    await signIn(page, account);
    await touchDrag(page, card(page, "Lamp"), [], {
        beforeDrop: () => expect(dialog(page)).toBeVisible(),
    });
    await checkbox(dialog(page), "Favourite").click();
    await checkbox(dialog(page), "Recorded").click();
    await button(page, "Done").click();
    await expect(card(page, "Lamp, Favourite, Idea")).toBeVisible();
});

test("a status is set or cleared on several ideas, and Undo gives each its own back", async ({
    page,
    account,
}) => {
    const statusIds = switchedOn(await account.statusId("favorite"));
    await account.addMany("ideas", [
        { title: "Lamp", statusIds },
        { title: "Mic" },
        { title: "Desk" },
    ]);
    await signIn(page, account);

    for (const [action, result] of [
        ["Set", "Favourite"],
        ["Clear", "No status"],
    ]) {
        await button(page, "Select").click();
        await checkbox(page, /^Lamp/).click();
        await checkbox(page, /^Mic/).click();
        await button(page, "Status").click();
        await button(page, `${action} Favourite`).click();
        await expect(card(page, `Lamp, ${result}`)).toBeVisible();
        await expect(card(page, `Mic, ${result}`)).toBeVisible();
        await button(page, "Undo").click();
        for (const name of ["Lamp, Favourite", "Mic, No status", "Desk, No status"]) {
            await expect(card(page, name)).toBeVisible();
        }
    }
});

test("two offline devices keep both switches, and both statuses of one name", async ({
    account,
    newDevice,
}) => {
    await account.add("ideas", { title: "Lamp" });
    const devices = [await newDevice(account), await newDevice(account)];
    for (const [index, device] of devices.entries()) {
        await card(device, "Lamp").click();
        await device.context().setOffline(true);
        await checkbox(device, ["Favourite", "Recorded"][index]).click();
        await button(device, "New status").click();
        await field(device, "Name").fill("Sponsored");
        await button(device, "Add").click();
        await expect(device.getByText("2 pending changes")).toBeVisible();
        await goBack(device);
    }

    for (const device of devices) await device.context().setOffline(false);
    const orders = [];
    for (const device of devices) {
        const merged = button(device, /^Lamp, Favourite, Recorded, Sponsored.*, Sponsored/);
        await syncUntil(device, () => expect(merged).toBeVisible({ timeout: 1000 }));
        await openManager(device, "Statuses");
        await expect(button(device, "Sponsored, 1 idea")).toBeVisible();
        await expect(button(device, "Sponsored (2), 1 idea")).toBeVisible();
        orders.push(await labelNames(device));
    }
    expect(orders[0]).toEqual(orders[1]);
});

test("an open editor merges another device's change, and learns of its delete", async ({
    page,
    account,
}) => {
    const id = await account.add("statuses", { name: "Sponsored", color: "#EC4899" });
    await signIn(page, account);
    await openManager(page, "Statuses");
    await card(page, "Sponsored,").click();
    await page.context().setOffline(true);
    await field(page, "Name").fill("Paid");
    await account.update("statuses", id, { color: "#000080" });
    await page.context().setOffline(false);

    await syncUntil(page, () =>
        expect(field(page, "Hex code")).toHaveValue("#000080", { timeout: 1000 }),
    );
    await expect(field(page, "Name")).toHaveValue("Paid");
    await expect.poll(() => account.record("statuses", id)).toMatchObject({ name: "Paid" });
    await account.remove("statuses", id);
    await syncUntil(page, () =>
        expect(page.getByText(/It was deleted/)).toBeVisible({ timeout: 1000 }),
    );
});
