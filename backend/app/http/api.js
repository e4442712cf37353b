import swagger from "@fastify/swagger";
import {
    jsonSchemaTransform,
    serializerCompiler,
    validatorCompiler,
} from "fastify-type-provider-zod";
import { z } from "zod";
import { isDiskFull, signedOut } from "../errors.js";
import { PRODUCT } from "../product.js";
import { ROUTERS } from "../routers/index.js";
import { errorSchema } from "../routers/schemas.js";

const BEARER = /^Bearer +(\S+)$/i;
const refusalSchema = z.object({ error: errorSchema }).describe("A refusal");

function describeRoute(document) {
    const { schema, route } = document;
    const response = { ...schema?.response, "4xx": refusalSchema };
    const security = route.config?.public ? [] : [{ bearer: [] }];
    return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
}

// Some clients name a content type on a request that has no body.
function ignoreEmptyBody({ headers }) {
    if (!headers["transfer-encoding"] && !Number(headers["content-length"])) {
        delete headers["content-type"];
    }
}

/** The API's routes, their sign-in check and their OpenAPI description. */
export async function api(app, services) {
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.decorateRequest("user", null);
    app.decorateRequest("token", null);

    if (services.settings.beforeApi) app.addHook("onRequest", services.settings.beforeApi);
    app.addHook("onRequest", async (request, reply) => {
        reply.header("cache-control", "no-store");
        ignoreEmptyBody(request.raw);
        if (request.routeOptions.config.public) return;
        request.token = BEARER.exec(request.headers.authorization)?.[1];
        request.user = request.token && (await services.sessions.userOf(request.token));
        if (!request.user) throw signedOut();
    });

    app.addHook("preHandler", async ({ method }) => {
        if (method !== "GET") await services.disk.prepare();
    });
    app.addHook("onError", async (request, reply, error) => {
        if (isDiskFull(error)) services.disk.noteRefusal();
    });

    await app.register(swagger, {
        openapi: {
            openapi: "3.0.3",
            info: { title: "Video Script Planner", version: PRODUCT.version },
            components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
        },
        transform: describeRoute,
    });
    app.get("/openapi.json", { config: { public: true }, schema: { hide: true } }, () =>
        app.swagger(),
    );
    for (const router of ROUTERS) await app.register(router, services);
}
