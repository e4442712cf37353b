import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join as joinPath } from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { digest } from "../app/services/secrets.js";
import { assertRefused, change, create, logIn, PASSWORD, signUp } from "./support/client.js";
import { accept, assign, assignedTo, invite, join, newMember } from "./support/team.js";
import { DAY, MINUTE, POSTGRES_URL, serverFor } from "./support/testServer.js";

const EMAIL = "leaving@example.com";
const WORDS = "words of the leaving owner";

const serverOnDisk = (t) => serverFor(t, POSTGRES_URL ? {} : { databaseUrl: undefined });

/** The tables and files, by name, that hold any of the texts. Files are searched as raw bytes. */
async function placesHolding({ db, settings }, texts) {
    const contents = [];
    for (const { name } of await db.introspection.getTables()) {
        contents.push([name, JSON.stringify(await db.selectFrom(name).selectAll().execute())]);
    }
    for (const entry of await readdir(settings.dataDir, { recursive: true, withFileTypes: true })) {
        const path = joinPath(entry.parentPath, entry.name);
        contents.push([path, path + (entry.isFile() ? await readFile(path, "latin1") : "")]);
    }
    return contents
        .filter(([, content]) => texts.some((text) => content.includes(text)))
        .map(([place]) => place);
}

/** Rows of many sizes between another owner's, rewritten so that they move between pages. */
async function writeAmong(leaving, staying) {
    const notes = Array.from({ length: 40 }, () => create("notes", { text: WORDS }));
    for (let round = 0; round < 6; round++) {
        const text = (index) => `${WORDS} `.repeat(1 + ((index * 7 + round * 31) % 150));
        await leaving.apply(
            ...notes.map(({ recordId }, index) =>
                change("upsert", "notes", recordId, { text: text(index) }),
            ),
        );
        await staying.apply(...notes.map(() => create("notes", { text: "Kept" })));
    }
}

test("nothing of a deleted account is left in the database or on disk", async (t) => {
    const { url, owner: staying, guest, services } = await serverOnDisk(t);
    const leaving = await signUp(url, EMAIL);
    await writeAmong(leaving, staying);
    await leaving.addFile(WORDS);
    const keptFile = await staying.addFile("Kept");
    await assign(leaving, await newMember(url, leaving), { description: WORDS });
    await invite(leaving, { email: "friend-of-leaving@example.org" });
    await join(staying, leaving);
    await invite(staying, { email: EMAIL });
    await assign(staying, leaving);
    await staying.apply(change("delete", "ideas", await assign(staying, leaving)));
    await guest.post("/auth/login", { email: EMAIL, password: "not the password" });
    await services.mail.send({ to: EMAIL, subject: "Reset", text: WORDS });

    const { id } = leaving.user;
    const traces = [id, "leaving", digest(id), digest(EMAIL), digest(leaving.token)];
    for (const trace of traces) assert.notDeepEqual(await placesHolding(services, [trace]), []);
    assert.equal((await leaving.send("DELETE", "/account")).status, 204);
    assert.deepEqual(await placesHolding(services, traces), []);

    assert.equal((await staying.all("notes")).length, 240);
    assert.equal(String((await staying.get(`/files/${keptFile}`)).body), "Kept");
});

test("a large database is not rewritten for a deletion, yet is clean within a day", async (t) => {
    const { url, owner: staying, services, advance } = await serverOnDisk(t);
    const leaving = await signUp(url, EMAIL);
    const large = () => create("notes", { text: "Kept ".repeat(1000) });
    await staying.apply(...Array.from({ length: 1000 }, large));
    await writeAmong(leaving, staying);
    // Only a rewrite changes this number.
    const rewrites = async () =>
        POSTGRES_URL
            ? 0
            : (await sql`pragma schema_version`.execute(services.db)).rows[0].schema_version;
    const before = await rewrites();

    assert.equal((await leaving.send("DELETE", "/account")).status, 204);
    await services.housekeeping.run();
    assert.equal(await rewrites(), before);
    const owners = await services.db.selectFrom("records").select("owner_id").distinct().execute();
    assert.deepEqual(owners, [{ owner_id: staying.user.id }]);

    advance(DAY - 60 * MINUTE);
    await services.housekeeping.run();
    assert.deepEqual(await placesHolding(services, [leaving.user.id, "leaving"]), []);
    assert.equal((await staying.all("notes")).length, 1240);
});

test("every session ends, and the address can start afresh", async (t) => {
    const { url, owner, guest } = await serverFor(t);
    const { email } = owner.user;
    const otherDevice = await logIn(url, email);
    await owner.apply(create("ideas", { title: "Lamp" }));
    await owner.send("DELETE", "/account");

    assertRefused(await otherDevice.get("/sync/pull"), 401, "signed_out");
    const refusal = await guest.post("/auth/login", { email, password: PASSWORD });
    assertRefused(refusal, 401, "wrong_credentials");
    assert.deepEqual(await (await signUp(url, email)).all("ideas"), []);
});

test("a deleted member is unassigned on the owner's devices", async (t) => {
    const { url, owner } = await serverFor(t);
    const member = await newMember(url, owner);
    const id = await assign(owner, member);
    const { cursor } = await owner.pull();
    await member.send("DELETE", "/account");

    const { records } = await owner.pull(cursor);
    assert.deepEqual(
        records.map(({ record }) => [record.id, record.assigneeId]),
        [[id, null]],
    );
    assert.deepEqual((await owner.get("/team")).body.members, []);
});

test("a deleted owner's ideas and invitations are gone for collaborators", async (t) => {
    const { url, owner } = await serverFor(t);
    const member = await newMember(url, owner);
    await assign(owner, member);
    const { inviteCode } = await invite(owner);
    await owner.send("DELETE", "/account");

    assert.deepEqual(await assignedTo(member), []);
    assertRefused(await accept(member, inviteCode), 404, "not_found");
});

test("housekeeping finishes a deletion that the disk cut short", async (t) => {
    const { owner, services } = await serverOnDisk(t);
    await owner.addFile(WORDS);
    const failure = t.mock.method(services.storage, "removeOwner", async () => {
        throw new Error("EIO");
    });
    assert.equal((await owner.send("DELETE", "/account")).status, 204);
    assert.notDeepEqual(await placesHolding(services, [WORDS]), []);

    failure.mock.restore();
    await services.housekeeping.run();
    assert.deepEqual(await placesHolding(services, [WORDS, owner.user.id]), []);
});
