import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import {
    displayNameSchema,
    NEW_PASSWORD_HINT,
    newPasswordSchema,
    passwordSchema,
} from "../../../../domain/accounts.js";
import { completeSignIn } from "../../context/useAuth.js";
import { useHeldCode } from "../../context/useInvitation.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { useServerInfo } from "../../hooks/useServerInfo.js";
import { signInWithEmail, signUpWithEmail } from "../../services/auth/emailSignIn.js";
import { Button } from "../shared/Button.js";
import { EmailField } from "../shared/EmailField.js";
import { FormField } from "../shared/FormField.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { InvitationField, isSignUpClosed } from "./InvitationField.js";

/** Signs in with an email and password, or with `creating` makes the account. */
export function EmailForm({ creating, email, onForgot }) {
    const emailInput = useRef(null);
    const passwordInput = useRef(null);
    const request = useRequestForm({ displayName: "", email, password: "" }, async (values) =>
        completeSignIn(await (creating ? signUpWithEmail : signInWithEmail)(values)),
    );
    const { form, submit, setRefusal } = request;

    const [cameWithCode] = useState(Boolean(useHeldCode()));
    const needsCode = useServerInfo().signUp === "invited" && !cameWithCode;

    // What was typed serves both forms, but neither's errors hold for the other.
    useEffect(() => {
        setRefusal(null);
        form.setErrorMap({ onSubmit: { fields: {} } });
    }, [creating, form, setRefusal]);

    return (
        <View className="gap-3">
            {creating && (
                <FormField
                    form={form}
                    name="displayName"
                    schema={displayNameSchema}
                    label="Your name (optional)"
                    autoComplete="name"
                    autoCapitalize="words"
                    enterKeyHint="next"
                    onSubmitEditing={() => emailInput.current.focus()}
                />
            )}
            <EmailField
                ref={emailInput}
                form={form}
                enterKeyHint="next"
                onSubmitEditing={() => passwordInput.current.focus()}
            />
            <FormField
                ref={passwordInput}
                form={form}
                name="password"
                schema={creating ? newPasswordSchema : passwordSchema}
                label="Password"
                password
                hint={creating ? NEW_PASSWORD_HINT : undefined}
                autoComplete={creating ? "new-password" : "current-password"}
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            {creating && (needsCode || isSignUpClosed(request.refusal)) && (
                <InvitationField hint="This server makes accounts only by invitation. Paste its link, or type its code." />
            )}
            <View className="mt-2 gap-3">
                <SubmitButton request={request} label={creating ? "Create account" : "Sign in"} />
            </View>
            <Button
                variant="text"
                label="Forgot password?"
                // Named by its text, so that the label "Password" finds only the field.
                aria-label={undefined}
                className="-my-2 self-center"
                onPress={() => onForgot(form.state.values.email)}
            />
        </View>
    );
}
