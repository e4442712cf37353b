import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { serverFor } from "./support/testServer.js";

const PAGE = `<script>paint()</script><script src="/entry.js"></script>`;
const HASHED = "entry-0123456789abcdef0123456789abcdef.js";
const AS_BROWSER = { accept: "text/html,*/*" };

async function visitorOf(t) {
    const webRoot = await mkdtemp(join(tmpdir(), "planner-web-"));
    t.after(() => rm(webRoot, { recursive: true }));
    for (const name of ["index.html", HASHED, "sw.js", "manifest.json"]) {
        await writeFile(join(webRoot, name), name === "index.html" ? PAGE : "{}");
    }
    return (await serverFor(t, { webRoot })).guest;
}

test("any address that a browser opens gets the page, and other misses get JSON", async (t) => {
    const visitor = await visitorOf(t);
    for (const path of ["/", "/index.html", "/ideas/1?x=1"]) {
        const { status, body, headers } = await visitor.get(path, AS_BROWSER);
        assert.deepEqual(
            [status, `${body}`, headers.get("cache-control")],
            [200, PAGE, "no-cache"],
        );
    }
    assertRefused(await visitor.get("/missing.js"), 404, "not_found");
    assertRefused(await visitor.post("/ideas/1", {}, AS_BROWSER), 404, "not_found");
    assertRefused(await visitor.get("/%E0%A4%A"), 400, "invalid");
});

test("only files with a hash in their name are cached for long", async (t) => {
    const visitor = await visitorOf(t);
    const caching = async (name) => (await visitor.get(`/${name}`)).headers.get("cache-control");
    assert.match(await caching(HASHED), /immutable/);
    assert.equal(await caching("sw.js"), "no-cache");
    assert.equal(await caching("manifest.json"), "no-cache");
});

test("the page may run its own inline script and WebAssembly, over plain http too", async (t) => {
    const { headers } = await (await visitorOf(t)).get("/");
    const policy = headers.get("content-security-policy");
    const hash = createHash("sha256").update("paint()").digest("base64");
    assert.ok(policy.includes(`script-src 'self' 'wasm-unsafe-eval' 'sha256-${hash}';`), policy);
    assert.doesNotMatch(policy, /upgrade-insecure-requests/);
    assert.equal(headers.get("cross-origin-opener-policy"), null);
});

test("an app on another origin may call the API with a token", async (t) => {
    const { status, headers } = await (
        await visitorOf(t)
    ).send("OPTIONS", "/sync/push", undefined, {
        origin: "http://localhost:8081",
        "access-control-request-method": "DELETE",
        "access-control-request-headers": "authorization",
    });
    assert.equal(status, 204);
    assert.match(headers.get("access-control-allow-methods"), /DELETE/);
    assert.equal(headers.get("access-control-allow-headers"), "authorization");
});
