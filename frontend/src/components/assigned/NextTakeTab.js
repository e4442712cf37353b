import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useAssignedQuery } from "../../hooks/useAssigned.js";
import { nextToRecord } from "../../services/team/assignedIdeas.js";
import { Prompter } from "../prompter/Prompter.js";
import { Column } from "../shared/Column.js";
import { EmptyState } from "../shared/EmptyState.js";
import { TabScreen } from "../shared/TabScreen.js";
import { Text } from "../shared/Text.js";
import { MarkRecorded } from "./MarkRecorded.js";

/** The next idea to record. While the tab shows, a sync that brings an earlier one leaves it be. */
function useNextIdea() {
    const [heldId, setHeldId] = useState(null);
    const idea = useAssignedQuery(["next", heldId], (db) => nextToRecord(db, heldId), {
        keepShowing: true,
    });
    const idToHold = (useIsFocused() && idea?.id) || null;
    if (idToHold !== heldId) setHeldId(idToHold);
    return idea;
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
                <MarkRecorded asks idea={idea} variant="text" />
            </Column>
            <Prompter key={idea.id} script={idea.version} />
        </>
    );
}
