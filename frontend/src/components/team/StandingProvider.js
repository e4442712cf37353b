import { useEffect, useMemo, useRef } from "react";
import { tabSetFor } from "../../../../domain/team.js";
import { useSyncState } from "../../context/useSyncState.js";
import { showToast } from "../../context/useToast.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { StandingContext } from "../../hooks/useTeam.js";
import { readStanding, WORK_TABLES } from "../../services/team/teamState.js";

const TABLES = [...WORK_TABLES, "teamState", "syncState"];

function useLostTeamNotice(teams) {
    const before = useRef(teams);
    useEffect(() => {
        const lost = before.current.find(({ id }) => !teams.some((team) => team.id === id));
        before.current = teams;
        if (!lost) return;
        showToast({ tone: "info", message: `You are no longer on ${lost.ownerName}’s team.` });
    }, [teams]);
}

/** Works out from the device's own data which tabs the account gets. */
export function StandingProvider({ children }) {
    const { data } = useLocalQuery(["standing"], TABLES, (workspace) =>
        workspace.read(readStanding),
    );
    const stalled = useSyncState((state) => state.problem !== null);
    const tabSet = data && tabSetFor({ ...data, stalled });
    const teams = data?.teams;
    const standing = useMemo(() => ({ tabSet, teams: teams ?? [] }), [tabSet, teams]);
    useLostTeamNotice(standing.teams);
    return <StandingContext value={standing}>{children}</StandingContext>;
}
