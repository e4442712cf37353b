import { router } from "expo-router";
import { useHasHistory } from "../../hooks/useHistory.js";
import { IconButton } from "../shared/IconButton.js";

/** Leads to a record's earlier texts, once it has any. */
export function HistoryButton({ editor: { table, id } }) {
    if (!useHasHistory(id)) return null;
    const open = () => router.push(`/history/${id}?table=${table}`);
    return <IconButton icon="time-outline" label="History" size={22} onPress={open} />;
}
