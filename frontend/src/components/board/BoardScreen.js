import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { useBoard } from "../../hooks/useBoard.js";
import { useIdeaFilter } from "../../hooks/useIdeaFilter.js";
import { FilterBar } from "../ideas/FilterBar.js";
import { NoIdeas } from "../ideas/NoIdeas.js";
import { newIdeaHref } from "../ideas/openIdea.js";
import { useStageMove } from "../ideas/useStageMove.js";
import { Chip } from "../shared/Chip.js";
import { EmptyState } from "../shared/EmptyState.js";
import { IconButton } from "../shared/IconButton.js";
import { TabScreen } from "../shared/TabScreen.js";
import { BoardColumns } from "./BoardColumns.js";

function EmptyBoard({ filtered, onClear }) {
    return (
        <View className="flex-1 px-4">
            <NoIdeas
                filtered={filtered}
                clearAction={{ label: "Show all ideas", onPress: onClear }}
            >
                <EmptyState
                    icon="albums"
                    message="Capture an idea, then move it here from Idea to Published."
                    action={{ label: "Capture an idea", onPress: () => router.push(newIdeaHref()) }}
                />
            </NoIdeas>
        </View>
    );
}

export function BoardScreen() {
    const filter = useIdeaFilter();
    const { move, dialog } = useStageMove();
    const board = useBoard(filter.query, move);
    const [showsFilter, setShowsFilter] = useState(false);
    const total = Object.values(board.columns ?? {}).reduce((sum, { count }) => sum + count, 0);

    return (
        <TabScreen
            dense
            wide
            title="Board"
            subtitle={
                filter.narrows ? `Filtered: ${countOf(total, "idea")}` : "Hold a card to move it"
            }
            actions={
                <>
                    {filter.narrows && (
                        <Chip
                            small
                            selected
                            label="Clear filters"
                            trailingIcon="close"
                            onPress={filter.clear}
                        />
                    )}
                    <IconButton
                        icon={filter.narrows ? "funnel" : "funnel-outline"}
                        label={showsFilter ? "Hide filters" : "Show filters"}
                        tone={filter.narrows || showsFilter ? "accent" : "primary"}
                        onPress={() => setShowsFilter(!showsFilter)}
                    />
                </>
            }
        >
            {showsFilter && <FilterBar filter={filter} />}
            {total > 0 && <BoardColumns board={board} filtered={filter.narrows} total={total} />}
            {total === 0 && board.columns && (
                <EmptyBoard filtered={filter.narrows || board.isOutdated} onClear={filter.clear} />
            )}
            {dialog}
        </TabScreen>
    );
}
