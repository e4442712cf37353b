import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { campaignItemId } from "../../domain/campaigns.js";
import { postId } from "../../domain/posts.js";
import { drafts } from "../../frontend/src/services/database/keyedRows.js";
import { createNamer } from "../../frontend/src/services/exporting/fileNames.js";
import { undoImport } from "../../frontend/src/services/importing/undoImport.js";
import { keepRejected } from "../../frontend/src/services/sync/rejections.js";
import { serverForTests } from "../sync/server.js";
import { zipOf } from "./samples.js";
import { exportOf, file, importFiles, newDevice } from "./support.js";

const server = serverForTests();

const textsIn = (zip) =>
    Object.fromEntries(
        Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, strFromU8(bytes)]),
    );

async function addFile(device, fields, bytes) {
    const id = await device.create("files", { mimeType: "text/plain", sizeBytes: 2, ...fields });
    if (bytes) await device.keepFile(id, bytes, () => {});
}

test("an offline export is readable, holds unsynced work and no token, and names absent files", async () => {
    const device = await newDevice(server.url);
    device.offline = true;
    const ideaId = await device.create("ideas", {
        title: "Lamp",
        description: "<img src=x> ![](http://a.test)",
        stage: "ready",
    });
    const version = {
        ideaId,
        format: "s60",
        name: "Approved",
        hook: "Look.",
        body: "# Intro\nOne lamp.",
    };
    const versionId = await device.create("versions", version);
    await device.update("ideas", ideaId, { chosenVersionId: versionId, publishDate: "2027-03-10" });
    const post = { ideaId, platform: "TikTok", versionId, caption: "Three looks" };
    await device.write([{ table: "posts", id: postId(post), payload: post }]);
    await addFile(
        device,
        { title: "Brief", fileName: "brief.txt", ideaId },
        Uint8Array.of(104, 105),
    );
    await addFile(device, { title: "Elsewhere" });
    await device.remove("ideas", await device.create("ideas", { title: "Binned" }));
    (await device.edit("ideas", device.newId())).type("description", "No title yet");

    const texts = textsIn(await exportOf(device));
    assert.deepEqual(Object.keys(texts).sort(), [
        ...[
            "Drafts.md",
            "Files/brief.txt",
            "Ideas.csv",
            "Ideas/Lamp.md",
            "Read me.txt",
            "workspace.json",
        ],
    ]);
    assert.equal(
        texts["Ideas/Lamp.md"],
        [
            "# Lamp",
            "- Stage: Ready to record\n- Publish date: 2027-03-10\n- Files: Files/brief.txt",
            "\\<img src=x> \\![](http://a.test)",
            ...[
                "## Approved (chosen)",
                "- Format: 60 seconds",
                "### Hook",
                "Look.",
                "### Script",
                "# Intro\nOne lamp.",
            ],
            ...["## Posts", "### TikTok, to post 2027-03-10, Approved", "Three looks\n"],
        ].join("\n\n"),
    );
    assert.match(
        texts["Ideas.csv"],
        /"TikTok, to post 2027-03-10, Approved".*"Approved","60 seconds"/,
    );
    assert.equal(texts["Files/brief.txt"], "hi");
    assert.match(texts["Drafts.md"], /No title yet/);
    assert.match(texts["Read me.txt"], /not on the device.*\n- Elsewhere/);
    assert.ok(!Object.values(texts).join().includes(device.signIn.token));
});

test("no cell of the spreadsheet is a formula, and importing it gives the text back", async () => {
    const device = await newDevice(server.url);
    const ideas = [
        { title: '=HYPERLINK("http://a.test")', description: "+1\n=2" },
        { title: "@home", description: "- a list" },
    ];
    for (const idea of ideas) await device.create("ideas", idea);
    const csv = textsIn(await exportOf(device))["Ideas.csv"];
    assert.deepEqual(
        Papa.parse(csv)
            .data.flat()
            .filter((cell) => /^[=+\-@]/.test(cell)),
        [],
    );

    const other = await newDevice(server.url);
    await importFiles(other, [file("Ideas.csv", csv)]);
    const imported = await other.list("ideas", { orderBy: "data ->> 'title'" });
    assert.deepEqual(
        imported.map(({ title, description }) => ({ title, description })),
        ideas,
    );
});

test("file names are safe and distinct on Windows too", () => {
    const name = createNamer();
    const titles = [
        "../a/b: c?",
        "a b c",
        "A B C (2)",
        "con",
        "NUL.txt",
        "...",
        "end. ",
        "é",
        "e\u0301",
        "a\u202Eb",
    ];
    assert.deepEqual(
        titles.map((title) => name(title, ".md")),
        [
            "a b c",
            "a b c (2)",
            "A B C (2) (2)",
            "con_",
            "NUL_.txt",
            "Untitled",
            "end",
            "é",
            "é (2)",
            "a b",
        ].map((stem) => `${stem}.md`),
    );
    assert.ok(Buffer.byteLength(name("🎬".repeat(120), ".md")) <= 255);
});

test("drafts arrive as drafts and refused text as a note, once, and Undo removes them", async () => {
    const [source, target] = [await newDevice(server.url), await newDevice(server.url)];
    const ideaId = await source.create("ideas", { title: "Lamp", assigneeId: source.newId() });
    (await source.edit("ideas", ideaId)).type("title", "x".repeat(130));
    (await source.edit("ideas", source.newId())).type("description", "No title yet");
    await source.transact((db) => keepRejected(db, "notes", db.newId(), { text: "Refused" }, {}));
    await addFile(source, { title: "Elsewhere" });
    const zip = [file("export.zip", await exportOf(source))];

    const plan = await importFiles(target, zip);
    assert.match(plan.leftOut.join("\n"), /1 file: .*Elsewhere.*\n1 assignment/);
    const [idea] = await target.list("ideas");
    assert.equal(idea.assigneeId, null);
    assert.equal((await target.edit("ideas", idea.id)).text("title"), "x".repeat(130));
    assert.equal((await target.read(drafts.list)).length, 2);
    assert.match((await target.list("notes"))[0].text, /Refused/);

    await undoImport(target.workspace);
    assert.deepEqual([await target.read(drafts.list), await target.list("notes")], [[], []]);
    await importFiles(target, zip);
    for (const device of [source, target])
        assert.deepEqual((await importFiles(device, zip)).units, []);
});

test("an export brings back what was deleted since, and leaves the rest as it now is", async () => {
    const device = await newDevice(server.url);
    const [kept, lost] = [
        await device.create("ideas", { title: "Kept" }),
        await device.create("ideas", { title: "Lost" }),
    ];
    await device.create("versions", { ideaId: lost, format: "s60", body: "Script" });
    const zip = await exportOf(device);
    await device.update("ideas", kept, { title: "Renamed" });
    await device.remove("ideas", lost);

    const zippedAgain = zipOf({ "Backup/workspace.json": unzipSync(zip)["workspace.json"] });
    const plan = await importFiles(device, [file("again.zip", zippedAgain)]);
    assert.deepEqual([plan.already, plan.counts.ideas, plan.counts.versions], [1, 1, 1]);
    assert.deepEqual((await device.list("ideas")).map(({ title }) => title).sort(), [
        "Lost",
        "Renamed",
    ]);
});

test("a workspace.json that was edited into something wrong is refused before anything is stored", async () => {
    const device = await newDevice(server.url);
    await device.create("ideas", { title: "Lamp" });
    const json = textsIn(await exportOf(device))["workspace.json"];
    const edited = file("workspace.json", json.replace('"stage":"idea"', '"stage":"later"'));
    await assert.rejects(
        importFiles(device, [edited]),
        /changed or damaged: idea 1: Stage must be/,
    );
});

test("a cancelled export stops", async () => {
    const device = await newDevice(server.url);
    await assert.rejects(exportOf(device, { signal: AbortSignal.abort() }), /cancelled/);
});

test("a campaign's items arrive from the top, so that a sync in mid-import finds no gap to close", async () => {
    const [source, target] = [await newDevice(server.url), await newDevice(server.url)];
    const campaignId = await source.create("campaigns", { name: "Launch", color: "#FF0000" });
    for (let priority = 60; priority > 0; priority--) {
        const ideaId = await source.create("ideas", { title: `Idea ${priority}` });
        const payload = { campaignId, ideaId, priority };
        await source.write([
            { table: "campaignItems", id: campaignItemId(campaignId, ideaId), payload },
        ]);
    }
    const stopper = new AbortController();
    const onProgress = (share) => share > 0.5 && stopper.abort();
    await importFiles(
        target,
        [file("a.zip", await exportOf(source))],
        {},
        { signal: stopper.signal, onProgress },
    );
    const items = await target.list("campaignItems", { orderBy: "priority" });
    assert.ok(items.length > 0 && items.length < 60);
    assert.equal(items.at(-1).priority, items.length);
});

test("a draft whose idea was deleted arrives as a note", async () => {
    const [source, target] = [await newDevice(server.url), await newDevice(server.url)];
    const ideaId = await source.create("ideas", { title: "Lamp" });
    const editor = await source.edit("versions", source.newId(), { ideaId, format: "s60" });
    editor.type("name", "n".repeat(70));
    await editor.flush();
    await source.remove("ideas", ideaId);
    await importFiles(target, [file("a.zip", await exportOf(source))]);
    assert.deepEqual(await target.read(drafts.list), []);
    assert.match((await target.list("notes"))[0].text, /n{70}/);
});
