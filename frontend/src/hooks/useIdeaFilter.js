import { useState } from "react";
import { withoutHidden } from "../../../domain/labels.js";
import { UNCATEGORISED } from "../services/ideas/cards.js";
import { useCategories, useStatuses } from "./useLabels.js";

const NO_FILTER = {
    search: "",
    categoryId: null,
    statusIds: [],
    noStatus: false,
    stage: null,
};

/**
 * A screen's filter. `choices` is what the user picked, `query` is the same for findCards, and
 * `narrows` says whether it can leave an idea out.
 */
export function useIdeaFilter() {
    const [choices, setChoices] = useState({ ...NO_FILTER, sort: "newest" });
    const update = (changes) => setChoices((current) => ({ ...current, ...changes }));
    const statusIds = withoutHidden(useStatuses()).map(({ id }) => id);
    const categoryIds = withoutHidden(useCategories()).map(({ id }) => id);

    // A chip that is gone could never be switched off again.
    if (!choices.statusIds.every((id) => statusIds.includes(id))) {
        update({ statusIds: choices.statusIds.filter((id) => statusIds.includes(id)) });
    }
    if (![null, UNCATEGORISED, ...categoryIds].includes(choices.categoryId)) {
        update({ categoryId: null });
    }

    const { noStatus, search, ...query } = choices;
    return {
        choices,
        update,
        clear: () => update(NO_FILTER),
        query: {
            ...query,
            search: search.trim(),
            withoutStatusIds: noStatus ? statusIds : [],
        },
        narrows: Boolean(
            search.trim() || query.categoryId || query.statusIds.length || query.stage || noStatus,
        ),
    };
}
