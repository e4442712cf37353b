import { useForm } from "@tanstack/react-form";
import { useRef, useState } from "react";
import { View } from "react-native";
import { emailSchema, newPasswordSchema, passwordSchema } from "../../../../domain/accounts.js";
import { completeSignIn, useAuth } from "../../context/useAuth.js";
import { signInWithEmail, signUpWithEmail } from "../../services/auth/emailSignIn.js";
import { Button } from "../shared/Button.js";
import { FormField } from "../shared/FormField.js";
import { Notice } from "../shared/Notice.js";

/** Signs in with an email and password, or with `creating` makes the account. */
export function EmailForm({ creating }) {
    const expiredUser = useAuth((state) => state.expiredUser);
    const [refusal, setRefusal] = useState(null);
    const password = useRef(null);
    const form = useForm({
        defaultValues: { email: expiredUser?.email ?? "", password: "" },
        async onSubmit({ value }) {
            setRefusal(null);
            try {
                await completeSignIn(await (creating ? signUpWithEmail : signInWithEmail)(value));
            } catch (error) {
                setRefusal({ creating, message: error.message });
            }
        },
    });
    const submit = () => form.handleSubmit();

    return (
        <View className="gap-4">
            <FormField
                form={form}
                name="email"
                schema={emailSchema}
                label="Email"
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={() => password.current.focus()}
            />
            <FormField
                ref={password}
                form={form}
                name="password"
                schema={creating ? newPasswordSchema : passwordSchema}
                label="Password"
                password
                hint={creating ? "At least 8 characters." : undefined}
                autoComplete={creating ? "new-password" : "current-password"}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            {refusal?.creating === creating && <Notice tone="error" message={refusal.message} />}
            <form.Subscribe selector={(state) => state.isSubmitting}>
                {(busy) => (
                    <Button
                        label={creating ? "Create account" : "Sign in"}
                        busy={busy}
                        onPress={submit}
                    />
                )}
            </form.Subscribe>
        </View>
    );
}
