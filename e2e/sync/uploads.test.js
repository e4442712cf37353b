import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { clientOf, logIn, signUp } from "../../backend/tests/support/client.js";
import { installationFor } from "../../backend/tests/support/installation.js";
import { createApi } from "../../frontend/src/services/api/client.js";
import { countNotUploaded, markHeld } from "../../frontend/src/services/files/heldFiles.js";
import { createTransfers } from "../../frontend/src/services/files/transfers.js";
import { createUploader } from "../../frontend/src/services/files/uploader.js";
import { startDevice } from "./device.js";

/** Runs the device's uploader once, where each file's bytes are its id. Gives the ids it sent. */
async function uploadFrom(device, url, { token }) {
    const sent = [];
    async function upload(id) {
        sent.push(id);
        const { status, body } = await clientOf(url, token).upload(id, id);
        return { status, body: JSON.stringify(body) };
    }
    const uploader = createUploader({
        workspace: device.workspace,
        api: createApi({ baseUrl: url, token }),
        sync: device.trySync,
        transfers: createTransfers({ store: { upload } }),
        onSending() {},
    });
    await uploader.run();
    uploader.stop();
    return sent;
}

async function addFile(device) {
    const id = await device.create("files", { title: "A", mimeType: "text/plain", sizeBytes: 36 });
    await device.transact((db) => markHeld(db, id));
    return id;
}

test("bytes follow their acknowledged record, and return to a restored server", async (t) => {
    const installation = await installationFor(t, { embedded: true });
    const backup = join(installation.folder, "backup");
    const before = await installation.serve();
    const signIn = await signUp(before.url);
    const device = await startDevice(before.url, signIn);

    const backedUpWithoutBytes = await addFile(device);
    assert.deepEqual(await uploadFrom(device, before.url, signIn), []);
    await device.sync();
    assert.equal((await installation.run(["backup", backup])).code, 0);
    const ids = [backedUpWithoutBytes, await addFile(device)];
    await device.sync();
    assert.equal((await uploadFrom(device, before.url, signIn)).length, 2);
    assert.deepEqual(await uploadFrom(device, before.url, signIn), []);

    await before.stop();
    assert.equal((await installation.run(["restore", backup])).code, 0);
    const { url } = await installation.serve();
    const again = await logIn(url, signIn.user.email);
    await device.restart({ url, signIn: again });
    await device.sync();
    assert.equal(await device.read(countNotUploaded), 2);

    await uploadFrom(device, url, again);
    for (const id of ids) {
        assert.equal(String((await clientOf(url, again.token).get(`/files/${id}`)).body), id);
    }
});
