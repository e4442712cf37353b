import { constants } from "node:zlib";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import Fastify from "fastify";
import { addressesOf } from "./addresses.js";
import { readCertificate } from "./certificate.js";
import { SetupError } from "./errors.js";
import { api } from "./http/api.js";
import { replyWithError } from "./http/errorReplies.js";
import { loggerOptions } from "./http/logging.js";
import { securityHeaders } from "./http/securityHeaders.js";
import { webApp } from "./http/webApp.js";
import { openData } from "./openData.js";
import { createServices } from "./services/index.js";
import { DEFAULT_SETTINGS } from "./settings.js";

const SLOWEST_UPLOAD = 15 * 60 * 1000;
// Closing waits for a connection that has not got this far.
const SLOWEST_HANDSHAKE = 10_000;
const CLOSING_GRACE = 3000;
const ZLIB_CHUNK = 128 * 1024;

async function buildApp(db, settings, certificate) {
    const app = Fastify({
        https: certificate && { ...certificate, handshakeTimeout: SLOWEST_HANDSHAKE },
        logger: loggerOptions(settings.logLevel),
        trustProxy: settings.trustProxy,
        requestTimeout: SLOWEST_UPLOAD,
        frameworkErrors: replyWithError,
    });
    const services = createServices(db, settings, app.log);
    app.decorate("services", services);
    app.setErrorHandler(replyWithError);

    await app.register(helmet, securityHeaders());
    // No cookie is used, so another origin can do nothing without a token.
    await app.register(cors, {
        methods: ["GET", "POST", "DELETE"],
        exposedHeaders: ["Retry-After", "Content-Disposition"],
        maxAge: 7200,
    });
    await app.register(compress, {
        encodings: ["br", "gzip"],
        // The lowest levels are several times quicker than the defaults, and nearly as small.
        brotliOptions: { chunkSize: ZLIB_CHUNK, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
        zlibOptions: { chunkSize: ZLIB_CHUNK, level: 1 },
        globalDecompression: false,
    });
    await app.register(api, services);
    await app.register(webApp, settings);
    return app;
}

async function listen(app, { host, port }) {
    await app.ready();
    try {
        await app.listen({ host, port });
    } catch (error) {
        throw new SetupError(
            error.code === "EADDRINUSE"
                ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
                : `Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`,
        );
    }
    return app.server.address().port;
}

/** Serves the API and the web build. Settings that are left out take their defaults. */
export async function startServer(chosenSettings) {
    const settings = { ...DEFAULT_SETTINGS, ...chosenSettings };
    const certificate = readCertificate(settings);
    const db = await openData(settings);
    const app = await buildApp(db, settings, certificate);
    const { housekeeping, background, wakeups, waiting } = app.services;

    async function close() {
        const impatience = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE);
        // Fastify closes only the connections that are idle at first.
        const reaper = setInterval(() => {
            waiting.releaseAll();
            app.server.closeIdleConnections();
        }, 20);
        await app.close();
        clearInterval(reaper);
        clearTimeout(impatience);
        await wakeups.stop();
        await housekeeping.stop();
        await background.settled();
        await db.destroy();
    }

    try {
        const port = await listen(app, settings);
        const { url, publicUrl } = addressesOf({ ...settings, port });
        settings.publicUrl = publicUrl;
        wakeups.start();
        housekeeping.start();
        return { url, port, app, close };
    } catch (error) {
        await close();
        throw error;
    }
}
