import { use } from "react";
import { TABLES } from "../../../../domain/tables.js";
import { CategoriesContext, StatusesContext } from "../../hooks/useLabels.js";
import { statusIcon } from "../ideas/statusIcon.js";

// All that differs between a category and a status. `column` is the idea's field that holds them,
// and `carrying` gives that field as it is on an idea, or in a filter, with the label.

export const CATEGORIES = {
    table: "categories",
    noun: TABLES.categories.noun,
    title: "Categories",
    Context: CategoriesContext,
    column: "categoryId",
    carrying: (id) => ({ categoryId: id }),
    iconOf: () => "folder",
    whenHidden: "Leaves the chips and pickers. Search still finds its ideas.",
    whenDeleted: (ideas) => `${ideas} will become uncategorised.`,
};

export const STATUSES = {
    table: "statuses",
    noun: TABLES.statuses.noun,
    title: "Statuses",
    Context: StatusesContext,
    column: "statusIds",
    carrying: (id) => ({ statusIds: [id] }),
    iconOf: statusIcon,
    choosesIcon: true,
    whenHidden: "Leaves the cards and filters, but stays on its ideas.",
    whenDeleted: (ideas) => `It will be removed from ${ideas}.`,
};

export const useLabelsOf = (kind) => use(kind.Context);
