import { View } from "react-native";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { removeFromCampaign, reorderCampaign } from "../../services/campaigns/campaigns.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { openIdea } from "../ideas/openIdea.js";
import { EmptyState } from "../shared/EmptyState.js";
import { IconButton } from "../shared/IconButton.js";
import { ReorderList } from "../shared/ReorderList.js";
import { Text } from "../shared/Text.js";

// About what a phone shows. The others are drawn straight after.
const FIRST_DRAWN = 6;

/** A campaign's ideas by priority, to reorder, open or take out. */
export function CampaignIdeas({ campaignId, cards: { items, loadMore }, header }) {
    const workspace = useWorkspace();

    function reorder(ideas, options) {
        const ideaIds = ideas.map(({ id }) => id);
        return reorderCampaign(workspace, campaignId, ideaIds, options);
    }
    const remove = (idea) =>
        attempt(async () => {
            const undo = await removeFromCampaign(workspace, campaignId, idea.id);
            offerUndo("Removed from the campaign", undo);
        });

    const renderIdea = ({ item: idea, index, handle, dragging }) => (
        <View testID="campaign-idea" className="-mx-3 flex-row items-center">
            <View className="items-center">
                <Text
                    accessibilityLabel={`Priority ${index + 1}`}
                    variant="cardTitle"
                    className="-mb-2 pt-2"
                >
                    {index + 1}
                </Text>
                {handle}
            </View>
            <View className="flex-1">
                <IdeaCard idea={idea} selected={dragging} onPress={openIdea} />
            </View>
            <IconButton
                icon="remove-circle-outline"
                label={`Remove ${idea.title}`}
                tone="muted"
                size={22}
                onPress={() => remove(idea)}
            />
        </View>
    );

    return (
        <ReorderList
            data={items}
            initialNumToRender={FIRST_DRAWN}
            renderItem={renderIdea}
            onReorder={reorder}
            onEndReached={loadMore}
            ListHeaderComponent={header}
            ListEmptyComponent={
                <EmptyState
                    icon="bulb"
                    message="No ideas in this campaign yet. Add some, then drag them into order."
                />
            }
        />
    );
}
