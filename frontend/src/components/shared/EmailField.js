import { emailSchema } from "../../../../domain/accounts.js";
import { FormField } from "./FormField.js";

/** The FormField for an email address. */
export function EmailField(props) {
    return (
        <FormField
            name="email"
            schema={emailSchema}
            label="Email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
}
