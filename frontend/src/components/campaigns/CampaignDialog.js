import { useRef, useState } from "react";
import { unusedColor } from "../../../../domain/colors.js";
import { TABLES } from "../../../../domain/tables.js";
import { useCampaigns } from "../../hooks/useCampaigns.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { createCampaign, editCampaign } from "../../services/campaigns/campaigns.js";
import { ColorField } from "../shared/ColorField.js";
import { DayRow } from "../shared/DayRow.js";
import { FormDialog } from "../shared/FormDialog.js";
import { FormField } from "../shared/FormField.js";
import { RowGroup } from "../shared/RowGroup.js";

function CampaignForm({ campaign, onCreated, onClose }) {
    const workspace = useWorkspace();
    const { id, name, color, deadline } = campaign;
    const [initial] = useState({ name, color, deadline });
    const colorField = useRef(null);

    async function store(values) {
        if (!id) {
            const createdId = await createCampaign(workspace, values);
            return onCreated?.(createdId);
        }
        // Only what the user changed is sent, so that another device's edit of the rest survives.
        const changes = Object.entries(values).filter(([field, value]) => value !== initial[field]);
        if (changes.length > 0) await editCampaign(workspace, id, Object.fromEntries(changes));
    }

    async function save(values) {
        if (!colorField.current.check()) return;
        await store({ ...values, name: values.name.trim() });
        onClose();
    }

    const request = useRequestForm(initial, save, { name_taken: "name" });
    const { form, submit } = request;

    return (
        <FormDialog
            title={id ? "Edit campaign" : "New campaign"}
            request={request}
            onClose={onClose}
        >
            <FormField
                form={form}
                name="name"
                schema={TABLES.campaigns.fields.name.schema}
                label="Name"
                autoFocus={!id}
                enterKeyHint="done"
                onSubmitEditing={submit}
            />
            <form.Field name="deadline">
                {({ state, handleChange }) => (
                    <RowGroup>
                        <DayRow label="Deadline" value={state.value} onChange={handleChange} />
                    </RowGroup>
                )}
            </form.Field>
            <form.Field name="color">
                {({ state, handleChange }) => (
                    <ColorField ref={colorField} value={state.value} onChange={handleChange} />
                )}
            </form.Field>
        </FormDialog>
    );
}

/** Edits `campaign`, or without one creates a campaign and hands its id to `onCreated`. */
export function CampaignDialog({ campaign, ...props }) {
    const others = useCampaigns();
    if (!others) return null;
    const color = unusedColor(others.map((other) => other.color));
    return <CampaignForm campaign={campaign ?? { name: "", color, deadline: null }} {...props} />;
}
