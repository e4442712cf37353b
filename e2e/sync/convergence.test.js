import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { serverForTests } from "./server.js";
import { createTextStory } from "./textStory.js";

const server = serverForTests();

const stories = fc.array(
    fc.tuple(
        fc.constantFrom(
            ...["type", "typeAndPause", "typeAndPause", "sync", "sync", "typeDuringSync"],
            ...["leaveEditors", "loseReply", "toggleNetwork", "setClock", "closeAbruptly"],
            ...["move", "toggleStatus", "remove", "restore"],
            ...["typeOnLine", "typeOnLine", "typeOnLine", "typeInNote", "pause", "pause", "sync"],
            ...["settle", "purge"],
        ),
        fc.nat(2),
        fc.nat(11),
    ),
    { minLength: 10, maxLength: 80, size: "max" },
);

const forAllStories = (check) =>
    fc.assert(fc.asyncProperty(stories, check), {
        seed: Number(process.env.SEED ?? 2027),
        numRuns: Number(process.env.RUNS ?? 40),
    });

async function playKeepingWords(steps, deviceCount) {
    const story = await createTextStory(server, deviceCount);
    const contents = await story.play(steps);
    assert.deepEqual(await story.lostWords(), []);
    assert.deepEqual(story.doubledWords(contents), []);
    return contents;
}

test("three devices converge, and each typed word is within its writer's reach, once", () =>
    forAllStories(async (steps) => {
        await playKeepingWords(steps, 3);
    }));

test("a lone device never conflicts with itself", () =>
    forAllStories(async (steps) => {
        const contents = await playKeepingWords(steps, 1);
        assert.deepEqual(contents.conflicts, []);
    }));
