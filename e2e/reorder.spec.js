import { button, expect, mouseDrag, signIn, test, touchDrag } from "./support/index.js";
import { addStatuses, labelNames, openManager } from "./support/labels.js";
import { addCampaign, openCampaign } from "./support/production.js";

test.use({ viewport: { width: 375, height: 667 } });

const handle = (page, name) => button(page, `Move ${name}`);

/** Drags a row by its handle to where another's is, and waits until the list takes presses again. */
async function dragRow(page, drag, name, onto) {
    await handle(page, name).hover();
    await drag(page, handle(page, name), await handle(page, onto).boundingBox().then(gripOf), {
        hold: 200,
    });
}
const gripOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

async function storedTitles(account) {
    const titles = new Map((await account.records("ideas")).map(({ id, title }) => [id, title]));
    return (await account.records("campaignItems"))
        .sort((a, b) => a.priority - b.priority)
        .map(({ ideaId }) => titles.get(ideaId));
}
const clips = (count) => Array.from({ length: count }, (_, index) => `Clip ${index + 1}`);

test("in a scrolled list of statuses, each row lands under the finger", async ({
    page,
    account,
}) => {
    await addStatuses(account, 5);
    await signIn(page, account);
    await openManager(page, "Statuses");
    const lastFive = async () => (await labelNames(page)).slice(4).join().replaceAll("Step ", "");

    await dragRow(page, touchDrag, "Step 5", "Step 3");
    await expect.poll(lastFive).toBe("1,2,5,3,4");
    await dragRow(page, touchDrag, "Step 3", "Step 5");
    await expect.poll(lastFive).toBe("1,2,3,5,4");
    await dragRow(page, mouseDrag, "Step 4", "Step 2");
    await expect.poll(lastFive).toBe("1,4,2,3,5");
    await expect(handle(page, "Step 5")).toBeInViewport();
});

test("in a campaign of 70, a card is carried to the end, and then back one place", async ({
    page,
    account,
}) => {
    await addCampaign(account, "Spring", clips(70));
    await signIn(page, account);
    await openCampaign(page, "Spring");
    const [, ...rest] = clips(70);

    const start = gripOf(await handle(page, "Clip 1").boundingBox());
    await touchDrag(
        page,
        handle(page, "Clip 1"),
        { x: start.x, y: 660 },
        {
            hold: 200,
            async beforeDrop() {
                await expect(handle(page, "Clip 70")).toBeInViewport({ timeout: 90_000 });
                await expect(handle(page, "Clip 1")).toBeInViewport();
                await expect.poll(() => distanceToEnd(page)).toBeLessThan(4);
            },
        },
    );
    await expect.poll(() => storedTitles(account)).toEqual([...rest, "Clip 1"]);

    await dragRow(page, touchDrag, "Clip 1", "Clip 70");
    await expect
        .poll(async () => (await storedTitles(account)).slice(-3))
        .toEqual(["Clip 69", "Clip 1", "Clip 70"]);
});

const distanceToEnd = (page) =>
    handle(page, "Clip 70").evaluate((node) => {
        while (node.scrollTop === 0) node = node.parentElement;
        return node.scrollHeight - node.clientHeight - node.scrollTop;
    });
