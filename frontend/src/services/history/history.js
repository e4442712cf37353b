import { hasHistory, listHistory } from "../database/history.js";

export const readHistory = (workspace, id) => workspace.read((db) => listHistory(db, id));

export const readHasHistory = (workspace, id) => workspace.read((db) => hasHistory(db, id));

/** Puts some or all earlier texts back, keeping the ones that they replace in the history. */
export const restoreTexts = (workspace, table, id, texts) =>
    workspace.write([{ table, id, payload: texts, keepEarlierText: true }]);
