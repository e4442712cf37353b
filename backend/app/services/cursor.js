import { readPosition } from "../database/syncState.js";
import { ApiError, signedOut } from "../errors.js";

const CURSOR = /^([\w-]+)\.(\d{1,15})$/;

export const toCursor = (epoch, number) => `${epoch}.${number}`;

/** The epoch, the owner's counter, and the number that the cursor has `reached`. */
export async function locateCursor(db, ownerId, cursor) {
    const position = await readPosition(db, ownerId);
    if (!position) throw signedOut();
    if (!cursor) return { ...position, reached: 0 };

    const [, epoch, number] = CURSOR.exec(cursor) ?? [];
    if (!epoch) {
        const message = "That is not a cursor from this server. Send the one from the last pull.";
        throw new ApiError(400, "invalid", message);
    }
    if (epoch !== position.epoch || Number(number) > position.counter) {
        const message = "The server was restored from a backup. Sync again from the start.";
        throw new ApiError(409, "stale_cursor", message);
    }
    return { ...position, reached: Number(number) };
}
