import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { completeSignIn } from "../../context/useAuth.js";
import { finishFromBrowser } from "../../services/auth/browserSignIn.js";
import { ErrorNotice } from "../shared/Notice.js";
import { AuthPage } from "./AuthPage.js";
import { BackToSignIn, returnToSignIn } from "./BackToSignIn.js";
import { InvitationField, isSignUpClosed } from "./InvitationField.js";
import { useLinkValues } from "./useLinkValues.js";

/** Where Google's and Apple's pages lead back to. */
export function FinishSignInScreen() {
    const [answer] = useState(useLinkValues());
    const [failure, setFailure] = useState(null);

    useEffect(() => {
        finishFromBrowser(answer)
            .then((signIn) => (signIn ? completeSignIn(signIn) : returnToSignIn()))
            .catch(setFailure);
    }, [answer]);

    return (
        <AuthPage
            icon="videocam"
            title="Video Script Planner"
            subtitle={failure ? "You are not signed in" : "Signing you in…"}
        >
            {failure ? (
                <ErrorNotice error={failure} />
            ) : (
                <ActivityIndicator aria-label="Signing in" />
            )}
            {isSignUpClosed(failure) && <InvitationField />}
            <BackToSignIn />
        </AuthPage>
    );
}
