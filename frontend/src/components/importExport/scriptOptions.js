import { hasScript, NO_SCRIPT } from "../../../../domain/prompter.js";
import { shareText } from "../../../../domain/share.js";
import { showToast } from "../../context/useToast.js";
import { saveScriptFile } from "../../services/exporting/scriptFile.js";
import { sendToAnyApp } from "../../services/share/sendToAnyApp";
import { copyText } from "../shared/copyText.js";

/** The options of a version's menu that take its script out of the app. */
export function scriptOptions({ userId }, idea, version) {
    async function share() {
        const text = shareText(idea, version);
        if (!(await sendToAnyApp(idea.title, text))) await copyText(text, "Script");
    }
    async function save() {
        if (await saveScriptFile(userId, idea, version))
            showToast({ tone: "success", message: "Script saved" });
    }
    const ifWritten = (action) =>
        hasScript(version) ? action : () => showToast({ tone: "warning", message: NO_SCRIPT });
    return [
        { label: "Share with…", icon: "share-outline", value: ifWritten(share) },
        { label: "Save as file", icon: "download-outline", value: ifWritten(save) },
    ];
}
