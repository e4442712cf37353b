import assert from "node:assert/strict";
import { change, create, signUp } from "./client.js";

export async function invite(owner, fields) {
    const { status, body } = await owner.post("/team/invite", { role: "camera", ...fields });
    assert.equal(status, 201, JSON.stringify(body));
    return body;
}

export const accept = (client, code) => client.post("/team/accept", { code });

/** Puts the member on the owner's team, and gives the membership's id. */
export async function join(owner, member) {
    const { id, inviteCode } = await invite(owner);
    assert.equal((await accept(member, inviteCode)).status, 200);
    return id;
}

/** A new account on the owner's team, with its `membershipId`. */
export async function newMember(url, owner) {
    const member = await signUp(url);
    return { ...member, membershipId: await join(owner, member) };
}

/** Adds an idea that is ready to record and has a chosen version, and gives its id. */
export async function assign(owner, member, fields) {
    const idea = create("ideas", { title: "Lamp", stage: "ready", assigneeId: member.user.id });
    const ideaId = idea.recordId;
    const version = create("versions", { ideaId, format: "s60", hook: "Look", body: "One lamp." });
    const choice = { chosenVersionId: version.recordId, ...fields };
    await owner.apply(idea, version, change("upsert", "ideas", ideaId, choice));
    return ideaId;
}

export const assignedTo = async (member) => (await member.get("/assigned")).body.ideas;
