import { createApi } from "../../frontend/src/services/api/client.js";
import { listHistory } from "../../frontend/src/services/database/history.js";
import { drafts, rejections } from "../../frontend/src/services/database/keyedRows.js";

/** All that a user can reach on a device. */
export async function readDevice(device) {
    const records = await device.contents();
    return {
        records,
        pending: await device.pending(),
        drafts: await device.read(drafts.list),
        rejections: await device.read(rejections.list),
        history: await device.read((db) => listHistory(db, records.versions[0].id)),
    };
}

/** All that an owner, by a stored token, and their camera operator, by password, can reach. */
export async function readServer(baseUrl, { signIn, cameraLogin }) {
    const owner = createApi({ baseUrl, token: signIn.token });
    const { token } = await createApi({ baseUrl }).post("/auth/login", cameraLogin);
    const { records } = await owner.get("/sync/pull");
    const { record: file } = records.find(({ table }) => table === "files");
    return {
        records,
        file: String(await owner.get(`/files/${file.id}`, { responseType: "arraybuffer" })),
        team: await owner.get("/team"),
        assigned: await createApi({ baseUrl, token }).get("/assigned"),
    };
}
