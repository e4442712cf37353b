import { useState } from "react";
import { View } from "react-native";
import { useCampaigns, useCampaignsOfIdea } from "../../hooks/useCampaigns.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { addToCampaign, removeFromCampaign } from "../../services/campaigns/campaigns.js";
import { Button } from "../shared/Button.js";
import { CheckRow } from "../shared/CheckRow.js";
import { Dialog } from "../shared/Dialog.js";
import { Notice } from "../shared/Notice.js";
import { Row } from "../shared/Row.js";
import { Text } from "../shared/Text.js";
import { CampaignDialog } from "./CampaignDialog.js";

function CampaignPicker({ ideaId, joined, onClose }) {
    const workspace = useWorkspace();
    const campaigns = useCampaigns();
    const [creating, setCreating] = useState(false);
    const [failure, setFailure] = useState(null);
    const isJoined = (id) => joined.some((campaign) => campaign.id === id);

    function toggle(id) {
        setFailure(null);
        const change = isJoined(id)
            ? removeFromCampaign(workspace, id, ideaId)
            : addToCampaign(workspace, id, [ideaId]);
        change.catch(({ message }) => setFailure(message));
    }

    return (
        <Dialog
            visible
            title="Campaigns"
            onClose={onClose}
            actions={
                <>
                    <Button
                        variant="outlined"
                        label="New campaign"
                        onPress={() => setCreating(true)}
                    />
                    <Button label="Done" onPress={onClose} />
                </>
            }
        >
            {failure && <Notice tone="error" message={failure} />}
            {campaigns?.length === 0 && (
                <Text tone="secondary" className="text-center">
                    No campaigns yet. Start one with this idea.
                </Text>
            )}
            <View className="-mx-4 -mb-2">
                {campaigns?.map(({ id, name, color }) => (
                    <CheckRow
                        key={id}
                        label={name}
                        color={color}
                        checked={isJoined(id)}
                        onPress={() => toggle(id)}
                    />
                ))}
            </View>
            {creating && <CampaignDialog onCreated={toggle} onClose={() => setCreating(false)} />}
        </Dialog>
    );
}

/** The Idea Editor's row that names the idea's campaigns, and opens a multi-select of them all. */
export function CampaignsRow({ ideaId, ensureStored }) {
    const joined = useCampaignsOfIdea(ideaId);
    const [open, setOpen] = useState(false);
    return (
        <>
            <Row
                icon="megaphone-outline"
                label="Campaigns"
                value={joined && (joined.map(({ name }) => name).join(", ") || "None")}
                onPress={async () => setOpen(await ensureStored())}
            />
            {open && joined && (
                <CampaignPicker ideaId={ideaId} joined={joined} onClose={() => setOpen(false)} />
            )}
        </>
    );
}
