import { colord } from "colord";
import dayjs from "dayjs";
import { z } from "zod";
import { SWATCHES } from "../../../../../domain/colors.js";
import { ImportError } from "../limits.js";
import { makeSheet, tally } from "../sheet.js";

const text = z
    .string()
    .nullish()
    .transform((value) => value ?? "");
const listOf = (shape) =>
    z
        .array(z.looseObject(shape))
        .nullish()
        .transform((items) => items ?? []);

const labels = listOf({ name: text, color: text });
const BOARD = z.looseObject({
    name: text,
    lists: listOf({ name: text }),
    labels,
    members: listOf({ fullName: text }),
    customFields: listOf({ name: text, options: listOf({}) }),
    checklists: listOf({ name: text, checkItems: listOf({ name: text }) }),
    actions: listOf({}),
    cards: listOf({
        name: z.string(),
        desc: text,
        due: text,
        start: text,
        labels,
        idLabels: z.array(z.string()).nullish(),
        idMembers: z.array(z.string()).nullish(),
        attachments: listOf({ name: text, url: text }),
        customFieldItems: listOf({}),
    }),
});

const COLUMNS = [
    { name: "Card", role: "title" },
    { name: "Description", role: "description" },
    { name: "List", role: "stage" },
    { name: "Labels", role: "statuses" },
    { name: "Due", role: "publishDate" },
    ...["Start", "Members", "Checklists", "Comments", "Attachments"].map((name) => ({
        name,
        role: "description",
    })),
];

const SWATCH_NAMES = { yellow: "gold", black: "grey" };
const SHADE = 0.15;

/** Trello's "green" or "green_dark" as a hex colour, or undefined. */
function colorOf({ color }) {
    const [hue, shade] = color.split("_");
    const swatch = SWATCHES.find(({ name }) => name.toLowerCase() === (SWATCH_NAMES[hue] ?? hue));
    const lighter = { light: SHADE, dark: -SHADE }[shade] ?? 0;
    return swatch && colord(swatch.color).lighten(lighter).toHex().toUpperCase();
}

/** A label with no name goes by its colour, as "Dark green". */
const nameOf = ({ name, color }) =>
    name.trim() ||
    color
        .split("_")
        .reverse()
        .join(" ")
        .replace(/^./, (letter) => letter.toUpperCase());

const byPosition = (items) => [...items].sort((a, b) => (a.pos ?? 0) - (b.pos ?? 0));
const byId = (items) => new Map(items.map((item) => [item.id, item]));
const dayOf = (instant) =>
    dayjs(instant).isValid() ? dayjs(instant).format("YYYY-MM-DD") : (instant ?? "");

function groupBy(items, keyOf) {
    const groups = new Map(items.map((item) => [keyOf(item), []]));
    for (const item of items) groups.get(keyOf(item)).push(item);
    return (key) => groups.get(key) ?? [];
}

const checklistText = ({ name, checkItems }) =>
    [
        name,
        ...byPosition(checkItems).map(
            (item) => `${item.state === "complete" ? "☑" : "☐"} ${item.name}`,
        ),
    ].join("\n");

const commentText = ({ memberCreator, date, data }) =>
    `${[memberCreator?.fullName, dayOf(date ?? null)].filter(Boolean).join(", ")}: ${data?.text ?? ""}`;

const attachmentText = ({ name, url }) => (name === url ? url : `${name} ${url}`.trim());

function customValue(card, field) {
    const item = card.customFieldItems.find(({ idCustomField }) => idCustomField === field.id);
    const value = item?.value ?? field.options.find(({ id }) => id === item?.idValue)?.value ?? {};
    return value.date ? dayOf(value.date) : Object.values(value).join(" ");
}

export const isTrello = (json) => Array.isArray(json?.cards) || Boolean(json?.idList);

/** A board's export, or a single card's, as one sheet. */
export function readTrello(json, fileName) {
    const lone = { ...json, cards: [json], lists: json.list ? [json.list] : [] };
    const { data: board, error } = BOARD.safeParse(json.cards ? json : lone);
    if (error) {
        throw new ImportError(
            `“${fileName}” is not a whole Trello board: ${error.issues[0].path.join(".")} cannot be read. In Trello, choose Export as JSON again.`,
        );
    }
    const [lists, members, knownLabels] = [board.lists, board.members, board.labels].map(byId);
    const checklistsOf = groupBy(byPosition(board.checklists), ({ idCard }) => idCard);
    // Trello lists the newest action first.
    const comments = board.actions.filter(({ type }) => type === "commentCard").reverse();
    const commentsOf = groupBy(comments, ({ data }) => data?.card?.id);
    const labelsOf = (card) =>
        card.labels.length > 0
            ? card.labels
            : (card.idLabels ?? []).flatMap((id) => knownLabels.get(id) ?? []);
    const listPosition = ({ idList }) => lists.get(idList)?.pos ?? 0;
    const cards = byPosition(board.cards).sort((a, b) => listPosition(a) - listPosition(b));

    const rows = cards.map((card) => ({
        id: card.id && `trello:${card.id}`,
        archived: Boolean(card.closed || lists.get(card.idList)?.closed),
        cells: [
            card.name,
            card.desc,
            lists.get(card.idList)?.name ?? "",
            labelsOf(card).map(nameOf).filter(Boolean),
            dayOf(card.due),
            dayOf(card.start),
            (card.idMembers ?? []).flatMap((id) => members.get(id)?.fullName ?? []),
            checklistsOf(card.id).map(checklistText).join("\n\n"),
            commentsOf(card.id).map(commentText).join("\n"),
            card.attachments.map(attachmentText).join("\n"),
            ...board.customFields.map((field) => customValue(card, field)),
        ],
    }));

    const sum = (countIn) => cards.reduce((total, card) => total + countIn(card), 0);
    const used = cards.flatMap(labelsOf);
    const missing = sum(({ id, badges }) =>
        Math.max(0, (badges?.comments ?? 0) - commentsOf(id).length),
    );
    const uploads = sum(({ attachments }) => attachments.filter((file) => file.isUpload).length);
    const blank = new Set(used.filter((label) => !nameOf(label)).map(({ id }) => id));
    return [
        makeSheet({
            name: board.name || fileName,
            columns: [...COLUMNS, ...board.customFields.map(({ name }) => ({ name }))],
            rows,
            colors: new Map(used.map((label) => [nameOf(label), colorOf(label)])),
            leftOut: [
                ...tally(missing, "older comment", "Trello does not put them in its export."),
                ...tally(uploads, "attached file", "Trello exports only a link, which is kept."),
                ...tally(blank.size, "label", "no name and no colour."),
            ],
        }),
    ];
}
