import { randomUUID } from "node:crypto";
import { z } from "zod";

const TOKEN = "access-token";
const SENDER_ID = "1065550100";
const TEMPLATE = "sign_in_code";

/** A number that has no WhatsApp. */
export const UNREACHABLE_PHONE = "+447700900999";

const parameters = z.tuple([z.object({ type: z.literal("text"), text: z.string().max(15) })]);

const messageSchema = z.strictObject({
    messaging_product: z.literal("whatsapp"),
    recipient_type: z.literal("individual"),
    to: z.string().regex(/^\+\d+$/),
    type: z.literal("template"),
    template: z.object({
        name: z.string(),
        language: z.object({ code: z.string() }),
        components: z.tuple([
            z.object({ type: z.literal("body"), parameters }),
            z.object({
                type: z.literal("button"),
                sub_type: z.literal("url"),
                index: z.literal("0"),
                parameters,
            }),
        ]),
    }),
});

/** The Cloud API's messages endpoint, with one approved authentication template. */
export function serveWhatsapp(app) {
    const sent = [];

    app.post(`/meta/v26.0/${SENDER_ID}/messages`, ({ headers, body }, reply) => {
        const refuse = (status, code, message) =>
            reply.code(status).send({
                error: { message, type: "OAuthException", code, fbtrace_id: randomUUID() },
            });
        if (headers.authorization !== `Bearer ${TOKEN}`) return refuse(401, 190, "Invalid token");
        if (!messageSchema.safeParse(body).success) return refuse(400, 100, "Invalid parameter");
        const { name, language, components } = body.template;
        if (name !== TEMPLATE || language.code !== "en_US") {
            return refuse(404, 132001, "Template name does not exist in the translation");
        }
        const [code, copied] = components.map((component) => component.parameters[0].text);
        if (code !== copied) return refuse(400, 132012, "Parameter format does not match");
        if (body.to === UNREACHABLE_PHONE) return refuse(400, 131026, "Message undeliverable");
        sent.push({ to: body.to, code });
        return {
            messaging_product: "whatsapp",
            contacts: [{ input: body.to, wa_id: body.to.slice(1) }],
            messages: [{ id: `wamid.${randomUUID()}`, message_status: "accepted" }],
        };
    });

    return {
        sent,
        lastCode: (phone) => sent.findLast(({ to }) => to === phone)?.code,
        variables: (url) => ({
            WHATSAPP_TOKEN: TOKEN,
            WHATSAPP_PHONE_NUMBER_ID: SENDER_ID,
            WHATSAPP_TEMPLATE: TEMPLATE,
            WHATSAPP_URL: `${url}/meta/v26.0`,
        }),
    };
}
