import assert from "node:assert/strict";
import { test } from "node:test";
import { startNewEpoch } from "../app/epoch.js";
import { assertRefused, logIn, signUp } from "./support/client.js";
import { linkIn, smtpFor } from "./support/mail.js";
import { accept, assign, assignedTo, invite, newMember } from "./support/team.js";
import { DAY, POSTGRES_URL, serverFor } from "./support/testServer.js";

const membersOf = async (owner) => (await owner.get("/team")).body.members;
const statuses = (replies) => replies.map(({ status }) => status).sort();

test("an invitation is listed, accepted and revoked", async (t) => {
    const { url, owner } = await serverFor(t, {
        publicUrl: "https://planner.example.com",
        signUp: "open",
    });
    const member = await signUp(url, "camera@example.com");
    const invitation = await invite(owner, { role: "editor", email: " Editor@Example.com " });
    const { id, inviteCode, link, expiresAt, mailed } = invitation;
    assert.equal(link, `https://planner.example.com/join#${inviteCode}`);
    assert.equal(mailed, false);
    const listed = { id, inviteEmail: "editor@example.com", role: "editor", expiresAt };
    assert.deepEqual(await membersOf(owner), [
        { ...listed, state: "invited", memberUserId: null, displayName: null, contact: null },
    ]);

    const { body } = await accept(member, inviteCode);
    assert.deepEqual(body, { id, ownerName: owner.user.displayName, role: "editor" });
    const named = {
        memberUserId: member.user.id,
        displayName: "camera",
        contact: "camera@example.com",
    };
    assert.deepEqual(await membersOf(owner), [{ ...listed, ...named, state: "active" }]);
    assert.deepEqual((await member.get("/assigned")).body.teams, [body]);

    assert.equal((await owner.send("DELETE", `/team/${id}`)).status, 204);
    assert.deepEqual(await membersOf(owner), [{ ...listed, ...named, state: "revoked" }]);
    assert.deepEqual((await member.get("/assigned")).body.teams, []);
});

test("an invitation is mailed, and the owner gets its link even if mailing fails", async (t) => {
    let mailboxFull = false;
    const { received, settings } = await smtpFor(t, async () => assert.ok(!mailboxFull));
    const { url, owner } = await serverFor(t, settings);
    const sent = await invite(owner, { email: "camera@example.com" });
    const [{ to, text }] = received;
    assert.deepEqual([sent.mailed, to, linkIn(text)], [true, ["camera@example.com"], sent.link]);

    mailboxFull = true;
    const refused = await invite(owner, { email: "editor@example.com" });
    assert.equal(refused.mailed, false);
    assert.equal((await accept(await signUp(url), refused.link)).status, 200);
});

test("a member with no name goes by their phone number", async (t) => {
    const { owner, services } = await serverFor(t);
    const identity = { provider: "whatsapp", subject: "+447700900123" };
    const user = await services.accounts.create(identity, { email: null, displayName: "" });
    await services.team.accept(user.id, (await invite(owner)).inviteCode.replaceAll("-", ""));
    assert.equal((await membersOf(owner))[0].displayName, "+447700900123");
});

test("a code that cannot be used says why", async (t) => {
    const { url, owner, advance } = await serverFor(t);
    const [first, second] = [await signUp(url), await signUp(url)];
    const [used, revoked, spare] = [await invite(owner), await invite(owner), await invite(owner)];
    await owner.send("DELETE", `/team/${revoked.id}`);
    advance(7 * DAY - 60_000);

    assertRefused(await accept(owner, used.inviteCode), 409, "own_invitation");
    assert.equal((await accept(first, used.inviteCode)).status, 200);
    assertRefused(await accept(first, used.inviteCode), 409, "already_member", /used/);
    assertRefused(await accept(second, used.inviteCode), 410, "invitation_used", /used/);
    assertRefused(await accept(second, revoked.inviteCode), 410, "invitation_revoked", /revoked/);
    assertRefused(await accept(first, spare.inviteCode), 409, "already_member");
    assertRefused(await accept(second, "2222-2222-2222-2222"), 404, "not_found");
    assertRefused(await accept(second, "2222"), 400, "invalid", /16 letters and digits/);
    advance(60_000);
    assertRefused(await accept(second, spare.inviteCode), 410, "invitation_expired", /expired/);
});

test("wrong roles, addresses and ids are refused", async (t) => {
    const { owner } = await serverFor(t);
    const send = (body) => owner.post("/team/invite", body);
    assertRefused(await send({ role: "boss" }), 400, "invalid", /editor or camera/);
    assertRefused(await send({ role: "camera", email: "camera" }), 400, "invalid", /email/);
    assertRefused(await owner.send("DELETE", "/team/a%00b"), 404, "not_found");
    assertRefused(await owner.post("/assigned/a%00b/recorded"), 404, "not_found");
});

test("one of several people who race for a code gets it", async (t) => {
    const { url, owner } = await serverFor(t);
    const racers = await Promise.all([1, 2, 3, 4].map(() => signUp(url)));
    const { inviteCode } = await invite(owner);
    const replies = await Promise.all(racers.map((racer) => accept(racer, inviteCode)));
    assert.deepEqual(statuses(replies), [200, 410, 410, 410]);
    const winner = racers[replies.findIndex(({ status }) => status === 200)];
    assert.equal((await membersOf(owner))[0].memberUserId, winner.user.id);
});

test("several codes sent at once make one membership", async (t) => {
    const { url, owner } = await serverFor(t);
    const member = await signUp(url);
    const invitations = await Promise.all([1, 2, 3].map(() => invite(owner)));
    const replies = await Promise.all(invitations.map(({ link }) => accept(member, link)));
    assert.deepEqual(statuses(replies), [200, 409, 409]);
});

test("trying codes and inviting are limited", async (t) => {
    const { owner, advance } = await serverFor(t, { attemptScale: 1 });
    for (let count = 0; count < 20; count++) await accept(owner, "2222222222222222");
    assertRefused(await accept(owner, "2222222222222222"), 429, "too_many_attempts");
    for (let count = 0; count < 50; count++) await invite(owner);
    advance(DAY / 2);
    assertRefused(await owner.post("/team/invite", { role: "camera" }), 429, "too_many_attempts");
});

test("invitations that nobody took go 30 days after they expired, and members stay", async (t) => {
    const { url, owner, services, advance } = await serverFor(t);
    await newMember(url, owner);
    await invite(owner);
    await owner.send("DELETE", `/team/${(await invite(owner)).id}`);
    async function statesAfter(days) {
        advance(days * DAY);
        await services.housekeeping.run();
        return (await membersOf(owner)).map(({ state }) => state).sort();
    }
    assert.deepEqual(await statesAfter(36), ["active", "invited", "revoked"]);
    assert.deepEqual(await statesAfter(2), ["active"]);
});

test("a new epoch ends memberships and invitations", async (t) => {
    const { url, owner, services } = await serverFor(
        t,
        POSTGRES_URL ? {} : { databaseUrl: undefined },
    );
    const member = await newMember(url, owner);
    await assign(owner, member);
    const { inviteCode } = await invite(owner);
    await startNewEpoch(services.settings);

    const again = await logIn(url, member.user.email);
    assert.deepEqual(await assignedTo(again), []);
    assertRefused(await accept(again, inviteCode), 410, "invitation_revoked");
});
