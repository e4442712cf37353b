import * as Linking from "expo-linking";
import { Share } from "react-native";
import { whatsAppLink } from "../../../../domain/share.js";

/** Opens WhatsApp with the text filled in, or the system's share sheet where that fails. */
export const sendToWhatsApp = (text) =>
    Linking.openURL(whatsAppLink(text)).catch(() => Share.share({ message: text }));
