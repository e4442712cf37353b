import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { after, test } from "node:test";
import { readSettings } from "../app/settings.js";
import { assertRefused, clientOf, signUp } from "./support/client.js";
import { installationFor } from "./support/installation.js";
import { linkIn } from "./support/mail.js";
import { newPerson } from "./support/providers/identityProvider.js";
import { startProviders } from "./support/providers/index.js";
import { newNonce, postAppleForm } from "./support/signIn.js";
import { serverFor } from "./support/testServer.js";

const PHONE = "+447700900123";

const providers = await startProviders();
after(providers.close);

test("a provider that is not set up says so and lets nobody in", async (t) => {
    const { googleKeysUrl, appleUrl, whatsappUrl } = providers.settings;
    const { guest } = await serverFor(t, { googleKeysUrl, appleUrl, whatsappUrl });
    assert.deepEqual((await guest.get("/auth/providers")).body, {
        google: false,
        apple: false,
        whatsapp: false,
        mail: false,
        googleClient: null,
        signUp: "open",
        privacyUrl: null,
    });
    const token = await providers.google.token();
    for (const [path, body] of [
        ["/auth/oauth", { provider: "google", token }],
        ["/auth/oauth", { provider: "apple", token }],
        ["/auth/oauth", { provider: "whatsapp", phone: PHONE, token: "123456" }],
        ["/auth/whatsapp/code", { phone: PHONE }],
        ["/auth/apple/start", { ...newNonce(), platform: "web" }],
    ]) {
        assertRefused(await guest.post(path, body), 400, "provider_not_set_up", /not set up/);
    }
    assertRefused(await guest.post("/auth/oauth", { provider: "password", token }), 400, "invalid");
});

test("the list of providers holds only what is public", async (t) => {
    const { guest } = await serverFor(t, providers.settings);
    const { GOOGLE_CLIENT_ID: id, GOOGLE_AUTH_URL: authUrl } = providers.variables;
    assert.deepEqual((await guest.get("/auth/providers")).body, {
        google: true,
        apple: true,
        whatsapp: true,
        mail: false,
        googleClient: { id, authUrl },
        signUp: "open",
        privacyUrl: null,
    });
});

test("half a provider or a wrong value is refused by name", () => {
    for (const [changed, message] of [
        [{ GOOGLE_CLIENT_ID: "" }, "Google sign-in also needs GOOGLE_CLIENT_ID."],
        [
            { APPLE_KEY_ID: "", APPLE_BUNDLE_ID: "" },
            "Apple sign-in also needs APPLE_KEY_ID, APPLE_BUNDLE_ID.",
        ],
        [{ WHATSAPP_TEMPLATE: " " }, "WhatsApp sign-in also needs WHATSAPP_TEMPLATE."],
        [{ PUBLIC_URL: "http://planner.example.com" }, /^APPLE_SERVICES_ID needs a PUBLIC_URL/],
        [{ PUBLIC_URL: "https://example.com/planner" }, /^PUBLIC_URL must be/],
        [{ PUBLIC_URL: "planner.example.com" }, /^PUBLIC_URL must be/],
        [{ APPLE_PRIVATE_KEY: "AuthKey.p8" }, /^APPLE_PRIVATE_KEY must be/],
        [{ WHATSAPP_DAILY_LIMIT: "lots" }, /^WHATSAPP_DAILY_LIMIT must be/],
        [{ SMTP_URL: "smtp://mail.example.com" }, "SMTP_URL needs MAIL_FROM."],
        [{ SMTP_URL: "mail.example.com:587" }, /^SMTP_URL must be/],
        [{ MAIL_FROM: "Planner" }, /^MAIL_FROM must be/],
    ]) {
        const variables = { ...providers.variables, ...changed };
        assert.throws(() => readSettings(variables), { name: "SetupError", message });
    }
});

test("Apple's key may be on one line, and the public address may end in a slash", () => {
    const { appleKey, publicUrl } = readSettings({
        ...providers.variables,
        APPLE_PRIVATE_KEY: providers.variables.APPLE_PRIVATE_KEY.replaceAll("\n", "\\n"),
        PUBLIC_URL: "https://Planner.example.com/",
    });
    assert.ok(appleKey.equals(providers.settings.appleKey));
    assert.equal(publicUrl, "https://planner.example.com");
});

test("each flow can begin on one instance and end on another, and no log holds a secret", async (t) => {
    const installation = await installationFor(t);
    const serve = () =>
        installation.serve({ ...providers.variables, LOG_LEVEL: "info", SIGN_UP: "open" });
    const instances = [await serve(), await serve()];
    const [first, second] = instances.map(({ url }) => clientOf(url));
    const secrets = [PHONE, providers.variables.WHATSAPP_TOKEN];

    async function signIn(provider, proof) {
        const { body } = await second.post("/auth/oauth", { provider, ...proof });
        assert.ok(body.token, JSON.stringify(body));
        assert.equal((await first.post("/auth/oauth", { provider, ...proof })).status, 401);
        secrets.push(body.token, ...Object.values(proof));
    }

    await signIn("google", { token: await providers.google.token() });

    await first.post("/auth/whatsapp/code", { phone: PHONE });
    await signIn("whatsapp", { phone: PHONE, token: providers.whatsapp.lastCode(PHONE) });
    providers.setOutage(500);
    await first.post("/auth/whatsapp/code", { phone: PHONE });
    providers.setOutage(null);

    const { nonce, challenge } = newNonce();
    const person = newPerson();
    const { body } = await first.post("/auth/apple/start", { challenge, platform: "android" });
    const { fields } = (await providers.apple.answersTo(body.url, person)).Allow;
    const back = await postAppleForm({ action: `${instances[0].url}/auth/apple/callback`, fields });
    await signIn("apple", { token: new URL(back).searchParams.get("ticket"), nonce });
    secrets.push(...Object.values(fields), ...providers.apple.tokensOf(person.sub));

    const { email } = (await signUp(instances[0].url)).user;
    await first.post("/auth/forgot", { email });
    const logs = [await instances[0].stop("SIGTERM")];
    const folder = join(installation.dataDir, "mail");
    const mail = await readFile(join(folder, (await readdir(folder))[0]), "utf8");
    const reset = { token: linkIn(mail).split("=")[1], password: "a brand new password" };
    assert.equal((await second.post("/auth/reset", reset)).status, 204);
    secrets.push(email, ...Object.values(reset));

    logs.push(await instances[1].stop("SIGTERM"));
    // Times, durations and process ids could hold the six digits by chance.
    const output = logs.map((log) => log.output.replace(/":[\d.]+/g, "")).join("");
    assert.match(output, /WhatsApp sign-in failed: 500/);
    assert.match(output, /\/auth\/reset/);
    for (const secret of secrets) assert.ok(!output.includes(secret), secret);
});
