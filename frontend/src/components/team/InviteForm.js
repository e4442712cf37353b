import { Keyboard, View } from "react-native";
import { inviteEmailSchema, ROLE_NAMES } from "../../../../domain/team.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useTeamActions } from "../../hooks/useTeam.js";
import { EmailField } from "../shared/EmailField.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { SubmitButton } from "../shared/SubmitButton.js";

const ROLES = Object.entries(ROLE_NAMES).map(([value, label]) => ({ value, label }));

export function InviteForm({ onInvited }) {
    const team = useTeamActions();
    const request = useRequestForm({ role: "camera", email: "" }, async (fields, formApi) => {
        onInvited({ ...(await team.invite(fields)), email: fields.email.trim() });
        Keyboard.dismiss();
        formApi.setFieldValue("email", (typed) => (typed === fields.email ? "" : typed));
    });
    const { form } = request;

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
            <EmailField
                form={form}
                schema={inviteEmailSchema}
                hint="Leave it empty to share a link yourself."
                autoComplete="off"
                enterKeyHint="send"
                onSubmitEditing={request.submit}
            />
            <SubmitButton request={request} label="Invite" />
        </View>
    );
}
