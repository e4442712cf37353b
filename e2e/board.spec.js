import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    field,
    goBack,
    heading,
    mouseDrag,
    radio,
    signIn,
    syncNow,
    tab,
    test,
    touchDrag,
} from "./support/index.js";

const column = (page, name) => page.getByRole("group", { name, exact: true });
const leftOf = async (locator) => (await locator.boundingBox()).x;
const cardsOf = (scope) => scope.getByRole("button", { name: /^(?!Move to)/ });
const onServer = (account, id) => expect.poll(() => account.record("ideas", id));

/** Ideas on successive days, so that "Short 0" comes first. */
const shorts = (length) =>
    Array.from({ length }, (_, index) => ({
        title: `Short ${index}`,
        recordDate: new Date(Date.UTC(2091, 0, index + 1)).toISOString().slice(0, 10),
    }));

async function openBoard(page, account, ideas) {
    const ids = await account.addMany("ideas", ideas);
    await signIn(page, account);
    await tab(page, "Board").click();
    await expect(column(page, "Idea")).toBeVisible();
    return ids;
}

async function moveByMenu(page, title, stage) {
    await button(page, `Move to another stage: ${title}`).click();
    await radio(dialog(page), stage).click();
}

function watchPushes(page) {
    const changes = new Map();
    page.on("request", (request) => {
        if (!request.url().endsWith("/sync/push")) return;
        for (const { id, payload } of request.postDataJSON().changes) changes.set(id, payload);
    });
    return () => [...changes.values()];
}

/** A stop that keeps the pointer where it is until the column has scrolled well into view. */
const onceInView = (page, name) => async () => {
    const { width } = page.viewportSize();
    await expect.poll(() => leftOf(column(page, name)), { intervals: [50] }).toBeLessThan(100);
    return { x: width / 2, y: 400 };
};

for (const [pointer, drag] of Object.entries({ touch: touchDrag, mouse: mouseDrag })) {
    test(`a drag by ${pointer} to Recorded offers the status`, async ({ page, account }) => {
        const [id] = await openBoard(page, account, [{ title: "Lighting tips", stage: "ready" }]);
        await column(page, "Ready to record").evaluate((element) =>
            element.scrollIntoView({ inline: "start" }),
        );
        const idea = card(page, "Lighting tips");
        const recorded = column(page, "Recorded");
        await drag(
            page,
            idea,
            { x: (await leftOf(recorded)) + 4, y: 400 },
            {
                async beforeDrop() {
                    await expect(page.getByTestId("lifted")).toContainText("Lighting tips");
                    await expect(page.getByTestId("placeholder")).toBeVisible();
                    await expect(recorded).toHaveCSS("border-top-color", "rgb(183, 28, 28)");
                },
            },
        );

        await expect(dialog(page)).toContainText("Set the “Recorded” status?");
        await onServer(account, id).toMatchObject({ stage: "recorded", statusIds: [] });
        await button(page, "Set status").click();
        await expect(card(recorded, "Lighting tips, Recorded, Recorded")).toBeVisible();
        await onServer(account, id).toMatchObject({
            statusIds: [await account.statusId("recorded")],
        });
        await button(page, "Undo").click();
        await onServer(account, id).toMatchObject({ stage: "ready", statusIds: [] });
    });

    test(`a drag by ${pointer} that is cancelled or goes nowhere writes nothing`, async ({
        page,
        account,
    }) => {
        await page.setViewportSize({ width: 800, height: 700 });
        await openBoard(page, account, [{ title: "Desk tour" }]);
        const pushes = watchPushes(page);
        const idea = card(column(page, "Idea"), "Desk tour");
        const beforeDrop = () => expect(page.getByTestId("lifted")).toBeVisible();

        await drag(page, idea, column(page, "Scripting"), { beforeDrop, cancel: true });
        await drag(page, idea, [column(page, "Scripting"), idea], { beforeDrop });
        await drag(page, idea, { x: 450, y: 30 }, { beforeDrop });
        await expect(page.getByTestId("lifted")).toBeHidden();
        await expect(idea).toBeVisible();

        await moveByMenu(page, "Desk tour", "Editing");
        await expect.poll(pushes).toEqual([{ stage: "editing" }]);
    });
}

test.describe("at 360 px", () => {
    test.use({ viewport: { width: 360, height: 740 } });

    test("a swipe over a card only scrolls, and a tap opens it", async ({ page, account }) => {
        await openBoard(page, account, shorts(10));
        const swipe = { hold: 0, steps: 4 };
        const first = card(page, "Short 3");
        const top = async () => (await first.boundingBox()).y;
        const start = await top();

        await touchDrag(page, { x: 150, y: 400 }, { x: 150, y: 280 }, swipe);
        await expect.poll(top).toBeLessThan(start - 50);
        await touchDrag(page, { x: 240, y: 400 }, { x: 40, y: 400 }, swipe);
        await expect.poll(() => leftOf(column(page, "Idea"))).toBeLessThan(-50);
        await expect(heading(page, "Idea, 10 ideas")).toBeAttached();

        await card(page, "Short 5").click();
        await expect(field(page, "Title")).toHaveValue("Short 5");
        await goBack(page);
        await expect(heading(page, "Idea, 10 ideas")).toBeAttached();
    });

    test("the edge carries a card to Published, which sends only the stage", async ({
        page,
        account,
    }) => {
        const [id] = await openBoard(page, account, [{ title: "Desk tour" }]);
        const pushes = watchPushes(page);
        const stops = [{ x: 352, y: 400 }, onceInView(page, "Published")];
        await touchDrag(page, card(page, "Desk tour"), stops);

        await expect(dialog(page)).toContainText("Add when and where “Desk tour” went out?");
        await expect.poll(pushes).toEqual([{ stage: "published" }]);
        await field(page, "Link").fill("example.com/desk");
        await button(page, "Save").click();
        await onServer(account, id).toMatchObject({ publishUrl: "https://example.com/desk" });
        await expect(card(column(page, "Published"), "Desk tour")).toBeInViewport();
        await button(page, "Undo").click();
        await onServer(account, id).toMatchObject({
            stage: "idea",
            publishDate: null,
            publishUrl: null,
        });
    });

    test("the strip takes a card, jumps to a stage, and the board reopens there", async ({
        page,
        account,
    }) => {
        await openBoard(page, account, shorts(14));
        await touchDrag(page, card(page, "Short 1,"), button(page, "Go to Editing, 0 ideas"));
        await expect(button(page, "Go to Idea, 13 ideas")).toHaveAttribute("aria-current", "true");
        await expect(card(page, "Short 1,")).toHaveCount(0);

        await button(page, "Go to Editing, 1 idea").click();
        const moved = card(column(page, "Editing"), "Short 1,");
        await expect(moved).toBeInViewport({ ratio: 0.99 });
        await moved.click();
        await goBack(page);
        await expect(moved).toBeInViewport({ ratio: 0.99 });
        await page.reload();
        await expect(moved).toBeInViewport({ ratio: 0.99 });
    });
});

test("a wide window shows every column, and a dropped card never flashes back", async ({
    page,
    account,
}) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await openBoard(page, account, [{ title: "Desk tour" }, { title: "Mic test" }]);
    await expect(column(page, "Published")).toBeInViewport({ ratio: 0.99 });

    const watchFrames = () =>
        page.evaluate(() => {
            window.seenIn = new Set();
            const cards = '[role="group"] [aria-label^="Desk tour"]';
            requestAnimationFrame(function look() {
                if (!document.querySelector('[data-testid="lifted"]')) {
                    const columns = [...document.querySelectorAll(cards)].map(
                        (element) => element.closest('[role="group"]').ariaLabel,
                    );
                    columns.forEach((name) => window.seenIn.add(name));
                }
                requestAnimationFrame(look);
            });
        });
    await mouseDrag(page, card(page, "Desk tour"), column(page, "Editing"), {
        hold: 0,
        beforeDrop: watchFrames,
    });
    await expect(page.getByText("Moved to Editing")).toBeVisible();
    await expect.poll(() => page.evaluate(() => [...window.seenIn])).toEqual(["Editing"]);

    await button(page, "Undo").click();
    await expect(card(column(page, "Idea"), "Desk tour")).toBeVisible();
});

test("the menu moves a card by keyboard while offline", async ({ page, account, server }) => {
    const [id] = await openBoard(page, account, [{ title: "Desk tour" }]);
    server.setOffline(true);
    await button(page, "Move to another stage: Desk tour").press("Enter", { delay: 500 });
    await expect(radio(dialog(page), "Idea")).toBeChecked();
    await radio(dialog(page), "Scripting").press("Space");
    await expect(page.getByText("1 pending change")).toBeVisible();

    await page.reload();
    await expect(card(column(page, "Scripting"), "Desk tour")).toBeVisible();
    server.setOffline(false);
    await syncNow(page);
    await onServer(account, id).toMatchObject({ stage: "scripting" });
});

test("a column counts all its cards, nearest date first, and pages to the last", async ({
    page,
    account,
}) => {
    await openBoard(page, account, [
        { title: "Undated" },
        { title: "Sooner", publishDate: "2090-03-01" },
        { title: "Later", recordDate: "2090-03-02" },
        ...shorts(60),
    ]);
    const ideas = column(page, "Idea");
    await expect(heading(page, "Idea, 63 ideas")).toBeVisible();
    await expect(heading(page, "Scripting, 0 ideas")).toBeVisible();
    for (const [index, title] of [/^Sooner/, /^Later/, /^Short 0/].entries())
        await expect(cardsOf(ideas).nth(index)).toHaveAccessibleName(title);
    expect(await cardsOf(ideas).count()).toBeLessThan(20);

    await ideas.hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(card(ideas, "Undated")).toBeInViewport({ timeout: 500 });
    }).toPass();
});

test("a filter narrows every column and shows while its bar is hidden", async ({
    page,
    account,
}) => {
    const statusIds = { [await account.statusId("favorite")]: true };
    await openBoard(page, account, [
        { title: "Desk tour", statusIds },
        { title: "Mic test", stage: "scripting", statusIds },
        { title: "Late cut", stage: "editing", publishDate: "2020-01-01" },
    ]);
    await button(page, "Show filters").click();
    await checkbox(page, "Favourite").click();
    await expect(page.getByText("Filtered: 2 ideas")).toBeVisible();
    await field(page, "Search").fill("late");
    await expect(page.getByText("No ideas match.")).toBeVisible();
    await field(page, "Search").fill("MIC");
    await button(page, "Hide filters").click();
    await expect(page.getByText("Filtered: 1 idea")).toBeVisible();
    await expect(card(page, "Desk tour")).toBeHidden();

    await button(page, "Clear filters").click();
    await expect(card(page, "Desk tour")).toBeVisible();
});

test("an empty board leads to a first idea", async ({ app }) => {
    await tab(app, "Board").click();
    await button(app, "Capture an idea").click();
    await field(app, "Title").fill("Desk tour");
    await goBack(app);
    await expect(card(column(app, "Idea"), "Desk tour")).toBeVisible();
});
