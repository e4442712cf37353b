import { campaignCounts } from "./campaignCounts.js";
import { heldFiles } from "./heldFiles.js";
import { phrases } from "./phrases.js";
import { importReceipt } from "./importReceipt.js";
import { queue } from "./queue.js";
import { records } from "./records.js";
import { shortChanges } from "./shortChanges.js";
import { team } from "./team.js";
import { tracking } from "./tracking.js";
import { unseenText } from "./unseenText.js";
import { writing } from "./writing.js";

/** SQL scripts, applied in order. A released one never changes: add another at the end. */
export const migrations = [
    records,
    queue,
    writing,
    team,
    heldFiles,
    shortChanges,
    campaignCounts,
    tracking,
    phrases,
    importReceipt,
    unseenText,
];
