import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { FAB_CLEARANCE, GUTTER } from "../../constants/tokens.js";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { DraftCards } from "../editing/DraftCards.js";
import { EmptyState } from "../shared/EmptyState.js";
import { List } from "../shared/List.js";
import { IdeaCard } from "./IdeaCard.js";
import { NoIdeas } from "./NoIdeas.js";

const PADDING = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: FAB_CLEARANCE };
const DRAFT_ROUTES = { ideas: "/idea", versions: "/version" };
const JOIN_A_TEAM = {
    variant: "text",
    label: "Invited? Join a team",
    onPress: () => router.push("/join-team"),
};

/** The cards that pass the filter. With `selectedIds`, a Set, they are checkboxes. */
export function IdeaList({ filter, selectedIds, onPress, onLongPress }) {
    const { items, isOutdated, loadMore } = useIdeaCards(filter.query);
    const list = useRef(null);
    const queryKey = JSON.stringify(filter.query);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

    return (
        <List
            ref={list}
            data={items}
            extraData={selectedIds}
            renderItem={({ item }) => (
                <View className="pb-3">
                    <IdeaCard
                        idea={item}
                        checked={selectedIds?.has(item.id)}
                        onPress={onPress}
                        onLongPress={onLongPress}
                    />
                </View>
            )}
            ListHeaderComponent={<DraftCards routes={DRAFT_ROUTES} />}
            ListEmptyComponent={
                items && (
                    <NoIdeas
                        filtered={filter.narrows || isOutdated}
                        clearAction={{ label: "Clear filters", onPress: filter.clear }}
                    >
                        <EmptyState
                            icon="bulb"
                            message="No ideas yet. Tap + to capture one."
                            action={JOIN_A_TEAM}
                        />
                    </NoIdeas>
                )
            }
            contentContainerStyle={PADDING}
            onEndReached={loadMore}
        />
    );
}
