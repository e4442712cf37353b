import { TextField } from "./TextField.js";

/** A TextField of a react-form form, checked against a zod `schema` when the form is submitted. */
export function FormField({ form, name, schema, ...props }) {
    const onSubmit = ({ value }) => schema.safeParse(value).error?.issues[0].message;
    return (
        <form.Field name={name} validators={{ onSubmit }}>
            {(field) => (
                <TextField
                    value={field.state.value}
                    onChangeText={field.handleChange}
                    error={field.state.meta.errors[0]}
                    {...props}
                />
            )}
        </form.Field>
    );
}
