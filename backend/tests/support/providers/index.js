import formBody from "@fastify/formbody";
import Fastify from "fastify";
import { PROVIDER_VARIABLES } from "../../../app/providerSettings.js";
import { readSettings } from "../../../app/settings.js";
import { serveApple } from "./apple.js";
import { serveGoogle } from "./google.js";
import { serveWhatsapp } from "./whatsapp.js";

/**
 * Stand-ins for Google, Apple and WhatsApp on loopback, written from their documentation. Point a
 * server at them with `settings`, or a command with `variables`.
 */
export async function startProviders() {
    let outage = null;
    const app = Fastify({ forceCloseConnections: true });
    await app.register(formBody);
    app.addHook("onRequest", async (request, reply) => {
        if (outage === "hang up") reply.hijack().raw.destroy();
        else if (outage) return reply.code(outage).send("Service unavailable");
    });
    const served = {
        google: serveGoogle(app),
        apple: serveApple(app),
        whatsapp: serveWhatsapp(app),
    };
    const url = await app.listen({ host: "127.0.0.1", port: 0 });

    const variables = Object.assign(
        { PUBLIC_URL: "https://planner.example.com" },
        ...Object.values(served).map((provider) => provider.variables(url)),
    );
    const read = readSettings(variables);
    const names = Object.values(PROVIDER_VARIABLES).map(({ name }) => name);
    return {
        ...served,
        variables,
        settings: Object.fromEntries(names.map((name) => [name, read[name]])),
        /** Answers everything with this HTTP status, or with "hang up" not at all. Null ends it. */
        setOutage: (kind) => void (outage = kind),
        close: () => app.close(),
    };
}
