import assert from "node:assert/strict";
import { test } from "node:test";
import { newEmail, PASSWORD } from "./support/client.js";
import { keptMail, linkIn } from "./support/mail.js";
import { serverWithProviders } from "./support/signIn.js";

const [HOME, CAFE, NEW_PLACE] = ["192.0.2.1", "2001:db8:1:2::1", "192.0.2.3"];

async function setUp(t) {
    const server = await serverWithProviders(t, { attemptScale: 1, signUp: "open" });
    const post = async (remoteAddress, url, body) =>
        (await server.app.inject({ method: "POST", url, body, remoteAddress })).statusCode;
    const email = newEmail();
    assert.equal(await post(HOME, "/auth/signup", { email, password: PASSWORD }), 201);
    const logIn = (from, password = PASSWORD) => post(from, "/auth/login", { email, password });
    async function guessesTaken(addressOf) {
        let taken = 0;
        for (let count = 0; count < 12; count++) {
            if ((await logIn(addressOf(count), "wrong guess")) === 401) taken++;
        }
        return taken;
    }
    return { ...server, email, post, logIn, guessesTaken };
}

test("strangers get ten guesses between them, and the owner still gets in from known places", async (t) => {
    const { logIn, guessesTaken } = await setUp(t);
    assert.equal(await logIn(CAFE), 200);
    assert.equal(await guessesTaken((count) => `198.51.100.${count}`), 10);

    assert.equal(await logIn(NEW_PLACE), 429);
    assert.equal(await logIn(HOME), 200);
    assert.equal(await logIn("2001:db8:1:2::99"), 200);
    assert.equal(await logIn("198.51.100.1", "wrong guess"), 429);
});

test("guessing from a known place is limited too, and closes only that place", async (t) => {
    const { logIn, guessesTaken } = await setUp(t);
    await logIn(CAFE);
    assert.equal(await guessesTaken(() => CAFE), 10);
    assert.equal(await logIn(CAFE), 429);
    assert.equal(await logIn(HOME), 200);
});

test("signing in to one's own account makes a place known for no other", async (t) => {
    const { logIn, guessesTaken, post } = await setUp(t);
    await post(NEW_PLACE, "/auth/signup", { email: newEmail(), password: PASSWORD });
    await guessesTaken((count) => `198.51.100.${count}`);
    assert.equal(await logIn(NEW_PLACE), 429);
});

test("a reset leaves only its own place known", async (t) => {
    const { logIn, guessesTaken, post, email, services } = await setUp(t);
    await post(NEW_PLACE, "/auth/forgot", { email });
    const [, token] = linkIn((await keptMail(services, email))[0]).split("#token=");
    assert.equal(await post(NEW_PLACE, "/auth/reset", { token, password: PASSWORD }), 204);
    await guessesTaken((count) => `198.51.100.${count}`);
    assert.deepEqual([await logIn(NEW_PLACE), await logIn(HOME)], [200, 429]);
});

test("strangers cannot use up the WhatsApp codes of a known place", async (t) => {
    const { post, providers } = await setUp(t);
    const phone = "+447700900123";
    const ask = (from) => post(from, "/auth/whatsapp/code", { phone });
    await ask(HOME);
    const token = providers.whatsapp.lastCode(phone);
    assert.equal(await post(HOME, "/auth/oauth", { provider: "whatsapp", phone, token }), 200);

    assert.deepEqual([await ask(CAFE), await ask(CAFE), await ask(NEW_PLACE)], [202, 202, 429]);
    assert.equal(await ask(HOME), 202);
});
