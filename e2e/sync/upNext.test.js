import assert from "node:assert/strict";
import { test } from "node:test";
import { postId } from "../../domain/posts.js";
import {
    countEntries,
    listEntries,
    moveEntry,
    spansOfDays,
} from "../../frontend/src/services/calendar/entries.js";
import { addToCampaign } from "../../frontend/src/services/campaigns/campaigns.js";
import { meetDeadline } from "../../frontend/src/services/campaigns/members.js";
import { addDays, instantAt, today } from "../../frontend/src/services/days.js";
import { addPosts } from "../../frontend/src/services/posts/posts.js";
import { readUpNext } from "../../frontend/src/services/upNext/upNext.js";
import { startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

const DAY_MS = 86_400_000;
const TODAY = today();
const day = (count) => addDays(TODAY, count);
const at = (count, hours) => instantAt(day(count), { hours, minutes: 0 });
const NOON = Date.parse(at(0, 12));
const LIMITS = { late: 9, today: 9, week: 9, stuck: 9 };

const nameOf = ({ kind, record }) => `${kind} ${record.platform ?? record.title}`;
const read = (device, limits = LIMITS) => device.read((db) => readUpNext(db, NOON, limits));
async function names(device) {
    const sections = Object.entries((await read(device)).lists).filter(
        ([, list]) => list.length > 0,
    );
    return Object.fromEntries(sections.map(([section, list]) => [section, list.map(nameOf)]));
}
const oneDevice = async () => (await startDevices(server.url, 1)).devices[0];

test("each kind of thing to do is in its section, and nothing that is done or deleted", async () => {
    const device = await oneDevice();
    const idea = (title, fields) => device.create("ideas", { title, ...fields });
    await idea("Kettle", { recordDate: day(-2), publishDate: day(7) });
    await idea("Shot", { stage: "editing", recordDate: day(-2), publishDate: day(8) });
    await idea("Out", { stage: "published", publishDate: day(-1) });
    const ideaId = await idea("Mic", { stage: "published", publishDate: day(0) });
    await addPosts(device, ideaId, ["TikTok", "Reels", "Shorts"]);
    const post = (platform, fields) => device.update("posts", postId({ ideaId, platform }), fields);
    await post("TikTok", { posted: true });
    await post("Reels", { publishDate: day(-3) });
    const dropped = await idea("Dropped", { recordDate: day(0), publishDate: day(1) });
    await addPosts(device, dropped, ["X"]);
    await device.remove("ideas", dropped);
    await device.create("todos", { title: "Morning", dueAt: at(0, 9) });
    await device.create("todos", { title: "Evening", dueAt: at(0, 18) });
    await device.create("todos", { title: "Done", dueAt: at(1, 9), done: true });
    await device.create("campaigns", { name: "Spring", color: "#FF0000", deadline: day(1) });

    assert.deepEqual(await names(device), {
        late: ["post Reels", "record Kettle", "todo Morning"],
        today: ["post Shorts", "todo Evening"],
        week: ["deadline Spring", "publish Kettle"],
    });
    const { counts, lists } = await read(device, { ...LIMITS, late: 1 });
    assert.deepEqual(counts, { late: 3, today: 2, week: 2, stuck: 0 });
    assert.deepEqual(lists.late.map(nameOf), ["post Reels"]);

    const spans = spansOfDays([day(-2), day(0)]);
    assert.deepEqual(await device.read((db) => countEntries(db, spans)), {
        [day(-2)]: { open: { record: 1 }, openCount: 1, done: 1 },
        [day(0)]: { open: { post: 1, todo: 2 }, openCount: 3, done: 1 },
    });
    const listed = await device.read((db) => listEntries(db, spans, 9));
    assert.deepEqual(listed[day(0)].map(nameOf), [
        "post Shorts",
        "todo Morning",
        "todo Evening",
        "post TikTok",
    ]);
});

test("a post follows its idea's date until it is moved, and again after Undo", async () => {
    const {
        devices: [device],
        ideaId,
    } = await startDevices(server.url, 1);
    await addPosts(device, ideaId, ["Reels"]);
    await device.update("ideas", ideaId, { publishDate: day(0) });
    const { undo } = await moveEntry(device, (await read(device)).lists.today[0], day(2));
    await device.update("ideas", ideaId, { publishDate: day(-1) });
    assert.deepEqual(await names(device), { week: ["post Reels"] });
    await undo();
    assert.deepEqual(await names(device), { late: ["post Reels"] });
});

test("a deadline is due until it is ticked off or all its ideas are published", async () => {
    const {
        devices: [device],
        ideaId,
    } = await startDevices(server.url, 1);
    const id = await device.create("campaigns", {
        name: "Spring",
        color: "#FF0000",
        deadline: day(-1),
    });
    await addToCampaign(device, id, [ideaId]);
    const [{ record }] = (await read(device)).lists.late;
    assert.deepEqual([record.publishedCount, record.ideaCount], [0, 1]);
    await meetDeadline(device, record);
    assert.deepEqual(await names(device), {});
    await device.update("campaigns", id, { deadline: day(0) });
    assert.deepEqual(await names(device), { today: ["deadline Spring"] });
    await device.update("ideas", ideaId, { stage: "published" });
    assert.deepEqual(await names(device), {});
});

test("an idea is stuck after a week in a working stage with no date, however it is edited", async () => {
    const { devices } = await startDevices(server.url, 2);
    const [a, b] = devices;
    async function enter(daysAgo, title, fields) {
        const id = a.newId();
        const time = NOON - daysAgo * DAY_MS - 7_200_000;
        await a.write([{ table: "ideas", id, payload: { title, ...fields }, at: time }]);
        return id;
    }
    const id = await enter(12, "Hooks", { stage: "editing" });
    await enter(6, "Recent", { stage: "scripting" });
    await enter(30, "Parked", { stage: "idea" });
    await enter(30, "Out", { stage: "published" });
    await enter(30, "Planned", { stage: "editing", publishDate: day(20) });
    await a.update("ideas", id, { description: "Still here" });
    await syncInTurn(a, b);
    for (const device of devices) {
        const { stuck } = (await read(device)).lists;
        assert.deepEqual(
            stuck.map(({ record, days }) => [record.title, days]),
            [["Hooks", 12]],
        );
    }
    await b.update("ideas", id, { stage: "recorded" });
    assert.deepEqual(await names(b), {});
});
