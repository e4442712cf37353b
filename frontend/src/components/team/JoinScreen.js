import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { inviteCodeSchema } from "../../../../domain/team.js";
import { useUntriedCode } from "../../context/useInvitation.js";
import { showToast } from "../../context/useToast.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useStanding, useTeamActions } from "../../hooks/useTeam.js";
import { dropInvitation, setInvitationTried } from "../../services/team/heldInvitation.js";
import { FormField } from "../shared/FormField.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { Text } from "../shared/Text.js";
import { JoinQuestion } from "./JoinQuestion.js";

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

/** A link's code is kept for later unless the server has turned it down. */
function settleRefusal(error) {
    if ([400, 404, 409, 410].includes(error.status)) dropInvitation();
    if (error.code !== "already_member") throw error;
    goHome(error.message);
}

/** The team that an opened link leads to: undefined while it is looked up, null with no link. */
function useInvitingTeam({ form, setRefusal }) {
    const { preview } = useTeamActions();
    const code = useUntriedCode();
    const { mutate, data, isPending } = useMutation({
        mutationFn: (linkCode) => preview(linkCode).catch(settleRefusal),
        onError: setRefusal,
        networkMode: "always",
    });
    useEffect(() => {
        if (!code) return;
        setInvitationTried(true);
        setRefusal(null);
        form.setFieldValue("code", code);
        mutate(code);
    }, [code, form, mutate, setRefusal]);
    return code || isPending ? undefined : (data ?? null);
}

function CodeForm({ request }) {
    return (
        <>
            <Text tone="secondary">
                Type the code from your invitation, or paste its link. You will see the ideas that
                are assigned to you.
            </Text>
            <FormField
                form={request.form}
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
        </>
    );
}

function decline() {
    dropInvitation();
    goHome("Invitation declined");
}

/** Takes a typed code, or asks about the one from a link that was opened. */
export function JoinScreen() {
    const team = useTeamActions();
    const [joined, setJoined] = useState(null);
    useLeaveOnceJoined(joined);

    async function join({ code }) {
        await team.join(code).then(setJoined, settleRefusal);
        dropInvitation();
    }
    const request = useRequestForm({ code: "" }, join, { not_found: "code" });
    const inviting = useInvitingTeam(request);

    return (
        <InnerScreen scroll title="Join a team">
            {inviting === undefined && <ActivityIndicator aria-label="Opening the invitation" />}
            {inviting === null && <CodeForm request={request} />}
            {inviting && <JoinQuestion team={inviting} request={request} onDecline={decline} />}
        </InnerScreen>
    );
}
