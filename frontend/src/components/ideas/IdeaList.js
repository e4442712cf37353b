import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { DraftCards } from "../editing/DraftCards.js";
import { Button } from "../shared/Button.js";
import { EmptyState } from "../shared/EmptyState.js";
import { PagedList } from "../shared/PagedList.js";
import { UpNextLine } from "../upNext/UpNextLine.js";
import { IdeaCard } from "./IdeaCard.js";
import { MatchingNotes } from "./MatchingNotes.js";
import { NoIdeas } from "./NoIdeas.js";

const IMPORT = {
    variant: "outlined",
    icon: "push-outline",
    label: "Import",
    onPress: () => router.push("/import"),
};

const JOIN_A_TEAM = {
    variant: "text",
    label: "Invited? Join a team",
    onPress: () => router.push("/join-team"),
};

/** The cards that pass the filter. With `selectedIds`, a Set, they are checkboxes. */
export function IdeaList({ filter, selectedIds, onPress, onLongPress }) {
    const { isOutdated, ...page } = useIdeaCards(filter.query);
    const { search } = filter.query;
    const list = useRef(null);
    const queryKey = JSON.stringify(filter.query);
    useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);

    return (
        <PagedList
            ref={list}
            {...page}
            top={4}
            extraData={selectedIds}
            renderItem={(idea) => (
                <IdeaCard
                    idea={idea}
                    checked={selectedIds?.has(idea.id)}
                    onPress={onPress}
                    onLongPress={onLongPress}
                />
            )}
            header={
                <>
                    {search ? <MatchingNotes search={search} /> : <UpNextLine />}
                    <DraftCards tables={["ideas", "versions", "posts"]} search={search} />
                </>
            }
            empty={
                <NoIdeas
                    filtered={filter.narrows || isOutdated}
                    clearAction={{ label: "Clear filters", onPress: filter.clear }}
                >
                    <EmptyState
                        icon="bulb"
                        message="No ideas yet. Tap + to capture one."
                        action={IMPORT}
                    >
                        <Button {...JOIN_A_TEAM} />
                    </EmptyState>
                </NoIdeas>
            }
        />
    );
}
