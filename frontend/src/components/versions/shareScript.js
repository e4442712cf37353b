import { hasScript, NO_SCRIPT } from "../../../../domain/prompter.js";
import { shareText } from "../../../../domain/share.js";
import { attempt } from "../../context/attempt.js";
import { showToast } from "../../context/useToast.js";
import { sendToWhatsApp } from "../../services/share/sendToWhatsApp";

/** Shares a version of an idea through WhatsApp, or says that there is nothing to share. */
export function shareScript(idea, version) {
    if (hasScript(version)) attempt(() => sendToWhatsApp(shareText(idea, version)));
    else showToast({ tone: "warning", message: NO_SCRIPT });
}
