import { recordsOf } from "../database/records.js";
import { locateCursor, toCursor } from "./cursor.js";
import { stateSchema } from "./versions.js";

// The first page is small, so that a new device has something to show at once.
const FIRST_PAGE = { count: 500, bytes: 512 * 1024 };
const LATER_PAGE = { count: 2000, bytes: 2 * 1024 * 1024 };

/** The number of the last record that fits in a page, or the counter if they all do. */
async function findPageEnd(records, start, counter, page) {
    if (start === counter) return counter;
    const sizes = await records.sizesAfter(start, page.count + 1);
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
    return async (ownerId, { since: cursor, receipt, schema }) => {
        const { epoch, counter, reached } = await locateCursor(db, ownerId, { cursor, receipt });
        const records = recordsOf(db, ownerId);
        const end = await findPageEnd(records, reached, counter, cursor ? LATER_PAGE : FIRST_PAGE);
        const list =
            reached < end
                ? [await records.listBetween(reached, end, { withTimes: Boolean(schema) })]
                : [];
        // A write meanwhile may have moved a record out of this page, so it cannot be the last.
        const latest = reached < end ? (await locateCursor(db, ownerId)).counter : counter;
        const rest = JSON.stringify({
            cursor: await toCursor(db, ownerId, epoch, end),
            hasMore: end < latest,
            progress: end / counter,
            serverTime: new Date(now()).toISOString(),
            schema: stateSchema(schema),
        });
        return Buffer.concat([
            Buffer.from('{"records":['),
            ...list,
            Buffer.from(`],${rest.slice(1)}`),
        ]);
    };
}
