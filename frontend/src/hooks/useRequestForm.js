import { useForm } from "@tanstack/react-form";
import { useState } from "react";

/**
 * A form whose `send` may be refused. A refusal whose code is in `fieldOf` shows beside that field;
 * any other becomes the `refusal`, for SubmitButton.
 */
export function useRequestForm(defaultValues, send, fieldOf = {}) {
    const [refusal, setRefusal] = useState(null);
    const form = useForm({
        defaultValues,
        async onSubmit({ value, formApi }) {
            setRefusal(null);
            try {
                await send(value, formApi);
            } catch (error) {
                const field = fieldOf[error.code];
                if (field)
                    formApi.setErrorMap({ onSubmit: { fields: { [field]: error.message } } });
                else setRefusal(error);
            }
        },
    });
    // The keyboard's Enter is not held back as the busy button is.
    const submit = () => form.state.isSubmitting || form.handleSubmit();
    return { form, submit, refusal, setRefusal };
}
