import { withoutHidden } from "../../../../domain/labels.js";
import { fieldError } from "../../../../domain/records.js";
import { nameTakenError } from "../../services/database/writeEdits.js";

/** Why the label `id` cannot have the name as typed, or undefined if it can. */
export function nameError({ table }, labels, { id, name }) {
    const label = { id, name: name.trim() };
    const hiddenTwin = nameTakenError(table, labels, label);
    return (
        fieldError(table, "name", label.name) ??
        nameTakenError(table, withoutHidden(labels), label) ??
        (hiddenTwin && `${hiddenTwin} It is hidden.`)
    );
}
