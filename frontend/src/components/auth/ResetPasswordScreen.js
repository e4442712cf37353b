import { router } from "expo-router";
import { useEffect, useState } from "react";
import { NEW_PASSWORD_HINT, newPasswordSchema } from "../../../../domain/accounts.js";
import { useAuth } from "../../context/useAuth.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { checkResetLink, resetPassword } from "../../services/auth/emailSignIn.js";
import { Button } from "../shared/Button.js";
import { FormField } from "../shared/FormField.js";
import { ErrorNotice } from "../shared/Notice.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { AuthPage } from "./AuthPage.js";
import { ForgotPassword } from "./ForgotPassword.js";
import { useLinkValues } from "./useLinkValues.js";

const leave = () => router.replace(useAuth.getState().phase === "signedIn" ? "/" : "/sign-in");

const isDeadLink = (error) => error?.code === "invalid_link";

function ResetSteps({ token }) {
    const [step, setStep] = useState(token ? "choose" : "newLink");
    const [deadLink, setDeadLink] = useState(null);
    const request = useRequestForm({ password: "" }, async ({ password }) => {
        await resetPassword(token, password);
        setStep("done");
        // If this browser is signed in to that account, a sync finds that its session has ended.
        const { phase, session } = useAuth.getState();
        if (phase === "signedIn") session.sync();
    });

    useEffect(() => {
        if (!token) return;
        // Any other failure shows when the password is saved.
        checkResetLink(token).catch((error) => isDeadLink(error) && setDeadLink(error));
    }, [token]);
    const refusal = deadLink ?? request.refusal;

    if (step === "newLink") return <ForgotPassword email="" onBack={leave} />;
    if (step === "done") {
        return (
            <AuthPage
                icon="checkmark"
                title="Password changed"
                subtitle="Sign in with it on each device. Work that is saved there will then sync."
            >
                <Button label="Continue" onPress={leave} />
            </AuthPage>
        );
    }
    if (isDeadLink(refusal)) {
        return (
            <AuthPage
                icon="key"
                title="Link no longer works"
                subtitle="Each one sets a password once"
            >
                <ErrorNotice error={refusal} />
                <Button label="Get a new link" onPress={() => setStep("newLink")} />
                <Button variant="text" label="Cancel" onPress={leave} />
            </AuthPage>
        );
    }
    return (
        <AuthPage icon="key" title="Choose a password" subtitle="This signs out all your devices">
            <FormField
                form={request.form}
                name="password"
                schema={newPasswordSchema}
                label="New password"
                hint={NEW_PASSWORD_HINT}
                password
                autoComplete="new-password"
                autoFocus
                enterKeyHint="go"
                onSubmitEditing={request.submit}
            />
            <SubmitButton request={request} label="Save password" />
            <Button variant="text" label="Cancel" onPress={leave} />
        </AuthPage>
    );
}

/** The page behind a mailed link. It needs neither a session nor the device database. */
export function ResetPasswordScreen() {
    const { token } = useLinkValues();
    return <ResetSteps key={token} token={token} />;
}
