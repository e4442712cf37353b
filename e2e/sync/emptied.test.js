import assert from "node:assert/strict";
import { test } from "node:test";
import { startDevices } from "./device.js";
import { serverForTests } from "./server.js";

const server = serverForTests();

/** Deletes a field's text from its end, slowly enough for each fragment to be saved. */
async function backspace(editor, field, until = 0) {
    for (let length = editor.text(field).length - 1; length >= until; length--) {
        editor.type(field, editor.text(field).slice(0, length));
        await editor.flush();
    }
}

for (const [table, field] of [
    ["ideas", "title"],
    ["todos", "title"],
    ["notes", "text"],
]) {
    test(`${table}: an emptied ${field} is the one from before the visit`, async () => {
        const [device] = (await startDevices(server.url, 1)).devices;
        const id = await device.create(table, { [field]: "Backspace test" });
        const editor = await device.edit(table, id);
        await backspace(editor, field);
        assert.equal(editor.text(field), "");
        assert.deepEqual(editor.emptied(), { [field]: "Backspace test" });
        await editor.close();

        await device.sync();
        assert.equal((await device.find(table, id))[field], "Backspace test");
        assert.deepEqual(await device.list("conflicts"), []);
    });
}

test("a title typed after emptying the field replaces the old one", async () => {
    const {
        devices: [device],
        ideaId,
    } = await startDevices(server.url, 1);
    const editor = await device.edit("ideas", ideaId);
    await backspace(editor, "title");
    editor.type("title", "New");
    await editor.close();
    await device.sync();
    assert.equal((await device.find("ideas", ideaId)).title, "New");
    assert.deepEqual(await device.list("conflicts"), []);
});

test("an idea made during the visit keeps its fullest title", async () => {
    const [device] = (await startDevices(server.url, 1)).devices;
    const id = device.workspace.newId();
    const editor = await device.edit("ideas", id);
    editor.type("title", "Lamp looks");
    await editor.flush();
    await backspace(editor, "title");
    await editor.close();
    assert.equal((await device.find("ideas", id)).title, "Lamp looks");
});

test("the old title returns when the app closes on the last backspace", async () => {
    const {
        devices: [device],
        ideaId,
    } = await startDevices(server.url, 1);
    const editor = await device.edit("ideas", ideaId);
    const title = editor.text("title");
    await backspace(editor, "title", 1);
    editor.type("title", "");
    const work = device.editors.unsavedWork();
    await device.restart();
    await device.editors.rescue(work);
    assert.equal((await device.find("ideas", ideaId)).title, title);
});
