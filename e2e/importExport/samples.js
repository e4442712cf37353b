import { strToU8, zipSync } from "fflate";

// Small files in the shape that each program writes.

export const bytesOf = (content) => (typeof content === "string" ? strToU8(content) : content);

/** A .zip's bytes from { path: text or bytes }. */
export const zipOf = (entries) =>
    zipSync(Object.fromEntries(Object.entries(entries).map(([path, c]) => [path, bytesOf(c)])));

export const CALENDAR = `Date,Hook/Title,Series,Status,Tags,Platform,Format,Script,Notes,Owner,post_url
2027-03-10,Why coffee tastes sour,Tutorials,DRAFT,"Sponsored, favourite","tiktok, Reels",Short,"Sour is not the bean.
It is the ""water"", mostly.",Use the blue mug,Camera two,
"March 12, 2027",Kettle review,Reviews,Posted,,YouTube,Long-form,It boils.,,,https://example.com/kettle
next week,Desk tour,,Waiting on brand,,,,,,,
`;

const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

function cellXml(value, address) {
    if (value.serial) return `<c r="${address}" s="1"><v>${value.serial}</v></c>`;
    if (typeof value === "number") return `<c r="${address}"><v>${value}</v></c>`;
    return `<c r="${address}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

const rowXml = (cells, row) =>
    `<row r="${row + 1}">${cells.map((value, at) => cellXml(value, "ABCDEFGH"[at] + (row + 1))).join("")}</row>`;

const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

/** An .xlsx from { name: rows or the XML of them }. A cell is text, a number or a date's { serial }. */
export function workbookOf(sheets) {
    const each = (describe) => Object.entries(sheets).map(describe);
    return zipOf({
        "xl/workbook.xml": `<workbook xmlns:r="${RELATIONS}"><sheets>${each(
            ([name], n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`,
        ).join("")}</sheets></workbook>`,
        "xl/_rels/workbook.xml.rels": `<Relationships>${each(
            (_, n) =>
                `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
        ).join("")}</Relationships>`,
        "xl/styles.xml": `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
        ...Object.fromEntries(
            each(([, rows], n) => [
                `xl/worksheets/sheet${n}.xml`,
                `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join("") : rows}</sheetData></worksheet>`,
            ]),
        ),
    });
}

export const hex = (digit) => String(digit).repeat(32);

/** The entries of a Notion export whose pages lie in `folder`. */
export const notionEntries = (folder = `Videos ${hex(1)}`) => ({
    [`Studio/Videos ${hex(1)}.csv`]: "\uFEFFName,Status\r\nWeekly vlog,Done",
    [`Studio/Videos ${hex(1)}_all.csv`]: [
        "\uFEFFName,Status,Date,Brand,Angle",
        `Weekly vlog,Done,"March 10, 2027 → March 12, 2027",Acme (Brands%20${hex(2)}/Acme%20${hex(3)}.md),`,
        `Weekly vlog,In progress,"March 17, 2027 1:52 PM",,"Two\nlines"`,
        "What/why: a very long title?,,,,",
    ].join("\r\n"),
    [`Studio/${folder}/Weekly vlog ${hex(4)}.md`]:
        "# Weekly vlog\n\nAngle: Two\nlines\nDate: March 17, 2027 1:52 PM\nStatus: In progress\n\nThe second week.",
    [`Studio/${folder}/Weekly vlog ${hex(5)}.md`]: `# Weekly vlog\n\nStatus: Done\nBrand: Acme (../Brands%20${hex(2)}/Acme%20${hex(3)}.md)\nDate: March 10, 2027 → March 12, 2027\n\n<aside>\nThe\u00A0first week.\n\n</aside>\n\n![a.png](Weekly%20vlog/a%20(1).png)\n\nSee [this](https://example.com/a).`,
    [`Studio/${folder}/Weekly vlog ${hex(5)}/Shot list ${hex(9)}.md`]:
        "# Shot list\n\nWide, then close.",
    [`Studio/${folder}/Weekly vlog ${hex(5)}/a (1).png`]: "not text",
    [`Studio/${folder}/Weekly vlog ${hex(5)}/Videos ${hex(8)}.csv`]: "\uFEFFName\r\nWeekly vlog",
    [`Studio/${folder}/What why a very ${hex(6)}.md`]:
        "# What/why: a very long title?\n\nAngle: this line is the script.",
    [`Studio/${folder}/New video ${hex(7)}.md`]: "# New video\n\nStatus: Not started\n\nHook:",
    [`__MACOSX/Studio/._Videos ${hex(1)}_all.csv`]: new Uint8Array([0, 5, 255]),
});

export const TRELLO = {
    name: "Channel",
    lists: [
        { id: "l2", name: "🎬 Filmed", pos: 2 },
        { id: "l1", name: "Parking", pos: 1 },
        { id: "l3", name: "Old", pos: 3, closed: true },
    ],
    labels: [
        { id: "a", name: "Sponsor, paid", color: "red" },
        { id: "b", name: "", color: "green_dark" },
        { id: "c", name: "", color: null },
    ],
    customFields: [{ id: "f", name: "Budget" }],
    cards: [
        {
            id: "c1",
            name: "Lamp",
            desc: "One lamp, three looks.",
            idList: "l2",
            idLabels: ["a", "b", "c"],
            due: "2027-03-10T23:30:00.000Z",
            badges: { comments: 3 },
            attachments: [{ name: "Brief", url: "https://example.com/brief", isUpload: true }],
            customFieldItems: [{ idCustomField: "f", value: { number: "40" } }],
        },
        { id: "c2", name: "Mic", desc: "", idList: "l1", idLabels: [], due: null },
        { id: "c3", name: "Closed card", idList: "l1", closed: true },
        { id: "c4", name: "In a closed list", idList: "l3" },
    ],
    checklists: [
        {
            idCard: "c1",
            name: "Shots",
            checkItems: [
                { name: "Close", state: "incomplete", pos: 2 },
                { name: "Wide", state: "complete", pos: 1 },
            ],
        },
    ],
    actions: [
        {
            type: "commentCard",
            date: "2027-01-02T12:00:00.000Z",
            memberCreator: { fullName: "Editor" },
            data: { text: "Shorter intro", card: { id: "c1" } },
        },
        { type: "updateCard", data: { card: { id: "c1" } } },
    ],
};
