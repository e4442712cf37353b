import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { UNREACHABLE_PHONE } from "./support/providers/whatsapp.js";
import { serverWithProviders } from "./support/signIn.js";
import { MINUTE } from "./support/testServer.js";

const PHONE = "+447700900123";

async function setUp(t, overrides) {
    const server = await serverWithProviders(t, overrides);
    const ask = (phone = PHONE) => server.guest.post("/auth/whatsapp/code", { phone });
    return {
        ...server,
        ask,
        enter: (token, phone = PHONE) => server.oauth("whatsapp", { phone, token }),
        async newCode(phone = PHONE) {
            assert.equal((await ask(phone)).status, 202);
            return server.providers.whatsapp.lastCode(phone);
        },
    };
}

const otherThan = (code) => (code === "000000" ? "111111" : "000000");

test("a code signs in once, and the number returns to its account", async (t) => {
    const { newCode, enter } = await setUp(t);
    const code = await newCode();
    assert.match(code, /^\d{6}$/);
    const replies = await Promise.all([enter(code), enter(code), enter(code)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);
    const { user } = replies.find(({ status }) => status === 200).body;
    assert.deepEqual([user.email, user.displayName], [null, "+44 7700 900123"]);
    assert.equal((await enter(await newCode(), "0044 7700 900123")).body.user.id, user.id);
});

test("numbers are taken as people type and paste them", async (t) => {
    const { ask, providers } = await setUp(t);
    for (const [typed, number] of [
        [" +44 7700 900123 ", PHONE],
        ["+44 (0)7700 900-123", PHONE],
        ["(+44) 07700.900.123", PHONE],
        ["00 44 7700 900123", PHONE],
        ["\u202A+44\u00A07700\u2011900123\u202C", PHONE],
        ["＋４４ ７７００ ９００１２３", PHONE],
        ["+٤٤ ٧٧٠٠ ٩٠٠١٢٣", PHONE],
        ["۰۰۴۴۷۷۰۰۹۰۰۱۲۳", PHONE],
        ["+1 (202) 555-0123", "+12025550123"],
        ["+52 1 55 5555 0123", "+525555550123"],
        ["+54 9 11 5555-0123", "+5491155550123"],
        ["+39 06 5555 0123", "+390655550123"],
    ]) {
        assert.equal((await ask(typed)).status, 202, typed);
        assert.equal(providers.whatsapp.sent.at(-1).to, number);
    }
});

test("a number that could be someone else's gets no code", async (t) => {
    const { ask, providers } = await setUp(t);
    for (const typed of ["07700 900123", "447700900123", "(202) 555-0123", "call me"]) {
        assertRefused(await ask(typed), 400, "invalid_phone", /Start with \+/);
    }
    for (const typed of ["+44 7700", "+999 123456789", `${PHONE} x12`, `${PHONE}4567`, "+"]) {
        assertRefused(await ask(typed), 400, "invalid_phone", /not a whole phone number/);
    }
    assertRefused(await ask(" "), 400, "invalid", /Enter your phone number/);
    assert.deepEqual(providers.whatsapp.sent, []);
});

test("a code may have spaces and another script's digits", async (t) => {
    const { newCode, enter } = await setUp(t);
    const typed = [...(await newCode())].map((digit) => "٠١٢٣٤٥٦٧٨٩"[digit]).join(" ");
    assert.equal((await enter(typed)).status, 200);
});

test("a code has five tries, however they are sent", async (t) => {
    const { newCode, enter } = await setUp(t);
    const guess = (code, count) =>
        Promise.all(Array.from({ length: count }, () => enter(otherThan(code))));
    let code = await newCode();
    await guess(code, 4);
    assert.equal((await enter(code)).status, 200);

    code = await newCode();
    const judged = (await guess(code, 9)).filter(({ body }) =>
        /not right/.test(body.error.message),
    );
    assert.equal(judged.length, 5);
    assertRefused(await enter(code), 401, "invalid_code", /Ask for a new one/);
    assert.equal((await enter(await newCode())).status, 200);
});

test("a code lasts ten minutes, for its own number, until the next one", async (t) => {
    const { newCode, enter, advance } = await setUp(t);
    const first = await newCode();
    assertRefused(await enter(first, "+447700900124"), 401, "invalid_code");
    let second;
    do second = await newCode();
    while (second === first);
    assertRefused(await enter(first), 401, "invalid_code");
    advance(9 * MINUTE);
    assert.equal((await enter(second)).status, 200);
    const late = await newCode();
    advance(10 * MINUTE);
    assertRefused(await enter(late), 401, "invalid_code", /Ask for a new one/);
});

test("a code is stored as a slow hash, and cleared once it has expired", async (t) => {
    const { newCode, services, advance } = await setUp(t);
    const stored = () => services.db.selectFrom("one_time_secrets").select("json").execute();
    await newCode();
    assert.match((await stored())[0].json, /^\{"hash":"\$argon2id\$[^"]+"\}$/);
    advance(10 * MINUTE);
    await services.housekeeping.run();
    assert.deepEqual(await stored(), []);
});

test("sending is capped for a number, in ten minutes and in a day", async (t) => {
    const { ask, advance, providers } = await setUp(t, { attemptScale: 1 });
    for (let window = 1; window <= 4; window++) {
        for (let time = 0; time < 3; time++) await ask();
        const refusal = await ask("+44 7700 900 123");
        assertRefused(refusal, 429, "too_many_attempts");
        assert.ok(refusal.headers.get("retry-after") > 0);
        assert.equal(providers.whatsapp.sent.length, Math.min(3 * window, 10));
        advance(60 * MINUTE);
    }
});

test("sending is capped for a network and for the whole server", async (t) => {
    const { ask, advance, providers } = await setUp(t, { attemptScale: 1, whatsappDailyLimit: 25 });
    for (const total of [20, 25]) {
        for (let n = 100; n < 121; n++) await ask(`+447700900${n}`);
        assert.equal(providers.whatsapp.sent.length, total);
        advance(60 * MINUTE);
    }
});

test("an outage says so, keeps the earlier code and uses up no cap", async (t) => {
    const { ask, newCode, enter, providers } = await setUp(t, { attemptScale: 1 });
    const code = await newCode();
    for (const kind of [500, "hang up", 200]) {
        providers.setOutage(kind);
        assertRefused(await ask(), 503, "provider_unavailable", /WhatsApp/);
    }
    providers.setOutage(null);
    assert.equal((await enter(code)).status, 200);
    await newCode();
});

test("Meta's refusals blame the number only when it is at fault", async (t) => {
    assertRefused(
        await (await setUp(t)).ask(UNREACHABLE_PHONE),
        400,
        "invalid_phone",
        /cannot reach/,
    );
    for (const wrong of [{ whatsappToken: "expired" }, { whatsappLanguage: "de" }]) {
        assertRefused(await (await setUp(t, wrong)).ask(), 503, "provider_unavailable");
    }
});
