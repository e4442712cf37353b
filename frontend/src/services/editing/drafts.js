import { drafts } from "../database/keyedRows.js";

export const listDrafts = (workspace) => workspace.read(drafts.list);
