import { View } from "react-native";
import { FORMATS } from "../../../../domain/formats.js";
import { DAYS_UNTIL_PURGE } from "../../../../domain/limits.js";
import { attempt } from "../../context/attempt.js";
import { confirmDelete } from "../../context/usePrompts.js";
import { showToast } from "../../context/useToast.js";
import { usePagedQuery } from "../../hooks/usePagedQuery.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatDay, toDay } from "../../services/days.js";
import { listDeleted, restoreRecord } from "../../services/ideas/deleted.js";
import { Button } from "../shared/Button.js";
import { Card } from "../shared/Card.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { PagedList } from "../shared/PagedList.js";
import { Text } from "../shared/Text.js";

const RULE = `Deleted ideas and versions stay here for ${DAYS_UNTIL_PURGE} days.`;

function DeletedItem({ item: { table, id, title, format, hook, deletedAt } }) {
    const workspace = useWorkspace();
    const name = format ? `${title} · ${FORMATS[format].name}` : title;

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
        if (confirmed) await workspace.write([{ table, id, op: "purge" }]);
    }

    return (
        <Card className="px-4 pt-3">
            <Text variant="cardTitle">{name}</Text>
            {Boolean(hook) && (
                <Text variant="supporting" numberOfLines={1}>
                    {hook}
                </Text>
            )}
            <Text variant="meta">
                {format ? "Version" : "Idea"}, deleted {formatDay(toDay(deletedAt))}
            </Text>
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
    const { items, loadMore } = usePagedQuery(
        ["deleted"],
        ["ideas", "versions"],
        (workspace, limit) => workspace.read((db) => listDeleted(db, limit)),
    );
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
