import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { startDevices } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

/** Two open devices. Each has the `paths` of its requests that were answered since they settled. */
async function openDevices(t) {
    const story = await startDevices(server.url, 2);
    const closing = new AbortController();
    t.after(() => closing.abort());
    for (const device of story.devices) {
        device.paths = [];
        device.beforeReply = (_, [path]) => device.paths.push(path);
        device.watch(closing.signal);
        while (!device.paths.includes("/sync/pull")) await delay(5);
        await device.sync();
        device.paths.length = 0;
    }
    return story;
}

async function untilTitled(device, id, title) {
    while ((await device.find("ideas", id)).title !== title) await delay(5);
}

const PATIENCE = { timeout: 120_000 };

test("an edit reaches another open device with one wait and one pull", PATIENCE, async (t) => {
    const { devices, ideaId } = await openDevices(t);
    const [phone, laptop] = devices;
    await phone.update("ideas", ideaId, { title: "Lantern" });
    await phone.sync();
    await untilTitled(laptop, ideaId, "Lantern");
    assert.deepEqual(laptop.paths, ["/sync/wait", "/sync/pull"]);
});

test("a device catches up by itself after the server was out of reach", PATIENCE, async (t) => {
    const { devices, ideaId } = await openDevices(t);
    const [phone, laptop] = devices;
    laptop.offline = true;
    server.app.services.waiting.releaseAll();
    await phone.update("ideas", ideaId, { title: "Lantern" });
    await phone.sync();
    laptop.offline = false;
    await untilTitled(laptop, ideaId, "Lantern");
});

test("a device whose pulls fail pauses before it asks again", PATIENCE, async (t) => {
    const { devices, ideaId } = await openDevices(t);
    const [phone, laptop] = devices;
    laptop.beforeReply = (_, [path]) => {
        laptop.paths.push(path);
        if (path === "/sync/pull") throw new Error("The pull broke off.");
    };
    await phone.update("ideas", ideaId, { title: "Lantern" });
    await phone.sync();
    while (laptop.paths.length < 3) await delay(5);
    assert.deepEqual(laptop.paths.slice(0, 3), ["/sync/wait", "/sync/pull", "/sync/pull"]);
});
