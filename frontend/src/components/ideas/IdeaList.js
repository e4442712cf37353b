import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import { FAB_CLEARANCE, GUTTER } from "../../constants/tokens.js";
import { useSyncState } from "../../context/useSyncState.js";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { useCaughtUp } from "../../hooks/useSyncSummary.js";
import { DraftCards } from "../editing/DraftCards.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Skeleton } from "../shared/Skeleton.js";
import { IdeaCard } from "./IdeaCard.js";

const PADDING = { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: FAB_CLEARANCE };
const DRAFT_ROUTES = { ideas: "/idea", versions: "/version" };
// Otherwise a new idea would arrive above the top of the list, out of sight.
const NO_ANCHORING = { disabled: true };
const JOIN_A_TEAM = {
    variant: "text",
    label: "Invited? Join a team",
    onPress: () => router.push("/join-team"),
};

function NoIdeas({ filter }) {
    const caughtUp = useCaughtUp();
    const stalled = useSyncState((state) => state.problem !== null);
    if (caughtUp === undefined) return null;
    if (!caughtUp && !stalled) return <Skeleton />;
    if (!caughtUp) {
        const message =
            "Your ideas will arrive when the server can be reached. Tap + to capture one now.";
        return <EmptyState icon="cloud-offline" message={message} />;
    }
    if (!filter.narrows)
        return (
            <EmptyState
                icon="bulb"
                message="No ideas yet. Tap + to capture one."
                action={JOIN_A_TEAM}
            />
        );
    return (
        <EmptyState
            icon="search"
            message="No ideas match."
            action={{ label: "Clear filters", onPress: filter.clear }}
        />
    );
}

/** The cards that pass the filter. With `selectedIds`, a Set, they are checkboxes. */
export function IdeaList({ filter, selectedIds, onPress, onLongPress }) {
    const { items, isOutdated, loadMore } = useIdeaCards(filter.query);
    const list = useRef(null);
    const queryKey = JSON.stringify(filter.query);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

    return (
        <FlashList
            ref={list}
            data={items}
            extraData={selectedIds}
            keyExtractor={(idea) => idea.id}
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
                items && <NoIdeas filter={isOutdated ? { ...filter, narrows: true } : filter} />
            }
            contentContainerStyle={PADDING}
            maintainVisibleContentPosition={NO_ANCHORING}
            keyboardShouldPersistTaps="handled"
            onEndReached={loadMore}
            onEndReachedThreshold={1}
        />
    );
}
