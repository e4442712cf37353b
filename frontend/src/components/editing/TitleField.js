import { EditorField } from "./EditorField.js";

/** A record's title, which wraps but takes no new line from Enter. */
export function TitleField(props) {
    return (
        <EditorField
            name="title"
            label="Title"
            // The web build knows only the older prop.
            blurOnSubmit
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            {...props}
        />
    );
}
