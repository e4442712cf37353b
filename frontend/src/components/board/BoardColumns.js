import { useCallback, useDeferredValue } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { STAGES } from "../../../../domain/stages.js";
import { useLatest } from "../../hooks/useLatest.js";
import { DragArea } from "../drag/DragArea.js";
import { BoardCard } from "./BoardCard.js";
import { BoardColumn } from "./BoardColumn.js";
import { useBoardScroll } from "./useBoardScroll.js";

/** The six columns of a board from useBoard, side by side. */
export function BoardColumns({ board, filtered, onMove }) {
    const { columnWidth, scrollProps, onDragFrame, reveal } = useBoardScroll();
    // The columns in view are drawn first, and the others straight after.
    const inView = Math.ceil(useWindowDimensions().width / columnWidth);
    const drawn = useDeferredValue(STAGES.length, inView);

    // Behind a ref, so that a move draws only the cards that it changed.
    const latest = useLatest({ onMove, reveal });
    const renderCard = useCallback(
        ({ item }) => {
            const move = (idea, stage) => latest.current.onMove(idea, stage);
            const drop = (idea, stage) => {
                latest.current.reveal(stage);
                move(idea, stage);
            };
            return (
                <View className="pb-2">
                    <BoardCard idea={item} onMove={move} onDrop={drop} />
                </View>
            );
        },
        [latest],
    );

    return (
        <DragArea onDragFrame={onDragFrame}>
            <ScrollView {...scrollProps}>
                {STAGES.slice(0, drawn).map((stage) => (
                    <BoardColumn
                        key={stage}
                        stage={stage}
                        {...board.columns[stage]}
                        width={columnWidth}
                        emptyText={filtered ? "No matches here" : "Drag a card here"}
                        renderCard={renderCard}
                        onEndReached={() => board.loadMore(stage)}
                    />
                ))}
            </ScrollView>
        </DragArea>
    );
}
