import { memo } from "react";
import { STAGE_NAMES, STAGES } from "../../../../domain/stages.js";
import { choose } from "../../context/usePrompts.js";
import { Draggable } from "../drag/Draggable.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { openIdea } from "../ideas/openIdea.js";

/** An idea on the board, which a drag or its menu takes to another stage. */
export const BoardCard = memo(function BoardCard({ idea, onMove, onDrop }) {
    async function openMenu() {
        const stage = await choose({
            title: "Move to",
            message: idea.title,
            options: STAGES.map((value) => ({
                value,
                label: STAGE_NAMES[value],
                selected: value === idea.stage,
            })),
        });
        if (stage) onMove(idea, stage);
    }

    return (
        <Draggable
            id={idea.id}
            lifted={<IdeaCard hidesStage hasMenu selected idea={idea} />}
            onDrop={(target) => onDrop(idea, target)}
            menu={{ label: `Move to another stage: ${idea.title}`, onPress: openMenu }}
        >
            <IdeaCard hidesStage hasMenu idea={idea} onPress={openIdea} />
        </Draggable>
    );
});
