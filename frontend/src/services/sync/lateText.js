import { timeOf, timesOf } from "../../../../domain/changeTimes.js";
import { writtenFields } from "../../../../domain/writtenText.js";
import { findPulled } from "../database/keyedRows.js";
import { findRecords } from "../database/records.js";
import { keepRejected } from "./rejections.js";

const PURGED = {
    code: "purged",
    message: "This had been deleted forever, and was back only because the server was restored.",
};

/**
 * A restore can bring back a purged record until some device purges it again. Text written into it
 * meanwhile is kept as a rejected change, as it would have been without the restore.
 */
export async function keepLateText(db, table, records) {
    const tombstones = records.filter((record) => record.purgedAgain);
    if (tombstones.length === 0) return;
    const ids = tombstones.map(({ id }) => id);
    const [shown, pulled] = [await findRecords(db, table, ids), await findPulled(db, table, ids)];
    for (const { id, changedAt } of tombstones) {
        const [ours, base] = [shown.get(id), pulled.get(id)];
        const isLate = (field) =>
            ours[field] !== base?.[field] || timeOf(timesOf(base), field) > changedAt["*"];
        const fields = writtenFields(table).filter((field) => ours?.[field] && isLate(field));
        const texts = Object.fromEntries(fields.map((field) => [field, ours[field]]));
        if (fields.length > 0) await keepRejected(db, table, id, texts, PURGED);
    }
}
