import { PURGE_DELAY } from "../../domain/merge/deletion.js";
import { deleteAllSessions } from "./database/accounts.js";
import { revokeAllMemberships } from "./database/memberships.js";
import { deleteAllSecrets } from "./database/oneTimeSecrets.js";
import { postponePurges } from "./database/records.js";
import { replaceEpoch } from "./database/syncState.js";
import { openData } from "./openData.js";

/** A restored database may hold access that was taken away after its backup. All of it ends. */
// prettier-ignore
const AFTER_RESTORE = [
    replaceEpoch,
    deleteAllSessions,
    deleteAllSecrets,
    revokeAllMemberships,
];

/** Makes every device sync from the start and send back what the database lacks. */
export async function startNewEpoch(settings) {
    const db = await openData(settings);
    try {
        await db.transaction().execute(async (trx) => {
            for (const step of AFTER_RESTORE) await step(trx);
            // What the backup holds as deleted may have been restored since, which a device will say.
            await postponePurges(trx, Date.now() + PURGE_DELAY);
        });
    } finally {
        await db.destroy();
    }
}
