import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { typedFields } from "../../domain/tables.js";
import { serverForTests } from "./server.js";
import { createStory } from "./story.js";

const server = serverForTests();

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
        const story = await createStory(server, 3);
        const contents = await story.play(steps);
        const copies = contents.conflicts
            .filter((copy) => !copy.deletedAt)
            .map((copy) => copy.text);
        const texts = [...textsIn(contents, "ideas"), ...textsIn(contents, "versions"), ...copies];
        assert.deepEqual(missingWords(story.typedWords, texts), []);
    }));

test("a lone device never conflicts with itself", () =>
    forAllStories(async (steps) => {
        const story = await createStory(server, 1);
        const contents = await story.play(steps);
        assert.deepEqual(contents.conflicts, []);
        const texts = [...textsIn(contents, "ideas"), ...textsIn(contents, "versions")];
        assert.deepEqual(missingWords(story.typedWords, texts), []);
    }));
