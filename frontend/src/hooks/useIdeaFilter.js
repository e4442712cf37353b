import { useCallback, useState } from "react";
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

const FIRST_CHOICES = { ...NO_FILTER, sort: "newest" };

const toQuery = ({ noStatus, search, ...choices }, statusIds) => ({
    ...choices,
    search: search.trim(),
    withoutStatusIds: noStatus ? statusIds : [],
});

export const FIRST_QUERY = toQuery(FIRST_CHOICES);

/**
 * A screen's filter. `choices` is what the user picked, `query` is the same for findCards, and
 * `narrows` says whether it can leave an idea out.
 */
export function useIdeaFilter() {
    const [choices, setChoices] = useState(FIRST_CHOICES);
    const update = useCallback(
        (changes) => setChoices((current) => ({ ...current, ...changes })),
        [],
    );
    const statusIds = withoutHidden(useStatuses()).map(({ id }) => id);
    const categoryIds = withoutHidden(useCategories()).map(({ id }) => id);

    // A chip that is gone could never be switched off again.
    if (!choices.statusIds.every((id) => statusIds.includes(id))) {
        update({ statusIds: choices.statusIds.filter((id) => statusIds.includes(id)) });
    }
    if (![null, UNCATEGORISED, ...categoryIds].includes(choices.categoryId)) {
        update({ categoryId: null });
    }

    const query = toQuery(choices, statusIds);
    return {
        choices,
        update,
        clear: () => update(NO_FILTER),
        query,
        narrows: Boolean(
            query.search ||
            query.categoryId ||
            query.statusIds.length ||
            query.stage ||
            choices.noStatus,
        ),
    };
}
