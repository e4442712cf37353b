import { FORMATS } from "../../../../domain/formats.js";
import { tidyLink } from "../../../../domain/ideas.js";
import { distinctPlatforms, USUAL_PLATFORMS } from "../../../../domain/posts.js";
import { fieldError } from "../../../../domain/records.js";
import { TABLES } from "../../../../domain/tables.js";
import { fitsLimit, isBlank, LINE_BREAK, nameKey } from "../../../../domain/text.js";
import { cutToFit, splitToFit } from "./fit.js";
import { cellText } from "./sheet.js";
import { guessFormat, guessStage, plainName } from "./vocabulary.js";

const limitOf = (table, field) => TABLES[table].fields[field].limit;

const MOST_IN_A_CELL = 30;
const PLAIN_DESCRIPTION = /^(?:description|desc|notes?)$/;

const listIn = (cell, separator) =>
    (Array.isArray(cell) ? cell : cell.split(separator))
        .map((item) => item.trim())
        .filter((item) => !isBlank(item));

/** How a filled cell is read, by the role of its column. */
const READ_AS = {
    skip() {},
    title: ({ text }, row) => (row.title = text),
    description: (field, row) => row.keep(field),
    hook: (field, row) => row.hooks.push(field),
    script: (field, row) => row.scripts.push(field),
    whyItWorks: (field, row) => (row.whyItWorks = field),
    format: (field, row) => (row.format = field),
    recordDate: readDay,
    publishDate: readDay,
    category(field, row, { categories }) {
        row.idea.categoryId = findLabel(categories, field, field.text, row) ?? null;
    },
    statuses(field, row, { statuses }) {
        const names = listIn(field.cell, /[,;\n]|\s(?=#\p{L})/u);
        for (const name of names) switchOn(findLabel(statuses, field, name, row), row);
    },
    stage(field, row, { statuses, stageFor }) {
        const { stage, keep } = stageFor(field.text);
        row.idea.stage = stage;
        if (keep) switchOn(findLabel(statuses, field, field.text, row), row);
        else if (!guessStage(field.text)) row.keep(field);
    },
    platforms(field, row) {
        const names = listIn(field.cell, /[,;|\n]|\s[/+&]\s/);
        const fitted = names.map((name) => cutToFit(name, limitOf("posts", "platform")).trim());
        const usual = (name) => USUAL_PLATFORMS.find((known) => nameKey(known) === nameKey(name));
        const distinct = distinctPlatforms(fitted.map((name) => usual(name) ?? name));
        row.platforms = distinct.slice(0, MOST_IN_A_CELL);
        if (distinct.length > MOST_IN_A_CELL || fitted.join() !== names.join())
            row.keep(field, "longName");
    },
    link(field, row) {
        const link = tidyLink(field.text);
        if (fieldError("ideas", "publishUrl", link)) row.keep(field, "link");
        else row.idea.publishUrl = link;
    },
};

function readDay(field, row, { dates }) {
    const { day, whole } = dates[field.column](field.text);
    row.idea[field.role] = day;
    if (!whole) row.keep(field, day ? undefined : "date");
}

function findLabel(finder, field, name, row) {
    const { id, cut } = finder.find(name);
    if (!id || cut) row.keep({ ...field, text: name }, id ? "longName" : "manyLabels");
    return id;
}

function switchOn(id, { idea }) {
    if (id) idea.statusIds[id] = true;
}

/** Hooks and scripts pair up in the order of their columns, and a lone hook opens every script. */
function scriptsOf(row, { hookColumns, scriptColumns }) {
    const slots = Math.max(hookColumns.length, scriptColumns.length);
    const inSlot = (fields, columns, slot) =>
        fields.find(({ column }) => column === columns[columns.length === 1 ? 0 : slot]);
    const pairs = Array.from({ length: slots }, (_, slot) => ({
        hook: inSlot(row.hooks, hookColumns, slot),
        script: inSlot(row.scripts, scriptColumns, slot),
    }));
    const varying = scriptColumns.length >= hookColumns.length ? "script" : "hook";
    const isOwn = (pair) => pair[varying] || (hookColumns.length > 1 && pair.hook);
    const used = pairs.some(isOwn) ? pairs.filter(isOwn) : pairs.slice(0, 1);
    return used
        .filter(({ hook, script }) => hook || script)
        .map((pair, _, all) => ({
            name: all.length > 1 ? (pair[varying] ?? pair.hook).name : "",
            hook: pair.hook?.text ?? "",
            body: pair.script?.text ?? "",
        }));
}

/** A script as versions that fit their limits, with nothing cut off. */
function fitted({ name, hook, body }, row) {
    const hookFits = fitsLimit(hook, limitOf("versions", "hook"));
    const text = hookFits ? body : `${hook}\n\n${body}`.trim();
    const pieces = splitToFit(text, limitOf("versions", "body"));
    if (pieces.length > 1) row.notes.push(["longScript", row.title ?? name]);
    return pieces.map((piece, index) => ({
        name: cutToFit(index > 0 ? `Part ${index + 1}` : name, limitOf("versions", "name")),
        hook: hookFits && index === 0 ? hook : "",
        body: piece,
    }));
}

function describe(kept) {
    const plain = kept.find(({ name }) => PLAIN_DESCRIPTION.test(plainName(name)));
    const lines = kept
        .filter((field) => field !== plain)
        .map(({ name, text }) =>
            text.includes("\n") ? `\n${name}:\n${text}\n` : `${name}: ${text}`,
        );
    return [plain?.text, lines.join("\n").replaceAll("\n\n\n", "\n\n").trim()];
}

/**
 * One row as { idea, versions, format, platforms, notes }. Whatever has no field of its own, or
 * does not fit it, goes into the description. `notes` lists the [kind, value] of each such trouble.
 */
export function readRow(cells, context) {
    const kept = [];
    const row = { idea: { statusIds: {} }, hooks: [], scripts: [], platforms: [], notes: [] };
    row.keep = (field, trouble) => {
        kept.push(field);
        if (trouble) row.notes.push([trouble, field.text]);
    };
    context.roles.forEach((role, column) => {
        const [cell, { name }] = [cells[column], context.columns[column]];
        const text = cellText(cell);
        if (!isBlank(text)) READ_AS[role]({ role, column, name, cell, text }, row, context);
    });

    const versions = scriptsOf(row, context).flatMap((script) => fitted(script, row));
    const { whyItWorks: why, format: formatField } = row;
    if (why && versions[0] && fitsLimit(why.text, limitOf("versions", "whyItWorks")))
        versions[0].whyItWorks = why.text;
    else if (why) row.keep(why);
    const format = formatField && guessFormat(formatField.text);
    if (formatField && !(versions[0] && FORMATS[format])) row.keep(formatField);

    const source = row.title ?? [...row.hooks, ...row.scripts, ...kept][0]?.text ?? "Untitled";
    const firstLine = source.split(LINE_BREAK).find((line) => !isBlank(line));
    const cut = cutToFit(firstLine.trim(), limitOf("ideas", "title")).trim();
    const title = isBlank(cut) ? "Untitled" : cut;
    const wholeTitle = row.title !== title && row.title;
    if (wholeTitle) row.notes.push(["longTitle", title]);
    if (!row.title && context.roles.includes("title")) row.notes.push(["noTitle", title]);

    const text = [wholeTitle, ...describe(kept)].filter(Boolean).join("\n\n");
    const description = cutToFit(text, limitOf("ideas", "description"));
    const rest = text.slice(description.length);
    if (rest) row.notes.push(["longDescription", title]);
    const overflow = rest
        ? fitted({ name: "Rest of the description", hook: "", body: rest }, row)
        : [];
    return {
        idea: { ...row.idea, title, description },
        // The newest version is the one that the teleprompter opens, so that must be a script.
        versions: [...overflow, ...versions],
        format,
        platforms: row.platforms,
        notes: row.notes,
    };
}
