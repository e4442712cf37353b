import { useLocalSearchParams } from "expo-router";
import { countAssigned, findAssigned, listAssigned } from "../services/team/assignedIdeas.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePagedQuery } from "./usePagedQuery.js";

/** Runs a query of services/team/assignedIdeas.js, and again when those ideas change. */
export const useAssignedQuery = (key, query, options) =>
    useLocalQuery(
        ["assigned", ...key],
        ["assignedIdeas"],
        (workspace) => workspace.read(query),
        options,
    ).data;

/** How many ideas are assigned in `total`, and how many of them are `awaited`. */
export const useAssignedCounts = () => useAssignedQuery(["counts"], countAssigned) ?? {};

export const useAssignedList = (onlyAwaited) =>
    usePagedQuery(["assigned", "list", onlyAwaited], ["assignedIdeas"], (workspace, limit) =>
        workspace.read((db) => listAssigned(db, { onlyAwaited, limit })),
    );

/** The assigned idea that the address names: undefined while loading, null if there is none. */
export function useOpenedAssignment() {
    const { id } = useLocalSearchParams();
    return useAssignedQuery(["idea", id], (db) => findAssigned(db, id));
}
