import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { change, signUp } from "../../backend/tests/support/client.js";
import { assign, assignedTo, invite, join, newMember } from "../../backend/tests/support/team.js";
import { createApi } from "../../frontend/src/services/api/client.js";
import {
    listAssigned,
    queuedMarks,
    queueMark,
} from "../../frontend/src/services/team/assignedIdeas.js";
import { startTeam } from "../../frontend/src/services/team/startTeam.js";
import { readStanding, readTeamState } from "../../frontend/src/services/team/teamState.js";
import { startDevice } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const edit = (table, id, payload) => change("upsert", table, id, payload);

/** A device with the team feature. `replies` are the server's to its checks of assignments. */
async function deviceOf(member) {
    const device = await startDevice(server.url, member);
    const api = createApi({ baseUrl: server.url, token: member.token });
    const replies = [];
    async function get(path, options) {
        const reply = await api.get(path, options);
        if (path !== "/assigned") return reply;
        replies.push(reply);
        await device.beforeReply?.();
        return reply;
    }
    const team = startTeam({ workspace: device, api: { get, post: api.post } });
    await team.syncStep();
    return {
        device,
        team,
        refresh() {
            team.markStale();
            return team.syncStep();
        },
        replies,
        held: () => device.read((db) => listAssigned(db, { limit: -1 })),
    };
}

test("a collaborator is sent only what changed, and ends with what a full list has", async () => {
    const [owner, second] = [await signUp(server.url), await signUp(server.url)];
    const member = await newMember(server.url, owner);
    const [a, b, c] = [
        await assign(owner, member),
        await assign(owner, member),
        await assign(owner, member),
    ];
    const script = (await owner.find("ideas", b)).chosenVersionId;
    const { refresh, replies, held } = await deviceOf(member);

    const steps = [
        ["a script", 1, false, () => owner.apply(edit("versions", script, { body: "One lamps." }))],
        ["a title", 1, false, () => owner.apply(edit("ideas", a, { title: "Lamps" }))],
        ["a date", 1, null, () => owner.apply(edit("ideas", c, { recordDate: "2027-03-10" }))],
        ["a deleted script", 1, false, () => owner.apply(change("delete", "versions", script))],
        ["an unassigning", 0, true, () => owner.apply(edit("ideas", b, { assigneeId: null }))],
        ["a delete", 0, true, () => owner.apply(change("delete", "ideas", a))],
        ["a restore", 1, true, () => owner.apply(edit("ideas", a, {}))],
        ["a new name", 2, false, () => owner.post("/account/name", { displayName: "Studio" })],
        ["a new team", 1, true, () => join(second, member).then(() => assign(second, member))],
        ["a revoking", 0, true, () => owner.send("DELETE", `/team/${member.membershipId}`)],
    ];
    for (const [what, count, reorders, act] of steps) {
        await act();
        await refresh();
        const { ideas, order } = replies.at(-1);
        assert.equal(ideas.length, count, what);
        if (reorders !== null) assert.equal(order !== null, reorders, what);
        assert.deepEqual(await held(), await assignedTo(member), what);
    }

    await second.apply(edit("notes", randomUUID(), { text: "Private" }));
    await refresh();
    assert.ok(!replies.at(-1));
});

test("a tag from a full list, or one that is not ours, gets every idea", async () => {
    const owner = await signUp(server.url);
    const member = await newMember(server.url, owner);
    const id = await assign(owner, member);
    for (const tag of [(await member.get("/assigned")).body.tag, "..-.x-1", ""]) {
        const { body } = await member.get(`/assigned?changes=true&tag=${tag}`);
        assert.deepEqual([body.ideas.length, body.order], [1, [id]]);
    }
});

test("a mark that arrives after the idea was unassigned is reported once", async () => {
    const owner = await signUp(server.url);
    const member = await newMember(server.url, owner);
    const lost = await assign(owner, member, { title: "Lost" });
    const kept = await assign(owner, member);
    const { device, team, held } = await deviceOf(member);
    for (const id of [lost, kept]) await queueMark(device, { id });
    await owner.apply(edit("ideas", lost, { assigneeId: null }));

    await team.syncStep();
    await team.syncStep();
    assert.deepEqual((await device.read(readTeamState)).lostMarks, ["Lost"]);
    assert.deepEqual(
        (await held()).map(({ id, recorded }) => [id, recorded]),
        [[kept, true]],
    );
});

test("a mark made while the reply that withdraws its idea is on the way is reported", async () => {
    const owner = await signUp(server.url);
    const member = await newMember(server.url, owner);
    const id = await assign(owner, member, { title: "Lost" });
    const { device, refresh, held } = await deviceOf(member);
    await owner.apply(edit("ideas", id, { assigneeId: null }));

    device.beforeReply = () => queueMark(device, { id });
    await refresh();
    assert.deepEqual((await device.read(readTeamState)).lostMarks, ["Lost"]);
    assert.deepEqual([await held(), await device.read(queuedMarks)], [[], []]);
});

test("a draft keeps the owner's tabs through joining a team, even once it is discarded", async () => {
    const { device, team } = await deviceOf(await signUp(server.url));
    const editor = await device.edit("ideas", randomUUID());
    editor.type("description", "No title yet");
    assert.equal((await editor.flush()).status, "draft");
    await team.join((await invite(await signUp(server.url))).inviteCode);
    await editor.discard();
    editor.close();
    assert.equal((await device.read(readStanding)).hasWorkspace, true);
});
