import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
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

/** A real SMTP server that wants a password. It holds each message until `accept` resolves. */
export async function smtpFor(t, accept = async () => {}) {
    const received = [];
    const smtp = new SMTPServer({
        disabledCommands: ["STARTTLS"],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onAuth: ({ username, password }, session, done) =>
            password === "p@ss"
                ? done(null, { user: username })
                : done(new Error("Wrong password")),
        async onData(stream, { envelope }, done) {
            const decoded = (await text(stream))
                .replaceAll("=\r\n", "")
                .replaceAll("=3D", "=")
                .replaceAll("\r\n", "\n");
            received.push({ to: envelope.rcptTo.map(({ address }) => address), text: decoded });
            accept().then(() => done(), done);
        },
    });
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    t.after(() => new Promise((closed) => smtp.close(closed)));
    const smtpUrl = `smtp://planner:p%40ss@127.0.0.1:${smtp.server.address().port}`;
    return { received, settings: { smtpUrl, mailFrom: "Planner <planner@example.com>" } };
}
