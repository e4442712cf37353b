import { router } from "expo-router";
import { useAssignedQuery, useOpenedAssignment } from "../../hooks/useAssigned.js";
import { nextOnSameDay } from "../../services/team/assignedIdeas.js";
import { FullScreenPrompter } from "../prompter/FullScreenPrompter.js";
import { NextIdeaButton } from "../prompter/NextIdeaButton.js";
import { RecordedMark } from "../prompter/RecordedMark.js";
import { AbsentAssignment } from "./AbsentAssignment.js";
import { MarkRecorded } from "./MarkRecorded.js";

function AfterTake({ idea }) {
    const next = useAssignedQuery(["sameDay", idea.id, idea.recordDate], (db) =>
        nextOnSameDay(db, idea),
    );
    return (
        <>
            {idea.recorded ? <RecordedMark /> : <MarkRecorded idea={idea} icon="videocam" />}
            <NextIdeaButton
                idea={next}
                emphasised={idea.recorded}
                onPress={() => router.setParams({ id: next.id })}
            />
        </>
    );
}

export function TakeScreen() {
    const idea = useOpenedAssignment();
    return idea === null ? (
        <AbsentAssignment idea={idea} />
    ) : (
        <FullScreenPrompter
            key={idea?.id}
            script={idea?.version}
            title={idea?.title}
            ending={idea && <AfterTake idea={idea} />}
        />
    );
}
