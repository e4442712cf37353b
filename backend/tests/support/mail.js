import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { unlessMissing } from "../../app/services/storage.js";

/** The mail that a server with no SMTP_URL has kept for this address, oldest first. */
export async function keptMail({ settings, background }, address) {
    await background.settled();
    const folder = join(settings.dataDir, "mail");
    const names = (await readdir(folder).catch(unlessMissing)) ?? [];
    const texts = await Promise.all(
        names.sort().map((name) => readFile(join(folder, name), "utf8")),
    );
    return texts.filter((text) => text.startsWith(`To: ${address}\n`));
}

export const linkIn = (text) => /^http\S+$/m.exec(text)[0];
