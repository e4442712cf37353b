import Constants from "expo-constants";
import { Linking, Platform } from "react-native";
import { useInvitation } from "../../context/useInvitation.js";
import { Notice } from "../shared/Notice.js";

const openInApp = (code) =>
    Linking.openURL(`${Constants.expoConfig.scheme}://join?code=${encodeURIComponent(code)}`);

/** Tells someone who came by an invitation link why they are asked to sign in. */
export function InvitationNotice() {
    const code = useInvitation((state) => state.code);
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
