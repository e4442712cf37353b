import { Button } from "./Button.js";
import { Notice } from "./Notice.js";

/** Sends the `request` from useRequestForm, and shows its refusal above. */
export function SubmitButton({ request: { form, submit, refusal }, label }) {
    return (
        <>
            {refusal && <Notice tone="error" message={refusal.message} />}
            <form.Subscribe selector={(state) => state.isSubmitting}>
                {(busy) => <Button label={label} busy={busy} onPress={submit} />}
            </form.Subscribe>
        </>
    );
}
