import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { cutText, formatCount, isBlank } from "../../../../domain/text.js";
import { useAssignedCounts, useAssignedList } from "../../hooks/useAssigned.js";
import { useStanding } from "../../hooks/useTeam.js";
import { Card } from "../shared/Card.js";
import { ChoiceChips } from "../shared/ChoiceChips.js";
import { EmptyState } from "../shared/EmptyState.js";
import { PagedList } from "../shared/PagedList.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { AssignmentActions } from "./AssignmentActions.js";
import { AssignmentFacts } from "./AssignmentFacts.js";

const OPENING_LENGTH = 400;

function Opening({ text = "", ...props }) {
    if (isBlank(text)) return null;
    return (
        <Text variant="supporting" {...props}>
            {cutText(text.trim(), OPENING_LENGTH).replace(/\s+/g, " ")}
        </Text>
    );
}

function AssignedCard({ idea }) {
    return (
        <Card>
            <Touchable
                className="gap-1 p-4 pb-3"
                onPress={() => router.push(`/assignment/${idea.id}`)}
            >
                <Text variant="cardTitle">{idea.title}</Text>
                <AssignmentFacts idea={idea} />
                <Opening
                    text={idea.version?.hook}
                    tone="primary"
                    weight="medium"
                    numberOfLines={2}
                    className="mt-1"
                />
                <Opening text={idea.version?.body} numberOfLines={3} />
            </Touchable>
            <View className="px-4 pb-4">
                <AssignmentActions idea={idea} />
            </View>
        </Card>
    );
}

function NothingAssigned() {
    const owners = useStanding().teams.map(({ ownerName }) => ownerName);
    const message = `Nothing to record yet. Ideas that ${owners.join(" or ") || "a team"} assigns to you will appear here.`;
    return <EmptyState icon="videocam" message={message} />;
}

/** The ideas that others have assigned to this account, by recording date. */
export function AssignedList() {
    const { total, awaited } = useAssignedCounts();
    const [wantsAwaited, setWantsAwaited] = useState(false);
    const mixed = awaited > 0 && awaited < total;
    const onlyAwaited = mixed && wantsAwaited;
    const { items, loadMore } = useAssignedList(onlyAwaited);

    return (
        <>
            {mixed && (
                <View className="px-4 pb-2">
                    <ChoiceChips
                        wrap
                        label="Show"
                        options={[
                            [false, "All"],
                            [true, `To record (${formatCount(awaited)})`],
                        ]}
                        value={onlyAwaited}
                        onChange={setWantsAwaited}
                    />
                </View>
            )}
            <PagedList
                items={items}
                loadMore={loadMore}
                top={4}
                renderItem={(idea) => <AssignedCard idea={idea} />}
                empty={<NothingAssigned />}
            />
        </>
    );
}
