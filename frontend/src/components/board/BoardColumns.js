import { useCallback, useState } from "react";
import { ScrollView, View } from "react-native";
import { STAGES } from "../../../../domain/stages.js";
import { useFirstFrameDone } from "../../hooks/useFirstFrameDone.js";
import { useSteady } from "../../hooks/useSteady.js";
import { DragArea } from "../drag/DragArea.js";
import { BoardCard } from "./BoardCard.js";
import { BoardColumn } from "./BoardColumn.js";
import { StageStrip, STRIP_TARGETS } from "./StageStrip.js";
import { useBoardScroll } from "./useBoardScroll.js";

// So few cards cost little, and a search's hits are then all there for a screen reader.
const DRAWN_WHOLE = 12;

const isOnStrip = (target) => STRIP_TARGETS.has(target);

/** The stages whose cards are drawn: those wholly in view, then those near, and none goes again. */
function useDrawnStages({ first, inView }, total) {
    const wanted = total > DRAWN_WHOLE ? 1 : STAGES.length;
    const reach = useFirstFrameDone() ? wanted : 0;
    // Ahead, the next column is already partly in sight.
    const near = STAGES.slice(Math.max(0, first - reach), first + inView + 2 * reach);
    // A column that went would lose its place, and end the drag of one of its cards.
    const [drawn, setDrawn] = useState(near);
    if (near.some((stage) => !drawn.includes(stage))) setDrawn([...new Set([...drawn, ...near])]);
    return drawn;
}

/** The six columns of a board from useBoard, side by side, beneath a strip if some are out of view. */
export function BoardColumns({ board, total, filtered }) {
    const scroll = useBoardScroll();
    const drawn = useDrawnStages(scroll, total);

    const move = useSteady(board.move);
    const drop = useSteady((idea, target) => {
        if (!isOnStrip(target)) scroll.reveal(target);
        move(idea, STRIP_TARGETS.get(target) ?? target);
    });
    const renderCard = useCallback(
        ({ item }) => (
            <View className="pb-2">
                <BoardCard idea={item} onMove={move} onDrop={drop} />
            </View>
        ),
        [move, drop],
    );

    return (
        <DragArea onDragFrame={scroll.onDragFrame} isSmallTarget={isOnStrip}>
            {!scroll.fitsAll && (
                <StageStrip columns={board.columns} current={scroll.stage} onJump={scroll.jump} />
            )}
            <ScrollView {...scroll.scrollProps}>
                {STAGES.map((stage) => (
                    <BoardColumn
                        key={stage}
                        stage={stage}
                        drawn={drawn.includes(stage)}
                        {...board.columns[stage]}
                        width={scroll.columnWidth}
                        emptyText={filtered ? "No matches here" : "Drag a card here"}
                        renderCard={renderCard}
                        onEndReached={() => board.loadMore(stage)}
                    />
                ))}
            </ScrollView>
        </DragArea>
    );
}
