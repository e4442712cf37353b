import { setImmediate } from "node:timers/promises";
import { isEmbedded } from "../database/connection.js";
import { bytesInUse, emptyLog, rewriteWithoutDeletedBytes } from "../database/embeddedFile.js";
import { findAccountState, noteDeletedAccount } from "../database/deletedAccounts.js";
import {
    closeAccount,
    deleteUser,
    DELETION_STEPS,
    forgetErasures,
    signInSubjectsOf,
    unfinishedErasures,
} from "../database/erasures.js";
import { forgetInvitedAddress } from "../database/memberships.js";
import { ownersAssigningTo } from "../database/records.js";
import { measureDisk } from "../diskSpace.js";
import { unassignAll } from "./team.js";

// Housekeeping is hourly, so this keeps the wait under a day.
const REWRITE_AFTER = 22 * 60 * 60 * 1000;
const QUICK_TO_REWRITE = 4 * 2 ** 20;

/** Removes an account and every trace of it. */
export function createAccountDeletion(services) {
    const { db, now, log, settings, limiter, background, mail, apple, storage, disk } = services;
    const unassign = (ownerId, userId) =>
        services.workspaces.writeAs(ownerId, (writer) => unassignAll(writer, userId));

    async function removeContents(userId) {
        for (const deleteSome of DELETION_STEPS) {
            while (await deleteSome(db, userId)) {
                await disk.prepare();
                // The embedded database never waits, so requests would get no turn.
                await setImmediate();
            }
        }
        await deleteUser(db, userId);
        await storage.removeOwner(userId);
    }

    /**
     * Scraps of deleted rows stay in the embedded database until it is rewritten, which everyone
     * waits for. So a large one is rewritten at most once a day. PostgreSQL vacuums itself.
     */
    async function finish(erasures) {
        const userIds = erasures.map(({ userId }) => userId);
        if (!isEmbedded(db)) return forgetErasures(db, userIds);

        const size = await bytesInUse(db);
        if (size > QUICK_TO_REWRITE && now() - erasures[0].deletedAt < REWRITE_AFTER) return;
        // A temporary copy and the log each grow as large as the database.
        const { free, reserve } = measureDisk(settings);
        if (free < 2 * (size + reserve)) {
            return log.warn("The disk has no room to rewrite the database without deleted bytes.");
        }
        await rewriteWithoutDeletedBytes(db);
        await forgetErasures(db, userIds);
        await emptyLog(db);
    }

    return {
        /** For housekeeping: ends the deletions that were cut short, or that await a rewrite. */
        async finishAll() {
            const erasures = await unfinishedErasures(db);
            for (const { userId } of erasures) await removeContents(userId);
            if (erasures.length > 0) await finish(erasures);
        },

        stateOf: (userId) => findAccountState(db, userId),

        async remove({ id, email }) {
            const subjects = [id, email, ...(await signInSubjectsOf(db, id))].filter(Boolean);
            for (const ownerId of await ownersAssigningTo(db, id)) await unassign(ownerId, id);
            for (const subject of subjects) await limiter.forget(subject);
            if (email) await mail.removeFor(email);
            const deletedAt = now();
            await db.transaction().execute(async (trx) => {
                if (email) await forgetInvitedAddress(trx, email);
                await noteDeletedAccount(trx, id);
                await closeAccount(trx, id, deletedAt);
            });
            services.wakeups.announce(id);
            await removeContents(id)
                .then(() => finish([{ userId: id, deletedAt }]))
                .catch((error) => log.error(error));
            background.run(apple.revokeForDeletedUsers);
        },
    };
}
