import assert from "node:assert/strict";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import {
    change,
    clientOf,
    create,
    newEmail,
    PASSWORD,
    signUp,
    uploadForm,
} from "./support/client.js";
import { assign, invite, newMember } from "./support/team.js";
import { serverFor } from "./support/testServer.js";

const SECRET = "for the owner alone";
const SHARED = "for the active collaborator";
const CALLERS = ["nobody", "another owner", "active collaborator", "revoked collaborator"];

const anyone = (status) => [status, status, status, status];
const signedIn = (status) => [401, status, status, status];

/**
 * Each route's status for the four callers, and a request that reaches for what is the owner's:
 * its `ids`, one request for each, and its `body`. No provider is set up on this server.
 */
const expectationsFor = (owned) => ({
    "GET /": { statuses: anyone(200) },
    "GET /index.html": { statuses: anyone(200) },
    "GET /*": { statuses: anyone(404), ids: [`files/${owned.userId}/${owned.fileId}`] },
    "OPTIONS *": { statuses: anyone(400), ids: ["/team"] },
    "GET /health": { statuses: anyone(200) },
    "GET /openapi.json": { statuses: anyone(200) },
    "GET /auth/providers": { statuses: anyone(200) },
    "POST /auth/signup": {
        statuses: anyone(409),
        body: { email: owned.email, password: PASSWORD },
    },
    "POST /auth/login": {
        statuses: anyone(401),
        body: { email: owned.email, password: "a guess" },
    },
    "POST /auth/account-state": { statuses: anyone(200), body: { userId: owned.userId } },
    "POST /auth/forgot": { statuses: anyone(202), body: { email: owned.email } },
    "POST /auth/reset": { statuses: anyone(400), body: { token: "a guess", password: PASSWORD } },
    "POST /auth/reset/check": { statuses: anyone(400), body: { token: "a guess" } },
    "POST /auth/oauth": { statuses: anyone(400), body: { provider: "google", token: "a guess" } },
    "POST /auth/whatsapp/code": { statuses: anyone(400), body: { phone: "+1 202 555 0123" } },
    "POST /auth/apple/start": {
        statuses: anyone(400),
        body: { challenge: "0".repeat(64), platform: "web" },
    },
    "POST /auth/apple/callback": {
        statuses: anyone(303),
        body: new URLSearchParams({ state: "a guess" }),
    },
    "POST /auth/logout": { statuses: signedIn(204) },
    "GET /sync/pull": { statuses: signedIn(200) },
    "GET /sync/wait": { statuses: signedIn(200) },
    "POST /sync/push": {
        statuses: signedIn(200),
        body: {
            changes: [
                change("upsert", "ideas", owned.sharedId, { title: "Changed" }),
                change("upsert", "versions", owned.versionId, { body: "Changed" }),
                change("delete", "ideas", owned.privateId),
            ],
        },
    },
    "POST /files": { statuses: signedIn(404), body: uploadForm(owned.fileId, "Replaced") },
    "GET /files/:id": { statuses: signedIn(404), ids: [owned.fileId] },
    "GET /team": { statuses: signedIn(200) },
    "POST /team/invite": { statuses: signedIn(201), body: { role: "editor" } },
    "POST /team/accept": { statuses: signedIn(410), body: { code: owned.revokedCode } },
    "POST /team/preview": { statuses: signedIn(410), body: { code: owned.revokedCode } },
    "POST /team/:id/leave": { statuses: signedIn(404), ids: [owned.invitationId] },
    "GET /account/name": { statuses: signedIn(200) },
    "POST /account/name": { statuses: signedIn(400), body: { displayName: " " } },
    "DELETE /team/:id": { statuses: signedIn(404), ids: owned.membershipIds },
    "GET /assigned": { statuses: signedIn(200), shares: true },
    "POST /assigned/:id/recorded": {
        statuses: [401, 404, 200, 404],
        ids: [owned.sharedId],
        refusedIds: [owned.privateId, owned.formerlySharedId],
        changesOwner: "active collaborator",
    },
    // Last, as it ends the callers. Collaborators leave the team, and stop being assignees.
    "DELETE /account": { statuses: signedIn(204), changesOwner: "collaborator" },
});

/** A server with a web build, and every route that it registered. HEAD shares GET's handler. */
async function serverWithRoutes(t) {
    const webRoot = await mkdtemp(join(tmpdir(), "planner-web-"));
    t.after(() => rm(webRoot, { recursive: true }));
    await writeFile(join(webRoot, "index.html"), "<!doctype html>");
    const routes = new Set();
    const watch = ({ fastify }) =>
        fastify.addHook("onRoute", ({ method, url }) => {
            for (const name of [method].flat()) routes.add(`${name.replace("HEAD", "GET")} ${url}`);
        });
    subscribe("fastify.initialization", watch);
    const server = await serverFor(t, { webRoot });
    unsubscribe("fastify.initialization", watch);
    return { ...server, routes };
}

async function fillWorkspace(owner, active, revoked) {
    const sharedId = await assign(owner, active, { description: SHARED });
    const formerlySharedId = await assign(owner, revoked, { description: SECRET });
    const privateIdea = create("ideas", { title: SECRET });
    await owner.apply(
        privateIdea,
        create("versions", { ideaId: sharedId, format: "ad", body: SECRET }),
        create("notes", { text: SECRET }),
        create("todos", { title: SECRET }),
    );
    const invitation = await invite(owner, { email: newEmail() });
    for (const id of [revoked.membershipId, invitation.id])
        await owner.send("DELETE", `/team/${id}`);
    return {
        userId: owner.user.id,
        email: owner.user.email,
        sharedId,
        formerlySharedId,
        privateId: privateIdea.recordId,
        versionId: (await owner.find("ideas", sharedId)).chosenVersionId,
        fileId: await owner.addFile(SECRET, { title: SECRET, ideaId: sharedId }),
        membershipIds: [active.membershipId, revoked.membershipId],
        invitationId: invitation.id,
        revokedCode: invitation.inviteCode,
    };
}

test("every route, as nobody, another owner, and an active and a revoked collaborator", async (t) => {
    const { url, owner, services, routes } = await serverWithRoutes(t);
    const others = [await signUp(url), await newMember(url, owner), await newMember(url, owner)];
    const users = [undefined, ...others.map(({ user }) => user)];
    const owned = await fillWorkspace(owner, others[1], others[2]);
    const expectations = expectationsFor(owned);
    assert.deepEqual([...routes].sort(), Object.keys(expectations).sort());

    const ownersView = async () => ({
        records: (await owner.pull()).records,
        team: (await owner.get("/team")).body,
        file: String((await owner.get(`/files/${owned.fileId}`)).body),
    });

    async function call(route, user, id, body) {
        const client = clientOf(url, user && (await services.sessions.start(user)).token);
        const [method, path] = route.replace(/:id|\*/, id).split(" ");
        const reply = await client.send(method, path, body);
        const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
        return {
            status: reply.status,
            secret: text.includes(SECRET),
            shared: text.includes(SHARED),
        };
    }

    for (const [route, expected] of Object.entries(expectations)) {
        const { statuses, ids = [""], refusedIds = [], body, shares, changesOwner } = expected;
        for (const [index, caller] of CALLERS.entries()) {
            await t.test(`${route} as ${caller}`, async () => {
                const user = users[index];
                const before = await ownersView();
                for (const id of refusedIds) {
                    assert.equal((await call(route, user, id)).status, user ? 404 : 401);
                }
                for (const id of ids) {
                    assert.deepEqual(await call(route, user, id, body), {
                        status: statuses[index],
                        secret: false,
                        shared: Boolean(shares) && caller === "active collaborator",
                    });
                }
                const compare =
                    changesOwner && caller.endsWith(changesOwner) ? "notDeepEqual" : "deepEqual";
                assert[compare](await ownersView(), before);
            });
        }
    }
});
