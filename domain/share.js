import { cleanText } from "./text.js";

export const shareText = ({ title }, { hook, body }) =>
    cleanText(`${title}\n\nHOOK: ${hook}\n\n${body}`);

/** Opens the app itself, and fails where it is not installed. */
export const whatsAppLink = (text) => `whatsapp://send?text=${encodeURIComponent(text)}`;

/** Opens a page that leads on to the app or to WhatsApp Web. */
export const whatsAppWebLink = (text) => `https://wa.me/?text=${encodeURIComponent(text)}`;
