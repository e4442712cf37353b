import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { countOf } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { useCardsToAdd } from "../../hooks/useCampaigns.js";
import { useRecord } from "../../hooks/useLocalQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { addToCampaign } from "../../services/campaigns/campaigns.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { IdeaPicker } from "../ideas/IdeaPicker.js";
import { Button } from "../shared/Button.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";

/** Picks ideas for a campaign, across searches. They join its end in the order picked. */
export function AddIdeasScreen() {
    const { id: campaignId } = useLocalSearchParams();
    const workspace = useWorkspace();
    const campaign = useRecord("campaigns", campaignId);
    const [search, setSearch] = useState("");
    const [picked, setPicked] = useState([]);
    const [saving, setSaving] = useState(false);
    const results = useCardsToAdd(campaignId, search.trim());

    const toggle = useCallback(({ id }) => {
        setPicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
    }, []);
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
            <IdeaPicker
                search={search}
                onSearch={setSearch}
                results={results}
                pickedIds={picked}
                onPick={toggle}
                empty="No more ideas to add. Capture one in the Ideas tab."
                noMatch="No ideas outside this campaign match."
            />
        </InnerScreen>
    );
}
