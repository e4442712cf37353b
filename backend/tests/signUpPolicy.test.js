import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../app/settings.js";
import { assertRefused, clientOf, logIn, newEmail, PASSWORD } from "./support/client.js";
import { newPerson } from "./support/providers/identityProvider.js";
import { appleProof, newNonce, serverWithProviders } from "./support/signIn.js";
import { accept, invite } from "./support/team.js";
import { DAY, serverFor, startTestServer } from "./support/testServer.js";

const INVITED = { signUp: "invited" };

function settingsFrom(variables) {
    const { signUp, publicUrl, trustProxy } = readSettings(variables);
    return { signUp, publicUrl, trustProxy };
}

const trySignUp = (guest, fields) =>
    guest.post("/auth/signup", { email: newEmail(), password: PASSWORD, ...fields });

const assertClosed = (reply, message) => assertRefused(reply, 403, "sign_up_closed", message);

test("sign-up is open on a private server, and by invitation on a published one", async (t) => {
    const PUBLISHED = { PUBLIC_URL: "https://planner.example.com" };
    const from = (remoteAddress) => ({ remoteAddress });
    const through = (name, value) => ({ headers: { [name]: value } });
    const CASES = [
        [
            {},
            ["127.0.0.1", "::1", "192.168.1.20", "::ffff:10.0.0.7", "fd00::7"].map(from),
            [
                ...["203.0.113.9", "::ffff:203.0.113.9", "2001:db8::9"].map(from),
                through("x-forwarded-for", "192.168.1.20"),
                through("forwarded", "for=192.168.1.20"),
                through("x-real-ip", "127.0.0.1"),
                through("x-forwarded-proto", "https"),
            ],
        ],
        [{ PUBLIC_URL: "http://localhost:8000", TRUST_PROXY: "0" }, [{}], []],
        [{ PUBLIC_URL: "https://[::1]" }, [{}], []],
        [PUBLISHED, [], [{}]],
        [{ PUBLIC_URL: "https://localhost.example.com" }, [], [{}]],
        [{ TRUST_PROXY: "1" }, [], [{}, through("x-forwarded-for", "127.0.0.1")]],
        [{ SIGN_UP: "invited" }, [], [{}]],
        [{ SIGN_UP: "open", TRUST_PROXY: "1", ...PUBLISHED }, [{}, from("203.0.113.9")], []],
    ];
    for (const [variables, admitted, refused] of CASES) {
        const { app } = await serverFor(t, settingsFrom(variables));
        for (const caller of [...admitted, ...refused]) {
            const body = { email: newEmail(), password: PASSWORD };
            const told = await app.inject({ ...caller, url: "/auth/providers" });
            const reply = await app.inject({
                ...caller,
                method: "POST",
                url: "/auth/signup",
                body,
            });
            assert.deepEqual(
                [told.json().signUp, reply.statusCode],
                admitted.includes(caller) ? ["open", 201] : ["invited", 403],
                JSON.stringify([variables, caller]),
            );
        }
    }
});

test("of those who race to be the first account, one gets in", async (t) => {
    const { url, close } = await startTestServer(INVITED);
    t.after(close);
    const guest = clientOf(url);
    assert.equal((await guest.get("/auth/providers")).body.signUp, "open");
    const replies = await Promise.all([1, 2, 3, 4].map(() => trySignUp(guest)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 403, 403, 403]);
});

test("a refusal says how to get in, and not who has an account", async (t) => {
    const { guest, owner, url } = await serverFor(t, INVITED);
    const stranger = await trySignUp(guest);
    assertClosed(stranger, /need an invitation.*link.*code/);
    assert.deepEqual((await trySignUp(guest, { email: owner.user.email })).body, stranger.body);
    await logIn(url, owner.user.email);
});

test("an invitation makes one account, which can then join", async (t) => {
    const { guest, owner, url } = await serverFor(t, INVITED);
    const { inviteCode, link } = await invite(owner);
    const taken = await trySignUp(guest, { email: owner.user.email, inviteCode });
    assertRefused(taken, 409, "account_exists");

    const forms = [inviteCode, link, inviteCode.toLowerCase()];
    const replies = await Promise.all(forms.map((form) => trySignUp(guest, { inviteCode: form })));
    const [made, ...others] = replies.sort((a, b) => a.status - b.status);
    assert.equal(made.status, 201);
    for (const reply of others) assertClosed(reply, /already made an account/);

    const newcomer = clientOf(url, made.body.token);
    assert.deepEqual((await newcomer.get("/assigned")).body.teams, []);
    assert.equal((await accept(newcomer, inviteCode)).status, 200);
    assertClosed(await trySignUp(guest, { inviteCode }), /already been used/);
});

test("an invitation that is no good says why, and an open server ignores it", async (t) => {
    const { guest, owner, advance } = await serverFor(t, INVITED);
    const [revoked, old] = [await invite(owner), await invite(owner)];
    await owner.send("DELETE", `/team/${revoked.id}`);
    advance(8 * DAY);
    const open = await serverFor(t);
    for (const [inviteCode, message] of [
        [revoked.inviteCode, /was revoked/],
        [old.inviteCode, /has expired/],
        ["0000-0000-0000-0000", /No invitation has this code/],
        ["0000", /16 letters and digits/],
    ]) {
        assertClosed(await trySignUp(guest, { inviteCode }), message);
        assert.equal((await trySignUp(open.guest, { inviteCode })).status, 201);
    }
});

const PROOFS = {
    async google({ providers }, person) {
        const { nonce, challenge } = newNonce();
        return { token: await providers.google.token({ nonce: challenge, ...person }), nonce };
    },
    apple: ({ providers }, person) => appleProof(providers, person),
    async whatsapp({ providers, guest }) {
        const phone = "+447700900123";
        await guest.post("/auth/whatsapp/code", { phone });
        return { phone, token: providers.whatsapp.lastCode(phone) };
    },
};

for (const [provider, proofOf] of Object.entries(PROOFS)) {
    test(`a new account through ${provider} needs an invitation, and a return does not`, async (t) => {
        const server = await serverWithProviders(t, INVITED);
        const person = newPerson();
        const signIn = async (fields) =>
            server.oauth(provider, { ...(await proofOf(server, person)), ...fields });
        assertClosed(await signIn(), /need an invitation/);
        assert.deepEqual(server.providers.apple.tokensOf(person.sub), []);

        const { inviteCode } = await invite(server.owner);
        const { status, body } = await signIn({ inviteCode });
        assert.equal(status, 200);
        assert.deepEqual((await signIn()).body.user, body.user);
    });
}

test("a WhatsApp code that met a closed sign-up works again with an invitation, once", async (t) => {
    const server = await serverWithProviders(t, INVITED);
    const proof = await PROOFS.whatsapp(server);
    assertClosed(await server.oauth("whatsapp", proof));
    const { inviteCode } = await invite(server.owner);
    assert.equal((await server.oauth("whatsapp", { ...proof, inviteCode })).status, 200);
    assertRefused(await server.oauth("whatsapp", proof), 401, "invalid_code");
});
