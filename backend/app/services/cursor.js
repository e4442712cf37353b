import { commitTimeAt } from "../database/commits.js";
import { readPosition } from "../database/syncState.js";
import { ApiError, signedOut } from "../errors.js";

// Release 1.0 gave out cursors without the time.
const CURSOR = /^([\w-]+)(?:\.(\d{1,15}))?\.(\d{1,15})$/;

/**
 * Names a number together with the time of its commit. A database that was put back to an earlier
 * state hands out the same numbers again, but at other times.
 */
export const toCursor = async (db, ownerId, epoch, number) =>
    `${epoch}.${await commitTimeAt(db, ownerId, number)}.${number}`;

async function numberOf(db, ownerId, position, cursor) {
    const [, epoch, ...digits] = CURSOR.exec(cursor) ?? [];
    if (!epoch) {
        const message = "That is not a cursor from this server. Send the one from the last pull.";
        throw new ApiError(400, "invalid", message);
    }
    const [time, number] = digits.map(Number);
    // With no commit on record, the cursor is older than all that are kept.
    const committedAt = Number.isNaN(time) ? 0 : await commitTimeAt(db, ownerId, number);
    const isOtherHistory = committedAt > 0 && committedAt !== time;
    if (epoch !== position.epoch || number > position.counter || isOtherHistory) {
        const message = "The server was restored from a backup. Sync again from the start.";
        throw new ApiError(409, "stale_cursor", message);
    }
    return number;
}

/**
 * The epoch, the owner's counter, and the number that the cursor has `reached`. A `receipt` is the
 * cursor of a push's reply, which is only checked.
 */
export async function locateCursor(db, ownerId, { cursor, receipt } = {}) {
    const position = await readPosition(db, ownerId);
    if (!position) throw signedOut();
    if (receipt) await numberOf(db, ownerId, position, receipt);
    return {
        ...position,
        reached: cursor ? await numberOf(db, ownerId, position, cursor) : 0,
    };
}
