import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { sql } from "kysely";
import { MAX_WAITS } from "../../domain/limits.js";
import { startStandIn } from "../app/standIn.js";
import { assertRefused, change, clientOf, create, logIn, signUp } from "./support/client.js";
import { accept, assign, invite, newMember } from "./support/team.js";
import { POSTGRES_URL, serverFor } from "./support/testServer.js";

const HELD = "held";
const note = () => create("notes", { text: "Lamp" });

const outcome = (reply) => Promise.race([reply, delay(100, HELD)]);

/** The path of a wait for what happens from now on. */
async function pathFromNow(client) {
    const { cursor, team } = (await client.get("/sync/wait")).body;
    return `/sync/wait?since=${cursor}&team=${team}&client=phone`;
}

async function startWaiting(client) {
    const reply = client.get(await pathFromNow(client));
    assert.equal(await outcome(reply), HELD);
    return { reply };
}

test("a wait ends with another device's push, but not with its own or a stranger's", async (t) => {
    const { owner, url } = await serverFor(t);
    const { reply } = await startWaiting(owner);
    await owner.post("/sync/push", { changes: [note()], client: "phone" });
    await (await signUp(url)).apply(note());
    assert.equal(await outcome(reply), HELD);

    await owner.apply(note());
    assert.equal((await reply).body.cursor, (await owner.pull()).cursor);
});

test("a change between two waits is not missed", async (t) => {
    const { owner } = await serverFor(t);
    const path = await pathFromNow(owner);
    await owner.apply(note());
    assert.equal((await owner.get(path)).status, 200);
});

test("owner and collaborator each hear of what they can see, and of nothing else", async (t) => {
    const { owner, url } = await serverFor(t);
    const member = await signUp(url);
    const other = await newMember(url, owner);
    let invitation, ideaId;
    const rename = (who) => who.post("/account/name", { displayName: "Studio" });
    const steps = [
        ["an invitation", [owner], async () => (invitation = await invite(owner))],
        ["joining", [owner, member], () => accept(member, invitation.inviteCode)],
        ["assigning", [owner, member], async () => (ideaId = await assign(owner, member))],
        ["the owner's note", [owner], () => owner.apply(note())],
        ["the member's note", [member], () => member.apply(note())],
        ["another's idea", [owner], () => assign(owner, other)],
        [
            "a title",
            [owner, member],
            () => owner.apply(change("upsert", "ideas", ideaId, { title: "B" })),
        ],
        ["a mark", [owner, member], () => member.post(`/assigned/${ideaId}/recorded`)],
        ["the member's name", [owner], () => rename(member)],
        ["the owner's name", [member], () => rename(owner)],
        ["a deleted account", [owner], () => other.send("DELETE", "/account")],
        ["leaving", [owner, member], () => member.post(`/team/${invitation.id}/leave`)],
    ];
    for (const [what, told, act] of steps) {
        const people = [owner, member];
        const waits = await Promise.all(people.map(startWaiting));
        await act();
        for (const [index, { reply }] of waits.entries()) {
            if (told.includes(people[index])) assert.equal((await reply).status, 200, what);
            else assert.equal(await outcome(reply), HELD, what);
        }
    }
});

test("signing out ends that session's wait alone, and a new password ends the rest", async (t) => {
    const { owner, url, guest, services } = await serverFor(t);
    const laptop = await logIn(url, owner.user.email);
    const [leaving, staying] = await Promise.all([owner, laptop].map(startWaiting));
    await owner.post("/auth/logout");
    assert.equal((await leaving.reply).status, 401);
    assert.equal(await outcome(staying.reply), HELD);

    const [, token] = (await services.passwordReset.linkFor(owner.user, 1)).split("=");
    await guest.post("/auth/reset", { token, password: "another horse" });
    assert.equal((await staying.reply).status, 401);
});

test("an account has a limit of waits, and a device that hangs up frees its place", async (t) => {
    const { owner, url } = await serverFor(t);
    const path = await pathFromNow(owner);
    const hangUp = new AbortController();
    const options = { headers: { authorization: `Bearer ${owner.token}` }, signal: hangUp.signal };
    const waits = Array.from({ length: MAX_WAITS + 1 }, () => fetch(url + path, options));
    const refused = await Promise.race(waits);
    assertRefused({ status: refused.status, body: await refused.json() }, 429, "too_many_waits");
    await startWaiting(await signUp(url));

    hangUp.abort();
    await Promise.allSettled(waits);
    await owner.pull();
    await startWaiting(owner);
});

test("a server that shuts down answers its waits", async () => {
    const server = await startStandIn();
    const { reply } = await startWaiting(await signUp(server.url));
    await server.close();
    assert.equal((await reply).status, 204);
});

test(
    "a push wakes a device on another instance, also after their connections broke",
    { skip: !POSTGRES_URL && "needs PostgreSQL" },
    async (t) => {
        const { owner, services } = await serverFor(t);
        const second = await startStandIn({ databaseUrl: services.settings.databaseUrl });
        t.after(second.close);
        const breakListeners = sql`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and query like 'listen %'`;
        for (const fault of [sql`select 1`, breakListeners, sql`select 1`]) {
            const { reply } = await startWaiting(clientOf(second.url, owner.token));
            await fault.execute(services.db);
            await owner.apply(note());
            assert.equal((await reply).status, 200);
        }
    },
);
