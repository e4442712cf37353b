import { readPosts, recallPlatforms } from "../services/posts/posts.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** An idea's posts; undefined while loading. */
export const usePosts = (ideaId) =>
    useLocalQuery(["posts", ideaId], ["posts"], (workspace) => readPosts(workspace, ideaId)).data;

/** The platforms that other ideas `used`, and those of the `last` one; undefined while loading. */
export const useRecalledPlatforms = (ideaId) =>
    useLocalQuery(["platforms", ideaId], ["posts"], (workspace) =>
        workspace.read((db) => recallPlatforms(db, ideaId)),
    ).data;
