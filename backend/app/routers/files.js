import multipart from "@fastify/multipart";
import contentDisposition from "content-disposition";
import { z } from "zod";
import { idSchema } from "../../../domain/fields.js";
import { MAX_FILE_BYTES } from "../../../domain/limits.js";
import { ApiError } from "../errors.js";
import { fileTooLarge } from "../services/files.js";
import { idParams, requireId } from "./schemas.js";

const FORM_OVERHEAD = 64 * 1024;
const MEDIA_TYPE = /^[\w.+-]+\/[\w.+-]+$/;
const fileId = idSchema("id");

const badForm = () =>
    new ApiError(400, "invalid", "Send a multipart form with the file record's id, then the file.");

function attachment({ fileName, title }) {
    // The header's library would keep only what follows the last slash.
    const name = (fileName || title).replace(/[/\\\p{Cc}]/gu, "_");
    return contentDisposition(name, { fallback: name.replace(/[^ -~]/gu, "_") });
}

async function readForm(request) {
    if (request.headers["content-length"] > MAX_FILE_BYTES + FORM_OVERHEAD) throw fileTooLarge();
    const part = await request.file().catch(() => undefined);
    const id = part?.fields.id?.value;
    if (!fileId.safeParse(id).success) throw badForm();
    return { id, stream: part.file };
}

export async function filesRouter(app, { files }) {
    await app.register(multipart, {
        limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 },
    });

    app.post("/files", {
        schema: {
            summary: "Upload the bytes of a synced file record",
            description: "A multipart form: `id`, the record's id, and then `file`.",
            response: { 201: z.object({ remoteStorageId: z.string() }) },
        },
        async handler(request, reply) {
            try {
                const { id, stream } = await readForm(request);
                return reply.code(201).send(await files.upload(request.user.id, id, stream));
            } finally {
                // A sender reads no refusal until it has sent the rest.
                request.raw.unpipe().resume();
            }
        },
    });

    app.get("/files/:id", {
        compress: false,
        schema: { summary: "Download a file", params: idParams },
        async handler({ user, params }, reply) {
            const id = requireId(params, "file");
            const { record, stream, size } = await files.download(user.id, id);
            return reply
                .type(
                    MEDIA_TYPE.test(record.mimeType) ? record.mimeType : "application/octet-stream",
                )
                .header("content-length", size)
                .header("content-disposition", attachment(record))
                .header("content-security-policy", "sandbox; default-src 'none'")
                .send(stream);
        },
    });
}
