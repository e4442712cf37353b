import { keepPreviousData, QueryClient, useQuery } from "@tanstack/react-query";
import { useNavigationContainerRef } from "expo-router";
import { useNavigation } from "expo-router/react-navigation";
import { useEffect, useMemo } from "react";
import { keepUnchanged } from "../services/keepUnchanged.js";
import { useWorkspace } from "./useSession.js";

const REREAD_AFTER_MS = 1000;

const OUTDATED_IN_VIEW = {
    type: "active",
    fetchStatus: "idle",
    predicate: ({ state: { data, isInvalidated } }) =>
        isInvalidated || data === undefined || Boolean(data?.unfinished),
};

/** A query client that refreshes the queries over each table as the workspace changes it. */
function createLocalQueryClient(workspace) {
    const client = new QueryClient();
    const cache = client.getQueryCache();
    // A read that a write overtakes may finish, or a long first sync would never show anything.
    const overtaken = new WeakSet();
    const refresh = (query) => client.invalidateQueries({ predicate: (other) => other === query });

    workspace?.subscribe((changed) => {
        for (const query of cache.getAll()) {
            if (!query.meta?.tables.some((table) => changed.has(table))) continue;
            if (query.state.fetchStatus === "fetching") overtaken.add(query);
            else refresh(query);
        }
    });
    cache.subscribe(({ query }) => {
        if (query.state.fetchStatus === "idle" && overtaken.delete(query)) refresh(query);
    });
    return client;
}

/** The query client for a workspace. A screen that shows again reads what changed meanwhile. */
export function useLocalQueryClient(workspace) {
    const client = useMemo(() => createLocalQueryClient(workspace), [workspace]);
    const navigation = useNavigationContainerRef();
    useEffect(
        () => navigation.addListener("state", () => client.refetchQueries(OUTDATED_IN_VIEW)),
        [client, navigation],
    );
    return client;
}

/**
 * Reads from the device database, and again whenever one of `tables` changes. A screen that is
 * covered waits until it shows again. `read` gets the workspace and must not return undefined.
 * With `keepShowing`, the last result stays while a changed key loads. A result that is marked
 * `unfinished` is read again.
 */
export function useLocalQuery(key, tables, read, { keepShowing } = {}) {
    const workspace = useWorkspace();
    const navigation = useNavigation();
    return useQuery({
        queryKey: key,
        queryFn: () => read(workspace),
        meta: { tables },
        networkMode: "always",
        structuralSharing: keepUnchanged,
        staleTime: Infinity,
        gcTime: 60_000,
        retry: false,
        refetchInterval: ({ state }) => Boolean(state.data?.unfinished) && REREAD_AFTER_MS,
        // With no whole result to show, the error screen is truer than an empty or a short list.
        throwOnError: (_, { state }) => state.data === undefined || Boolean(state.data?.unfinished),
        placeholderData: keepShowing ? keepPreviousData : undefined,
        // Asked when needed, since useIsFocused would redraw a screen as it is covered.
        enabled: () => navigation.isFocused(),
    });
}

/** One record, deleted or not: undefined while loading, null if there is none. */
export const useRecord = (table, id) =>
    useLocalQuery(["record", table, id], [table], (workspace) => workspace.find(table, id)).data;
