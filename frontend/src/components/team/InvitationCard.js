import { Share, View } from "react-native";
import { INVITATION_DAYS } from "../../../../domain/team.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { copyText } from "../shared/copyText.js";
import { Text } from "../shared/Text.js";

function headline({ email, mailed }) {
    if (mailed) return `Invitation mailed to ${email}`;
    return email
        ? `The server could not mail ${email}. Send this link yourself.`
        : "Send this link";
}

/** A new invitation's link and code, which the server cannot show again. */
export function InvitationCard({ invitation }) {
    const { link, inviteCode } = invitation;
    const message = `Join my team on Video Script Planner: ${link}\n\nOr type this code in the app: ${inviteCode}`;
    const copy = () => copyText(link, "Link");
    // Many browsers have no share sheet.
    const share = () =>
        Share.share({ message }).catch(({ name }) => name !== "AbortError" && copy());
    useAnnouncement(headline(invitation));

    return (
        <Card selected className="gap-3 p-4">
            <Text role="status" variant="cardTitle">
                {headline(invitation)}
            </Text>
            <Text selectable variant="supporting">
                {link}
            </Text>
            <View>
                <Text variant="meta">Code</Text>
                <Text selectable variant="section">
                    {inviteCode}
                </Text>
            </View>
            <Text variant="meta">
                It works once, within {INVITATION_DAYS} days, and is shown only now.
            </Text>
            <View className="flex-row flex-wrap gap-3">
                <Button
                    variant="outlined"
                    icon="copy-outline"
                    label="Copy link"
                    className="grow"
                    onPress={copy}
                />
                <Button
                    variant="outlined"
                    icon="share-outline"
                    label="Share"
                    className="grow"
                    onPress={share}
                />
            </View>
        </Card>
    );
}
