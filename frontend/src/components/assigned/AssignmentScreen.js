import { View } from "react-native";
import { useOpenedAssignment } from "../../hooks/useAssigned.js";
import { LinkChips } from "../capture/LinkChips.js";
import { StoredTexts } from "../editing/StoredTexts.js";
import { Card } from "../shared/Card.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Text } from "../shared/Text.js";
import { AbsentAssignment } from "./AbsentAssignment.js";
import { AssignmentActions } from "./AssignmentActions.js";
import { AssignmentFacts } from "./AssignmentFacts.js";

/** An assigned idea and its chosen version in full, read-only. */
export function AssignmentScreen() {
    const idea = useOpenedAssignment();
    if (!idea) return <AbsentAssignment idea={idea} />;
    return (
        <InnerScreen scroll title="Assigned idea" footer={<AssignmentActions idea={idea} />}>
            <View className="gap-1">
                <Text heading={2} variant="title">
                    {idea.title}
                </Text>
                <AssignmentFacts idea={idea} />
            </View>
            {Boolean(idea.description) && (
                <View>
                    <Text selectable tone="secondary">
                        {idea.description}
                    </Text>
                    <LinkChips text={idea.description} />
                </View>
            )}
            {idea.version && (
                <Card className="gap-4 p-4">
                    <StoredTexts table="versions" texts={idea.version} />
                </Card>
            )}
        </InnerScreen>
    );
}
