import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { labelColorOn } from "../../../../domain/colors.js";
import { countOf } from "../../../../domain/text.js";
import { useCampaignPages } from "../../hooks/useCampaigns.js";
import { Card } from "../shared/Card.js";
import { ColorDot } from "../shared/ColorDot.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Fab } from "../shared/Fab.js";
import { Icon } from "../shared/Icon.js";
import { PagedList } from "../shared/PagedList.js";
import { TabScreen } from "../shared/TabScreen.js";
import { Text } from "../shared/Text.js";
import { CampaignDialog } from "./CampaignDialog.js";
import { describeDeadline } from "./describeDeadline.js";

function CampaignCard({ campaign }) {
    const { id, name, color, ideaCount } = campaign;
    const facts = [countOf(ideaCount, "idea"), describeDeadline(campaign)];
    return (
        <Card
            aria-label={[name, ...facts].join(", ")}
            onPress={() => router.navigate(`/campaign/${id}`)}
            className="min-h-20 flex-row items-center gap-3 px-4 py-3"
        >
            <ColorDot color={color} size={44}>
                <Icon name="megaphone" size={20} color={labelColorOn(color)} />
            </ColorDot>
            <View className="flex-1 gap-0.5">
                <Text variant="cardTitle">{name}</Text>
                <Text variant="meta">{facts.join(" · ")}</Text>
            </View>
            <Icon name="chevron-forward" size={18} tone="muted" />
        </Card>
    );
}

export function CampaignsScreen() {
    const { items, loadMore } = useCampaignPages();
    const [creating, setCreating] = useState(false);
    return (
        <TabScreen title="Campaigns" subtitle="The ideas for each ad or launch, by priority">
            <PagedList
                items={items}
                loadMore={loadMore}
                top={0}
                renderItem={(campaign) => <CampaignCard campaign={campaign} />}
                empty={
                    <EmptyState icon="megaphone" message="No campaigns yet. Tap + to start one." />
                }
            />
            <Fab label="New campaign" onPress={() => setCreating(true)} />
            {creating && <CampaignDialog onClose={() => setCreating(false)} />}
        </TabScreen>
    );
}
