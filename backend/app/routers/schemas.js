import { z } from "zod";

export const jsonBody = (shape) => z.object(shape, "Send a JSON object.");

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
