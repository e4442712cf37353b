import { z } from "zod";
import { inviteCodeSchema, inviteEmailSchema, roleSchema } from "../../../domain/team.js";
import { ApiError } from "../errors.js";
import { networkOf } from "../services/limiter.js";
import { idParams, jsonBody, noContent, requireId, teamSchema } from "./schemas.js";

const INVITATIONS_PER_ACCOUNT = { name: "invite-account", attempts: 50, minutes: 24 * 60 };
const INVITATIONS_PER_NETWORK = { name: "invite-network", attempts: 200, minutes: 60 };
const INVITATIONS_PER_MAILBOX = { name: "invite-mailbox", attempts: 5, minutes: 24 * 60 };
const CODES_PER_ACCOUNT = { name: "join-account", attempts: 20, minutes: 15 };
const CODES_PER_NETWORK = { name: "join-network", attempts: 200, minutes: 15 };

const optionalText = z.string().nullable();

const memberSchema = z.object({
    id: z.string(),
    memberUserId: optionalText,
    displayName: optionalText,
    contact: optionalText.describe("The member's email address or phone number"),
    inviteEmail: optionalText,
    role: roleSchema,
    state: z.enum(["invited", "active", "revoked"]),
    expiresAt: z.string().describe("When the invitation's code stops working"),
});

/** Many providers deliver "first.last+tag@" and "firstlast@" to one person. */
const mailboxOf = (email) => email.replace(/\+[^@]*|\.(?=.*@)/g, "");

function explainMailboxLimit(error) {
    if (error.code !== "too_many_attempts") throw error;
    const message =
        "This address has had several invitations today. Leave the email empty, and send the link yourself.";
    throw new ApiError(429, error.code, message, error.headers);
}

export async function teamRouter(app, { team, limiter }) {
    async function countCode(request) {
        await limiter.spend(CODES_PER_NETWORK, networkOf(request));
        await limiter.spend(CODES_PER_ACCOUNT, request.user.id);
    }

    app.post("/team/invite", {
        schema: {
            summary: "Invite a collaborator",
            body: jsonBody({ role: roleSchema, email: inviteEmailSchema.optional() }),
            response: {
                201: z.object({
                    id: z.string(),
                    inviteCode: z.string(),
                    link: z.string(),
                    expiresAt: z.string(),
                    mailed: z.boolean(),
                }),
            },
        },
        async handler(request, reply) {
            await limiter.spend(INVITATIONS_PER_NETWORK, networkOf(request));
            await limiter.spend(INVITATIONS_PER_ACCOUNT, request.user.id);
            const { email } = request.body;
            if (email) {
                await limiter
                    .spend(INVITATIONS_PER_MAILBOX, mailboxOf(email))
                    .catch(explainMailboxLimit);
            }
            return reply.code(201).send(await team.invite(request.user.id, request.body));
        },
    });

    app.post("/team/preview", {
        schema: {
            summary: "See whose team an invitation is for, without using it",
            body: jsonBody({ code: inviteCodeSchema }),
            response: { 200: teamSchema },
        },
        async handler(request) {
            await countCode(request);
            return team.preview(request.user.id, request.body.code);
        },
    });

    app.post("/team/accept", {
        schema: {
            summary: "Join a team with an invitation's code or link",
            body: jsonBody({ code: inviteCodeSchema }),
            response: { 200: teamSchema },
        },
        async handler(request) {
            await countCode(request);
            return team.accept(request.user.id, request.body.code);
        },
    });

    app.get("/team", {
        schema: {
            summary: "List the people whom you have invited",
            response: { 200: z.object({ members: z.array(memberSchema) }) },
        },
        handler: async ({ user }) => ({ members: await team.list(user.id) }),
    });

    app.post("/team/:id/leave", {
        schema: {
            summary: "Leave a team that you joined",
            params: idParams,
            response: { 204: noContent },
        },
        async handler({ user, params }, reply) {
            await team.leave(user.id, requireId(params, "team"));
            return reply.code(204).send();
        },
    });

    app.delete("/team/:id", {
        schema: {
            summary: "Revoke a member's access or an invitation",
            params: idParams,
            response: { 204: noContent },
        },
        async handler({ user, params }, reply) {
            await team.revoke(user.id, requireId(params, "member"));
            return reply.code(204).send();
        },
    });
}
