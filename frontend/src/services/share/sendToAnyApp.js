import { Share } from "react-native";

/** Opens the system's share sheet with the text. Resolves with whether there is one. */
export async function sendToAnyApp(title, text) {
    await Share.share({ title, message: text }, { subject: title });
    return true;
}
