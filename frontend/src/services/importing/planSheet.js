import { v5 } from "uuid";
import { postId } from "../../../../domain/posts.js";
import { isBlank } from "../../../../domain/text.js";
import { guessRoles } from "./columns.js";
import { readDateColumn } from "./dates.js";
import { formatFor } from "./fit.js";
import { labelFinder, MOST_NEW_LABELS } from "./newLabels.js";
import { readRow } from "./readRow.js";
import { cellText, nameSome, tally } from "./sheet.js";
import { guessStage } from "./vocabulary.js";

const TROUBLES = {
    date: ["date", "not understood, so kept in the description"],
    link: ["link", "not a web address, so kept in the description"],
    longTitle: ["title", "shortened, with the whole text in the description"],
    longName: ["name", "shortened, with the whole text in the description"],
    noTitle: ["row", "no title, so named from its other text"],
    manyLabels: [
        "label",
        `past the ${MOST_NEW_LABELS} that one import adds, so kept in the description`,
    ],
    longDescription: ["description", "too long, so continued in a version"],
    longScript: ["script", "too long for one version, so split into several"],
};

/** What the user can change before importing a sheet, as it is first offered. */
export const firstChoices = (sheet) => ({
    roles: guessRoles(sheet),
    /** { stage, keep } by the value in the stage column, where the user has said. */
    stages: new Map(),
    /** "dayFirst" or "monthFirst" by column. */
    dateOrders: {},
    archived: false,
});

const columnsWith = (roles, ...wanted) =>
    roles.flatMap((role, column) => (wanted.includes(role) ? [column] : []));

const valuesIn = (rows, column) =>
    rows.map(({ cells }) => cellText(cells[column])).filter((text) => !isBlank(text));

function countEach(values) {
    const counts = new Map();
    for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
    return [...counts];
}

function describeTroubles(ideas) {
    const notes = ideas.flatMap((idea) => idea.notes);
    return Object.entries(TROUBLES).flatMap(([kind, [noun, reason]]) => {
        const values = notes.filter((note) => note[0] === kind).map((note) => note[1]);
        return tally(values.length, noun, `${reason} (${nameSome([...new Set(values)])}).`);
    });
}

function editsOf({ id, idea, versions, format, platforms }, time) {
    const create = (table, id, payload, order = 0) => ({
        table,
        id,
        payload,
        createdAt: new Date(time + order).toISOString(),
    });
    const wentOut = idea.stage === "published" && { posted: true, publishDate: idea.publishDate };
    const post = (platform) => ({ ideaId: id, platform, ...wentOut });
    return [
        create("ideas", id, idea),
        ...versions.map((version, index) =>
            create(
                "versions",
                v5(`version ${index}`, id),
                { ...version, ideaId: id, format: formatFor(version, format) },
                index - versions.length,
            ),
        ),
        ...platforms
            .map(post)
            .map((fields, index) =>
                create("posts", postId(fields), fields, index - platforms.length),
            ),
    ];
}

/**
 * What importing a sheet would do, as the plan that runImport describes. It also has what the user
 * is asked about: `stageValues`, `dateQuestions` and `archivedCount`.
 */
export function planSheet(sheet, choices, holdings) {
    const { roles, dateOrders } = choices;
    const rows = sheet.rows.filter(({ archived }) => choices.archived || !archived);
    const dateColumns = columnsWith(roles, "recordDate", "publishDate").map((column) => ({
        column,
        ...readDateColumn(valuesIn(rows, column)),
    }));
    const stageFor = (value) =>
        choices.stages.get(value) ?? { stage: guessStage(value) ?? "idea", keep: false };
    const context = {
        roles,
        stageFor,
        columns: sheet.columns,
        hookColumns: columnsWith(roles, "hook"),
        scriptColumns: columnsWith(roles, "script"),
        categories: labelFinder("categories", holdings, sheet.colors),
        statuses: labelFinder("statuses", holdings, sheet.colors),
        dates: Object.fromEntries(
            dateColumns.map(({ column, read }) => [
                column,
                (cell) => read(cell, dateOrders[column]),
            ]),
        ),
    };

    const ideas = rows.flatMap(({ key, cells }) => {
        const { id, here } = holdings.place("ideas", key);
        return here ? [] : [{ id, ...readRow(cells, context) }];
    });
    const labels = ["categories", "statuses"].flatMap((table) =>
        context[table].made.map(({ id, ...payload }) => ({ table, id, payload })),
    );
    const total = (countIn) => ideas.reduce((sum, idea) => sum + countIn(idea), 0);
    const skipped = columnsWith(roles, "skip").map((column) => sheet.columns[column].name);
    return {
        name: sheet.name,
        labels,
        preparations: [labels],
        // Lists show the newest first, so the first row is made the newest.
        units: ideas.map((idea, index) => ({
            table: "ideas",
            edits: () => editsOf(idea, holdings.now - index),
        })),
        counts: {
            ideas: ideas.length,
            versions: total(({ versions }) => versions.length),
            posts: total(({ platforms }) => platforms.length),
        },
        already: rows.length - ideas.length,
        changed: describeTroubles(ideas),
        leftOut: [
            ...tally(sheet.rows.length - rows.length, "archived card", "not asked for."),
            ...tally(skipped.length, "column", `as you chose (${nameSome(skipped)}).`),
            ...sheet.leftOut,
        ],
        archivedCount: sheet.rows.filter(({ archived }) => archived).length,
        stageValues: columnsWith(roles, "stage")
            .flatMap((column) => countEach(valuesIn(rows, column)))
            .map(([value, count]) => ({
                value,
                count,
                ...stageFor(value),
                unmatched: !guessStage(value) && !choices.stages.has(value),
            })),
        dateQuestions: dateColumns
            .filter(({ question }) => question && ideas.length > 0)
            .map(({ column, question }) => ({ column, ...question, answer: dateOrders[column] })),
    };
}
