import { useRef } from "react";
import { fieldError } from "../../../../domain/records.js";
import { TextField } from "../shared/TextField.js";
import { useCaretHold } from "./useCaretHold";

/** A typed field that saves as it changes. `onType` can replace the plain `editor.type`. */
export function EditorField({ editor, form, name, onType, ...props }) {
    const composing = useRef(false);
    const caretHold = useCaretHold(editor, name);
    const type = (text) => editor.type(name, text, { composing: composing.current });
    const onChange = ({ value }) => fieldError(editor.table, name, value);

    return (
        <form.Field name={name} validators={{ onChange }}>
            {(field) => (
                <TextField
                    multiline
                    value={field.state.value}
                    error={field.state.meta.errors[0]}
                    onChange={({ nativeEvent }) =>
                        (composing.current = Boolean(nativeEvent.isComposing))
                    }
                    onChangeText={(text) => (onType ? onType(text, type) : type(text))}
                    {...caretHold}
                    {...props}
                />
            )}
        </form.Field>
    );
}
