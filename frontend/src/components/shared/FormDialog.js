import { confirm } from "../../context/usePrompts.js";
import { Button } from "./Button.js";
import { Dialog } from "./Dialog.js";
import { ErrorNotice } from "./Notice.js";

const DISCARD = { title: "Discard changes?", confirmLabel: "Discard", cancelLabel: "Keep editing" };

/** A dialog that sends the `request` from useRequestForm, and shows its refusal. */
export function FormDialog({
    request: { form, submit, refusal },
    submitLabel = "Save",
    onClose,
    children,
    ...props
}) {
    async function dismiss() {
        if (form.state.isDefaultValue || (await confirm(DISCARD))) onClose();
    }
    return (
        <Dialog
            visible
            onClose={dismiss}
            actions={
                <>
                    <Button variant="outlined" label="Cancel" onPress={onClose} />
                    <form.Subscribe selector={(state) => state.isSubmitting}>
                        {(busy) => <Button label={submitLabel} busy={busy} onPress={submit} />}
                    </form.Subscribe>
                </>
            }
            {...props}
        >
            <ErrorNotice error={refusal} />
            {children}
        </Dialog>
    );
}
