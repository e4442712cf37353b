import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MAX_ROWS, MAX_TEXT_BYTES } from "../../frontend/src/services/importing/limits.js";
import { readFiles } from "../../frontend/src/services/importing/readers/index.js";
import { workbookOf, zipOf } from "./samples.js";
import { file } from "./support.js";

describe("a file that cannot be imported", () => {
    const zip = zipOf({ "a.md": "# Lamp\n\n".repeat(200) });
    const strayCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    const cases = [
        ["latin.csv", Buffer.from("Title\nCafé", "latin1"), /not UTF-8.*CSV UTF-8 or as \.xlsx/],
        ["wide.csv", Buffer.from("Title\nLamp", "utf16le"), /not UTF-8/],
        ["quote.csv", 'Title,Notes\nLamp,"never closed\nMic,x', /Row 2.*quotation mark/],
        ["empty.csv", "", /is empty/],
        ["header.csv", "Title,Date\n", /no rows/],
        ["rows.csv", `Title\n${"a\n".repeat(MAX_ROWS + 1)}`, /more than 20,000 rows/],
        ["columns.csv", "a,".repeat(300), /more than 200 columns/],
        ["script.docx", "PK", /plain text or Markdown/],
        ["script.pdf", "%PDF", /plain text or Markdown/],
        ["old.xls", "x", /\.xlsx or CSV/],
        ["photo.png", "x", /Choose a \.csv/],
        ["cut.zip", zip.slice(0, -30), /damaged, cut short/],
        ["text.xlsx", "Title\nLamp", /damaged/],
        ["other.xlsx", zip, /not a workbook/],
        ["stray.xlsx", workbookOf({ Plan: strayCell }), /more than 20,000 rows/],
        ["cut.json", '{"cards": [', /damaged or cut short/],
        ["other.json", "[1]", /not a Trello board/],
        ["cards.json", '{"cards": [7]}', /not a whole Trello board: cards\.0/],
        ["new.json", '{"app": "video-script-planner", "format": 2}', /newer version/],
        ["html.zip", zipOf({ [`Videos ${"1".repeat(32)}.html`]: "<p>" }), /Markdown & CSV/],
    ];
    for (const [name, content, message] of cases) {
        test(`${name} gets its cause and the way out`, () =>
            assert.rejects(readFiles([file(name, content)]), { name: "ImportError", message }));
    }

    test("a .zip that would unpack past the limit is refused by its listing", async () => {
        const noise = Buffer.from(Array.from({ length: 60_000 }, (_, n) => Math.sin(n)).join());
        const bomb = Buffer.from(zipOf({ "a.md": noise }));
        bomb.writeUInt32LE(MAX_TEXT_BYTES + 1, bomb.lastIndexOf("PK\x01\x02") + 24);
        await assert.rejects(readFiles([file("big.zip", bomb)]), /more than 150 MB of text/);
    });
});
