import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { serverForTests } from "./server.js";
import { createStory } from "./story.js";

const server = serverForTests();

const forAllStories = (restoring, check) => {
    const action = fc.constantFrom(
        ...["typeAndPause", "typeAndPause", "typeAndPause", "sync", "sync", "sync", "sync"],
        ...["typeDuringSync", "leaveEditors", "loseReply", "closeAbruptly", "setClock"],
        ...["move", "toggleStatus", "remove", "restore", "backUp", restoring],
    );
    const steps = fc.array(fc.tuple(action, fc.nat(2), fc.nat(11)), {
        minLength: 15,
        maxLength: 60,
        size: "max",
    });
    return fc.assert(fc.asyncProperty(steps, check), {
        seed: Number(process.env.SEED ?? 2027),
        numRuns: Number(process.env.RUNS ?? 15),
        endOnFailure: true,
    });
};

/** Plays a story, and gives the words that are in no record, kept copy or rejected change. */
async function playAndFindLost(story, steps) {
    const contents = await story.play(steps);
    const told = await Promise.all(story.devices.map((device) => device.read(rejections.list)));
    const reachable = JSON.stringify([contents, told]);
    return { contents, lost: story.typedWords.filter((word) => !reachable.includes(word)) };
}

for (const [event, action] of [
    ["any number of restores", "restoreServer"],
    ["a snapshot put back unannounced", "putSnapshotBack"],
]) {
    test(`three devices converge and keep every typed word through ${event}`, () =>
        forAllStories(action, async (steps) => {
            const { lost } = await playAndFindLost(await createStory(server, 3), steps);
            assert.deepEqual(lost, []);
        }));
}

test("restores never set a lone device against itself", () =>
    forAllStories("restoreServer", async (steps) => {
        const { contents, lost } = await playAndFindLost(await createStory(server, 1), steps);
        assert.deepEqual([lost, contents.conflicts], [[], []]);
    }));
