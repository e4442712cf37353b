import { compareSchemas } from "../../../../domain/schema.js";
import { countPending } from "../database/changeQueue.js";
import { rejections } from "../database/keyedRows.js";

export const readPendingCount = (workspace) => workspace.read(countPending);

export const listRejections = (workspace) => workspace.read(rejections.list);

/** Whether the server has tables or fields that this app does not show. */
export const isAppBehind = (workspace) =>
    compareSchemas(null, workspace.getSyncState().server ?? {}).update === "app";
