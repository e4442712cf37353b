import { useState } from "react";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { requestResetLink } from "../../services/auth/emailSignIn.js";
import { EmailField } from "../shared/EmailField.js";
import { Notice } from "../shared/Notice.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { AuthPage } from "./AuthPage.js";
import { BackToSignIn } from "./BackToSignIn.js";

const SENT = {
    tone: "success",
    message:
        "If that address signs in with a password, a link is on its way. Check your spam folder too.",
};
const KEPT = {
    tone: "warning",
    message:
        "This server sends no mail. If that address signs in with a password, whoever runs the server can give you the link.",
};

/** Asks for a reset link. The address comes from the sign-in form, and `onBack` returns it there. */
export function ForgotPassword({ email, onBack }) {
    const [outcome, setOutcome] = useState(null);
    const request = useRequestForm({ email }, async (values) => {
        setOutcome(null);
        const { mail } = await requestResetLink(values.email);
        setOutcome(mail ? SENT : KEPT);
    });
    const { form, submit } = request;

    return (
        <AuthPage icon="key" title="Reset your password" subtitle="Get a link to choose a new one">
            <EmailField form={form} autoFocus enterKeyHint="send" onSubmitEditing={submit} />
            {outcome && <Notice {...outcome} />}
            <SubmitButton request={request} label="Send reset link" />
            <BackToSignIn onPress={() => onBack(form.state.values.email)} />
        </AuthPage>
    );
}
