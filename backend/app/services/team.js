import { randomBytes, randomUUID } from "node:crypto";
import { nameInMail } from "../../../domain/accounts.js";
import { toInstant } from "../../../domain/merge/entries.js";
import { CODE_LENGTH, codeFrom, groupCode, INVITATION_DAYS } from "../../../domain/team.js";
import {
    activateMembership,
    activeMemberships,
    findInvitation,
    insertInvitation,
    leaveMembership,
    membersOf,
    renamePerson,
    revokeMembership,
    settleFormerMemberships,
} from "../database/memberships.js";
import { ApiError, notFound } from "../errors.js";
import { digest } from "./secrets.js";

const INVITATION_LIFE = INVITATION_DAYS * 24 * 60 * 60 * 1000;

const gone = (code, what) => new ApiError(410, code, `This invitation ${what}. Ask for a new one.`);

async function requireInvitation(db, code) {
    const invitation = await findInvitation(db, digest(code));
    if (invitation) return invitation;
    throw new ApiError(404, "not_found", "No invitation has this code. Check it and try again.");
}

/** Why this user cannot take the invitation, if there is a reason. */
function refusal({ ownerId, ownerName, memberId, state, expiresAt }, userId, teams, now) {
    if (state === "revoked") return gone("invitation_revoked", "was revoked");
    if (memberId === userId) {
        const message = `You have already used this invitation, and are on ${ownerName}’s team.`;
        return new ApiError(409, "already_member", message);
    }
    if (state === "active") return gone("invitation_used", "has already been used");
    if (expiresAt <= now) return gone("invitation_expired", "has expired");
    if (ownerId === userId) {
        const message = "This is your own invitation. Send it to the person you are inviting.";
        return new ApiError(409, "own_invitation", message);
    }
    if (teams.some((team) => team.ownerId === ownerId)) {
        return new ApiError(409, "already_member", `You are already on ${ownerName}’s team.`);
    }
}

const invitationMail = ({ ownerName, link, inviteCode }) => ({
    subject: "You are invited to a team on Video Script Planner",
    text: [
        "You are invited to join a team on Video Script Planner, and record its videos. Open this link:",
        link,
        `Or choose “Join a team” in the app, and type the code ${inviteCode}.`,
        `It works once, within ${INVITATION_DAYS} days.`,
        `Its sender chose the name “${nameInMail(ownerName)}”. If you do not know them, ignore this message.`,
    ].join("\n\n"),
});

/** Leaves none of the owner's ideas assigned to this user. Takes the writer of `writeAs`. */
export async function unassignAll({ records, save }, userId) {
    const entries = await records.assignedTo(userId);
    for (const entry of entries) entry.record.assigneeId = null;
    await save(entries);
}

/** Invitations and memberships. Only a code's hash is stored. */
export function createTeam({ db, now, settings, log, mail, workspaces, wakeups }) {
    /** The owner has the link in any case, so a failure here is only reported. */
    async function tryMail(to, invitation) {
        try {
            await mail.send({ to, ...invitationMail(invitation) });
            return true;
        } catch (error) {
            log.error(error);
            return false;
        }
    }

    async function requireUsable(source, userId, code) {
        const invitation = await requireInvitation(source, code);
        const refused = refusal(invitation, userId, await activeMemberships(source, userId), now());
        if (refused) throw refused;
        return invitation;
    }

    return {
        async invite(ownerId, { role, email = null }) {
            const code = codeFrom(randomBytes(CODE_LENGTH));
            const [id, codeHash, expiresAt] = [randomUUID(), digest(code), now() + INVITATION_LIFE];
            await insertInvitation(db, { id, ownerId, email, role, codeHash, expiresAt });
            wakeups.announce(ownerId);
            const { ownerName } = await requireInvitation(db, code);
            const inviteCode = groupCode(code);
            // Browsers never send a fragment, so the code reaches no log.
            const link = `${settings.publicUrl}/join#${inviteCode}`;
            const mailed =
                Boolean(email && mail.sends) &&
                (await tryMail(email, { ownerName, link, inviteCode }));
            return { id, inviteCode, link, expiresAt: toInstant(expiresAt), mailed };
        },

        /** Whose team a code leads to. It is refused as `accept` would refuse it, and not used up. */
        preview: (userId, code) => requireUsable(db, userId, code),

        async accept(userId, code) {
            const { ownerId } = await requireInvitation(db, code);
            // Read again under the owner's lock, which lets one of two racers through.
            const team = await workspaces.writeAs(ownerId, async (writer) => {
                const { trx } = writer;
                const invitation = await requireUsable(trx, userId, code);
                // Only now, so that it covers what an offline owner assigned after they had gone.
                if (await settleFormerMemberships(trx, ownerId, userId)) {
                    await unassignAll(writer, userId);
                }
                await activateMembership(trx, invitation.id, userId);
                return invitation;
            });
            wakeups.announce(userId);
            return team;
        },

        async leave(userId, id) {
            if (!(await leaveMembership(db, userId, id))) throw notFound("team");
            wakeups.announce(userId);
        },

        async rename(userId, name) {
            await renamePerson(db, userId, name);
            wakeups.announce(userId);
        },

        async list(ownerId) {
            const members = await membersOf(db, ownerId);
            return members.map((member) => ({ ...member, expiresAt: toInstant(member.expiresAt) }));
        },

        revoke: (ownerId, id) =>
            workspaces.writeAs(ownerId, async ({ trx }) => {
                if (!(await revokeMembership(trx, ownerId, id))) throw notFound("member");
            }),
    };
}
