import assert from "node:assert/strict";
import { test } from "node:test";
import { signUp } from "../../backend/tests/support/client.js";
import { startTestServer } from "../../backend/tests/support/testServer.js";
import { createApi } from "../../frontend/src/services/api/client.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { createEarlierAccounts } from "../../frontend/src/services/session/earlierAccounts.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const NO_FILES = { ids: async () => [], erase: async () => {} };

/** Signs the device in anew, as the app does, and gives its earlier accounts. */
async function signInAgain(device, url, signIn) {
    await device.restart({ url, signIn });
    await device.sync();
    const { workspace } = device;
    const api = createApi({ baseUrl: url, token: signIn.token });
    return createEarlierAccounts({ workspace, api, user: signIn.user, openStore: () => NO_FILES });
}

async function devicesOfLostServer(t) {
    const lost = await startTestServer();
    t.after(lost.close);
    const story = await startDevices(lost.url, 2);
    const holder = story.signIn.user.email;
    for (const device of story.devices) await device.transact((db) => db.saveSyncState({ holder }));
    return story;
}

test("two devices bring their work into the account that replaces a lost one", async (t) => {
    const { devices, signIn, ideaId, versionId } = await devicesOfLostServer(t);
    const [a, b] = devices;
    const [general] = await a.list("categories");
    const favourite = (await a.list("statuses")).find(
        ({ builtInKey }) => builtInKey === "favorite",
    );
    await a.update("categories", general.id, { name: "Vlogs" });
    await a.update("ideas", ideaId, { categoryId: general.id, chosenVersionId: versionId });
    const payload = { title: "Idea", categoryId: general.id };
    await a.write(Array.from({ length: 39 }, () => ({ table: "ideas", id: a.newId(), payload })));
    await syncInTurn(a, b);
    await a.update("versions", versionId, { body: "only the first device pulled this" });
    await a.sync();
    await b.update("ideas", ideaId, { statusIds: { [favourite.id]: true }, title: "Still queued" });

    const again = await signUp(server.url, signIn.user.email);
    for (const device of devices) {
        const accounts = await signInAgain(device, server.url, again);
        const lost = await accounts.findLost();
        assert.deepEqual(lost.work, ["40 ideas"]);
        await accounts.bringIn(lost);
        await device.sync();
        assert.equal(await accounts.findLost(), null);
    }
    const newcomer = await startDevice(server.url, again);
    await syncInTurn(a, b, newcomer);

    const contents = await newcomer.contents();
    const { ideas, categories, statuses, versions, conflicts } = contents;
    assert.deepEqual([ideas.length, statuses.length, conflicts], [40, 4, []]);
    assert.deepEqual(
        categories.map(({ name }) => name),
        ["Vlogs"],
    );
    assert.ok(ideas.every(({ categoryId }) => categoryId === categories[0].id));
    const { title, statusIds, chosenVersionId } = await newcomer.find("ideas", ideaId);
    const starId = statuses.find(({ builtInKey }) => builtInKey === "favorite").id;
    assert.deepEqual([title, statusIds, chosenVersionId], ["Still queued", [starId], versionId]);
    assert.equal(versions[0].body, "only the first device pulled this");
    for (const device of devices) {
        assert.deepEqual(await device.contents(), contents);
        assert.deepEqual(await device.read(rejections.list), []);
    }
});

test("a stranger on the device is not offered a lost account's work", async (t) => {
    const { devices } = await devicesOfLostServer(t);
    const accounts = await signInAgain(devices[0], server.url, await signUp(server.url));
    assert.equal(await accounts.findLost(), null);
});

test("an account that exists is not offered, and the copy of a deleted one is erased", async () => {
    const { devices, signIn } = await startDevices(server.url, 1);
    const [device] = devices;
    const countIdeas = async () =>
        (await device.read((db) => db.all("SELECT id FROM ideas"))).length;
    const accounts = await signInAgain(device, server.url, await signUp(server.url));
    assert.deepEqual([await accounts.findLost(), await countIdeas()], [null, 1]);

    await signIn.send("DELETE", "/account");
    assert.deepEqual([await accounts.findLost(), await countIdeas()], [null, 0]);
});
