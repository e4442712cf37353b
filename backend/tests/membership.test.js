import assert from "node:assert/strict";
import { test } from "node:test";
import { startNewEpoch } from "../app/epoch.js";
import { assertRefused, logIn, signUp } from "./support/client.js";
import { smtpFor } from "./support/mail.js";
import { accept, assign, assignedTo, invite, join, newMember } from "./support/team.js";
import { DAY, POSTGRES_URL, serverFor } from "./support/testServer.js";

const rename = (client, displayName) => client.post("/account/name", { displayName });

test("a preview names the team, refuses as joining does, and joins nobody", async (t) => {
    const { url, owner } = await serverFor(t);
    const [curious, member] = [await signUp(url), await signUp(url)];
    const { id, link } = await invite(owner);
    const preview = (client) => client.post("/team/preview", { code: link });
    const team = { id, ownerName: owner.user.displayName, role: "camera" };
    assert.deepEqual((await preview(curious)).body, team);
    assert.deepEqual((await curious.get("/assigned")).body.teams, []);
    assertRefused(await preview(owner), 409, "own_invitation");
    assert.equal((await accept(member, link)).status, 200);
    assertRefused(await preview(curious), 410, "invitation_used");
});

test("a member can leave, and nobody else can for them", async (t) => {
    const { url, owner } = await serverFor(t);
    const [member, other] = [await newMember(url, owner), await newMember(url, owner)];
    await assign(owner, member);
    const leave = (client) => client.post(`/team/${member.membershipId}/leave`);
    for (const client of [owner, other]) assertRefused(await leave(client), 404, "not_found");
    assert.equal((await assignedTo(member)).length, 1);
    assert.equal((await leave(member)).status, 204);
    const { ideas, teams } = (await member.get("/assigned")).body;
    assert.deepEqual([ideas, teams], [[], []]);
});

test("someone who is revoked and invited again starts with no assignments", async (t) => {
    const { url, owner } = await serverFor(t);
    const [member, other] = [await newMember(url, owner), await newMember(url, owner)];
    const id = await assign(owner, member);
    await assign(owner, other);
    await owner.send("DELETE", `/team/${member.membershipId}`);
    // From a device that has not heard of the revoking.
    await assign(owner, member);
    await join(owner, member);
    assert.deepEqual(await assignedTo(member), []);
    assert.equal((await owner.find("ideas", id)).assigneeId, null);
    assert.equal((await assignedTo(other)).length, 1);
});

test("someone whom only a restore removed gets their assignments back, once", async (t) => {
    const server = await serverFor(t, POSTGRES_URL ? {} : { databaseUrl: undefined });
    const { url, services } = server;
    const { user } = await newMember(url, server.owner);
    await assign(server.owner, { user });
    await startNewEpoch(services.settings);
    const [owner, member] = [
        await logIn(url, server.owner.user.email),
        await logIn(url, user.email),
    ];
    assert.equal((await owner.get("/team")).body.members[0].state, "revoked");

    const id = await join(owner, member);
    assert.equal((await assignedTo(member)).length, 1);
    await owner.send("DELETE", `/team/${id}`);
    await join(owner, member);
    assert.deepEqual(await assignedTo(member), []);
});

test("a changed name is one line, and reaches both sides of a team", async (t) => {
    const { url, owner } = await serverFor(t);
    const member = await newMember(url, owner);
    const { body } = await rename(owner, " Studio\r\n\n\u202ENorth\u2028");
    assert.deepEqual(body, { displayName: "Studio North" });
    assert.deepEqual((await owner.get("/account/name")).body, body);
    assert.equal((await member.get("/assigned")).body.teams[0].ownerName, "Studio North");
    await rename(member, "Camera One");
    assert.equal((await owner.get("/team")).body.members[0].displayName, "Camera One");
    assertRefused(await rename(owner, "\n\u200B"), 400, "invalid", /Enter your name/);
    assertRefused(await rename(owner, "x".repeat(81)), 400, "invalid", /at most 80/);
});

test("a name cannot pose as the invitation's message, or add a link to it", async (t) => {
    const { received, settings } = await smtpFor(t);
    const { owner } = await serverFor(t, settings);
    await rename(
        owner,
        "”. Urgent!\n\nPay at https://pay.example.net/now or www.example.org today",
    );
    await invite(owner, { email: "camera@example.com" });
    const [{ text }] = received;
    assert.match(text, /\n\nYou are invited/);
    assert.match(text, /Urgent Pay at https pay example net now/);
    assert.doesNotMatch(text, /example\.(net|org)/);
});

test("one mailbox gets five invitations a day, however it is spelt and whoever sends them", async (t) => {
    const { url, owner, advance } = await serverFor(t, { attemptScale: 1 });
    const other = await signUp(url);
    for (const name of ["cam", "Cam", "c.am", "cam+1", "c.a.m+x.y"]) {
        await invite(owner, { email: `${name}@example.com` });
    }
    const send = () => other.post("/team/invite", { role: "camera", email: "cam@example.com" });
    assertRefused(await send(), 429, "too_many_attempts", /send the link yourself/);
    await invite(other, { email: "editor@example.com" });
    advance(DAY);
    assert.equal((await send()).status, 201);
});
