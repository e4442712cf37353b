import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { useAuth } from "../../context/useAuth.js";
import { useInvitation } from "../../context/useInvitation.js";

/** Keeps the code of /join#CODE, or of the app's own join?code=CODE, and moves on. */
export function InvitationLink() {
    const params = useLocalSearchParams();
    const code = params["#"] ?? params.code;
    useFocusEffect(
        useCallback(() => {
            if (code) useInvitation.setState({ code: String(code), tried: false });
            router.dismissTo(useAuth.getState().phase === "signedIn" ? "/join-team" : "/sign-in");
        }, [code]),
    );
    return null;
}
