import { Button } from "./Button.js";

/** The Button that submits a react-form form, and is busy until that ends. */
export function SubmitButton({ form, ...props }) {
    return (
        <form.Subscribe selector={(state) => state.isSubmitting}>
            {(busy) => <Button busy={busy} onPress={() => form.handleSubmit()} {...props} />}
        </form.Subscribe>
    );
}
