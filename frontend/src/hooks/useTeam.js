import { createContext, use } from "react";
import { readTeamState } from "../services/team/teamState.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { useSession } from "./useSession.js";

export const StandingContext = createContext(null);

/** { tabSet, teams }: which tabs this account gets (null until known), and the teams it is on. */
export const useStanding = () => use(StandingContext);

export const useTeamActions = () => useSession().features.team;

/** Everyone whom this account invited: undefined while loading, null before the first sync. */
export const useMembers = () =>
    useLocalQuery(
        ["members"],
        ["teamState"],
        async (workspace) => (await workspace.read(readTeamState)).members ?? null,
    ).data;
