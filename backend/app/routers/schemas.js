import { z } from "zod";
import { idSchema } from "../../../domain/fields.js";
import { roleSchema } from "../../../domain/team.js";
import { notFound } from "../errors.js";

export const jsonBody = (shape) => z.object(shape, "Send a JSON object.");

export const idParams = z.object({ id: z.string() });

const anyId = idSchema("id");

/** The id in a path. A malformed one answers as a missing record does. */
export function requireId({ id }, noun) {
    if (!anyId.safeParse(id).success) throw notFound(noun);
    return id;
}

/** Its form is the sign-up policy's business, as an open server has no use for it. */
export const inviteCodeField = z
    .string("Send inviteCode as text.")
    .max(2000, "inviteCode is too long.")
    .nullish()
    .describe("An invitation's code or link, which a published server needs for a new account");

export const noContent = z.undefined().describe("Done");

export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const signedInSchema = z.object({
    token: z.string(),
    user: z.object({
        id: z.string(),
        email: z.string().nullable(),
        displayName: z.string(),
        createdAt: z.string(),
    }),
});

export const teamSchema = z.object({ id: z.string(), ownerName: z.string(), role: roleSchema });
