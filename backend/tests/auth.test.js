import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../app/settings.js";
import { assertRefused, clientOf, logIn, newEmail, PASSWORD, signUp } from "./support/client.js";
import { MINUTE, serverFor } from "./support/testServer.js";

const guess = (guest, email, from) =>
    guest.post(
        "/auth/login",
        { email, password: "wrong guess" },
        from && { "x-forwarded-for": from },
    );

test("a new account has the four statuses, General, and nothing else", async (t) => {
    const { guest, url } = await serverFor(t);
    const { status, body } = await guest.post("/auth/signup", {
        email: " Owner@Example.COM ",
        password: PASSWORD,
    });
    assert.equal(status, 201);
    const { id, createdAt } = body.user;
    assert.deepEqual(body.user, {
        id,
        email: "owner@example.com",
        displayName: "owner",
        createdAt,
    });
    const { records } = await clientOf(url, body.token).pull();
    assert.deepEqual(
        records.map(({ record }) => record.builtInKey ?? record.name),
        ["General", "favorite", "in_progress", "recorded", "campaign_ready"],
    );
});

test("wrong sign-up input is named", async (t) => {
    const { guest } = await serverFor(t);
    for (const [fields, message] of [
        [{ email: undefined }, /Enter your email/],
        [{ email: "owner@example" }, /such as/],
        [{ email: "a@example.com\r\nBcc: b@example.com" }, /such as/],
        [{ email: "a\0@example.com" }, /such as/],
        [{ password: "🎬🎬🎬🎬" }, /at least 8/],
        [{ password: "x".repeat(257) }, /at most 256/],
        [{ displayName: "x".repeat(81) }, /at most 80/],
    ]) {
        const reply = await guest.post("/auth/signup", {
            email: newEmail(),
            password: PASSWORD,
            ...fields,
        });
        assertRefused(reply, 400, "invalid", message);
    }
    const json = { "content-type": "application/json" };
    assertRefused(await guest.post("/auth/signup", "{oops", json), 400, "invalid", /JSON/);
    assertRefused(await guest.post("/auth/signup"), 400, "invalid", /JSON/);
});

test("sign-ups that race for an address make one account", async (t) => {
    const { guest } = await serverFor(t);
    const body = { email: newEmail(), password: PASSWORD };
    const replies = await Promise.all([1, 2, 3].map(() => guest.post("/auth/signup", body)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409]);
});

test("sign-in ignores the address's case and spaces, and how letters are composed", async (t) => {
    const { guest } = await serverFor(t);
    const [email, password] = ["créa@exämple.com", "café à noite"];
    const created = await guest.post("/auth/signup", { email, password });
    const { body } = await guest.post("/auth/login", {
        email: ` ${email.toUpperCase().normalize("NFD")} `,
        password: password.normalize("NFD"),
    });
    assert.deepEqual(body.user, created.body.user);
});

test("a wrong password and an unknown address get the same answer", async (t) => {
    const { guest, owner } = await serverFor(t);
    const wrong = await guess(guest, owner.user.email);
    assertRefused(wrong, 401, "wrong_credentials");
    assert.deepEqual((await guess(guest, newEmail())).body, wrong.body);
});

test("another provider with the same email is another account", async (t) => {
    const { owner, services, url } = await serverFor(t);
    const other = await services.accounts.create({ provider: "google", subject: "1" }, owner.user);
    assert.notEqual(other.id, owner.user.id);
    assert.equal((await logIn(url, owner.user.email)).user.id, owner.user.id);
});

test("signing out ends that session alone", async (t) => {
    const { owner, url } = await serverFor(t);
    const second = await logIn(url, owner.user.email);
    const emptyJson = { "content-type": "application/json" };
    assert.equal((await owner.post("/auth/logout", undefined, emptyJson)).status, 204);
    assertRefused(await owner.get("/sync/pull"), 401, "signed_out");
    assert.equal((await second.get("/sync/pull")).status, 200);
});

test("an account keeps its latest 1,000 sessions, and ends nobody else's", async (t) => {
    const { owner, url, services, advance } = await serverFor(t);
    const neighbour = await signUp(url);
    advance(MINUTE);
    for (let count = 1; count < 1000; count++) await services.sessions.start(owner.user);
    assert.equal((await owner.get("/sync/pull")).status, 200);
    const newest = await logIn(url, owner.user.email);
    assertRefused(await owner.get("/sync/pull"), 401, "signed_out");
    for (const kept of [newest, neighbour])
        assert.equal((await kept.get("/sync/pull")).status, 200);
});

test("every route that is described as private refuses a missing or wrong token", async (t) => {
    const { guest, url } = await serverFor(t);
    const { paths } = (await guest.get("/openapi.json")).body;
    const privateRoutes = Object.entries(paths).flatMap(([path, methods]) =>
        Object.keys(methods)
            .filter((method) => methods[method].security.length > 0)
            .map((method) => `${method.toUpperCase()} ${path}`),
    );
    for (const route of ["POST /sync/push", "GET /sync/pull", "POST /files", "GET /files/{id}"]) {
        assert.ok(privateRoutes.includes(route), route);
    }
    for (const route of privateRoutes) {
        for (const client of [guest, clientOf(url, "wrong")]) {
            assertRefused(await client.send(...route.split(" ")), 401, "signed_out");
        }
    }
});

test("the database holds neither a password nor a token", async (t) => {
    const { owner, services } = await serverFor(t);
    const [identity] = await services.db.selectFrom("identities").selectAll().execute();
    assert.match(identity.secret, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    const sessions = await services.db.selectFrom("sessions").selectAll().execute();
    assert.equal(sessions.length, 1);
    assert.ok(!JSON.stringify(sessions).includes(owner.token));
});

test("ten wrong passwords close an account's sign-in for a while; right ones never do", async (t) => {
    const { guest, owner, url, advance } = await serverFor(t, { attemptScale: 1 });
    const { email } = owner.user;
    for (let count = 0; count < 11; count++) await logIn(url, email);
    const replies = await Promise.all(Array.from({ length: 14 }, () => guess(guest, email)));
    assert.equal(replies.filter(({ status }) => status === 401).length, 10);

    const refused = await guest.post("/auth/login", { email, password: PASSWORD });
    assertRefused(refused, 429, "too_many_attempts", /in \d+ minutes/);
    await logIn(url, (await signUp(url)).user.email);
    advance(refused.headers.get("retry-after") * 1000);
    await logIn(url, email);
});

// At this scale an address has 10 attempts.
async function elevenGuesses(t, TRUST_PROXY, addressOf) {
    const { trustProxy } = readSettings({ TRUST_PROXY });
    const { guest } = await serverFor(t, { attemptScale: 0.1, trustProxy });
    for (let count = 0; count < 10; count++) await guess(guest, newEmail(), addressOf(count));
    return (await guess(guest, newEmail(), addressOf(10))).status;
}

test("a forwarded address counts only behind a trusted proxy", async (t) => {
    const distinct = (count) => `192.0.2.${count}`;
    assert.equal(await elevenGuesses(t, "", distinct), 429);
    assert.equal(await elevenGuesses(t, "1", distinct), 401);
    assert.equal(await elevenGuesses(t, "127.0.0.0/8, ::1", distinct), 401);
});

test("a caller gains nothing from its own forwarding header, or from its IPv6 range", async (t) => {
    assert.equal(await elevenGuesses(t, "true", (count) => `192.0.2.${count}, 198.51.100.1`), 429);
    assert.equal(await elevenGuesses(t, "1", (count) => `2001:db8::${count + 1}`), 429);
});

test("sign-ups are limited per address", async (t) => {
    const { guest } = await serverFor(t, { attemptScale: 0.01 });
    const reply = await guest.post("/auth/signup", { email: newEmail(), password: PASSWORD });
    assertRefused(reply, 429, "too_many_attempts");
});
