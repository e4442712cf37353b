import { resolve } from "node:path";
import { backUp, requireEmbedded, restore } from "../backup.js";
import { startNewEpoch } from "../epoch.js";
import { placeOfData, requireData } from "../openData.js";
import { countOf } from "../../../domain/text.js";

const EVERYONE_IS_OUT =
    "Everyone must sign in again, and their devices then send back newer work. Team members must be invited again.";

/** Says which data a command is about to use. It is never made here, so a wrong folder is noticed. */
export async function nameData(settings, options) {
    const accounts = await requireData(settings, options);
    console.log(`Using the data in ${placeOfData(settings)} (${countOf(accounts, "account")})`);
}

export async function backUpTo(settings, folder) {
    requireEmbedded(settings);
    await nameData(settings);
    await backUp(settings, resolve(folder));
    console.log(`Backed up to ${resolve(folder)}`);
}

export async function restoreFrom(settings, folder) {
    const replaced = await restore(settings, resolve(folder));
    console.log(`Restored ${resolve(folder)} into ${placeOfData(settings)}`);
    console.log(replaced ? `The data from before is in ${replaced}` : "It held no data before.");
    console.log(EVERYONE_IS_OUT);
}

export async function newEpoch(settings) {
    await nameData(settings);
    await startNewEpoch(settings);
    console.log(`Started a new epoch. ${EVERYONE_IS_OUT}`);
}
