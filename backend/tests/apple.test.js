import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, clientOf } from "./support/client.js";
import { newPerson } from "./support/providers/identityProvider.js";
import { appleProof, newNonce, postAppleForm, serverWithProviders } from "./support/signIn.js";
import { MINUTE } from "./support/testServer.js";

async function begin({ guest, providers }, platform, person) {
    const { nonce, challenge } = newNonce();
    const { body } = await guest.post("/auth/apple/start", { challenge, platform });
    return { nonce, ...(await providers.apple.answersTo(body.url, person)) };
}

async function ticketFor(server, person) {
    const { nonce, Allow } = await begin(server, "android", person);
    return { nonce, token: new URL(await postAppleForm(Allow)).searchParams.get("ticket") };
}

test("the name from the first sign-in is kept", async (t) => {
    const { providers, oauth } = await serverWithProviders(t);
    const person = newPerson();
    for (const displayName of ["Video Editor", null]) {
        const { body } = await oauth("apple", {
            ...(await appleProof(providers, person)),
            displayName,
        });
        assert.equal(body.user.displayName, "Video Editor");
    }
});

test("a code that is missing, unknown or someone else's is refused", async (t) => {
    const { providers, oauth } = await serverWithProviders(t);
    const send = async (authorizationCode) =>
        oauth("apple", { ...(await appleProof(providers)), authorizationCode });
    assertRefused(await send(undefined), 400, "invalid", /authorizationCode/);
    assertRefused(await send("unknown"), 401, "invalid_token");
    assertRefused(
        await send((await appleProof(providers)).authorizationCode),
        401,
        "invalid_token",
    );
});

test("a client secret that Apple refuses is the server's fault, not the user's", async (t) => {
    const { providers, oauth } = await serverWithProviders(t, { appleKeyId: "OTHER12345" });
    assertRefused(await oauth("apple", await appleProof(providers)), 503, "provider_unavailable");
});

test("the browser comes back to its app with a ticket and nothing else", async (t) => {
    const server = await serverWithProviders(t);
    for (const [platform, page] of [
        ["web", `${server.url}/finish-sign-in#`],
        ["android", "videoscriptplanner://finish-sign-in?"],
    ]) {
        const allowed = await postAppleForm((await begin(server, platform)).Allow);
        assert.equal(allowed.replace(/=[\w-]{43}$/, ""), `${page}ticket`);
        const cancelled = await postAppleForm((await begin(server, platform)).Cancel);
        assert.equal(cancelled, `${page}error=user_cancelled_authorize`);
    }
});

test("a ticket signs in the same person as iOS does, with the signed address", async (t) => {
    const server = await serverWithProviders(t);
    const person = newPerson();
    const { user } = (await server.oauth("apple", await ticketFor(server, person))).body;
    assert.deepEqual([user.email, user.displayName], [person.email, "Camera Operator"]);
    const onIos = await server.oauth("apple", await appleProof(server.providers, person));
    assert.equal(onIos.body.user.id, user.id);
});

test("a ticket works once, for five minutes, and only for the app that began", async (t) => {
    const server = await serverWithProviders(t);
    const [ticket, late] = [await ticketFor(server), await ticketFor(server)];
    assertRefused(
        await server.oauth("apple", { ...ticket, nonce: late.nonce }),
        401,
        "invalid_token",
    );
    assert.equal((await server.oauth("apple", ticket)).status, 200);
    assertRefused(await server.oauth("apple", ticket), 401, "invalid_token");
    server.advance(5 * MINUTE);
    assertRefused(await server.oauth("apple", late), 401, "invalid_token");
});

test("a state works once, and expires", async (t) => {
    const server = await serverWithProviders(t);
    const [used, late] = [await begin(server, "web"), await begin(server, "web")];
    await postAppleForm(used.Allow);
    assert.match(await postAppleForm(used.Allow), /#error=expired$/);
    server.advance(30 * MINUTE);
    assert.match(await postAppleForm(late.Allow), /#error=expired$/);
});

test("what is posted to the callback is checked like any other token", async (t) => {
    const server = await serverWithProviders(t);
    const [mine, other] = [await begin(server, "android"), await begin(server, "android")];
    const fields = { ...other.Allow.fields, state: mine.Allow.fields.state, user: "{" };
    const back = new URL(await postAppleForm({ ...mine.Allow, fields }));
    const proof = { token: back.searchParams.get("ticket"), nonce: mine.nonce };
    assertRefused(await server.oauth("apple", proof), 401, "invalid_token");
});

test("without a Services ID, only iOS signs in", async (t) => {
    const { guest, providers, oauth } = await serverWithProviders(t, {
        appleServicesId: undefined,
    });
    const start = await guest.post("/auth/apple/start", { ...newNonce(), platform: "web" });
    assertRefused(start, 400, "provider_not_set_up", /Android and the web/);
    assert.equal((await oauth("apple", await appleProof(providers))).status, 200);
});

async function signInAndDelete(server, beforeDeleting) {
    const person = newPerson();
    await server.oauth("apple", await ticketFor(server, person));
    const { body } = await server.oauth("apple", await appleProof(server.providers, person));
    const liveTokens = () => server.providers.apple.tokensOf(person.sub).length;
    assert.equal(liveTokens(), 2);
    beforeDeleting?.();
    assert.equal((await clientOf(server.url, body.token).send("DELETE", "/account")).status, 204);
    await server.services.background.settled();
    return liveTokens;
}

const storedGrants = ({ services }) => services.db.selectFrom("apple_grants").selectAll().execute();

test("deleting an account revokes its tokens for each client, and nobody else's", async (t) => {
    const server = await serverWithProviders(t);
    const other = newPerson();
    await server.oauth("apple", await appleProof(server.providers, other));
    assert.equal((await signInAndDelete(server))(), 0);
    assert.deepEqual(
        (await storedGrants(server)).map((grant) => grant.refresh_token),
        server.providers.apple.tokensOf(other.sub),
    );
    assert.equal((await storedGrants(server)).length, 1);
});

test("with Apple down the account still goes, and its tokens are revoked later", async (t) => {
    const server = await serverWithProviders(t);
    const liveTokens = await signInAndDelete(server, () => server.providers.setOutage("hang up"));
    await server.services.housekeeping.run();
    assert.equal(liveTokens(), 2);
    server.providers.setOutage(null);
    await server.services.housekeeping.run();
    assert.equal(liveTokens(), 0);
    assert.deepEqual(await storedGrants(server), []);
});
