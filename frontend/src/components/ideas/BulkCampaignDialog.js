import { useState } from "react";
import { View } from "react-native";
import { useCampaigns } from "../../hooks/useCampaigns.js";
import { CampaignDialog } from "../campaigns/CampaignDialog.js";
import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { Row } from "../shared/Row.js";

/** Picks the id of the campaign, old or new, that the selected ideas join. */
export function BulkCampaignDialog({ ideas, onPick, onClose }) {
    const campaigns = useCampaigns();
    const [creating, setCreating] = useState(false);
    if (creating) return <CampaignDialog onCreated={onPick} onClose={onClose} />;
    return (
        <Dialog
            visible
            title={`Add ${ideas} to a campaign`}
            onClose={onClose}
            actions={<Button variant="outlined" label="Cancel" onPress={onClose} />}
        >
            <View className="-mx-4 -mb-2">
                {campaigns?.map(({ id, name, color }) => (
                    <Row key={id} label={name} color={color} onPress={() => onPick(id)} />
                ))}
                {campaigns && (
                    <Row icon="add" label="New campaign" onPress={() => setCreating(true)} />
                )}
            </View>
        </Dialog>
    );
}
