import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { appendFile, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { assertRefused, change, create, logIn, signUp } from "./support/client.js";
import { installationFor } from "./support/installation.js";

const MIB = 2 ** 20;

// A real disk of 64 MiB at DATA_DIR, which only the server's own process has.
const MOUNT = 'mkdir -p "$DATA_DIR" && mount -t tmpfs -o size=64m none "$DATA_DIR" && exec "$@"';
const wrapper = ["unshare", "--map-root-user", "--mount", "sh", "-c", MOUNT, "sh"];

const trial = spawnSync(wrapper[0], [...wrapper.slice(1), "true"], {
    env: { PATH: process.env.PATH, DATA_DIR: tmpdir() },
});
const skip = trial.status !== 0 && "needs to mount a small disk";

const notes = (count) =>
    Array.from({ length: count }, () => create("notes", { text: "x".repeat(5000) }));

async function serveOnSmallDisk(t, options) {
    const { serve, dataDir } = await installationFor(t, { wrapper, ...options });
    const { url, pid } = await serve({ PATH: process.env.PATH });
    const onDisk = (name) => join(`/proc/${pid}/root`, dataDir, name);
    return { url, onDisk };
}

const health = (client) => client.get("/health");
const assertFull = (reply, status) => assertRefused(reply, status, "storage_full", /disk is full/);

test(
    "when something else fills the disk, freeing space works and /health tells",
    { skip },
    async (t) => {
        const { url, onDisk } = await serveOnSmallDisk(t);
        const [owner, leaving] = [await signUp(url), await signUp(url)];
        const otherDevice = await logIn(url, owner.user.email);
        const [small, large] = [
            await owner.addFile("small"),
            await owner.addFile(Buffer.alloc(20 * MIB)),
        ];
        await leaving.apply(...notes(400));
        const late = create("files", { title: "Late", mimeType: "text/plain", sizeBytes: 4 });
        await owner.apply(late);
        assert.ok((await stat(onDisk("reserve"))).size > 0);
        await assert.rejects(appendFile(onDisk("other"), Buffer.alloc(64 * MIB)), {
            code: "ENOSPC",
        });

        assert.equal((await otherDevice.post("/auth/logout")).status, 204);
        assertFull(await health(owner), 503);
        assertFull(await owner.upload(late.recordId, "late"), 507);
        assert.equal(String((await owner.get(`/files/${small}`)).body), "small");
        await logIn(url, owner.user.email);
        assert.equal((await leaving.send("DELETE", "/account")).status, 204);
        assert.equal((await leaving.get("/sync/pull")).status, 401);
        await owner.apply(change("delete", "files", large));

        assert.equal((await health(owner)).status, 200);
        assert.equal((await owner.upload(late.recordId, "late")).status, 201);
        await owner.apply(...notes(100));
    },
);

test(
    "text stops short of filling the disk, and a deleted account gives it back",
    { skip },
    async (t) => {
        const { url } = await serveOnSmallDisk(t, { embedded: true });
        const [owner, hoarder] = [await signUp(url), await signUp(url)];
        let reply;
        do reply = await hoarder.post("/sync/push", { changes: notes(200) });
        while (reply.status === 200);
        assertFull(reply, 507);

        assert.equal((await hoarder.send("DELETE", "/account")).status, 204);
        assert.equal((await health(owner)).status, 200);
        await owner.addFile(Buffer.alloc(20 * MIB));
    },
);
