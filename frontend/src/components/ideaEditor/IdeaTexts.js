import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ideaFrom, isPasted, listedIdeas, withoutMarker } from "../../../../domain/capture.js";
import { isBlank } from "../../../../domain/text.js";
import { noteCaptured } from "../../context/useCaptured.js";
import { useEditorValue, useStartsUnsaved } from "../../hooks/useEditor.js";
import { LinkChips } from "../capture/LinkChips.js";
import { ListOffer } from "../capture/ListOffer.js";
import { EditorField } from "../editing/EditorField.js";

function DescriptionLinks({ editor }) {
    return <LinkChips text={useEditorValue(editor, "description")} />;
}

/** The title and description. Links in the description show as chips beneath it. */
export function IdeaTexts({ editor, form, titleRef }) {
    const description = useRef(null);
    const startsUnsaved = useStartsUnsaved(editor);
    const [list, setList] = useState(null);

    useEffect(() => {
        if (startsUnsaved) noteCaptured(editor.id);
    }, [editor, startsUnsaved]);

    function typeTitle(text, type) {
        const { values } = editor.getState();
        if (!isPasted(values.title, text)) return type(text);
        const items = startsUnsaved ? listedIdeas(text) : null;
        const pasted = ideaFrom(items ? withoutMarker(text) : text, values.description);
        editor.type("description", pasted.description);
        type(pasted.title);
        if (items && !isBlank(values.description)) {
            items[0].description = `${items[0].description}\n\n${values.description}`.trim();
        }
        setList(items && { items, pasted });
    }

    return (
        <View className="-mt-1">
            {list && <ListOffer editor={editor} list={list} />}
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
            <DescriptionLinks editor={editor} />
        </View>
    );
}
