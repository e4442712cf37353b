import { SWEEPS } from "../../../domain/merge/references.js";
import { WorkingSet } from "../../../domain/merge/WorkingSet.js";
import { addCommit } from "../database/commits.js";
import { recordsOf } from "../database/records.js";
import { lockCounter, setCounter } from "../database/syncState.js";
import { notFound } from "../errors.js";

/** The one way to change an owner's records. */
export function createWorkspaces({ db, now, storage, disk, quotas, wakeups, log }) {
    /**
     * Runs `work({ trx, records, save })` in a transaction that first locks the owner's counter, so
     * that numbers are committed in order. `save(entries)` gives each entry the next number. Inside,
     * query through `trx` alone: the embedded database has a single connection.
     *
     * A `metered` write is undone and refused if the account or the disk has no room for it.
     * Waiting devices are woken afterwards, but for the `client` that asked for the write.
     */
    async function writeAs(ownerId, work, { metered = false, client } = {}) {
        const deletedFiles = [];
        const result = await db.transaction().execute(async (trx) => {
            const firstCounter = await lockCounter(trx, ownerId);
            if (firstCounter === undefined) throw notFound("account");
            let counter = firstCounter;
            let committedAt;
            const records = recordsOf(trx, ownerId);
            const meter = metered ? await quotas.meter(trx, ownerId) : undefined;

            async function sweep({ table, apply }, causes) {
                // One pass serves any number of causes; for a single one, the database filters.
                const onlyId = causes.length === 1 ? causes[0].record.id : undefined;
                for await (const page of records.pages(table, onlyId)) {
                    const set = new WorkingSet();
                    for (const cause of causes) set.add(cause);
                    for (const entry of page) apply(set, entry);
                    await save([...set.touched]);
                }
            }

            async function save(entries) {
                if (entries.length === 0) return;
                committedAt ??= await addCommit(trx, ownerId, firstCounter, now());
                await records.store(entries, counter, committedAt);
                counter += entries.length;
                meter?.note(entries);
                for (const { table, record } of entries) {
                    if (table === "files" && record.deletedAt) deletedFiles.push(record.id);
                }
                for (const kind of SWEEPS) {
                    const causes = entries.filter(kind.isCause);
                    if (causes.length > 0) await sweep(kind, causes);
                }
            }

            const outcome = await work({ trx, records, save, lastNumber: () => counter });
            await meter?.enforce();
            if (counter > firstCounter) await setCounter(trx, ownerId, counter);
            return outcome;
        });
        wakeups.announce(ownerId, client);
        if (metered) disk.noteGrowth();
        // The delete is committed either way, and the record's purge tries again.
        for (const id of deletedFiles) {
            await storage.remove(ownerId, id).catch((error) => log.error(error));
        }
        return result;
    }

    return { writeAs };
}
