import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { readBoard } from "../../frontend/src/services/board/readBoard.js";
import { addToCampaign } from "../../frontend/src/services/campaigns/campaigns.js";
import { addManyToCampaign } from "../../frontend/src/services/campaigns/members.js";
import { deleteIdeas, setOnIdeas } from "../../frontend/src/services/ideas/bulkEdit.js";
import { findCards } from "../../frontend/src/services/ideas/cards.js";
import { markRecorded } from "../../frontend/src/services/ideas/moves.js";
import { saveTeamState } from "../../frontend/src/services/team/teamState.js";
import { startDevices } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

async function startWith(ideas) {
    const {
        devices: [device],
        ideaId,
    } = await startDevices(server.url, 1);
    await device.remove("ideas", ideaId);
    const ids = [];
    for (const idea of ideas) ids.push(await device.create("ideas", idea));
    return { device, ids };
}

test("a bulk edit counts what changed, and its Undo brings back no deleted idea", async () => {
    const { device, ids } = await startWith([
        { title: "A" },
        { title: "B" },
        { title: "C", stage: "ready" },
    ]);
    const { count, undo } = await setOnIdeas(device, ids, { stage: "ready" });
    assert.equal(count, 2);
    await device.remove("ideas", ids[1]);
    await undo();
    const left = await device.list("ideas");
    assert.deepEqual(left.map(({ title, stage }) => `${title} ${stage}`).sort(), [
        "A idea",
        "C ready",
    ]);
});

test("adding to a campaign and deleting keep its priorities 1..n, as do their Undos", async () => {
    const { device, ids } = await startWith(["A", "B", "C", "D"].map((title) => ({ title })));
    const campaignId = await device.create("campaigns", { name: "Spring", color: "#FF0000" });
    await addToCampaign(device, campaignId, [ids[3]]);
    async function order() {
        const titles = new Map((await device.list("ideas")).map(({ id, title }) => [id, title]));
        const items = (await device.list("campaignItems")).filter(({ ideaId }) =>
            titles.has(ideaId),
        );
        return items
            .map(({ ideaId, priority }) => priority + titles.get(ideaId))
            .sort()
            .join(" ");
    }
    const added = await addManyToCampaign(device, campaignId, ids);
    assert.deepEqual([added.count, await order()], [3, "1D 2A 3B 4C"]);
    const deleted = await deleteIdeas(device, [ids[3], ids[1]]);
    assert.equal(await order(), "1A 2C");
    await deleted.undo();
    assert.equal(await order(), "1D 2A 3B 4C");
    await added.undo();
    assert.equal(await order(), "1D");
});

test("Mark recorded sets stage and status with one Undo, and never moves an idea back", async () => {
    const { device, ids } = await startWith([
        { title: "A", stage: "ready" },
        { title: "B", stage: "editing" },
    ]);
    const state = async (id) => {
        const { stage, statusIds } = await device.find("ideas", id);
        return [stage, statusIds.length];
    };
    const { undo } = await markRecorded(device, ids[0]);
    await markRecorded(device, ids[1]);
    assert.deepEqual(
        [await state(ids[0]), await state(ids[1])],
        [
            ["recorded", 1],
            ["editing", 1],
        ],
    );
    await undo();
    assert.deepEqual(await state(ids[0]), ["ready", 0]);
});

test("Published goes by publish date, latest first", async () => {
    const dates = {
        March: "2026-03-01",
        Yesterday: "2027-01-05",
        Undated: null,
        June: "2026-06-01",
    };
    const { device } = await startWith(
        Object.entries(dates).map(([title, publishDate]) => ({
            title,
            publishDate,
            stage: "published",
        })),
    );
    const { published } = await readBoard(device, {}, { published: 9 });
    assert.deepEqual(
        published.cards.map(({ title }) => title),
        ["Yesterday", "June", "March", "Undated"],
    );
});

test("ideas that tie come in one order in every sort", async () => {
    const { device } = await startWith([]);
    const ids = Array.from({ length: 8 }, () => device.newId());
    const at = device.clock();
    await device.write(ids.map((id) => ({ table: "ideas", id, payload: { title: "Same" }, at })));
    for (const sort of ["newest", "edited", "nextDate", "published"]) {
        const cards = await findCards(device, { sort }, 5);
        assert.deepEqual(
            cards.map(({ id }) => id),
            ids.toSorted().reverse().slice(0, 5),
            sort,
        );
    }
});

test("a card has the hook of the chosen version, or else of the newest", async () => {
    const {
        device,
        ids: [ideaId],
    } = await startWith([{ title: "A" }]);
    const hook = async () => (await findCards(device, {}, 1))[0].hook;
    const first = await device.create("versions", { ideaId, format: "ad", hook: "First" });
    device.clockError = 1000;
    await device.create("versions", { ideaId, format: "ad", hook: "Second" });
    assert.equal(await hook(), "Second");
    await device.update("ideas", ideaId, { chosenVersionId: first });
    assert.equal(await hook(), "First");
});

test("a card names its assignee while they are on the team", async () => {
    const memberUserId = randomUUID();
    const { device } = await startWith([{ title: "A", assigneeId: memberUserId }]);
    async function nameWhen(state) {
        const members = [{ memberUserId, displayName: "Camera", state }];
        await device.transact((db) => saveTeamState(db, { members }));
        return (await findCards(device, {}, 1))[0].assigneeName;
    }
    assert.deepEqual([await nameWhen("active"), await nameWhen("revoked")], ["Camera", null]);
});
