import { DialogFrame } from "./DialogFrame.js";
import { PromptHost } from "./PromptHost.js";

/** A centred dialog. Escape, Android's back and a tap outside call `onClose`; `onClosed` follows. */
export function Dialog({ children, ...props }) {
    return (
        <DialogFrame {...props}>
            {children}
            <PromptHost />
        </DialogFrame>
    );
}
