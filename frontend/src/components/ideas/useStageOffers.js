import { useState } from "react";
import { confirm } from "../../context/usePrompts.js";
import { useStatuses } from "../../hooks/useLabels.js";
import { PublishDialog } from "./PublishDialog.js";

/**
 * What follows a move to Recorded or Published. Render `offerDialog`, and after each move call
 * `offerAfterMove(idea, stage, save)`, where `save` stores a payload on that idea.
 */
export function useStageOffers() {
    const recorded = useStatuses().find((status) => status.builtInKey === "recorded");
    const [publishing, setPublishing] = useState(null);

    async function offerAfterMove(idea, stage, save) {
        if (stage === "published" && !(idea.publishDate && idea.publishUrl))
            setPublishing({ idea, save });
        if (stage !== "recorded" || !recorded || idea.statusIds.includes(recorded.id)) return;
        const accepted = await confirm({
            title: `Set the “${recorded.name}” status?`,
            message: `“${idea.title}” has moved to Recorded.`,
            icon: "videocam",
            tone: "success",
            cancelLabel: "Not now",
            confirmLabel: "Set status",
        });
        if (accepted) save({ statusIds: { [recorded.id]: true } });
    }

    return {
        offerAfterMove,
        offerDialog: publishing && (
            <PublishDialog
                offer
                idea={publishing.idea}
                onSave={publishing.save}
                onClose={() => setPublishing(null)}
            />
        ),
    };
}
