import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { textLength } from "../../domain/text.js";
import { readFiles, readText } from "../../frontend/src/services/importing/readers/index.js";
import { serverForTests } from "../sync/server.js";
import { CALENDAR, workbookOf } from "./samples.js";
import { file, ideasOf, newDevice, planFor } from "./support.js";

const server = serverForTests();

describe("a spreadsheet", () => {
    let device;
    before(async () => (device = await newDevice(server.url)));

    async function check(source, choices) {
        const plan = await planFor(device, await source, choices);
        return { plan, ideas: await ideasOf(device, plan) };
    }
    const csv = (text, choices) => check(readFiles([file("plan.csv", text)]), choices);
    const column = (name, values) =>
        `Title,${name}\n${values.map((v) => `Lamp,"${v}"`).join("\n")}`;
    const pluck = ({ ideas }, field) => ideas.map((idea) => idea[field]);
    const gist = ({ ideas }) =>
        ideas.map(({ title, description, publishDate, stage, versions }) => [
            ...[title, description, publishDate, stage],
            versions.map(({ body }) => body),
        ]);

    test("has its columns matched, and what has no home goes into the description", async () => {
        const { plan, ideas } = await csv(CALENDAR);
        const [coffee, kettle, desk] = ideas;
        assert.deepEqual(
            [coffee.title, coffee.category, coffee.stage, coffee.statuses, coffee.publishDate],
            [
                "Why coffee tastes sour",
                "Tutorials",
                "scripting",
                ["Sponsored", "Favourite"],
                "2027-03-10",
            ],
        );
        assert.equal(coffee.description, "Use the blue mug\n\nOwner: Camera two\nFormat: Short");
        assert.equal(coffee.versions[0].body, 'Sour is not the bean.\nIt is the "water", mostly.');
        assert.deepEqual(
            [coffee, kettle].map(({ versions, posts }) => [
                versions[0].format,
                ...posts.map(({ platform, posted }) => `${platform} ${posted}`),
            ]),
            [
                ["s15_20", "TikTok false", "Reels false"],
                ["youtube", "YouTube true"],
            ],
        );
        assert.equal(kettle.publishUrl, "https://example.com/kettle");
        assert.equal(desk.description, "Date: next week\nStatus: Waiting on brand");
        assert.match(plan.changed.join(), /1 date: not understood.*next week/);
        assert.deepEqual(
            plan.labels.map(({ payload }) => payload.name),
            ["Tutorials", "Reviews", "Sponsored"],
        );
    });

    test("reads the same however it was saved", async () => {
        const clean = 'Title,Script,Date\nLamp,"One, two;\nthree",2027-03-10\nMic,,\n';
        const expected = gist(await csv(clean));
        assert.deepEqual(expected[0], ["Lamp", "", "2027-03-10", "idea", ["One, two;\nthree"]]);
        for (const variant of [
            'Title;Script;Date\nLamp;"One, two;\nthree";2027-03-10\nMic;;\n',
            'Title\tScript\tDate\nLamp\t"One, two;\nthree"\t2027-03-10\nMic\t\t\n',
            `${clean}Total,2\n`,
            `\uFEFF${clean.replaceAll("\n", "\r\n")}`,
            'March, at last\n\n TITLE ;script ;DATE\n;;\n---;---\nLamp;"One, two;\nthree";2027-03-10\n\nMic',
        ])
            assert.deepEqual(gist(await csv(variant)), expected, variant);
    });

    test("gives one day for each spelling of it, in every time zone", async (context) => {
        const zone = process.env.TZ;
        context.after(() => (zone ? (process.env.TZ = zone) : delete process.env.TZ));
        const spellings = [
            ...[
                "2027-03-10",
                "March 10, 2027",
                "March 10, 2027 1:52 PM",
                "10 Mar 2027",
                "2027/3/10",
                "46456",
            ],
            ...[
                "Wed, 10th March 2027",
                "10-Mar-27",
                "2027-03-10T00:00:00Z",
                "March 10, 2027 → March 12, 2027",
            ],
        ];
        const workbook = workbookOf({
            Plan: [
                ["Title", "Date"],
                ["Lamp", { serial: 46456 }],
            ],
        });
        for (process.env.TZ of ["Pacific/Kiritimati", "America/Los_Angeles"]) {
            const read = await csv(column("Date", spellings));
            assert.deepEqual(new Set(pluck(read, "publishDate")), new Set(["2027-03-10"]));
            assert.equal(read.ideas.at(-1).description, "Date: March 10, 2027 → March 12, 2027");
            const { ideas } = await check(readFiles([file("plan.xlsx", workbook)]));
            assert.equal(ideas[0].publishDate, "2027-03-10");
        }
    });

    test("settles day and month for a whole column, or asks", async () => {
        const days = async (values, choices) =>
            pluck(await csv(column("Date", values), choices), "publishDate");
        assert.deepEqual(await days(["03/04/2027", "25/04/2027"]), ["2027-04-03", "2027-04-25"]);
        assert.deepEqual(await days(["03/04/2027", "4/25/27"]), ["2027-03-04", "2027-04-25"]);
        const asked = async (values) =>
            (await csv(column("Date", values))).plan.dateQuestions.length;
        assert.equal(await asked(["03/04/2027", "2027-04-25"]), 1);
        assert.equal(await asked(["03/04/2027", "25/04/2027", "04/25/2027"]), 1);
        assert.equal(await asked(["03/03/2027"]), 0);
        assert.deepEqual(await days(["03/04/2027"], { dateOrders: { 1: "monthFirst" } }), [
            "2027-03-04",
        ]);
        assert.deepEqual(await days(["10 de marzo de 2027", "2027-02-30", "March 10"]), [
            null,
            null,
            null,
        ]);
    });

    test("cuts what is too long between characters, and keeps the whole of it", async () => {
        const [title, tag] = ["👩‍👩‍👧 ".repeat(53).trim(), "t".repeat(45)];
        const [notes, script] = ["note ".repeat(5000), "A line of script.\n".repeat(13_000)].map(
            (t) => t.trim(),
        );
        const { ideas } = await csv(
            `Title,Tags,Notes,Script\n${title},${tag},,\nLong,,${notes},"${script}"`,
        );
        assert.equal(ideas[0].title, "👩‍👩‍👧 ".repeat(20).trim());
        assert.deepEqual(ideas[0].statuses, ["t".repeat(30)]);
        assert.equal(ideas[0].description, `${title}\n\nTags: ${tag}`);
        const [rest, ...parts] = ideas[1].versions.map(({ body }) => body);
        assert.equal(ideas[1].description + rest, notes);
        assert.equal(parts.join(""), script);
        assert.ok(parts.every((part) => textLength(part) <= 200_000));
    });

    test("names an idea from its hook, and makes a version of each script column", async () => {
        const { ideas } = await csv(
            "Hook,Short script,Long script\nStop scrolling,Brief,At length\nWait,,",
        );
        assert.deepEqual(
            ideas.map(({ title, versions }) => [
                title,
                versions.map((v) => [v.name, v.hook, v.body]),
            ]),
            [
                [
                    "Stop scrolling",
                    [
                        ["Short script", "Stop scrolling", "Brief"],
                        ["Long script", "Stop scrolling", "At length"],
                    ],
                ],
                ["Wait", [["", "Wait", ""]]],
            ],
        );
    });

    test("takes Content for the title only where no column is surer", async () => {
        assert.deepEqual(pluck(await csv("Day,Content\nMon,Lamp"), "title"), ["Lamp"]);
        assert.deepEqual(pluck(await csv("Content,Topic\nOne lamp.,Lamp"), "title"), ["Lamp"]);
    });

    test("gives a script the format that its length fits", async () => {
        const { ideas } = await csv(
            column(
                "Script",
                [40, 150, 1500].map((count) => "word ".repeat(count)),
            ),
        );
        assert.deepEqual(
            ideas.map(({ versions }) => versions[0].format),
            ["s15_20", "s60", "youtube"],
        );
    });

    test("follows the user's corrections", async () => {
        const stages = new Map([["On hold", { stage: "ready", keep: true }]]);
        const roles = ["skip", "stage", "title"];
        const { plan, ideas } = await csv("Name,Status,Working name\nA,On hold,Lamp", {
            roles,
            stages,
        });
        assert.deepEqual(
            [ideas[0].title, ideas[0].stage, ideas[0].statuses],
            ["Lamp", "ready", ["On hold"]],
        );
        assert.match(plan.leftOut.join(), /1 column.*“Name”/);
    });

    test("keeps a flood of tags in the descriptions", async () => {
        const { plan, ideas } = await csv(
            column(
                "Tags",
                Array.from({ length: 70 }, (_, n) => `#tag${n}`),
            ),
        );
        assert.equal(plan.labels.length, 60);
        assert.equal(ideas.at(-1).description, "Tags: #tag69");
    });

    test("can be pasted, with or without its column names", async () => {
        const bare = await check(
            readText('"Why?" she asked\t2027-03-10\tidea\nMic, cheap\t\tPosted\n'),
        );
        assert.deepEqual(gist(bare), [
            ['"Why?" she asked', "", "2027-03-10", "idea", []],
            ["Mic, cheap", "", null, "published", []],
        ]);
        assert.deepEqual(pluck(await check(readText("Lamp, cheap\nMic")), "title"), [
            "Lamp, cheap",
            "Mic",
        ]);
        const { sheets } = readText('Title\tScript\nLamp\t"One\nTwo"');
        assert.deepEqual(sheets[0].rows[0].cells, ["Lamp", "One\nTwo"]);
        assert.equal(sheets[0].reread().rows.length, 2);
    });

    test("in a workbook is one of its sheets, and a large one needs no worker", async () => {
        const many = Array.from({ length: 9000 }, (_, n) => [`Idea number ${n}`, n]);
        const workbook = workbookOf({
            Cover: [["How to use this"]],
            Empty: [],
            Shorts: [["Title"], ["Lamp"]],
            Long: [["Title", "Views"], ...many],
        });
        const { sheets } = await readFiles([file("plan.xlsx", workbook)]);
        assert.deepEqual(
            sheets.map(({ name, rows }) => [name, rows.length]),
            [
                ["Shorts", 1],
                ["Long", 9000],
                ["Cover", 1],
            ],
        );
    });

    test("says how many cells held an error", async () => {
        const cell = (at, text) => `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;
        const rows = `<row r="1">${cell("A1", "Title")}${cell("B1", "Notes")}</row>
            <row r="2">${cell("A2", "Lamp")}<c r="B2" t="e"><v>#REF!</v></c></row>`;
        const read = await check(readFiles([file("plan.xlsx", workbookOf({ Plan: rows }))]));
        assert.deepEqual(pluck(read, "description"), [""]);
        assert.deepEqual(read.plan.leftOut, ["1 cell: an error such as #REF! is read as empty."]);
    });

    test("judges a script by what is spoken, however it begins", async () => {
        const [cues, speech] = ["[a slow pan]\n".repeat(120), "Say it. ".repeat(60)];
        const scripts = [cues + speech, speech + cues, cues + speech.repeat(9), speech.repeat(9)];
        const { ideas } = await csv(column("Script", scripts));
        assert.deepEqual(
            ideas.map(({ versions }) => versions[0].format),
            ["s60", "s60", "youtube", "youtube"],
        );
    });
});
