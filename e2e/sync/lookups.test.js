import assert from "node:assert/strict";
import { test } from "node:test";
import { campaignItemId } from "../../domain/campaigns.js";
import { listCampaignCards } from "../../frontend/src/services/campaigns/campaigns.js";
import { IN_LIST } from "../../frontend/src/services/database/database.js";
import { updateSearchIndex } from "../../frontend/src/services/search/searchIndex.js";
import { findCards } from "../../frontend/src/services/ideas/cards.js";
import { startDevices } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

// Asked for live records by id, SQLite may prefer an index of all live records, and read them all.
test("a read of records by their ids never goes through the whole table", async () => {
    const { devices, ideaId } = await startDevices(server.url, 1);
    const [{ connection, workspace }] = devices;
    await workspace.create("notes", { text: "Start" });
    const campaignId = await workspace.create("campaigns", { name: "Spring", color: "#FF0000" });
    const item = { campaignId, ideaId, priority: 1 };
    await workspace.update("campaignItems", campaignItemId(campaignId, ideaId), item);

    const steps = [];
    const { getAllAsync } = connection;
    connection.getAllAsync = async (sql, params) => {
        if (sql.includes(IN_LIST))
            steps.push(...(await getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)));
        return getAllAsync(sql, params);
    };
    await updateSearchIndex(workspace);
    assert.equal((await findCards(workspace, { search: "start" }, 10)).length, 1);
    assert.equal((await workspace.read((db) => listCampaignCards(db, campaignId, 10))).length, 1);

    const reads = steps.map(({ detail }) => detail).filter((step) => / (ideas|notes) /.test(step));
    assert.notDeepEqual(reads, []);
    assert.deepEqual(
        reads.filter((step) => !/id=\?/.test(step)),
        [],
    );
});
