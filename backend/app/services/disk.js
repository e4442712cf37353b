import { setImmediate } from "node:timers/promises";
import { returnFreePages } from "../database/embeddedFile.js";
import { makeRoom, releaseReserve } from "../diskSpace.js";
import { diskFull } from "../errors.js";

const REFUSAL_REMEMBERED = 5 * 60_000;

/** Stops growth shortly before the disk is full, so that signing out and deleting go on working. */
export function createDisk({ db, now, settings, log }) {
    let isLow = false;
    // The only sign of PostgreSQL's own disk, or of a limit that the system sets on this user.
    let refusedAt = -Infinity;

    /** Call it before a write, outside any transaction. */
    async function prepare() {
        isLow = makeRoom(settings);
        while (isLow && (await returnFreePages(db).catch((error) => log.error(error)))) {
            await setImmediate();
            isLow = makeRoom(settings);
        }
    }

    return {
        prepare,

        /** Throws if the data folder's disk was full when this request began. */
        requireRoom() {
            if (isLow) throw diskFull();
        },

        noteRefusal() {
            refusedAt = now();
            releaseReserve(settings);
        },

        noteGrowth() {
            refusedAt = -Infinity;
        },

        async isFull() {
            await prepare();
            return isLow || now() - refusedAt < REFUSAL_REMEMBERED;
        },
    };
}
