import { router, useFocusEffect, useRoute } from "expo-router";
import { useCallback } from "react";
import { sharedText } from "../../../../domain/capture.js";
import { isBlank } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { useAuth } from "../../context/useAuth.js";
import { addIncoming } from "../../context/useIncoming.js";
import { showToast } from "../../context/useToast.js";
import { takeShared } from "../../services/capture/takeShared";

const goHome = () => router.dismissTo(useAuth.getState().phase === "signedIn" ? "/" : "/sign-in");

function receiveShare() {
    attempt(() => {
        const text = sharedText(takeShared());
        if (isBlank(text))
            showToast({ tone: "warning", message: "That share held no text or link." });
        else addIncoming({ text, confirmed: true });
    });
    goHome();
}

/** Where expo-sharing sends the app after a share. */
export function ShareSheetLink() {
    useFocusEffect(receiveShare);
    return null;
}

/** /capture?title=…&text=…&url=…, the web app's share target. With no text it starts a blank idea. */
export function CaptureLink() {
    // useLocalSearchParams would decode a second time, and so change a link that holds "%20".
    const { title, text: body, url } = useRoute().params ?? {};
    const text = sharedText([title, body, url].flat().filter(Boolean));
    useFocusEffect(
        useCallback(() => {
            addIncoming({ text, confirmed: false });
            goHome();
        }, [text]),
    );
    return null;
}
