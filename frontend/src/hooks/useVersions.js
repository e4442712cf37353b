import { listVersions } from "../services/versions/versions.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** The query behind useVersions, for a caller that must know whether it is up to date. */
export const useVersionsQuery = (ideaId) =>
    useLocalQuery(["versions", ideaId], ["versions"], (workspace) =>
        listVersions(workspace, ideaId),
    );

/** An idea's live versions, oldest first; undefined while loading. */
export const useVersions = (ideaId) => useVersionsQuery(ideaId).data;
