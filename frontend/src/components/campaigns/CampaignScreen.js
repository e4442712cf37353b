import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { useCampaignCards, useCampaignProgress } from "../../hooks/useCampaigns.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { deleteCampaign } from "../../services/campaigns/campaigns.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { Button } from "../shared/Button.js";
import { ColorDot } from "../shared/ColorDot.js";
import { goBack } from "../shared/goBack.js";
import { IconButton } from "../shared/IconButton.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";
import { CampaignDialog } from "./CampaignDialog.js";
import { CampaignIdeas } from "./CampaignIdeas.js";
import { describeCampaign, describeDeadline } from "./describeDeadline.js";

async function askToDelete(workspace, { id, name }) {
    const sure = await confirmDelete({
        title: "Delete this campaign?",
        message: `“${name}” will stay in Recently deleted for ${DAYS_UNTIL_PURGE} days. Its ideas stay in Ideas.`,
    });
    if (!sure) return;
    goBack();
    await attempt(async () => offerUndo("Campaign deleted", await deleteCampaign(workspace, id)));
}

function Heading({ campaign, progress }) {
    return (
        <View className="gap-1 pb-4">
            <Text heading={2} variant="title">
                {campaign.name}
            </Text>
            <View className="flex-row items-center gap-2">
                <ColorDot color={campaign.color} size={12} />
                <Text variant="supporting" className="shrink">
                    {describeDeadline(campaign)} · {describeCampaign(progress)}
                </Text>
            </View>
        </View>
    );
}

export function CampaignScreen() {
    const { id } = useLocalSearchParams();
    const workspace = useWorkspace();
    const campaign = useRecord("campaigns", id);
    const cards = useCampaignCards(id);
    const progress = useCampaignProgress(id);
    const [editing, setEditing] = useState(false);
    if (campaign === undefined || !cards.items || !progress)
        return <InnerScreen title="Campaign" />;
    if (!campaign || campaign.deletedAt) return <MissingRecord title="Campaign" />;

    return (
        <InnerScreen
            title="Campaign"
            headerRight={
                <>
                    <IconButton
                        icon="create-outline"
                        label="Edit"
                        size={22}
                        onPress={() => setEditing(true)}
                    />
                    <IconButton
                        icon="trash-outline"
                        label="Delete"
                        size={22}
                        onPress={() => askToDelete(workspace, campaign)}
                    />
                </>
            }
            footer={
                <Button
                    icon="add"
                    label="Add ideas"
                    onPress={() => router.navigate(`/campaign/${id}/add`)}
                />
            }
        >
            <CampaignIdeas
                key={id}
                campaignId={id}
                cards={cards}
                header={<Heading campaign={campaign} progress={progress} />}
            />
            {editing && <CampaignDialog campaign={campaign} onClose={() => setEditing(false)} />}
        </InnerScreen>
    );
}
