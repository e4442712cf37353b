import { signUp } from "../../backend/tests/support/client.js";
import { exportWorkspace } from "../../frontend/src/services/exporting/exportWorkspace.js";
import { markHeld } from "../../frontend/src/services/files/heldFiles.js";
import { readHoldings } from "../../frontend/src/services/importing/holdings.js";
import { planBackup } from "../../frontend/src/services/importing/planBackup.js";
import { firstChoices, planSheet } from "../../frontend/src/services/importing/planSheet.js";
import { previewCards } from "../../frontend/src/services/importing/preview.js";
import { readFiles } from "../../frontend/src/services/importing/readers/index.js";
import { runImport } from "../../frontend/src/services/importing/runImport.js";
import { startDevice } from "../sync/device.js";
import { bytesOf } from "./samples.js";

/** A chosen file. */
export const file = (name, content) => ({ name, read: async () => bytesOf(content) });

/** A synced device of a new account, whose stored files lie in the Map `bytes`. */
export async function newDevice(url, signIn) {
    signIn ??= await signUp(url);
    const device = await startDevice(url, signIn);
    await device.sync();
    const bytes = new Map();
    async function keepFile(id, content, write) {
        bytes.set(id, content);
        await device.transact(async (db) => {
            await write(db);
            await markHeld(db, id);
        });
    }
    return Object.assign(device, { signIn, bytes, keepFile });
}

/** The plan for what has been read, with the user's `choices` laid over the first ones. */
export async function planFor(device, { backup, sheets }, { sheet = 0, ...choices } = {}) {
    const holdings = await readHoldings(device.workspace);
    if (backup) return planBackup(backup, holdings);
    return planSheet(sheets[sheet], { ...firstChoices(sheets[sheet]), ...choices }, holdings);
}

export async function importFiles(device, files, choices, options) {
    const plan = await planFor(device, await readFiles(files), choices);
    await runImport(device, plan, options);
    return plan;
}

/** A plan's ideas in their order, with labels by name. */
export async function ideasOf(device, plan) {
    const labels = [...(await device.list("categories")), ...(await device.list("statuses"))];
    const nameOf = (id) =>
        plan.labels.find((label) => label.id === id)?.payload.name ??
        labels.find((label) => label.id === id)?.name;
    return previewCards(plan, Infinity).map((card) => ({
        ...card,
        category: nameOf(card.categoryId),
        statuses: card.statusIds.map(nameOf),
    }));
}

/** The bytes of the device's export. */
export async function exportOf(device, options) {
    const chunks = [];
    const readFile = async ({ id }) => device.bytes.get(id);
    await exportWorkspace({ ...device, readFile }, (chunk) => chunks.push(chunk), options);
    return new Uint8Array(Buffer.concat(chunks));
}
