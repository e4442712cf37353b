import { useEffect } from "react";
import { View } from "react-native";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { TABLES } from "../../../../domain/tables.js";
import { attempt } from "../../context/attempt.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { useDeleted, useDeleteNotices } from "../../hooks/useDeleted.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatDay, toDay } from "../../services/days.js";
import { dismissDeleteNotices } from "../../services/deleted/notices.js";
import { deleteForever, restoreRecord } from "../../services/ideas/deleted.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { PagedList } from "../shared/PagedList.js";
import { Text } from "../shared/Text.js";

const RULE = `Deleted ideas, versions, posts, campaigns, notes and to-dos stay here for ${DAYS_UNTIL_PURGE} days.`;

function DeletedItem({ item }) {
    const { table, id, name, preview, deletedAt, hasUnseenText, keptUntil } = item;
    const workspace = useWorkspace();
    const { noun } = TABLES[table];

    async function restore() {
        await restoreRecord(workspace, table, id);
        showToast({ message: `“${name}” restored` });
    }
    async function purge() {
        const confirmed = await confirmDelete({
            title: "Delete forever?",
            message: `“${name}” will leave the server and all your devices. This cannot be undone.`,
            confirmLabel: "Delete forever",
        });
        if (confirmed) await deleteForever(workspace, table, id);
    }

    return (
        <Card className="px-4 pt-3">
            <Text variant="cardTitle">{name}</Text>
            {Boolean(preview) && (
                <Text variant="supporting" numberOfLines={1}>
                    {preview}
                </Text>
            )}
            <Text variant="meta">
                {noun[0].toUpperCase() + noun.slice(1)}, deleted {formatDay(toDay(deletedAt))}
            </Text>
            {hasUnseenText && (
                <Text variant="meta" tone="warning">
                    Has text that the deleting device had not seen. Kept until{" "}
                    {formatDay(toDay(keptUntil))}.
                </Text>
            )}
            <View className="-mr-2 flex-row flex-wrap justify-end gap-x-2">
                <Button
                    variant="text"
                    label="Delete forever"
                    aria-label={`Delete forever ${name}`}
                    onPress={() => attempt(purge)}
                />
                <Button
                    variant="text"
                    label="Restore"
                    aria-label={`Restore ${name}`}
                    onPress={() => attempt(restore)}
                />
            </View>
        </Card>
    );
}

export function DeletedScreen() {
    const workspace = useWorkspace();
    const { items, loadMore } = useDeleted();
    const hasNotices = useDeleteNotices()?.length > 0;
    useEffect(() => {
        if (hasNotices) attempt(() => dismissDeleteNotices(workspace));
    }, [hasNotices, workspace]);

    return (
        <InnerScreen title="Recently deleted">
            <PagedList
                items={items}
                loadMore={loadMore}
                renderItem={(item) => <DeletedItem item={item} />}
                header={
                    items?.length > 0 && (
                        <Text variant="supporting" className="pb-3">
                            {RULE}
                        </Text>
                    )
                }
                empty={<EmptyState icon="trash" message={`Nothing is deleted. ${RULE}`} />}
            />
        </InnerScreen>
    );
}
