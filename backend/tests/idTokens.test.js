import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { decodeJwt, UnsecuredJWT } from "jose";
import { assertRefused, clientOf } from "./support/client.js";
import { newPerson } from "./support/providers/identityProvider.js";
import { appleProof, newNonce, serverWithProviders } from "./support/signIn.js";

async function googleProof(providers, claims) {
    const { nonce, challenge } = newNonce();
    return { token: await providers.google.token({ nonce: challenge, ...claims }), nonce };
}

const secondsFromNow = (seconds) => Math.floor(Date.now() / 1000) + seconds;

for (const [provider, proofOf] of Object.entries({ google: googleProof, apple: appleProof })) {
    describe(provider, () => {
        async function setUp(t) {
            const server = await serverWithProviders(t);
            const proof = (claims) => proofOf(server.providers, claims);
            const send = (fields) => server.oauth(provider, fields);
            return { ...server, proof, send, signIn: async (claims) => send(await proof(claims)) };
        }

        test("the first sign-in makes an account, and the same subject returns to it", async (t) => {
            const { url, signIn } = await setUp(t);
            const person = newPerson();
            const { status, body } = await signIn(person);
            assert.deepEqual([status, body.user.email], [200, person.email]);
            assert.equal((await clientOf(url, body.token).pull()).records.length, 5);
            const again = await signIn({ ...person, email: "changed@example.com" });
            assert.deepEqual(again.body.user, body.user);
        });

        test("first sign-ins that race make one account", async (t) => {
            const { signIn } = await setUp(t);
            const person = newPerson();
            const replies = await Promise.all([1, 2, 3, 4].map(() => signIn(person)));
            assert.equal(new Set(replies.map(({ body }) => body.user.id)).size, 1);
        });

        test("the same email address never joins two accounts", async (t) => {
            const { owner, signIn } = await setUp(t);
            const { email } = owner.user;
            const replies = [await signIn({ email }), await signIn({ email, sub: email })];
            assert.equal(
                new Set([owner, ...replies.map((r) => r.body)].map((a) => a.user.id)).size,
                3,
            );
        });

        test("an address that the provider does not vouch for is left out", async (t) => {
            const { signIn } = await setUp(t);
            for (const claims of [
                { email_verified: false },
                { email_verified: "false" },
                { email: undefined },
            ]) {
                const { user } = (await signIn(claims)).body;
                assert.deepEqual([user.email, user.displayName], [null, "Creator"]);
            }
        });

        test("a token is refused", async (t) => {
            const { signIn } = await setUp(t);
            for (const [fault, claims] of Object.entries({
                "for another audience": { aud: "someone.else" },
                "with no audience": { aud: undefined },
                "from another issuer": { iss: "https://accounts.example.com" },
                "with a wrong signature": { forged: true },
                "signed with an unknown key": { header: { kid: "unknown" } },
                "that has expired": { exp: secondsFromNow(-120) },
                "that never expires": { exp: undefined },
                "with no subject": { sub: undefined },
                "with another nonce": { nonce: newNonce().challenge },
                "that lacks the nonce": { nonce: undefined },
            })) {
                await t.test(fault, async () =>
                    assertRefused(await signIn(claims), 401, "invalid_token"),
                );
            }
        });

        test("an unsigned or malformed token is refused", async (t) => {
            const { proof, send } = await setUp(t);
            const good = await proof();
            for (const token of [
                new UnsecuredJWT(decodeJwt(good.token)).encode(),
                "a.b.c",
                "a",
                "",
            ]) {
                assertRefused(await send({ ...good, token }), 401, "invalid_token");
            }
        });

        test("a token is no use without the nonce that only the app knows", async (t) => {
            const { proof, send } = await setUp(t);
            const good = await proof();
            assertRefused(
                await send({ ...good, nonce: decodeJwt(good.token).nonce }),
                401,
                "invalid_token",
            );
            assert.ok((await send({ ...good, nonce: undefined })).body.error);
            assert.equal((await send(good)).status, 200);
        });

        test("a token works once, also in a race and after housekeeping", async (t) => {
            const { proof, send, services } = await setUp(t);
            const good = await proof();
            const replies = await Promise.all([send(good), send(good), send(good)]);
            assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);
            await services.housekeeping.run();
            assertRefused(await send(good), 401, "invalid_token");
        });

        test("an outage says so, and passes", async (t) => {
            const { providers, signIn } = await setUp(t);
            for (const kind of [503, "hang up", 200]) {
                providers.setOutage(kind);
                assertRefused(
                    await signIn(),
                    503,
                    "provider_unavailable",
                    /not available right now/,
                );
            }
            providers.setOutage(null);
            assert.equal((await signIn()).status, 200);
        });
    });
}

test("Google's tokens from Android have no nonce, and those from iOS one that the app cannot know", async (t) => {
    const { providers, oauth } = await serverWithProviders(t);
    const ios = { azp: providers.settings.googleIosClientId, nonce: "made by AppAuth" };
    for (const claims of [
        { azp: "1-android.apps.googleusercontent.com" },
        { iss: "accounts.google.com" },
        ios,
        { ...ios, aud: ios.azp },
    ]) {
        const token = await providers.google.token({ name: "Video Editor", ...claims });
        assert.equal((await oauth("google", { token })).body.user.displayName, "Video Editor");
        assertRefused(await oauth("google", { token }), 401, "invalid_token");
    }
});

test("only a token that Google's iOS client asked for is spared the nonce", async (t) => {
    const { providers, oauth } = await serverWithProviders(t);
    const { googleIosClientId } = providers.settings;
    const token = (claims) => providers.google.token({ nonce: "unknown", ...claims });
    for (const proof of [
        { token: await token({ aud: googleIosClientId }) },
        { token: await token({ azp: undefined }) },
        { token: await token({ azp: googleIosClientId }), nonce: newNonce().nonce },
    ]) {
        assertRefused(await oauth("google", proof), 401, "invalid_token");
    }
});

test("a name that is too long is cut, and does not stop the sign-in", async (t) => {
    const { providers, oauth } = await serverWithProviders(t);
    const token = await providers.google.token({ name: ` \0${"🎬".repeat(200)}` });
    assert.equal((await oauth("google", { token })).body.user.displayName, "🎬".repeat(80));
});

test("one subject at two providers is two people", async (t) => {
    const { providers, oauth } = await serverWithProviders(t);
    const person = newPerson();
    const google = await oauth("google", await googleProof(providers, person));
    const apple = await oauth("apple", await appleProof(providers, person));
    assert.notEqual(google.body.user.id, apple.body.user.id);
});
