import { useRef, useState } from "react";
import { unusedColor } from "../../../../domain/colors.js";
import { TABLES } from "../../../../domain/tables.js";
import { confirm } from "../../context/usePrompts.js";
import { useCampaigns } from "../../hooks/useCampaigns.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { createCampaign, editCampaign } from "../../services/campaigns/campaigns.js";
import { Button } from "../shared/Button.js";
import { ColorField } from "../shared/ColorField.js";
import { DayRow } from "../shared/DayRow.js";
import { Dialog } from "../shared/Dialog.js";
import { FormField } from "../shared/FormField.js";
import { Notice } from "../shared/Notice.js";
import { RowGroup } from "../shared/RowGroup.js";

const DISCARD = { title: "Discard changes?", confirmLabel: "Discard", cancelLabel: "Keep editing" };

function CampaignForm({ campaign, onCreated, onClose }) {
    const workspace = useWorkspace();
    const { id, name, color, deadline } = campaign;
    const [initial] = useState({ name, color, deadline });
    const colorField = useRef(null);

    // Only what the user changed is sent, so that another device's edit of the rest survives.
    const changesIn = (values) =>
        Object.entries(values).filter(([field, value]) => value !== initial[field]);

    async function store(values) {
        if (!id) {
            const createdId = await createCampaign(workspace, values);
            return onCreated?.(createdId);
        }
        const changes = changesIn(values);
        if (changes.length > 0) await editCampaign(workspace, id, Object.fromEntries(changes));
    }

    async function save(values) {
        if (!colorField.current.check()) return;
        await store({ ...values, name: values.name.trim() });
        onClose();
    }

    const { form, submit, refusal } = useRequestForm(initial, save, { name_taken: "name" });
    async function dismiss() {
        if (changesIn(form.state.values).length === 0 || (await confirm(DISCARD))) onClose();
    }

    return (
        <Dialog
            visible
            title={id ? "Edit campaign" : "New campaign"}
            onClose={dismiss}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={onClose} />
                    <Button label="Save" onPress={submit} />
                </>
            }
        >
            {refusal && <Notice tone="error" message={refusal.message} />}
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
        </Dialog>
    );
}

/** Edits `campaign`, or without one creates a campaign and hands its id to `onCreated`. */
export function CampaignDialog({ campaign, ...props }) {
    const others = useCampaigns();
    if (!others) return null;
    const color = unusedColor(others.map((other) => other.color));
    return <CampaignForm campaign={campaign ?? { name: "", color, deadline: null }} {...props} />;
}
