import { useState } from "react";
import { withoutHidden } from "../../../../domain/labels.js";
import { choose } from "../../context/usePrompts.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useCategories } from "../../hooks/useLabels.js";
import { categoryName } from "../ideas/describeIdea.js";
import { CATEGORIES } from "../labels/kinds.js";
import { NewLabelDialog } from "../labels/NewLabelDialog.js";
import { Chip } from "../shared/Chip.js";

const NEW = { value: "new", label: "New category", icon: "add" };

export function CategoryPicker({ editor, onLayout }) {
    const categories = useCategories();
    const categoryId = useEditorValue(editor, "categoryId");
    const current = categories.find(({ id }) => id === categoryId);
    const [adding, setAdding] = useState(false);

    async function pick() {
        const options = [...withoutHidden(categories), undefined].map((category) => ({
            value: category?.id ?? null,
            label: categoryName(category),
            color: category?.color,
            selected: category === current,
        }));
        const picked = await choose({ title: "Category", options: [...options, NEW] });
        if (picked === NEW.value) setAdding(true);
        else if (picked !== undefined && picked !== categoryId) editor.set({ categoryId: picked });
    }

    return (
        <>
            <Chip
                small
                onLayout={onLayout}
                label={categoryName(current)}
                aria-label={`Category, ${categoryName(current)}`}
                dot={current?.color}
                trailingIcon="chevron-down"
                onPress={pick}
            />
            {adding && (
                <NewLabelDialog
                    kind={CATEGORIES}
                    onCreated={(id) => editor.set({ categoryId: id })}
                    onClose={() => setAdding(false)}
                />
            )}
        </>
    );
}
