import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, change, create, signUp } from "./support/client.js";
import { assign, assignedTo, join, newMember } from "./support/team.js";
import { serverFor } from "./support/testServer.js";

async function teamFor(t) {
    const server = await serverFor(t);
    return { ...server, member: await newMember(server.url, server.owner) };
}

const edit = (id, payload, extra) => change("upsert", "ideas", id, payload, extra);
const mark = (member, id) => member.post(`/assigned/${id}/recorded`);

const recordedStatus = async (owner) =>
    (await owner.all("statuses")).find(({ builtInKey }) => builtInKey === "recorded");

test("a collaborator gets the assigned idea, its chosen version and nothing else", async (t) => {
    const { url, owner, member } = await teamFor(t);
    const id = await assign(owner, member, { publishUrl: "https://example.com/private" });
    await assign(owner, await newMember(url, owner));
    await owner.apply(
        create("ideas", { title: "Private" }),
        create("versions", { ideaId: id, format: "ad", body: "Private" }),
    );
    const { chosenVersionId } = await owner.find("ideas", id);
    await owner.apply(change("upsert", "versions", chosenVersionId, { name: "Approved" }));
    const version = {
        name: "Approved",
        format: "s60",
        hook: "Look",
        body: "One lamp.",
        whyItWorks: "",
    };
    assert.deepEqual(await assignedTo(member), [
        {
            id,
            title: "Lamp",
            description: "",
            recordDate: null,
            stage: "ready",
            recorded: false,
            ownerName: owner.user.displayName,
            version: { id: chosenVersionId, ...version },
        },
    ]);
});

test("only a live version of the idea itself counts as chosen", async (t) => {
    const { owner, member } = await teamFor(t);
    const other = create("ideas", { title: "Private" });
    const script = create("versions", { ideaId: other.recordId, format: "ad", body: "Private" });
    await owner.apply(other, script);
    await assign(owner, member, { chosenVersionId: script.recordId });
    await assign(owner, member, { chosenVersionId: null });
    const { chosenVersionId } = await owner.find("ideas", await assign(owner, member));
    await owner.apply(change("delete", "versions", chosenVersionId));
    assert.deepEqual(
        (await assignedTo(member)).map(({ version }) => version),
        [null, null, null],
    );
});

test("ideas from several owners come by recording date, undated last", async (t) => {
    const { url, owner, member } = await teamFor(t);
    const second = await signUp(url);
    await join(second, member);
    const undated = await assign(owner, member);
    const late = await assign(owner, member, { recordDate: "2027-03-10" });
    const early = await assign(second, member, { recordDate: "2027-02-01" });
    assert.deepEqual(
        (await assignedTo(member)).map(({ id }) => id),
        [early, late, undated],
    );
});

test("an idea goes when it is unassigned or deleted, or access is revoked", async (t) => {
    const { owner, member } = await teamFor(t);
    const endings = [
        (id) => owner.apply(edit(id, { assigneeId: null })),
        (id) => owner.apply(change("delete", "ideas", id)),
        () => owner.send("DELETE", `/team/${member.membershipId}`),
    ];
    for (const end of endings) {
        const id = await assign(owner, member);
        assert.equal((await assignedTo(member)).length, 1);
        await end(id);
        assert.deepEqual(await assignedTo(member), []);
        assertRefused(await mark(member, id), 404, "not_found");
    }
});

test("naming someone as assignee sends them nothing unless they have joined", async (t) => {
    const { url, member } = await teamFor(t);
    const id = await assign(await signUp(url), member);
    assert.deepEqual(await assignedTo(member), []);
    assertRefused(await mark(member, id), 404, "not_found");
});

test("an unchanged snapshot is not sent again", async (t) => {
    const { owner, member } = await teamFor(t);
    const id = await assign(owner, member);
    const path = `/assigned?tag=${(await member.get("/assigned")).body.tag}`;
    await owner.apply(create("ideas", { title: "Private" }));
    assert.equal((await member.get(path)).status, 204);
    await owner.apply(edit(id, { recordDate: "2027-03-10" }));
    assert.equal((await member.get(path)).body.ideas[0].recordDate, "2027-03-10");
});

test("a held tag hides neither an edit of the script nor the end of access", async (t) => {
    const { owner, member } = await teamFor(t);
    const id = await assign(owner, member);
    async function afterIdleCheck(action) {
        const path = `/assigned?tag=${(await member.get("/assigned")).body.tag}`;
        assert.equal((await member.get(path)).status, 204);
        await action();
        return (await member.get(path)).body.ideas;
    }
    const { chosenVersionId } = await owner.find("ideas", id);
    const rewrite = change("upsert", "versions", chosenVersionId, { body: "Two lamps." });
    assert.equal((await afterIdleCheck(() => owner.apply(rewrite)))[0].version.body, "Two lamps.");
    const [membership] = (await owner.get("/team")).body.members;
    assert.deepEqual(
        await afterIdleCheck(() => owner.send("DELETE", `/team/${membership.id}`)),
        [],
    );
});

test("a mark sets the status, moves only a ready idea, and can be repeated", async (t) => {
    const { owner, member } = await teamFor(t);
    const statusIds = [(await recordedStatus(owner)).id];
    const moves = { scripting: "scripting", ready: "recorded", editing: "editing" };
    for (const [from, stage] of Object.entries(moves)) {
        const id = await assign(owner, member, { stage: from });
        const before = await owner.find("ideas", id);
        const { cursor } = await owner.pull();
        const reply = await member.post(`/assigned/${id}/recorded`, { title: "Changed" });
        assert.deepEqual(reply.body, { id, stage, recorded: true });

        const pulled = await owner.pull(cursor);
        const [{ record }] = pulled.records;
        assert.deepEqual(record, { ...before, stage, statusIds, updatedAt: record.updatedAt });
        assert.equal((await mark(member, id)).status, 200);
        assert.deepEqual((await owner.pull(pulled.cursor)).records, []);
    }
});

test("a renamed and hidden Recorded is still the status that is set", async (t) => {
    const { owner, member } = await teamFor(t);
    const { id: statusId } = await recordedStatus(owner);
    const namesake = create("statuses", { name: "Recorded", color: "#000000" });
    await owner.apply(
        change("upsert", "statuses", statusId, { name: "Shot", hidden: true }),
        namesake,
    );
    const id = await assign(owner, member, { statusIds: { [namesake.recordId]: true } });
    assert.equal((await assignedTo(member))[0].recorded, false);

    await mark(member, id);
    assert.deepEqual((await owner.find("ideas", id)).statusIds, [namesake.recordId, statusId]);
    assert.equal((await assignedTo(member))[0].recorded, true);
});

test("a move that the owner made offline wins over a later mark", async (t) => {
    const { owner, member, advance } = await teamFor(t);
    const id = await assign(owner, member);
    const offlineMove = edit(id, { stage: "scripting" });
    advance(60_000);
    await mark(member, id);
    await owner.apply(offlineMove);
    const [{ stage, recorded }] = await assignedTo(member);
    assert.deepEqual({ stage, recorded }, { stage: "scripting", recorded: true });
});

test("an idea that is moved back after its mark waits again, and can be marked again", async (t) => {
    const { owner, member, advance } = await teamFor(t);
    const id = await assign(owner, member);
    for (const stage of ["ready", "scripting"]) {
        await mark(member, id);
        assert.equal((await assignedTo(member))[0].recorded, true);
        const seen = Date.parse((await owner.find("ideas", id)).updatedAt);
        advance(1000);
        await owner.apply(edit(id, { stage }, { updatedAt: new Date(seen + 1).toISOString() }));
        assert.equal((await assignedTo(member))[0].recorded, false);
    }
    await mark(member, id);
    assert.equal((await assignedTo(member))[0].recorded, true);
});
