export const invite = (owner) => owner.request("POST", "/team/invite", { role: "camera" });

/** Puts the member on the owner's team, and gives the membership's id. */
export async function join(owner, member) {
    const { id, inviteCode } = await invite(owner);
    await member.request("POST", "/team/accept", { code: inviteCode });
    return id;
}

/** Adds an idea that is ready to record, with a chosen version, and gives its id. */
export async function assign(owner, member, { title, hook = `${title} hook`, ...fields }) {
    const ideaId = await owner.add("ideas", { title, stage: "ready", assigneeId: member.user.id });
    const version = { ideaId, format: "s60", hook, body: "Put the lamp just above your eyes." };
    const chosenVersionId = await owner.add("versions", version);
    await owner.update("ideas", ideaId, { chosenVersionId, ...fields });
    return ideaId;
}
