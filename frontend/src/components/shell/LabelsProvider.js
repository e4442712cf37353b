import { CategoriesContext, StatusesContext } from "../../hooks/useLabels.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { listLabels } from "../../services/labels/labels.js";

const useSorted = (table) =>
    useLocalQuery(["labels", table], [table], (workspace) => listLabels(workspace, table)).data;

/** Reads statuses and categories once for every card, and before any card can show grey. */
export function LabelsProvider({ children }) {
    const statuses = useSorted("statuses");
    const categories = useSorted("categories");
    if (!statuses || !categories) return null;
    return (
        <StatusesContext value={statuses}>
            <CategoriesContext value={categories}>{children}</CategoriesContext>
        </StatusesContext>
    );
}
