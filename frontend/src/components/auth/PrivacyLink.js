import { Linking } from "react-native";
import { attempt } from "../../context/attempt.js";
import { useServerInfo } from "../../hooks/useServerInfo.js";
import { Button } from "../shared/Button.js";

/** The server's privacy policy, or else the build's, which the app stores require. */
export function PrivacyLink() {
    const url = useServerInfo().privacyUrl ?? process.env.EXPO_PUBLIC_PRIVACY_URL;
    if (!url) return null;
    return (
        <Button
            role="link"
            variant="text"
            label="Privacy policy"
            className="self-center"
            onPress={() => attempt(() => Linking.openURL(url))}
        />
    );
}
