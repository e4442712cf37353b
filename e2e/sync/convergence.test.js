import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { STAGES } from "../../domain/stages.js";
import { typedFields } from "../../domain/tables.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();
const HOUR = 3_600_000;
const FIELDS = [
    ["ideas", "description"],
    ["versions", "hook"],
    ["versions", "body"],
];

/** Plays one user's actions across devices, and remembers every word typed. */
async function createStory(deviceCount) {
    const { signIn, devices, ideaId, versionId } = await startDevices(server.url, deviceCount);
    const ids = { ideas: ideaId, versions: versionId };
    const statuses = await devices[0].list("statuses");
    const openEditors = new Map(devices.map((device) => [device, {}]));
    const typedWords = [];

    async function type(device, choice) {
        const [table, field] = FIELDS[choice % FIELDS.length];
        const editor = (openEditors.get(device)[table] ??= await device.edit(table, ids[table]));
        // Scripts are long enough to travel as splices, and the other fields stay short.
        typedWords.push(`w${typedWords.length};`.padEnd(field === "body" ? 100 : 0));
        editor.type(field, editor.text(field) + typedWords.at(-1));
    }
    async function leaveEditors(device) {
        for (const editor of Object.values(openEditors.get(device))) await editor.close();
        openEditors.set(device, {});
    }
    const anyTable = (choice) => (choice % 2 ? "ideas" : "versions");

    const actions = {
        type,
        leaveEditors,
        typeAndPause: (device, choice) => type(device, choice).then(device.editors.flushAll),
        sync: (device) => device.trySync(),
        async typeDuringSync(device, choice) {
            const typeMore = choice < 6 ? type : actions.typeAndPause;
            let replies = 0;
            device.beforeReply = () => (replies += 1) <= 3 && typeMore(device, choice);
            await device.trySync();
            device.beforeReply = null;
        },
        loseReply(device) {
            device.loseNextReply = true;
            return device.trySync();
        },
        toggleNetwork: (device) => (device.offline = !device.offline),
        setClock: (device, choice) => (device.clockError = (choice - 6) * HOUR),
        async closeAbruptly(device) {
            const unsaved = JSON.stringify(device.editors.unsavedWork());
            openEditors.set(device, {});
            await device.restart();
            await device.editors.rescue(JSON.parse(unsaved));
        },
        move: (device, choice) => device.update("ideas", ideaId, { stage: STAGES[choice % 6] }),
        toggleStatus: (device, choice) =>
            device.update("ideas", ideaId, {
                statusIds: { [statuses[choice % 4].id]: choice < 6 },
            }),
        remove: (device, choice) => device.remove(anyTable(choice), ids[anyTable(choice)]),
        restore: (device, choice) => device.update(anyTable(choice), ids[anyTable(choice)], {}),
    };

    return {
        typedWords,
        async play(steps) {
            for (const [action, device, choice] of steps) {
                await actions[action](devices[device % deviceCount], choice);
            }
            for (const device of devices) {
                await leaveEditors(device);
                Object.assign(device, { offline: false, loseNextReply: false });
            }
            await syncInTurn(...devices);
            const newcomer = await startDevice(server.url, signIn);
            await newcomer.sync();
            const onServer = await newcomer.contents();
            for (const device of devices) {
                assert.deepEqual(await device.contents(), onServer);
                assert.equal(await device.pending(), 0);
            }
            return onServer;
        },
    };
}

const stories = fc.array(
    fc.tuple(
        fc.constantFrom(
            ...["type", "typeAndPause", "typeAndPause", "sync", "sync", "typeDuringSync"],
            ...["leaveEditors", "loseReply", "toggleNetwork", "setClock", "closeAbruptly"],
            ...["move", "toggleStatus", "remove", "restore"],
        ),
        fc.nat(2),
        fc.nat(11),
    ),
    { minLength: 10, maxLength: 60, size: "max" },
);

const forAllStories = (check) =>
    fc.assert(fc.asyncProperty(stories, check), {
        seed: Number(process.env.SEED ?? 2027),
        numRuns: Number(process.env.RUNS ?? 40),
    });

const textsIn = (contents, table) =>
    contents[table].flatMap((record) => typedFields(table).map((field) => record[field]));

const missingWords = (words, texts) =>
    words.filter((word) => !texts.some((text) => text.includes(word)));

test("three devices converge and keep every typed word", () =>
    forAllStories(async (steps) => {
        const story = await createStory(3);
        const contents = await story.play(steps);
        const copies = contents.conflicts
            .filter((copy) => !copy.deletedAt)
            .map((copy) => copy.text);
        const texts = [...textsIn(contents, "ideas"), ...textsIn(contents, "versions"), ...copies];
        assert.deepEqual(missingWords(story.typedWords, texts), []);
    }));

test("a lone device never conflicts with itself", () =>
    forAllStories(async (steps) => {
        const story = await createStory(1);
        const contents = await story.play(steps);
        assert.deepEqual(contents.conflicts, []);
        const texts = [...textsIn(contents, "ideas"), ...textsIn(contents, "versions")];
        assert.deepEqual(missingWords(story.typedWords, texts), []);
    }));
