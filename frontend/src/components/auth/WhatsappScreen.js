import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";
import { codeSchema, phoneSchema } from "../../../../domain/accounts.js";
import { completeSignIn } from "../../context/useAuth.js";
import { useRequestForm } from "../../hooks/useRequestForm.js";
import { sendWhatsappCode, signInWithWhatsapp } from "../../services/auth/whatsapp.js";
import { Button } from "../shared/Button.js";
import { FormField } from "../shared/FormField.js";
import { ErrorNotice, Notice } from "../shared/Notice.js";
import { SubmitButton } from "../shared/SubmitButton.js";
import { AuthPage } from "./AuthPage.js";
import { BackToSignIn } from "./BackToSignIn.js";
import { InvitationField, isSignUpClosed } from "./InvitationField.js";

function PhoneStep({ phone, onSent }) {
    const request = useRequestForm(
        { phone },
        async (values) => onSent((await sendWhatsappCode(values.phone)).phone),
        { invalid_phone: "phone" },
    );
    return (
        <AuthPage icon="logo-whatsapp" title="Your number" subtitle="Get a code in WhatsApp">
            <FormField
                form={request.form}
                name="phone"
                schema={phoneSchema}
                label="Phone number"
                hint="With + and your country code."
                inputMode="tel"
                autoComplete="tel"
                autoFocus
                onSubmitEditing={request.submit}
            />
            <SubmitButton request={request} label="Send code" />
            <BackToSignIn />
        </AuthPage>
    );
}

function CodeStep({ phone, onChangeNumber }) {
    const request = useRequestForm(
        { code: "" },
        async ({ code }) => completeSignIn(await signInWithWhatsapp(phone, code)),
        { invalid_code: "code" },
    );
    const resend = useMutation({
        mutationFn: () => sendWhatsappCode(phone),
        networkMode: "always",
        onSuccess: () => request.form.reset(),
    });
    return (
        <AuthPage icon="logo-whatsapp" title="Enter your code" subtitle={`Sent to ${phone}`}>
            <FormField
                form={request.form}
                name="code"
                schema={codeSchema}
                label="Code"
                hint="It shows in WhatsApp on your main phone."
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                onSubmitEditing={request.submit}
            />
            {isSignUpClosed(request.refusal) && <InvitationField />}
            <SubmitButton request={request} label="Continue" />
            {resend.isSuccess && <Notice tone="success" message="A new code is on its way." />}
            <ErrorNotice error={resend.error} />
            <View>
                <Button
                    variant="text"
                    label="Send again"
                    busy={resend.isPending}
                    onPress={() => resend.mutate()}
                />
                <Button variant="text" label="Change number" onPress={onChangeNumber} />
                <BackToSignIn />
            </View>
        </AuthPage>
    );
}

export function WhatsappScreen() {
    const [{ phone, sent }, setStep] = useState({ phone: "", sent: false });
    return sent ? (
        <CodeStep phone={phone} onChangeNumber={() => setStep({ phone, sent: false })} />
    ) : (
        <PhoneStep phone={phone} onSent={(number) => setStep({ phone: number, sent: true })} />
    );
}
