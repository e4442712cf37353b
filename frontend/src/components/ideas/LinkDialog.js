import { Button } from "../shared/Button.js";
import { Dialog } from "../shared/Dialog.js";
import { Text } from "../shared/Text.js";
import { TextField } from "../shared/TextField.js";
import { useLinkField } from "./useLinkField.js";

/** Asks for a link, and answers with it, with null for none, or with undefined when cancelled. */
export function LinkDialog({ link, message, cancelLabel = "Cancel", onAnswer, ...frame }) {
    const field = useLinkField(link);
    const save = () => field.submit(onAnswer);
    const cancel = () => onAnswer();
    return (
        <Dialog
            visible
            {...frame}
            // A tap outside keeps a link that was typed; only the button drops it.
            onClose={field.changed ? save : cancel}
            actions={
                <>
                    <Button variant="outlined" label={cancelLabel} onPress={cancel} />
                    <Button label="Save" onPress={save} />
                </>
            }
        >
            {message && (
                <Text tone="secondary" className="text-center">
                    {message}
                </Text>
            )}
            <TextField {...field.props} autoFocus={!message} onSubmitEditing={save} />
        </Dialog>
    );
}
