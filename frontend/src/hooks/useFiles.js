import { FILE_TABLES, listFiles } from "../services/files/heldFiles.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePagedQuery } from "./usePagedQuery.js";
import { useSession } from "./useSession.js";

/** The session's files feature (see startFiles). */
export const useFiles = () => useSession().features.files;

export const useFileList = () =>
    usePagedQuery(["files"], FILE_TABLES, (workspace, limit) =>
        workspace.read((db) => listFiles(db, { limit })),
    );

/** One file as listFiles gives it: undefined while loading, null if it is deleted or unknown. */
export const useFile = (id) =>
    useLocalQuery(["file", id], FILE_TABLES, (workspace) =>
        workspace.read(async (db) => (await listFiles(db, { id }))[0] ?? null),
    ).data;
