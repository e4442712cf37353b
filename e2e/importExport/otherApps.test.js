import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { readFiles } from "../../frontend/src/services/importing/readers/index.js";
import { serverForTests } from "../sync/server.js";
import { hex, notionEntries, TRELLO, zipOf } from "./samples.js";
import { file, ideasOf, newDevice, planFor } from "./support.js";

process.env.TZ = "Asia/Tokyo";

const server = serverForTests();

describe("another app's export", () => {
    let device;
    before(async () => (device = await newDevice(server.url)));

    async function check(files, choices) {
        const source = await readFiles(files);
        const plan = await planFor(device, source, choices);
        return { ...source, plan, ideas: await ideasOf(device, plan) };
    }
    const bodies = (ideas) => ideas.map(({ versions }) => versions[0]?.body);

    const layouts = {
        "as it comes": zipOf(notionEntries()),
        "in parts": zipOf({ "Export-Part-1.zip": zipOf(notionEntries()) }),
        "with a folder named without the id": zipOf(notionEntries("Videos")),
        "with a folder of any name": zipOf(notionEntries("Content hub")),
    };
    for (const [layout, zip] of Object.entries(layouts)) {
        test(`Notion's, ${layout}, gives each row the text of its own page`, async () => {
            const { sheets, plan, ideas } = await check([file("Export.zip", zip)]);
            assert.deepEqual(
                sheets.map(({ name }) => name),
                ["Videos"],
            );
            assert.deepEqual(bodies(ideas), [
                "The first week.\n\nSee [this](https://example.com/a).",
                "The second week.",
                "Angle: this line is the script.",
            ]);
            assert.equal(
                ideas[0].description,
                "Date: March 10, 2027 → March 12, 2027\nBrand: Acme\n\nSub-pages:\n# Shot list\n\nWide, then close.",
            );
            assert.deepEqual(
                ideas.map(({ stage, publishDate }) => [stage, publishDate]),
                [
                    ["published", "2027-03-10"],
                    ["scripting", "2027-03-17"],
                    ["idea", null],
                ],
            );
            assert.match(plan.leftOut.join("\n"), /1 page: .*templates.*“New video”.*\n1 image/);
        });
    }

    test("Notion's other databases and loose pages are sheets to pick from", async () => {
        const zip = zipOf({
            ...notionEntries(),
            [`Studio/Brands ${hex(2)}_all.csv`]: "\uFEFFBrand\r\nAcme",
            [`Studio ${hex("a")}.md`]: `# Studio\n\nSee [Videos](Studio/Videos%20${hex(1)}.csv)`,
        });
        const { sheets, ideas } = await check([file("Export.zip", zip)], { sheet: 2 });
        assert.deepEqual(
            sheets.map(({ name }) => name),
            ["Videos", "Brands", "Other pages"],
        );
        assert.deepEqual(bodies(ideas), ["See Videos"]);
    });

    const board = [file("board.json", JSON.stringify(TRELLO))];

    test("Trello's keeps lists, labels, checklists, comments and links", async () => {
        const { plan, ideas } = await check(board);
        const [mic, lamp] = ideas;
        assert.deepEqual([mic.title, mic.stage, mic.description], ["Mic", "idea", "List: Parking"]);
        assert.deepEqual(
            [lamp.stage, lamp.publishDate, lamp.statuses],
            ["recorded", "2027-03-11", ["Sponsor, paid", "Dark green"]],
        );
        assert.deepEqual(
            plan.labels.map(({ payload }) => payload.color),
            ["#EF4444", "#0A7350"],
        );
        assert.equal(
            lamp.description,
            "One lamp, three looks.\n\nChecklists:\nShots\n☑ Wide\n☐ Close\n\n" +
                "Comments: Editor, 2027-01-02: Shorter intro\nAttachments: Brief https://example.com/brief\nBudget: 40",
        );
        assert.deepEqual(
            plan.leftOut.map((line) => line.split(":")[0]),
            ["2 archived cards", "2 older comments", "1 attached file", "1 label"],
        );
    });

    test("Trello's archived cards come when asked for, and so does a lone card", async () => {
        assert.equal((await check(board, { archived: true })).ideas.length, 4);
        const card = { ...TRELLO.cards[0], labels: TRELLO.labels, checklists: TRELLO.checklists };
        const { ideas } = await check([file("card.json", JSON.stringify(card))]);
        assert.deepEqual([ideas.length, ideas[0].statuses.length], [1, 2]);
        assert.match(ideas[0].description, /☑ Wide/);
    });

    test("text files are one script each, and one that cannot be read is named", async () => {
        const { ideas, unread } = await check([
            file("draft 2.md", "\uFEFF\r\n#\u00A0Lamp\r\n\r\n# Intro\r\nHello"),
            file("Cheap mic.txt", "#1 mistake"),
            file("vault.md", "---\nstatus: draft\n---\nText"),
            { ...file("Shared", "No extension"), mimeType: "text/plain" },
            file("Old.docx", "PK"),
        ]);
        assert.deepEqual(
            ideas.map(({ title }) => title),
            ["Lamp", "Cheap mic", "vault", "Shared"],
        );
        assert.deepEqual(bodies(ideas), ["# Intro\nHello", "#1 mistake", "Text", "No extension"]);
        assert.equal(ideas[2].description, "Properties: status: draft");
        assert.match(unread.join(), /Old\.docx/);
    });
});
