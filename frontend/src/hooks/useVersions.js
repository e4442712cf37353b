import { listVersions } from "../services/versions/versions.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** An idea's live versions, oldest first; undefined while loading. */
export const useVersions = (ideaId) =>
    useLocalQuery(["versions", ideaId], ["versions"], (workspace) =>
        listVersions(workspace, ideaId),
    ).data;
