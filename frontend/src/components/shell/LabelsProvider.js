import { CategoriesContext, StatusesContext } from "../../hooks/useLabels.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { listLabels } from "../../services/labels/labels.js";

const useSorted = (table) =>
    useLocalQuery(["labels", table], [table], (workspace) => listLabels(workspace, table)).data;

/** Reads statuses and categories once for every card. Both are undefined until then. */
export function LabelsProvider({ children }) {
    const statuses = useSorted("statuses");
    const categories = useSorted("categories");
    return (
        <StatusesContext value={statuses}>
            <CategoriesContext value={categories}>{children}</CategoriesContext>
        </StatusesContext>
    );
}
