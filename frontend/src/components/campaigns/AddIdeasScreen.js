import { FlashList } from "@shopify/flash-list";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { GUTTER } from "../../constants/tokens.js";
import { attempt } from "../../hooks/attempt.js";
import { useCardsToAdd } from "../../hooks/useCampaigns.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { addToCampaign } from "../../services/campaigns/campaigns.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { Button } from "../shared/Button.js";
import { EmptyState } from "../shared/EmptyState.js";
import { goBack, InnerScreen } from "../shared/InnerScreen.js";
import { SearchField } from "../shared/SearchField.js";

const PADDING = { paddingHorizontal: GUTTER };
const NO_MATCH = { icon: "search", message: "No ideas outside this campaign match." };
const NONE_LEFT = { icon: "bulb", message: "No more ideas to add. Capture one in the Ideas tab." };

/** Picks ideas for a campaign, across searches. They join its end in the order picked. */
export function AddIdeasScreen() {
    const { id: campaignId } = useLocalSearchParams();
    const workspace = useWorkspace();
    const campaign = useRecord("campaigns", campaignId);
    const list = useRef(null);
    const [search, setSearch] = useState("");
    const [picked, setPicked] = useState([]);
    const [saving, setSaving] = useState(false);
    const { items, isOutdated, loadMore } = useCardsToAdd(campaignId, search.trim());

    const toggle = useCallback(({ id }) => {
        setPicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
    }, []);
    function find(text) {
        setSearch(text);
        list.current.scrollToOffset({ offset: 0, animated: false });
    }
    async function add() {
        setSaving(true);
        if (await attempt(() => addToCampaign(workspace, campaignId, picked))) goBack();
        else setSaving(false);
    }

    if (campaign === null || campaign?.deletedAt) return <MissingRecord title="Add ideas" />;
    return (
        <InnerScreen
            title="Add ideas"
            footer={
                <Button
                    label={picked.length > 0 ? `Add ${countOf(picked.length, "idea")}` : "Add"}
                    disabled={picked.length === 0}
                    busy={saving}
                    onPress={add}
                />
            }
        >
            <View className="p-4">
                <SearchField
                    value={search}
                    onChangeText={find}
                    placeholder="Search titles, hooks and scripts"
                />
            </View>
            <FlashList
                ref={list}
                data={items}
                extraData={picked}
                keyExtractor={({ id }) => id}
                renderItem={({ item: idea }) => (
                    <View className="pb-2">
                        <IdeaCard
                            compact
                            idea={idea}
                            checked={picked.includes(idea.id)}
                            onPress={toggle}
                        />
                    </View>
                )}
                ListEmptyComponent={
                    items && (
                        <EmptyState {...(search.trim() || isOutdated ? NO_MATCH : NONE_LEFT)} />
                    )
                }
                contentContainerStyle={PADDING}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                onEndReached={loadMore}
            />
        </InnerScreen>
    );
}
