import { useRef } from "react";
import { View } from "react-native";
import { hasLineBreak, splitTitle } from "../../../../domain/ideas.js";
import { useStartsUnsaved } from "../../hooks/useEditor.js";
import { EditorField } from "../editing/EditorField.js";

/** The title and description, with any children beneath them. */
export function IdeaTexts({ editor, form, titleRef, children }) {
    const description = useRef(null);
    const startsUnsaved = useStartsUnsaved(editor);

    function typeTitle(text, type) {
        if (!hasLineBreak(text)) return type(text);
        const parts = splitTitle(text, editor.getState().values.description);
        editor.type("description", parts.description);
        type(parts.title);
    }

    return (
        <View className="-mt-1">
            <EditorField
                ref={titleRef}
                editor={editor}
                form={form}
                name="title"
                label="Title"
                plain="title"
                autoFocus={startsUnsaved}
                onType={typeTitle}
                // The field wraps, but Enter moves on. The web build knows only the older prop.
                blurOnSubmit
                submitBehavior="submit"
                enterKeyHint="next"
                onSubmitEditing={() => description.current.focus()}
            />
            <EditorField
                ref={description}
                editor={editor}
                form={form}
                name="description"
                label="Description"
                plain="body"
            />
            {children}
        </View>
    );
}
