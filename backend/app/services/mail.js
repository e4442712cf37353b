import { createHash, randomUUID } from "node:crypto";
import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createTransport } from "nodemailer";
import { unlessMissing } from "./storage.js";

const SMTP_PATIENCE = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

// File names hold no address, as one can be too long for a name or contain a slash.
const tagOf = (email) => createHash("sha256").update(email).digest("hex").slice(0, 24);

/** Sends mail through SMTP_URL or, with none, leaves it in DATA_DIR/mail for the operator. */
export function createMail({ settings, now }) {
    const folder = join(settings.dataDir, "mail");
    const smtp = settings.smtpUrl && createTransport({ url: settings.smtpUrl, ...SMTP_PATIENCE });

    async function keep({ to, subject, text }) {
        const name = [now(), tagOf(to), randomUUID(), "txt"].join(".");
        const content = `To: ${to}\nSubject: ${subject.replace(/\s+/g, " ")}\n\n${text}\n`;
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(join(folder, name), content, { mode: 0o600 });
    }

    const deliver = ({ to, subject, text }) =>
        smtp.sendMail({ from: settings.mailFrom, to: { address: to }, subject, text });

    async function removeWhere(matches) {
        for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
            if (matches(name.split("."))) await rm(join(folder, name), { force: true });
        }
    }

    return {
        sends: Boolean(smtp),

        /** Takes { to, subject, text }. Throws when the mail server refuses it or does not answer. */
        send: smtp ? deliver : keep,

        /** Removes the kept mail to this address. */
        removeFor: (email) => removeWhere(([, tag]) => tag === tagOf(email)),

        removeBefore: (time) => removeWhere(([writtenAt]) => Number(writtenAt) < time),
    };
}
