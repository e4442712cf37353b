import { Button } from "./Button.js";
import { ErrorNotice } from "./Notice.js";

/** Sends the `request` from useRequestForm, and shows its refusal above. */
export function SubmitButton({ request: { form, submit, refusal }, label }) {
    return (
        <>
            <ErrorNotice error={refusal} />
            <form.Subscribe selector={(state) => state.isSubmitting}>
                {(busy) => <Button label={label} busy={busy} onPress={submit} />}
            </form.Subscribe>
        </>
    );
}
