import {
    deleteUser,
    finishErasures,
    signInSubjectsOf,
    unfinishedErasures,
} from "../database/erasures.js";
import { forgetInvitedAddress } from "../database/memberships.js";
import { ownersAssigningTo } from "../database/records.js";

/** Removes an account and every trace of it. */
export function createAccountDeletion(services) {
    const { db, log, limiter, background, mail, apple, storage, workspaces } = services;
    const unassign = (ownerId, userId) =>
        workspaces.writeAs(ownerId, async ({ records, save }) => {
            const entries = await records.assignedTo(userId);
            for (const entry of entries) entry.record.assigneeId = null;
            await save(entries);
        });

    /** Clears the disk of deleted accounts. Housekeeping calls it too, in case it was cut short. */
    async function erase() {
        const userIds = await unfinishedErasures(db);
        if (userIds.length === 0) return;
        for (const userId of userIds) await storage.removeOwner(userId);
        await finishErasures(db, userIds);
    }

    return {
        erase,

        async remove({ id, email }) {
            const subjects = [id, email, ...(await signInSubjectsOf(db, id))].filter(Boolean);
            for (const ownerId of await ownersAssigningTo(db, id)) await unassign(ownerId, id);
            for (const subject of subjects) await limiter.forget(subject);
            if (email) await mail.removeFor(email);
            await db.transaction().execute(async (trx) => {
                if (email) await forgetInvitedAddress(trx, email);
                await deleteUser(trx, id);
            });
            background.run(apple.revokeForDeletedUsers);
            await erase().catch((error) => log.error(error));
        },
    };
}
