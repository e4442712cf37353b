import { createContext, use } from "react";
import { readTeamState } from "../services/team/teamState.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { useSession } from "./useSession.js";

export const StandingContext = createContext(null);

/**
 * { tabSet, teams }: which tabs this account gets (undefined while loading, null until the server
 * has told), and the teams it is on.
 */
export const useStanding = () => use(StandingContext);

export const useTeamActions = () => useSession().features.team;

const useTeamState = () =>
    useLocalQuery(["teamState"], ["teamState"], (workspace) => workspace.read(readTeamState)).data;

/** Everyone whom this account invited: undefined while loading, null before the first sync. */
export function useMembers() {
    const state = useTeamState();
    return state && (state.members ?? null);
}

/** The titles of ideas whose "Mark recorded" reached the server too late. */
export const useLostMarks = () => useTeamState()?.lostMarks ?? [];

export function useDisplayName() {
    const { user } = useSession();
    return useTeamState()?.displayName ?? user.displayName;
}
