import { router } from "expo-router";
import { ScrollView } from "react-native";
import { formatCount } from "../../../../domain/text.js";
import { useConflicts } from "../../hooks/useConflicts.js";
import { useStanding } from "../../hooks/useTeam.js";
import { Icon } from "../shared/Icon.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { TabScreen } from "../shared/TabScreen.js";

function LinkRow({ href, ...props }) {
    return (
        <Row onPress={() => router.push(href)} {...props}>
            <Icon name="chevron-forward" size={18} tone="muted" />
        </Row>
    );
}

export function MoreScreen() {
    const conflictCount = useConflicts()?.length;
    const onTeam = useStanding().teams.length > 0;
    return (
        <TabScreen title="More">
            <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
                <RowGroup>
                    {onTeam && (
                        <LinkRow icon="videocam-outline" label="Assigned" href="/for-others" />
                    )}
                    <LinkRow icon="reader-outline" label="Notes" href="/notes" />
                    <LinkRow icon="checkbox-outline" label="To-dos" href="/todos" />
                    <LinkRow icon="folder-outline" label="Files" href="/stored-files" />
                </RowGroup>
                <RowGroup>
                    <LinkRow
                        icon="pricetags-outline"
                        label="Categories and Statuses"
                        href="/labels"
                    />
                    <LinkRow icon="people-outline" label="Team" href="/members" />
                    <LinkRow icon="enter-outline" label="Join a team" href="/join-team" />
                </RowGroup>
                <RowGroup>
                    <LinkRow icon="push-outline" label="Import" href="/import" />
                    <LinkRow icon="download-outline" label="Export" href="/export" />
                </RowGroup>
                <RowGroup>
                    {conflictCount > 0 && (
                        <LinkRow
                            icon="git-compare-outline"
                            label="Changed on two devices"
                            value={formatCount(conflictCount)}
                            href="/conflicts"
                        />
                    )}
                    <LinkRow icon="trash-outline" label="Recently deleted" href="/deleted" />
                    <LinkRow icon="settings-outline" label="Settings" href="/settings" />
                </RowGroup>
            </ScrollView>
        </TabScreen>
    );
}
