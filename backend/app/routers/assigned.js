import { z } from "zod";
import { STAGES } from "../../../domain/stages.js";
import { idParams, noContent, requireId, teamSchema } from "./schemas.js";

const progress = { id: z.string(), stage: z.enum(STAGES), recorded: z.boolean() };

const ideaSchema = z.object({
    ...progress,
    title: z.string(),
    description: z.string(),
    recordDate: z.string().nullable(),
    ownerName: z.string(),
    version: z
        .object({
            id: z.string(),
            name: z.string(),
            format: z.string(),
            hook: z.string(),
            body: z.string(),
            whyItWorks: z.string(),
        })
        .nullable(),
});

export async function assignedRouter(app, { assigned }) {
    app.get("/assigned", {
        schema: {
            summary: "Get your teams, and the ideas that are assigned to you",
            querystring: z.object({
                tag: z.string("A tag is text.").optional(),
                changes: z
                    .stringbool("Send changes=true, or leave it out.")
                    .optional()
                    .describe("Send only the ideas that changed since the tag"),
            }),
            response: {
                200: z.object({
                    ideas: z.array(ideaSchema),
                    order: z
                        .array(z.string())
                        .nullish()
                        .describe("With changes: every idea's id in order, or null if as before"),
                    teams: z.array(teamSchema),
                    tag: z.string(),
                }),
                204: noContent.describe("Nothing has changed since the reply with this tag"),
            },
        },
        async handler({ user, query }, reply) {
            const snapshot = await assigned.snapshot(user.id, query);
            return snapshot ?? reply.code(204).send();
        },
    });

    app.post("/assigned/:id/recorded", {
        schema: {
            summary: "Mark an assigned idea as recorded",
            params: idParams,
            response: { 200: z.object(progress) },
        },
        handler: ({ user, params }) => assigned.markRecorded(user.id, requireId(params, "idea")),
    });
}
