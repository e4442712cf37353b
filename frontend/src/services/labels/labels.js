import { bySortOrder, sortOrderChanges, withoutHidden } from "../../../../domain/labels.js";
import { fieldError } from "../../../../domain/records.js";
import { nameTakenError } from "../database/writeEdits.js";

// A label is a category or a status, and `table` says which.

export const listLabels = async (workspace, table) =>
    (await workspace.list(table)).sort(bySortOrder);

/** Why the label `id` cannot have the name as typed, or undefined if it can. */
export function nameError(table, labels, { id, name }) {
    const label = { id, name: name.trim() };
    const hiddenTwin = nameTakenError(table, labels, label);
    return (
        fieldError(table, "name", label.name) ??
        nameTakenError(table, withoutHidden(labels), label) ??
        (hiddenTwin && `${hiddenTwin} It is hidden.`)
    );
}

/** Stores a new label under the id that it already has, so a repeat makes no second one. */
export const addLabel = (workspace, table, { id, name, ...fields }) =>
    workspace.update(table, id, { ...fields, name: name.trim() });

export const setLabelHidden = (workspace, table, id, hidden) =>
    workspace.update(table, id, { hidden });

export const reorderLabels = (workspace, table, ordered) =>
    workspace.write(
        sortOrderChanges(ordered).map(({ id, ...payload }) => ({ table, id, payload })),
    );

export const deleteLabel = (workspace, table, id) => workspace.remove(table, id);
