import { z } from "zod";
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from "../../../domain/limits.js";
import { changeSchema } from "../../../domain/merge/change.js";
import { TABLE_NAMES } from "../../../domain/tables.js";
import { formatCount } from "../../../domain/text.js";
import { ApiError } from "../errors.js";
import { countJsonValues } from "../http/jsonValues.js";
import { errorSchema, jsonBody, noContent } from "./schemas.js";

const MAX_PUSH_VALUES = 250 * MAX_PUSH_CHANGES;
const TOO_MANY = `Send at most ${formatCount(MAX_PUSH_CHANGES)} changes at once.`;

const cursorSchema = z.string("A cursor is the text from the last pull.");

const schemaIdSchema = z.string("schema is the schema's id from the last pull.");

const clientSchema = z.string("client is text.").max(64, "client has at most 64 characters.");

const entrySchema = z.object({
    table: z.enum(TABLE_NAMES),
    changedAt: z.record(z.string(), z.number()).optional(),
    record: z.looseObject({
        id: z.string(),
        createdAt: z.string(),
        updatedAt: z.string(),
        deletedAt: z.string().nullable(),
    }),
});

const echoSchema = z.object({
    records: z.array(entrySchema.extend({ hash: z.string() })),
    serverTime: z.string(),
});

// Described here but checked one by one, so that a malformed change is rejected alone.
const describedChange = z
    .unknown()
    .meta(z.toJSONSchema(changeSchema, { io: "input", target: "openapi-3.0" }));

const pushSchema = {
    summary: "Send a device's changes, in order",
    body: jsonBody({
        changes: z
            .array(describedChange, "changes must be a list.")
            .max(MAX_PUSH_CHANGES, TOO_MANY),
        cursor: cursorSchema.nullish(),
        receipt: cursorSchema.nullish(),
        schema: schemaIdSchema.nullish(),
        app: z.string("app is the app's version, such as 1.1.0.").nullish(),
        client: clientSchema.nullish(),
    }),
    response: {
        200: z.object({
            results: z.array(
                z.object({
                    id: z.string().nullable(),
                    status: z.enum(["applied", "rejected"]),
                    error: errorSchema.optional(),
                }),
            ),
            receipt: z.string(),
            echo: echoSchema.optional(),
        }),
    },
};

const pullSchema = {
    summary: "Get the records that changed after a cursor",
    querystring: z.object({
        since: cursorSchema.optional(),
        receipt: cursorSchema.optional(),
        schema: schemaIdSchema.optional(),
    }),
    response: {
        200: z.object({
            records: z.array(entrySchema),
            cursor: z.string(),
            hasMore: z.boolean(),
            progress: z.number().min(0).max(1),
            serverTime: z.string(),
            schema: z.object({
                id: z.string(),
                version: z.string(),
                terms: z.array(z.string()).optional(),
            }),
        }),
    },
};

const waitSchema = {
    summary: "Wait until there is something to pull, or the team or assigned ideas change",
    querystring: z.object({
        since: cursorSchema.optional(),
        team: z.string("team is the text from the last wait.").optional(),
        client: clientSchema.optional(),
    }),
    response: {
        200: z.object({ cursor: z.string(), team: z.string() }),
        204: noContent.describe("Nothing changed in time"),
    },
};

export async function syncRouter(app, { push, pull, waiting }) {
    const parseJson = app.getDefaultJsonParser("remove", "remove");
    app.addContentTypeParser("application/json", { parseAs: "buffer" }, (request, body, done) => {
        if (countJsonValues(body) > MAX_PUSH_VALUES) done(new ApiError(400, "invalid", TOO_MANY));
        else parseJson(request, body.toString(), done);
    });

    app.post("/sync/push", {
        schema: pushSchema,
        bodyLimit: MAX_PUSH_BYTES,
        // No browser can open this reply as a page, and the headers would outweigh an autosave.
        helmet: false,
        handler: ({ user, body }) => push(user.id, body),
    });

    app.get("/sync/pull", { schema: pullSchema }, async (request, reply) =>
        reply
            .type("application/json; charset=utf-8")
            .send(await pull(request.user.id, request.query)),
    );

    app.get("/sync/wait", { schema: waitSchema }, async ({ user, token, query }, reply) => {
        const release = new AbortController();
        reply.raw.on("close", () => release.abort());
        const news = await waiting.hold(user.id, { ...query, token }, release);
        return news ?? reply.code(204).send();
    });
}
