import { useForm } from "@tanstack/react-form";
import { useState } from "react";
import { Keyboard, View } from "react-native";
import { inviteEmailSchema, ROLE_NAMES } from "../../../../domain/team.js";
import { useTeamActions } from "../../hooks/useTeam.js";
import { FormField } from "../shared/FormField.js";
import { Notice } from "../shared/Notice.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { SubmitButton } from "../shared/SubmitButton.js";

const ROLES = Object.entries(ROLE_NAMES).map(([value, label]) => ({ value, label }));

export function InviteForm({ onInvited }) {
    const team = useTeamActions();
    const [refusal, setRefusal] = useState(null);
    const form = useForm({
        defaultValues: { role: "camera", email: "" },
        async onSubmit({ value: { role, email }, formApi }) {
            setRefusal(null);
            try {
                const invitation = await team.invite({ role, email });
                Keyboard.dismiss();
                formApi.setFieldValue("email", "");
                onInvited({ ...invitation, email: email.trim() });
            } catch (error) {
                setRefusal(error.message);
            }
        },
    });

    return (
        <View className="gap-4">
            <form.Field name="role">
                {({ state, handleChange }) => (
                    <SegmentedControl
                        label="Role"
                        options={ROLES}
                        value={state.value}
                        onChange={handleChange}
                    />
                )}
            </form.Field>
            <FormField
                form={form}
                name="email"
                schema={inviteEmailSchema}
                label="Email"
                hint="Leave it empty to share a link yourself."
                inputMode="email"
                autoComplete="off"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={() => form.handleSubmit()}
            />
            {refusal && <Notice tone="error" message={refusal} />}
            <SubmitButton form={form} icon="person-add-outline" label="Invite" />
        </View>
    );
}
