import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, logIn, newEmail, PASSWORD } from "./support/client.js";
import { keptMail, linkIn, smtpFor } from "./support/mail.js";
import { serverWithProviders } from "./support/signIn.js";
import { MINUTE } from "./support/testServer.js";

const NEW_PASSWORD = "a brand new password";

const tokenIn = (mail) => linkIn(mail).split("#token=")[1];

async function setUp(t, overrides) {
    const server = await serverWithProviders(t, overrides);
    const { guest, services } = server;
    const { email } = server.owner.user;
    const forgot = (address = email, headers) =>
        guest.post("/auth/forgot", { email: address }, headers);
    return {
        ...server,
        email,
        forgot,
        reset: (token, password = NEW_PASSWORD) => guest.post("/auth/reset", { token, password }),
        tryPassword: (password) => guest.post("/auth/login", { email, password }),
        async newToken() {
            await forgot();
            return tokenIn((await keptMail(services, email)).at(-1));
        },
    };
}

test("a link through SMTP sets a new password, ends every session and is followed by a notice", async (t) => {
    const { received, settings } = await smtpFor(t);
    const { url, owner, email, services, forgot, reset, tryPassword } = await setUp(t, settings);
    const secondDevice = await logIn(url, email);

    assert.deepEqual((await forgot(` ${email.toUpperCase()} `)).body, { mail: true });
    assert.deepEqual(await keptMail(services, email), []);
    assert.deepEqual(received[0].to, [email]);
    assert.match(received[0].text, /^From: Planner <planner@example.com>$/m);
    assert.equal((await owner.get("/sync/pull")).status, 200);

    assert.equal((await reset(tokenIn(received[0].text))).status, 204);
    for (const device of [owner, secondDevice]) {
        assertRefused(await device.get("/sync/pull"), 401, "signed_out");
    }
    assertRefused(await tryPassword(PASSWORD), 401, "wrong_credentials");
    assert.equal((await tryPassword(NEW_PASSWORD)).body.user.id, owner.user.id);
    await services.background.settled();
    assert.match(received[1].text, /^Subject: .* password was changed$/m);
});

test("a link can be checked without using it, until it is used", async (t) => {
    const { guest, newToken, reset } = await setUp(t);
    const token = await newToken();
    const check = () => guest.post("/auth/reset/check", { token });
    assert.equal((await check()).status, 204);
    assert.equal((await reset(token)).status, 204);
    assertRefused(await check(), 400, "invalid_link", /already used/);
});

test("the answer waits for no mail server, and does not tell that one refused", async (t) => {
    let refuse;
    const verdict = new Promise((resolve) => (refuse = resolve));
    const { settings } = await smtpFor(t, () =>
        verdict.then(() => Promise.reject(new Error("No"))),
    );
    const { forgot, services } = await setUp(t, settings);
    const answers = [await forgot(), await forgot(newEmail())];
    refuse();
    await services.background.settled();
    answers.push(await forgot());
    for (const { status, body } of answers) assert.deepEqual([status, body], [202, { mail: true }]);
});

test("with no SMTP the link is kept for the operator, and built from PUBLIC_URL", async (t) => {
    const publicUrl = "https://planner.example.com";
    const { services, email, forgot, reset } = await setUp(t, { publicUrl, trustProxy: true });
    const { status, body } = await forgot(email, { "x-forwarded-host": "other.example.com" });
    assert.deepEqual([status, body], [202, { mail: false }]);
    const [mail] = await keptMail(services, email);
    assert.equal(linkIn(mail), `${publicUrl}/reset-password#token=${tokenIn(mail)}`);
    const stored = await services.db.selectFrom("one_time_secrets").selectAll().execute();
    assert.ok(!JSON.stringify(stored).includes(tokenIn(mail)));
    assert.equal((await reset(tokenIn(mail))).status, 204);
});

test("an address with no password gets the same answers and no mail", async (t) => {
    const { services, providers, oauth, email, forgot } = await setUp(t, { attemptScale: 1 });
    const withGoogle = (await oauth("google", { token: await providers.google.token() })).body.user;
    for (const address of [email, newEmail(), withGoogle.email]) {
        const replies = await Promise.all([1, 2, 3, 4, 5, 6].map(() => forgot(address)));
        assert.deepEqual(
            replies.map(({ status }) => status).sort(),
            [202, 202, 202, 202, 202, 429],
        );
        assert.equal((await keptMail(services, address)).length, address === email ? 5 : 0);
    }
});

test("a link works once, and takes the other links with it", async (t) => {
    const { newToken, reset } = await setUp(t);
    const [older, newer] = [await newToken(), await newToken()];
    assertRefused(await reset(older, "short"), 400, "invalid", /at least 8/);
    const replies = await Promise.all([reset(older), reset(older), reset(older)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [204, 400, 400]);
    for (const token of [newer, "made up", ""]) {
        assertRefused(await reset(token), 400, "invalid_link", /Ask for a new one/);
    }
});

test("a link lasts 30 minutes, and kept mail a week", async (t) => {
    const { services, email, newToken, reset, advance } = await setUp(t);
    const late = await newToken();
    advance(2 * MINUTE);
    const inTime = await newToken();
    advance(28 * MINUTE);
    assertRefused(await reset(late), 400, "invalid_link");
    assert.equal((await reset(inTime)).status, 204);

    await services.housekeeping.run();
    assert.equal((await keptMail(services, email)).length, 3);
    advance(7 * 24 * 60 * MINUTE + MINUTE);
    await services.housekeeping.run();
    assert.deepEqual(await keptMail(services, email), []);
});

test("a reset lifts the lock that wrong guesses left", async (t) => {
    const { newToken, reset, tryPassword } = await setUp(t, { attemptScale: 1 });
    for (let guess = 0; guess < 10; guess++) await tryPassword("wrong guess");
    assertRefused(await tryPassword(PASSWORD), 429, "too_many_attempts");
    await reset(await newToken());
    assert.equal((await tryPassword(NEW_PASSWORD)).status, 200);
});

test("a sign-in with the old password that a reset overtakes gets no session", async (t) => {
    const { services, newToken, reset, tryPassword } = await setUp(t);
    const token = await newToken();
    const { start } = services.sessions;
    t.mock.method(services.sessions, "start", (user) => reset(token).then(() => start(user)));
    assertRefused(await tryPassword(PASSWORD), 401, "wrong_credentials");
    assert.deepEqual(await services.db.selectFrom("sessions").selectAll().execute(), []);
});

test("deleting the account removes its links and kept mail", async (t) => {
    const { services, owner, email, newToken, reset } = await setUp(t);
    const token = await newToken();
    await owner.send("DELETE", "/account");
    assert.deepEqual(await keptMail(services, email), []);
    assertRefused(await reset(token), 400, "invalid_link");
});
