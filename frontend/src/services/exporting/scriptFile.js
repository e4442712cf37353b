import { cleanText } from "../../../../domain/text.js";
import { versionName } from "../../../../domain/versions.js";
import { safeFileName } from "./fileNames.js";
import { makeOutgoingFile } from "./outgoing";

/** Saves a version as plain text, which any editor or prompter opens. Resolves as the file's `save` does. */
export async function saveScriptFile(userId, idea, version) {
    const name = safeFileName(`${idea.title} - ${versionName(version)}`, ".txt");
    const text = [`# ${idea.title}`, version.hook, version.body].filter(Boolean).join("\n\n");
    const bytes = new TextEncoder().encode(cleanText(`${text}\n`));
    const file = await makeOutgoingFile({ userId, name, mimeType: "text/plain" }, (write) =>
        write(bytes),
    );
    return file.save();
}
