// Writes a server's data folder and a device's database as this release stores them:
//   node e2e/formats/write.js <format number>
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { startServer } from "../../backend/app/server.js";
import { campaignItemId } from "../../domain/campaigns.js";
import { postId } from "../../domain/posts.js";
import { createAccount } from "../support/account.js";
import { startDevice } from "../sync/device.js";
import { connectToSqlite } from "../sync/sqliteConnection.js";
import { readDevice, readServer } from "./contents.js";

const folder = join(import.meta.dirname, process.argv[2]);
await mkdir(folder);
const server = await startServer({ port: 0, dataDir: join(folder, "server") });
const owner = await createAccount(server.url, { email: "owner@example.com" });
const camera = await createAccount(server.url, { email: "camera@example.com" });
const { inviteCode } = await owner.request("POST", "/team/invite", { role: "camera" });
await camera.request("POST", "/team/accept", { code: inviteCode });

const [categoryId] = await owner.addMany("categories", [{ name: "Été", color: "#EF4444" }]);
const statusId = await owner.add("statuses", { name: "Sponsored", color: "#EC4899", icon: "cash" });
const [ideaId, deletedId, purgedId] = await owner.addMany("ideas", [
    {
        title: "灯光技巧 🎬",
        description: "One window,\r\none lamp.",
        categoryId,
        statusIds: { [statusId]: true },
        stage: "ready",
        recordDate: "2027-03-10",
        publishUrl: "https://example.com/watch?v=1",
        assigneeId: camera.user.id,
    },
    { title: "Deleted" },
    { title: "Deleted forever" },
]);
const versionId = await owner.add("versions", {
    ideaId,
    format: "s60",
    name: "Approved",
    hook: "إضاءة",
    body: "The first text of the script",
});
const campaignId = await owner.add("campaigns", {
    name: "Launch",
    color: "#10B981",
    deadline: "2027-04-01",
});
await owner.update("campaignItems", campaignItemId(campaignId, ideaId), {
    campaignId,
    ideaId,
    priority: 1,
});
await owner.update("ideas", ideaId, { chosenVersionId: versionId });
await owner.update("versions", versionId, { hook: "Replaces the hook unseen" });
const post = { ideaId, platform: "TikTok", versionId, caption: "One lamp #lighting" };
await owner.update("posts", postId(post), post);
await owner.add("notes", { text: "A loose idea" });
await owner.add("todos", {
    title: "Charge",
    dueAt: "2027-03-09T18:00:00.000Z",
    remindAt: "2027-03-09T17:00:00.000Z",
});
await owner.addFile(Buffer.from("The bytes of a brief"), { title: "Brief" });
await owner.remove("ideas", deletedId);

const signIn = { token: owner.token, user: owner.user };
const device = await startDevice(server.url, signIn, connectToSqlite(join(folder, "device.db")));
await device.sync();
await owner.push(["delete", "purge"].map((op) => ({ table: "ideas", recordId: purgedId, op })));
await device.update("ideas", purgedId, { description: "Rejected text" });
await device.sync();
await device.update("versions", versionId, { body: "Queued" });
await device.update("posts", postId(post), { posted: true, publishDate: "2027-03-12" });
await device.create("ideas", { title: "Not synced yet" });
const draft = await device.edit("ideas", device.newId());
draft.type("description", "A draft with no title");
await draft.close();

const expected = {
    writtenAt: Date.now(),
    signIn,
    cameraLogin: { email: camera.email, password: camera.password },
    device: await readDevice(device),
};
expected.server = await readServer(server.url, expected);
await writeFile(join(folder, "expected.json"), `${JSON.stringify(expected, null, 4)}\n`);
await device.connection.closeAsync();
await rm(join(folder, "device.db-journal"));
await server.close();
await rm(join(folder, "server", "reserve"));
