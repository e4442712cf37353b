import { router } from "expo-router";
import { useEffect, useState } from "react";
import { inviteCodeSchema } from "../../../../domain/team.js";
import { useInvitation, useUntriedCode } from "../../context/useInvitation.js";
import { showToast } from "../../context/useToast.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useStanding, useTeamActions } from "../../hooks/useTeam.js";
import { FormField } from "../shared/FormField.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { Text } from "../shared/Text.js";

function goHome(message) {
    showToast({ message });
    if (router.canDismiss()) router.dismissAll();
    else router.replace("/");
}

/** Leaves only once the joined team decides the tabs, so that the wrong ones never show. */
function useLeaveOnceJoined(joined) {
    const { tabSet, teams } = useStanding();
    const known = teams.some(({ id }) => id === joined?.id);
    useEffect(() => {
        if (!known || !tabSet) return;
        const where = tabSet === "owner" ? " Their ideas for you are under More, in Assigned." : "";
        goHome(`You joined ${joined.ownerName}’s team.${where}`);
    }, [joined, known, tabSet]);
}

/** A link's code is kept for later unless the server has answered it. */
function settleLink(error) {
    if (error?.status === 401) useInvitation.setState({ tried: false });
    else if (!error?.offline) useInvitation.setState({ code: null });
}

/** Takes a typed code, or tries the one from a link that was opened. */
export function JoinScreen() {
    const team = useTeamActions();
    const linkCode = useUntriedCode();
    const [joined, setJoined] = useState(null);
    useLeaveOnceJoined(joined);

    async function join({ code }) {
        try {
            setJoined(await team.join(code));
            settleLink();
        } catch (error) {
            settleLink(error);
            if (error.code !== "already_member") throw error;
            goHome(error.message);
        }
    }
    const request = useRequestForm({ code: "" }, join, { not_found: "code" });
    const { form } = request;

    useEffect(() => {
        if (!linkCode) return;
        useInvitation.setState({ tried: true });
        if (!inviteCodeSchema.safeParse(linkCode).success) settleLink();
        form.setFieldValue("code", linkCode);
        form.handleSubmit();
    }, [form, linkCode]);

    return (
        <InnerScreen scroll title="Join a team">
            <Text tone="secondary">
                Type the code from your invitation, or paste its link. You will see the ideas that
                are assigned to you.
            </Text>
            <FormField
                form={form}
                name="code"
                schema={inviteCodeSchema}
                label="Invitation code"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={request.submit}
            />
            <SubmitButton request={request} label="Join" />
        </InnerScreen>
    );
}
