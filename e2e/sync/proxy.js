import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/**
 * A proxy in front of a server. `refuse(body, response)` may answer a push itself, and then returns
 * true; `rewrite(reply)` may change any reply. `pushed` lists the changes that went through.
 */
export async function startProxy(t, url) {
    const proxy = { refuse: null, rewrite: null, pushed: [] };
    const listener = createServer(async (request, response) => {
        const body = await text(request);
        if (request.url === "/sync/push") {
            if (proxy.refuse?.(body, response)) return;
            proxy.pushed.push(...JSON.parse(body).changes);
        }
        const { authorization, "content-type": type = "" } = request.headers;
        const upstream = await fetch(url + request.url, {
            method: request.method,
            headers: { authorization, "content-type": type },
            body: body || undefined,
        });
        const reply = await upstream.json();
        proxy.rewrite?.(reply);
        response.writeHead(upstream.status).end(JSON.stringify(reply));
    }).listen(0, "127.0.0.1");
    t.after(() => listener.close().closeAllConnections());
    await once(listener, "listening");
    return Object.assign(proxy, { url: `http://127.0.0.1:${listener.address().port}` });
}
