import { STAGE_NAMES } from "../../../../domain/stages.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { useQuestion } from "../../hooks/useQuestion.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { moveIdeas } from "../../services/ideas/moves.js";
import { readPosts } from "../../services/posts/posts.js";
import { offerRecordedStatus, recordedStatusOf } from "./offerRecordedStatus.js";
import { PublishDialog } from "./PublishDialog.js";

/**
 * `move(idea, stage)` stores the stage, offers what goes with it, and then one Undo for both. It
 * resolves with whether the stage was stored, without waiting for the offer. Render `dialog`.
 */
export function useStageMove() {
    const workspace = useWorkspace();
    const recorded = recordedStatusOf(useStatuses());
    const [askPublished, dialog] = useQuestion(PublishDialog);

    async function offerFor(idea, stage) {
        if (stage === "published") {
            const posts = await readPosts(workspace, idea.id);
            return askPublished({ idea, duePosts: posts.filter(({ posted }) => !posted) });
        }
        if (stage !== "recorded" || !recorded || idea.statusIds.includes(recorded.id)) return null;
        const moved = `“${idea.title}” has moved to Recorded.`;
        return (await offerRecordedStatus(recorded, moved)) && { recordedStatus: true };
    }

    async function followUp(idea, stage, moved) {
        const brought = await offerFor(idea, stage);
        const change = brought
            ? await moveIdeas(workspace, [idea.id], stage, brought, moved)
            : moved;
        offerUndo(`Moved to ${STAGE_NAMES[stage]}`, change.undo);
    }

    const move = (idea, stage) =>
        attempt(async () => {
            const moved = await moveIdeas(workspace, [idea.id], stage);
            attempt(() => followUp(idea, stage, moved));
        });

    return { move, dialog };
}
