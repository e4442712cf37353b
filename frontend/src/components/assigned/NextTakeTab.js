import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useAssignedQuery } from "../../hooks/useAssigned.js";
import { findAssigned, listWaitingIds } from "../../services/team/assignedIdeas.js";
import { Prompter } from "../prompter/Prompter.js";
import { Column } from "../shared/Column.js";
import { EmptyState } from "../shared/EmptyState.js";
import { TabScreen } from "../shared/TabScreen.js";
import { Text } from "../shared/Text.js";
import { MarkRecorded } from "./MarkRecorded.js";

/** The next idea to record. While the tab shows, a sync that brings an earlier one leaves it be. */
function useNextIdea() {
    const waiting = useAssignedQuery(["waiting"], listWaitingIds);
    const [heldId, setHeldId] = useState(null);
    const id = waiting?.includes(heldId) ? heldId : (waiting?.[0] ?? null);
    const idToHold = useIsFocused() ? id : null;
    if (idToHold !== heldId) setHeldId(idToHold);
    const idea = useAssignedQuery(["idea", id], (db) => findAssigned(db, id));
    return waiting && idea;
}

/** The collaborator's second tab. */
export function NextTakeTab() {
    const idea = useNextIdea();
    if (idea === undefined) return null;
    if (!idea) {
        return (
            <TabScreen title="Teleprompter">
                <EmptyState
                    icon="reader"
                    message="No script is waiting to be recorded. You can open an earlier one from Assigned."
                />
            </TabScreen>
        );
    }
    return (
        <>
            <Column wide className="flex-row items-center gap-2 pl-4 pr-2 pt-1">
                <Text heading={1} variant="cardTitle" numberOfLines={1} className="flex-1">
                    {idea.title}
                </Text>
                <MarkRecorded idea={idea} variant="text" />
            </Column>
            <Prompter key={idea.id} script={idea.version} />
        </>
    );
}
