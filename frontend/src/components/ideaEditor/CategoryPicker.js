import { View } from "react-native";
import { choose } from "../../context/usePrompts.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { useCategories, withoutHidden } from "../../hooks/useLabels.js";
import { categoryName } from "../ideas/describeIdea.js";
import { Chip } from "../shared/Chip.js";

export function CategoryPicker({ editor }) {
    const categories = useCategories();
    const categoryId = useEditorValue(editor, "categoryId");
    const current = categories.find(({ id }) => id === categoryId);

    async function pick() {
        const picked = await choose({
            title: "Category",
            options: [...withoutHidden(categories), undefined].map((category) => ({
                value: category?.id ?? null,
                label: categoryName(category),
                color: category?.color,
                selected: category === current,
            })),
        });
        if (picked !== undefined && picked !== categoryId) editor.set({ categoryId: picked });
    }

    return (
        <View className="flex-row pt-1">
            <Chip
                label={categoryName(current)}
                aria-label={`Category, ${categoryName(current)}`}
                dot={current?.color}
                trailingIcon="chevron-down"
                onPress={pick}
            />
        </View>
    );
}
