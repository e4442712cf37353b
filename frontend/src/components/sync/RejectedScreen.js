import { router } from "expo-router";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { confirm } from "../../context/usePrompts.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { useRejections } from "../../hooks/useSyncSummary.js";
import {
    discardRejection,
    piecesOfIdea,
    rejectedText,
    rejectionName,
    saveRejectionAsIdea,
} from "../../services/sync/rejections.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { copyText } from "../shared/copyText.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";

const DISCARD_QUESTION = {
    title: "Discard this text?",
    message: "It exists only on this device.",
    confirmLabel: "Discard",
};

function Rejection({ rejection, otherPieces }) {
    const workspace = useWorkspace();
    const text = rejectedText(rejection);
    const saveAsIdea = async () =>
        router.push(`/idea/${await saveRejectionAsIdea(workspace, rejection)}`);
    const discard = async () => {
        if (!text || (await confirm(DISCARD_QUESTION)))
            await discardRejection(workspace, rejection);
    };

    return (
        <Card className="gap-2 p-4">
            <Text heading={2} variant="cardTitle">
                {rejectionName(rejection)}
            </Text>
            <Text variant="supporting" tone="error">
                {rejection.error.message}
            </Text>
            {text !== "" && <Text selectable>{text}</Text>}
            {text !== "" && (
                <Button label="Save as a new idea" onPress={() => attempt(saveAsIdea)} />
            )}
            {text !== "" && otherPieces > 0 && (
                <Text variant="meta" className="text-center">
                    It comes back with {countOf(otherPieces, "other piece")} of this idea.
                </Text>
            )}
            <View className="flex-row justify-end">
                {text !== "" && (
                    <Button variant="text" label="Copy" onPress={() => copyText(text, "Text")} />
                )}
                <Button variant="text" label="Discard" onPress={() => attempt(discard)} />
            </View>
        </Card>
    );
}

export function RejectedScreen() {
    const rejections = useRejections();
    return (
        <InnerScreen title="Rejected changes" scroll>
            {rejections?.length === 0 && (
                <EmptyState icon="checkmark" message="Nothing is left to review." />
            )}
            {rejections?.map((rejection) => (
                <Rejection
                    key={rejection.id}
                    rejection={rejection}
                    otherPieces={
                        piecesOfIdea(rejection, rejections).filter(rejectedText).length - 1
                    }
                />
            ))}
        </InnerScreen>
    );
}
