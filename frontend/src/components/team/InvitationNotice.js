import Constants from "expo-constants";
import { useEffect } from "react";
import { Linking, Platform } from "react-native";
import { useHeldCode } from "../../context/useInvitation.js";
import { serverAddress } from "../../services/api/serverAddress";
import { setInvitationTried } from "../../services/team/heldInvitation.js";
import { Notice } from "../shared/Notice.js";

const openInApp = (code) =>
    Linking.openURL(
        `${Constants.expoConfig.scheme}://join?${new URLSearchParams({ code, server: serverAddress() })}`,
    );

/** Tells someone who came by an invitation link why they are asked to sign in. */
export function InvitationNotice() {
    const code = useHeldCode();
    // Whoever signs in next is asked afresh.
    useEffect(() => void setInvitationTried(false), []);
    if (!code) return null;
    return (
        <Notice
            message="You are invited to a team. Sign in or create an account to join it."
            action={
                Platform.OS === "web" && {
                    label: "Open in the phone app",
                    onPress: () => openInApp(code),
                }
            }
        />
    );
}
