import { setImmediate } from "node:timers/promises";
import { purge } from "../../../domain/merge/deletion.js";
import { deleteExpiredAttempts } from "../database/attempts.js";
import { COMMITS_KEPT, forgetCommitsBefore } from "../database/commits.js";
import { deleteUnusedInvitations } from "../database/memberships.js";
import { deleteExpiredSecrets } from "../database/oneTimeSecrets.js";
import { findDueForPurge } from "../database/records.js";
import { forgetAppliedBefore } from "../database/syncState.js";
import { keepReserve } from "../diskSpace.js";
import { loadWorkingSet } from "./loadWorkingSet.js";

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const CHANGE_IDS_KEPT = 365 * DAY;
const EXPIRED_INVITATIONS_KEPT = 30 * DAY;
const PURGES_PER_BATCH = 200;

/** Hourly clearing-up. Any number of instances may run it at once. */
export function createHousekeeping(services) {
    const { db, now, log, settings, disk, mail, apple, storage, workspaces, accountDeletion } =
        services;
    let timer;
    let running;

    const purgeFor = (ownerId, due) =>
        workspaces.writeAs(ownerId, async ({ records, save }) => {
            const purges = due.map(({ table, id }) => ({
                table,
                recordId: id,
                op: "purge",
                payload: {},
            }));
            const set = await loadWorkingSet(records, purges);
            for (const { table, id } of due) {
                // Until the lock was taken, a device could restore it or another instance purge it.
                const entry = set.get(table, id);
                if (entry.purgeAt && entry.purgeAt <= now())
                    purge(set, entry, entry.record.deletedAt);
            }
            await save([...set.touched]);
        });

    async function purgeExpired() {
        let due;
        while ((due = await findDueForPurge(db, now(), PURGES_PER_BATCH)).length > 0) {
            for (const ownerId of new Set(due.map((row) => row.ownerId))) {
                await purgeFor(
                    ownerId,
                    due.filter((row) => row.ownerId === ownerId),
                );
                // The embedded database never waits, so requests would get no turn.
                await setImmediate();
            }
        }
    }

    const chores = [
        disk.prepare,
        () => keepReserve(settings),
        purgeExpired,
        () => deleteExpiredAttempts(db, now()),
        () => deleteExpiredSecrets(db, now()),
        () => deleteUnusedInvitations(db, now() - EXPIRED_INVITATIONS_KEPT),
        () => forgetAppliedBefore(db, now() - CHANGE_IDS_KEPT),
        () => forgetCommitsBefore(db, now() - COMMITS_KEPT),
        () => mail.removeBefore(now() - 7 * DAY),
        () => storage.removeIncomingBefore(now() - DAY),
        () => accountDeletion.finishAll(),
        () => apple.revokeForDeletedUsers(),
    ];

    // On a full disk, a chore that fails must not hold up those that free it.
    async function run() {
        for (const chore of chores) {
            await chore().catch((error) => log.error(error));
        }
    }

    function start() {
        running = run();
        timer = setTimeout(() => running.then(start), HOUR).unref();
    }

    async function stop() {
        await running;
        clearTimeout(timer);
    }

    return { run, start, stop };
}
