import { View } from "react-native";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useCampaignCards } from "../../hooks/useCampaigns.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { removeFromCampaign, reorderCampaign } from "../../services/campaigns/campaigns.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { openIdea } from "../ideas/openIdea.js";
import { EmptyState } from "../shared/EmptyState.js";
import { IconButton } from "../shared/IconButton.js";
import { ReorderList } from "../shared/ReorderList.js";
import { Text } from "../shared/Text.js";

const NOT_LOADED = [];

/** A campaign's ideas by priority, to reorder, open or take out. */
export function CampaignIdeas({ campaignId, header }) {
    const workspace = useWorkspace();
    const { items, loadMore } = useCampaignCards(campaignId);

    function reorder(ideas, options) {
        const ideaIds = ideas.map(({ id }) => id);
        return reorderCampaign(workspace, campaignId, ideaIds, options);
    }
    const remove = (idea) =>
        attempt(async () => {
            const undoing = await removeFromCampaign(workspace, campaignId, idea.id);
            offerUndo("Removed from the campaign", () => workspace.write(undoing));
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
                <IdeaCard compact idea={idea} selected={dragging} onPress={openIdea} />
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
            data={items ?? NOT_LOADED}
            renderItem={renderIdea}
            onReorder={reorder}
            onEndReached={loadMore}
            ListHeaderComponent={header}
            ListEmptyComponent={
                items && (
                    <EmptyState
                        icon="bulb"
                        message="No ideas in this campaign yet. Add some, then drag them into order."
                    />
                )
            }
        />
    );
}
