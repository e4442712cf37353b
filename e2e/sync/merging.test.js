import assert from "node:assert/strict";
import { test } from "node:test";
import { startDevice, syncInTurn } from "./device.js";
import { serverForTests } from "./server.js";
import { assertEverywhere, SCRIPT, startWithScript } from "./texts.js";

const server = serverForTests();

for (const order of ["earlier", "later"]) {
    test(`edits to different lines both stay, the ${order} one syncing first`, async () => {
        const base = "Open on the desk.\n\nShow the lamp.\n\nEnd on the window.";
        const { a, b, versionId, write } = await startWithScript(server.url, base);
        await write(a, { body: base.replace("desk", "messy desk") });
        await write(b, { body: base.replace("window", "sunset") });
        await syncInTurn(...(order === "earlier" ? [a, b] : [b, a]));
        const body = "Open on the messy desk.\n\nShow the lamp.\n\nEnd on the sunset.";
        await assertEverywhere([a, b], versionId, body, []);
    });
}

test("edits to one line go to the later, and the other text is kept whole", async () => {
    const { a, b, versionId, write } = await startWithScript(server.url);
    const earlier = SCRIPT.replace("Line 1 ", "Earlier ").replace("Line 40 ", "Forty ");
    const later = SCRIPT.replace("Line 1 ", "Later ");
    await write(a, { body: earlier });
    await write(b, { body: later });
    await syncInTurn(a, b);
    await assertEverywhere([a, b], versionId, later, [earlier]);
});

test("two runs of spliced autosaves, with lost replies, neither lose nor double a word", async () => {
    const { a, b, versionId } = await startWithScript(server.url);
    const editors = [await a.edit("versions", versionId), await b.edit("versions", versionId)];
    const typed = ["Line 1", "Line 40"];
    for (let round = 0; round < 6; round++) {
        for (const [index, device] of [a, b].entries()) {
            const editor = editors[index];
            const next = `${typed[index]}${round === 3 ? "\n" : " "}w${index}${round}`;
            editor.type("body", editor.text("body").replace(typed[index], next));
            typed[index] = next;
            await editor.flush();
            device.loseNextReply = round % 3 === index;
            await device.trySync();
        }
    }
    for (const editor of editors) await editor.close();
    await syncInTurn(a, b);
    const body = SCRIPT.replace("Line 1", typed[0]).replace("Line 40", typed[1]);
    await assertEverywhere([a, b], versionId, body, []);
});

test("three devices' lines all stay", async () => {
    const { a, b, signIn, versionId, write } = await startWithScript(server.url);
    const c = await startDevice(server.url, signIn);
    await c.sync();
    const shout = (text, number) => text.replace(`Line ${number} `, `LINE ${number} `);
    for (const [index, device] of [a, b, c].entries())
        await write(device, { body: shout(SCRIPT, index + 1) });
    await syncInTurn(c, a, b);
    await assertEverywhere([a, b, c], versionId, [1, 2, 3].reduce(shout, SCRIPT), []);
});

/** A's editor is open on its own edit of line 1, and A has pulled B's edit of line 40. */
async function startWithPulledMerge(t, prepare) {
    const story = await startWithScript(server.url);
    const { a, b, versionId, write } = story;
    t.after(a.editors.stop);
    const editor = await a.edit("versions", versionId);
    const mine = SCRIPT.replace("Line 1 ", "Mine ");
    editor.type("body", mine);
    await editor.flush();
    await write(b, { body: SCRIPT.replace("Line 40 ", "Theirs ") });
    prepare?.(story, editor);
    await syncInTurn(b, a);
    await editor.flush();
    async function assertEndsAs(text) {
        await editor.close();
        await syncInTurn(a, b);
        await assertEverywhere([a, b], versionId, text.replace("Line 40 ", "Theirs "), []);
    }
    return { ...story, editor, mine, assertEndsAs };
}

const pauseTyping = ({ a }) => (a.clockError += 6000);

test("an editor that is being typed in keeps its text, and what follows merges too", async (t) => {
    const { editor, mine, assertEndsAs } = await startWithPulledMerge(t);
    assert.equal(editor.text("body"), mine);
    editor.type("body", mine.replace("Mine ", "Mine and more "));
    await assertEndsAs(editor.text("body"));
});

test("an idle editor takes the merged text", async (t) => {
    const { editor, mine } = await startWithPulledMerge(t, pauseTyping);
    assert.equal(editor.text("body"), mine.replace("Line 40 ", "Theirs "));
});

test("a key that was pressed before merged text was drawn does not undo the merge", async (t) => {
    const { editor, mine, assertEndsAs } = await startWithPulledMerge(t, pauseTyping);
    editor.type("body", mine.replace("Mine ", "Mines "));
    await assertEndsAs(editor.text("body"));
});

test("pulled text waits only while it would change the word at a placed caret", async (t) => {
    const shownWithCaretIn = async (word) => {
        const { editor } = await startWithPulledMerge(t, (story, editor) => {
            pauseTyping(story);
            editor.placeCaret("body", editor.text("body").indexOf(word) + 2);
        });
        const whileFocused = editor.text("body").includes("Theirs");
        editor.release("body");
        await editor.flush();
        return [whileFocused, editor.text("body").includes("Theirs")];
    };
    assert.deepEqual(await shownWithCaretIn("Mine"), [true, true]);
    assert.deepEqual(await shownWithCaretIn("Line 40"), [false, true]);
});
