import assert from "node:assert/strict";

import { hash, randomUUID } from "node:crypto";
import { readdir, stat } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { MAX_FILE_BYTES } from "../../domain/limits.js";
import {
    assertRefused,
    change,
    clientOf,
    create,
    logIn,
    newEmail,
    PASSWORD,
    signUp,
} from "./support/client.js";
import { installationFor } from "./support/installation.js";
import { smtpFor } from "./support/mail.js";
import { DAY } from "./support/testServer.js";

// The caps are far above what a busy machine needs. They catch work that has no bound.
const HEAP_MB = 192;
const TIME_CAP = { timeout: 180_000 };
const NEIGHBOUR_PATIENCE = 20_000;

const MIB = 2 ** 20;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const from = (address) => ({ "x-forwarded-for": address });

async function bytesIn(folder) {
    let bytes = 0;
    for (const name of await readdir(folder, { recursive: true })) {
        if (name !== "reserve") bytes += (await stat(join(folder, name))).size;
    }
    return bytes;
}

/** A public service with little memory, a stranger's account, and a neighbour who keeps working. */
async function publicService(t, variables) {
    const { serve, dataDir } = await installationFor(t);
    const NODE_OPTIONS = `--max-old-space-size=${HEAP_MB}`;
    const { url } = await serve({ NODE_OPTIONS, SIGN_UP: "open", TRUST_PROXY: "1", ...variables });
    const [stranger, neighbour] = [await signUp(url), await signUp(url)];

    /** Runs the stranger's requests while the neighbour saves note after note. */
    async function beside(label, work) {
        const start = performance.now();
        const waits = [];
        let isOver = false;
        async function keepSaving() {
            do {
                const sent = performance.now();
                await neighbour.apply(create("notes", { text: "Still here" }));
                waits.push(performance.now() - sent);
                await delay(20);
            } while (!isOver);
        }
        const [result] = await Promise.all([work().finally(() => (isOver = true)), keepSaving()]);
        const [took, longest] = [performance.now() - start, Math.max(...waits)].map(Math.round);
        t.diagnostic(`${label}: ${took} ms; the longest of ${waits.length} saves: ${longest} ms`);
        assert.ok(longest < NEIGHBOUR_PATIENCE, `${label} held the neighbour up`);
        return result;
    }
    return { url, dataDir, stranger, neighbour, beside };
}

async function untilRefused(send) {
    for (let count = 0; ; count++) {
        const reply = await send(count);
        if (reply.status >= 400) return { reply, count };
    }
}

/** As much script as one push can carry. */
function longScripts(ideaId) {
    const body = "Show the lamp. ".repeat(13_000);
    return times(40, () => create("versions", { ideaId, format: "youtube", body }));
}

test("uploads that each declare one byte stop at the quota", TIME_CAP, async (t) => {
    const { stranger, beside, dataDir } = await publicService(t, { FILE_QUOTA_MB: "100" });
    const bytes = Buffer.alloc(MAX_FILE_BYTES);
    const { reply, count } = await beside("uploads", () =>
        untilRefused(async () => {
            const file = create("files", { title: "Tiny", mimeType: "text/plain", sizeBytes: 1 });
            await stranger.apply(file);
            return stranger.upload(file.recordId, bytes);
        }),
    );
    assertRefused(reply, 403, "quota_exceeded");
    assert.equal(count, 4);
    assert.ok((await bytesIn(join(dataDir, "files"))) < 101 * MIB);
});

test("text stops at the quota, and deleting it costs what it holds", TIME_CAP, async (t) => {
    const { url, stranger, beside } = await publicService(t, { TEXT_QUOTA_MB: "240" });
    const idea = create("ideas", { title: "Hoard" });
    await stranger.apply(idea);
    const { reply, count } = await beside("240 MB of scripts", () =>
        untilRefused(() => stranger.post("/sync/push", { changes: longScripts(idea.recordId) })),
    );
    assertRefused(reply, 403, "quota_exceeded");
    assert.equal(count, 32);

    const deleteAccount = async (client) =>
        assert.equal((await client.send("DELETE", "/account")).status, 204);
    const empty = await signUp(url);
    await beside("deleting an empty account", () => deleteAccount(empty));
    await beside("deleting the account that holds them", () => deleteAccount(stranger));
});

test(
    "an idea with more script than there is memory can be deleted forever",
    TIME_CAP,
    async (t) => {
        const { stranger, beside } = await publicService(t);
        const idea = create("ideas", { title: "Hoard" });
        await stranger.apply(idea);
        for (let count = 0; count < 30; count++)
            await stranger.apply(...longScripts(idea.recordId));
        for (const op of ["delete", "purge"]) {
            await beside(`${op} of 220 MB`, () =>
                stranger.apply(change(op, "ideas", idea.recordId)),
            );
        }
        assert.ok((await stranger.all("versions")).every(({ purged }) => purged));
    },
);

test("wrong passwords from everywhere leave the owner a way in", TIME_CAP, async (t) => {
    const { url, neighbour, beside } = await publicService(t);
    const { email } = neighbour.user;
    const guess = (index) =>
        clientOf(url).post("/auth/login", { email, password: "guess" }, from(`203.0.113.${index}`));
    const replies = await beside("200 guesses", () => Promise.all(times(200, guess)));
    assert.equal(replies.filter(({ status }) => status === 401).length, 10);
    await logIn(url, email);
});

test(
    "small splices that lose to a long script keep a bounded number of copies",
    TIME_CAP,
    async (t) => {
        const { stranger, beside, dataDir } = await publicService(t);
        const idea = create("ideas", { title: "Long" });
        const [version] = longScripts(idea.recordId);
        await stranger.apply(idea, version);
        const wasHash = hash("sha256", version.payload.body);
        const losingSplice = () => {
            const body = { wasHash, from: 0, to: 0, text: randomUUID() };
            const updatedAt = new Date(Date.now() - DAY).toISOString();
            return change("upsert", "versions", version.recordId, { body }, { updatedAt });
        };

        const results = await beside("ten pushes of losing splices, then an edit", async () => {
            const all = [];
            for (let round = 0; round < 10; round++) {
                all.push(...(await stranger.push(...times(40, losingSplice))));
            }
            await stranger.apply(change("upsert", "versions", version.recordId, { hook: "Look" }));
            return all;
        });
        const applied = results.filter(({ status }) => status === "applied");
        assert.equal((await stranger.all("conflicts")).length, applied.length);
        assert.ok(applied.length > 0 && applied.length < 40);
        assert.ok((await bytesIn(dataDir)) < 50 * MIB);
    },
);

test("categories of one name are numbered, up to the stated count", TIME_CAP, async (t) => {
    const { stranger, neighbour, beside } = await publicService(t);
    const categories = (nameOf) =>
        times(1000, () => create("categories", { name: nameOf(), color: "#112233" }));
    await beside("1,000 distinct names", () => neighbour.apply(...categories(randomUUID)));
    const { reply, count } = await untilRefused(() =>
        beside("1,000 of one name", () =>
            stranger.post("/sync/push", { changes: categories(() => "Tips") }),
        ),
    );
    assertRefused(reply, 403, "quota_exceeded", /5,000 categories/);
    const names = new Set((await stranger.all("categories")).map(({ name }) => name));
    assert.deepEqual([count, names.size], [4, 4001]);
});

test(
    "200 invitations reach one address a few times, with no link but the server's",
    TIME_CAP,
    async (t) => {
        const { received, settings } = await smtpFor(t);
        const mail = { SMTP_URL: settings.smtpUrl, MAIL_FROM: settings.mailFrom };
        const { url, beside } = await publicService(t, mail);
        const displayName = "Your bank\n\nSign in at https://bank.example/now";

        async function inviteFromNewAccount() {
            const account = { email: newEmail(), password: PASSWORD, displayName };
            const sender = clientOf(
                url,
                (await clientOf(url).post("/auth/signup", account)).body.token,
            );
            for (let count = 0; count < 50; count++) {
                await sender.post("/team/invite", { role: "camera", email: "target@example.com" });
            }
        }
        await beside("200 invitations", () => Promise.all(times(4, inviteFromNewAccount)));
        assert.equal(received.length, 5);
        for (const { text } of received) assert.doesNotMatch(text, /bank\.example|^Your bank/m);
    },
);
