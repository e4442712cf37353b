import { router } from "expo-router";
import { useState } from "react";
import { hasReached } from "../../../../domain/stages.js";
import { attempt } from "../../context/attempt.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { tapFeedback } from "../../services/haptics.js";
import { markRecorded } from "../../services/ideas/moves.js";
import { nextInShoot } from "../../services/versions/shoot.js";
import { Button } from "../shared/Button.js";
import { NextIdeaButton } from "./NextIdeaButton.js";
import { RecordedMark } from "./RecordedMark.js";

/** What the owner can do after a take. Undo stays in place, where a toast would cover the text. */
export function ShootSteps({ idea }) {
    const workspace = useWorkspace();
    const [mark, setMark] = useState(null);
    const { data: next } = useLocalQuery(
        ["nextInShoot", idea.id, idea.recordDate],
        ["ideas", "versions", "statuses"],
        () => nextInShoot(workspace, idea),
    );
    const recorded = hasReached(idea.stage, "recorded");

    async function markNow() {
        setMark(await markRecorded(workspace, idea.id));
        tapFeedback();
    }
    async function undo() {
        await mark.undo();
        setMark(null);
    }

    return (
        <>
            {recorded ? (
                <RecordedMark>
                    {mark && <Button variant="text" label="Undo" onPress={() => attempt(undo)} />}
                </RecordedMark>
            ) : (
                <Button icon="videocam" label="Mark recorded" onPress={() => attempt(markNow)} />
            )}
            <NextIdeaButton
                idea={next}
                emphasised={recorded}
                onPress={() => router.setParams({ ideaId: next.id, versionId: undefined })}
            />
        </>
    );
}
