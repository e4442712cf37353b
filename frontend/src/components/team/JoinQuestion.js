import { View } from "react-native";
import { ROLE_NAMES } from "../../../../domain/team.js";
import { useSession } from "../../hooks/useSession.js";
import { useDisplayName } from "../../hooks/useTeam.js";
import { Button } from "../shared/Button.js";
import { IconBadge } from "../shared/IconBadge.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { Text } from "../shared/Text.js";

/** Names the account too, since whoever opened the link may not be who is signed in. */
export function JoinQuestion({ team: { ownerName, role }, request, onDecline }) {
    const name = useDisplayName();
    const account = useSession().user.email ?? name;
    return (
        <>
            <View className="items-center gap-4 pb-2 pt-8">
                <IconBadge icon="people" />
                <Text heading={2} variant="section" className="text-center">
                    {`Join ${ownerName}’s team as ${account}?`}
                </Text>
                <Text tone="secondary" className="text-center">
                    {`Your role is ${ROLE_NAMES[role]}. You will see the ideas that they assign to you. They will see your name and address, and none of your own work.`}
                </Text>
            </View>
            <SubmitButton request={request} label="Join" />
            <Button variant="outlined" label="Decline" onPress={onDecline} />
        </>
    );
}
