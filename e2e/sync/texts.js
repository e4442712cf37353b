import assert from "node:assert/strict";
import { listHistory } from "../../frontend/src/services/database/history.js";
import { startDevices, syncInTurn } from "./device.js";

export const SCRIPT = Array.from({ length: 70 }, (_, index) => `Line ${index + 1} of it.`).join(
    "\n",
);

/** Two synced devices with a script. Each `write` is later than the one before, on either device. */
export async function startWithScript(url, body = SCRIPT) {
    const story = await startDevices(url, 2);
    const { devices, versionId } = story;
    const [a, b] = devices;
    await a.update("versions", versionId, { body });
    await syncInTurn(a, b);

    let last = 0;
    /** Runs a write once the clock has moved on, so that its stamp is the latest. */
    async function inOrder(action) {
        while (Date.now() <= last + 5) await new Promise(setImmediate);
        await action();
        last = Date.now();
    }
    await inOrder(() => {});
    const write = (device, payload, table = "versions", id = versionId) =>
        inOrder(() => device.update(table, id, payload));
    return { ...story, a, b, write, inOrder };
}

export const copiesOn = async (device) =>
    (await device.list("conflicts")).map(({ text }) => text).sort();

export const historyOn = async (device, id, field = "body") =>
    (await device.read((db) => listHistory(db, id))).map(({ texts }) => texts[field]);

export async function assertEverywhere(devices, versionId, body, copies) {
    for (const device of devices) {
        assert.equal((await device.find("versions", versionId)).body, body);
        assert.deepEqual(await copiesOn(device), copies);
    }
}
