import { recordsOf } from "../database/records.js";
import { locateCursor, toCursor } from "./cursor.js";

// The first page is small, so that a new device has something to show at once.
const FIRST_PAGE = { count: 500, bytes: 512 * 1024 };
const LATER_PAGE = { count: 2000, bytes: 2 * 1024 * 1024 };

/** The number of the last record that fits in the page, or the counter if they all do. */
async function findPageEnd(records, { reached, counter }, page) {
    const sizes = await records.sizesAfter(reached, page.count + 1);
    let bytes = 0;
    const firstLeftOut = sizes.findIndex(({ size }, index) => {
        bytes += size;
        return index === page.count || (index > 0 && bytes > page.bytes);
    });
    return firstLeftOut < 0 ? counter : Math.min(sizes[firstLeftOut - 1].number, counter);
}

/**
 * Gives the page after a cursor as JSON bytes, built from the stored text without parsing it.
 *
 * It needs no transaction: every number up to the counter is already committed, and a record that
 * changes meanwhile moves past the counter, where a later pull finds it.
 */
export function createPull({ db, now }) {
    return async (ownerId, cursor) => {
        const position = await locateCursor(db, ownerId, cursor);
        const { epoch, counter, reached } = position;
        let end = counter;
        let rows = [];
        if (reached < counter) {
            const records = recordsOf(db, ownerId);
            end = await findPageEnd(records, position, cursor ? LATER_PAGE : FIRST_PAGE);
            rows = await records.jsonBetween(reached, end);
        }
        const items = rows.map((row) => `{"table":"${row.table_name}","record":${row.json}}`);
        const rest = JSON.stringify({
            cursor: toCursor(epoch, end),
            hasMore: end < counter,
            progress: end / counter,
            serverTime: new Date(now()).toISOString(),
        });
        return Buffer.from(`{"records":[${items.join(",")}],${rest.slice(1)}`);
    };
}
