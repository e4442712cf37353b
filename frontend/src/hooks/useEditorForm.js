import { useForm } from "@tanstack/react-form";
import { useEffect, useState } from "react";
import { titleFrom } from "../../../domain/ideas.js";
import { fieldError } from "../../../domain/records.js";
import { typedFields } from "../../../domain/tables.js";
import { showToast } from "../context/useToast.js";

function reportEmptied(editor) {
    for (const [field, kept] of Object.entries(editor.emptied())) {
        const reason = fieldError(editor.table, field, "");
        showToast({ tone: "warning", message: `${reason} It stays “${titleFrom(kept)}”.` });
    }
}

/** A form over an editor's typed fields, for EditorField. It follows text that the editor takes in. */
export function useEditorForm(editor) {
    const [defaultValues] = useState(editor.getState().values);
    const form = useForm({ defaultValues });

    useEffect(() => {
        function follow() {
            const { values, status } = editor.getState();
            for (const field of typedFields(editor.table)) {
                if (form.getFieldValue(field) !== values[field])
                    form.setFieldValue(field, values[field]);
                // A draft must say what holds it back, even in a field that was never touched.
                else if (status === "draft") form.validateField(field, "change");
            }
        }
        follow();
        return editor.subscribe(follow);
    }, [editor, form]);

    useEffect(() => () => reportEmptied(editor), [editor]);

    return form;
}
