import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import fastifyStatic from "@fastify/static";
import { ApiError, notFound } from "../errors.js";
import { unlessMissing } from "../services/storage.js";
import { securityHeaders } from "./securityHeaders.js";

const HASHED_NAME = /[.-][0-9a-f]{8,}(?:@\dx)?\.\w+$/;
const INLINE_SCRIPT = /<script\b[^>]*>([^]*?)<\/script>/gi;

// Browsers hash a script after turning its line ends into LF.
const cspHash = (script) =>
    `'sha256-${createHash("sha256").update(script.replace(/\r\n?/g, "\n")).digest("base64")}'`;

function setHeaders(response, path) {
    const hashed = HASHED_NAME.test(basename(path));
    response.setHeader("cache-control", hashed ? "max-age=31536000, immutable" : "no-cache");
}

/** Serves the web build, and its one page for every address that a browser opens. */
export async function webApp(app, { webRoot }) {
    async function sendPage(request, reply) {
        const html = await readFile(join(webRoot, "index.html"), "utf8").catch(unlessMissing);
        if (!html) throw new ApiError(404, "not_found", "The web app is not built. Run npm start.");
        const scripts = [...html.matchAll(INLINE_SCRIPT)].map((match) => match[1]).filter(Boolean);
        await reply.helmet(securityHeaders(scripts.map(cspHash)));
        return reply
            .header("cache-control", "no-cache")
            .type("text/html; charset=utf-8")
            .send(html);
    }

    if (existsSync(webRoot)) {
        await app.register(fastifyStatic, {
            root: webRoot,
            index: false,
            cacheControl: false,
            setHeaders,
        });
    }
    app.get("/", sendPage);
    app.get("/index.html", sendPage);
    app.setNotFoundHandler((request, reply) => {
        const wantsPage = request.headers.accept?.includes("text/html");
        if (wantsPage && ["GET", "HEAD"].includes(request.method)) return sendPage(request, reply);
        throw notFound("route");
    });
}
