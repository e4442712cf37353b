import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { installationFor } from "../../backend/tests/support/installation.js";
import { createApi } from "../../frontend/src/services/api/client.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { PASSWORD, startDevice, startDevices, syncInTurn } from "./device.js";

const withoutStamps = (records) =>
    records.map(({ updatedAt, deletedAt, ...rest }) => ({ ...rest, deleted: Boolean(deletedAt) }));

test("devices that were ahead of a restored backup send back what it lacks", async (t) => {
    const installation = await installationFor(t, { embedded: true });
    const backup = join(installation.folder, "backup");
    const before = await installation.serve();
    const { signIn, devices, ideaId, versionId } = await startDevices(before.url, 2);
    const [ahead, behind] = devices;
    const [deletedId, purgedId] = [
        await ahead.create("notes", { text: "to delete" }),
        await ahead.create("ideas", { title: "To purge" }),
    ];
    await syncInTurn(ahead, behind);
    assert.equal((await installation.run(["backup", backup])).code, 0);

    const statusId = await ahead.create("statuses", { name: "Sponsored", color: "#EC4899" });
    const newIdeaId = await ahead.create("ideas", {
        title: "After the backup",
        statusIds: { [statusId]: true },
    });
    const newVersionId = await ahead.create("versions", {
        ideaId: newIdeaId,
        format: "ad",
        body: "synced",
    });
    await ahead.update("ideas", ideaId, { stage: "ready", chosenVersionId: versionId });
    await ahead.remove("notes", deletedId);
    await ahead.write(["delete", "purge"].map((op) => ({ table: "ideas", id: purgedId, op })));
    await ahead.sync();
    // Still queued when the server goes back, and on records that the backup lacks or has older.
    await ahead.update("versions", newVersionId, { body: "queued" });
    await ahead.update("ideas", ideaId, { recordDate: "2027-03-10" });
    const expected = await ahead.contents();

    await before.stop();
    assert.equal((await installation.run(["restore", backup])).code, 0);
    const { url } = await installation.serve();
    await ahead.restart({ url });
    assert.equal((await ahead.trySync()).status, 401);
    const again = await createApi({ baseUrl: url }).post("/auth/login", {
        email: signIn.user.email,
        password: PASSWORD,
    });
    for (const device of devices) await device.restart({ url, signIn: again });
    // The pull that recovery starts with is cut short once.
    ahead.loseNextReply = true;
    assert.ok((await ahead.trySync()).offline);
    await ahead.restart();
    await syncInTurn(behind, ahead, behind);

    const newcomer = await startDevice(url, again);
    await newcomer.sync();
    for (const device of [ahead, behind, newcomer]) {
        const contents = await device.contents();
        for (const table of Object.keys(expected)) {
            assert.deepEqual(withoutStamps(contents[table]), withoutStamps(expected[table]), table);
        }
        assert.deepEqual(await device.read(rejections.list), []);
    }
});
