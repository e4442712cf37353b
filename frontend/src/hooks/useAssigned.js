import { useLocalSearchParams } from "expo-router";
import { findAssigned } from "../services/team/assignedIdeas.js";
import { useLocalQuery } from "./useLocalQuery.js";

/** Runs a query of services/team/assignedIdeas.js, and again when those ideas change. */
export const useAssignedQuery = (key, query, options) =>
    useLocalQuery(
        ["assigned", ...key],
        ["assignedIdeas"],
        (workspace) => workspace.read(query),
        options,
    ).data;

/** The assigned idea that the address names: undefined while loading, null if there is none. */
export function useOpenedAssignment() {
    const { id } = useLocalSearchParams();
    return useAssignedQuery(["idea", id], (db) => findAssigned(db, id));
}
