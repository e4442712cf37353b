import { whatsAppWebLink } from "../../../../domain/share.js";

/** Opens WhatsApp in a new window, which a browser allows only in answer to a tap. */
export async function sendToWhatsApp(text) {
    window.open(whatsAppWebLink(text), "_blank", "noopener");
}
