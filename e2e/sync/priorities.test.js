import assert from "node:assert/strict";
import { test } from "node:test";
import {
    addToCampaign,
    createCampaign,
    removeFromCampaign,
    reorderCampaign,
} from "../../frontend/src/services/campaigns/campaigns.js";
import { listItems, startPriorities } from "../../frontend/src/services/campaigns/priorities.js";
import { deleteRecord, restoreRecord } from "../../frontend/src/services/ideas/deleted.js";
import { startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

/** Stamps are in milliseconds, and an edit's may run a few ahead of the clock. */
const nextInstant = () => new Promise((resolve) => setTimeout(resolve, 20));

/** Two devices with the ideas A to E, of which A to D are in a campaign. */
async function startCampaign() {
    const { devices } = await startDevices(server.url, 2);
    const [a] = devices;
    const ids = {};
    for (const title of "ABCDE") ids[title] = await a.create("ideas", { title });
    const idsOf = (titles) => [...titles].map((title) => ids[title]);
    const campaignId = await createCampaign(a, { name: "Launch", color: "#000000" });
    await addToCampaign(a, campaignId, idsOf("ABCD"));
    await syncInTurn(...devices);
    const keepers = devices.map((workspace) => startPriorities({ workspace }));
    const titleOf = (id) => Object.keys(ids).find((title) => ids[title] === id);

    async function orderOn(device) {
        const items = await device.read((db) => listItems(db, campaignId));
        return items.map(({ ideaId, priority }) => priority + titleOf(ideaId)).join(" ");
    }
    return {
        devices,
        ids,
        campaignId,
        orderOn,
        drag: (device, titles) => reorderCampaign(device, campaignId, idsOf(titles)),
        async assertMerged(expected) {
            await syncInTurn(...devices);
            for (const keeper of keepers) await keeper.syncStep();
            await syncInTurn(...devices);
            for (const keeper of keepers) await keeper.syncStep();
            for (const device of devices) {
                assert.equal(await orderOn(device), expected);
                assert.equal(await device.pending(), 0);
            }
        },
    };
}

test("deleting an idea closes its gap, and restoring it gives it its place back", async () => {
    const { devices, ids, orderOn, assertMerged } = await startCampaign();
    await deleteRecord(devices[0], "ideas", ids.C);
    assert.equal(await orderOn(devices[0]), "1A 2B 3D");
    await assertMerged("1A 2B 3D");
    await restoreRecord(devices[1], "ideas", ids.C);
    assert.equal(await orderOn(devices[1]), "1A 2B 3C 4D");
    await assertMerged("1A 2B 3C 4D");
});

test("undoing a removal keeps a drag that was made since", async () => {
    const { devices, ids, campaignId, drag, assertMerged } = await startCampaign();
    const undo = await removeFromCampaign(devices[0], campaignId, ids.B);
    await drag(devices[0], "DAC");
    await undo();
    await assertMerged("1D 2B 3A 4C");
});

test("a delete that left its gap is made good after the sync", async () => {
    const { devices, ids, assertMerged } = await startCampaign();
    await devices[0].remove("ideas", ids.A);
    await assertMerged("1B 2C 3D");
});

for (const [last, expected] of [
    ["E", "1E 2D 3A 4B 5C"],
    ["D", "1D 2E 3A 4B 5C"],
]) {
    test(`of two ideas dragged to the top offline, the later (${last}) comes first`, async () => {
        const { devices, ids, campaignId, drag, assertMerged } = await startCampaign();
        const [a, b] = devices;
        await addToCampaign(a, campaignId, [ids.E]);
        const drags = [() => drag(a, "EDABC"), () => drag(b, "DABC")];
        for (const run of last === "E" ? drags.reverse() : drags) {
            await run();
            await nextInstant();
        }
        await assertMerged(expected);
    });
}

test("closing a gap later does not undo another device's drag", async () => {
    const { devices, ids, campaignId, drag, assertMerged } = await startCampaign();
    const [a, b] = devices;
    await nextInstant();
    await drag(a, "DABC");
    await nextInstant();
    await removeFromCampaign(b, campaignId, ids.A);
    await assertMerged("1D 2B 3C");
});
