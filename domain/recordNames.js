import { titleFrom } from "./ideas.js";
import { versionName } from "./versions.js";
import { writtenFields } from "./writtenText.js";

/** What a record is called where records of several tables are listed: "Lamp · Story". */
export function recordName(table, record, idea) {
    const own =
        table === "versions" ? versionName(record) : titleFrom(record[writtenFields(table)[0]]);
    return [idea?.title, own].filter(Boolean).join(" · ");
}
