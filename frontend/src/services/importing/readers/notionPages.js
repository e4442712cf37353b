import { folderOf, withoutExtension } from "./decode.js";
import { readPage } from "./texts.js";

const ID = / ([0-9a-f]{32})(?:_all)?$/;
// Brackets come in pairs in an address, and nothing else in it is a space.
const ADDRESS = String.raw`((?:[^\s()]|\([^\s()]*\)){1,2000})`;
const IMAGE = new RegExp(String.raw`!\[[^\]\n]{0,500}\]\(${ADDRESS}\)`, "g");
const LINK = new RegExp(String.raw`\[([^\]\n]{0,500})\]\(${ADDRESS}\)`, "g");
const RELATION =
    / \((?:[^\s]{0,2000}?[0-9a-f]{32}\.(?:md|csv)|https:\/\/(?:www|app)\.notion\.(?:so|com)\/[^\s)]*)\)/g;
const ATTACHMENT =
    /(?<=^|, |: )(?!https?:)(?:\.\.|[^\s,]{0,2000}%20[0-9a-f]{32})\/([^\s,/]+)(?=,|$)/gm;
const MOST_COMPARED = 50;

const isRemote = (address) => /^[a-z]+:/i.test(address);

/** { name, id } from "Name <32 hex>.md". Only Notion's own files have an id. */
export function identify(path) {
    const stem = withoutExtension(path);
    return { name: stem.replace(ID, ""), id: ID.exec(stem)?.[1] };
}

/** "Title (path/to/page.md)" is "Title", and the path of an attached file is its name. */
export const withoutPaths = (text) =>
    text
        .replace(RELATION, "")
        .replace(ATTACHMENT, (_, name) => name.replaceAll("%20", " "))
        .replaceAll("\u00A0", " ");

/** A page's Markdown without what only Notion draws. */
export const tidyBody = (body) =>
    body
        .replaceAll("\u00A0", " ")
        .replace(/^[ \t]*<\/?aside>[ \t]*$|<img src="[^"\n]*"[^>\n]*>/gm, "")
        .replace(IMAGE, (_, address) => (isRemote(address) ? address : ""))
        .replace(LINK, (link, words, address) =>
            isRemote(address) && words !== address ? link : words,
        )
        .replace(/\n(?:[ \t]*\n){2,}/g, "\n\n")
        .trim();

export function readNotionPage(file) {
    const { name, id } = identify(file.name);
    const page = readPage({ ...file, name: `${name}.md` });
    const [head] = page.body.split("\n\n", 1);
    return {
        ...page,
        title: page.title.replaceAll("\u00A0", " "),
        id: id && `notion:${id}`,
        path: file.name,
        folder: folderOf(file.name),
        headLines: withoutPaths(head).split("\n"),
    };
}

/** The names that Notion has given to the folder beside a page or database. */
export function folderNamesOf(path) {
    const { name, id } = identify(path);
    const names = id ? [`${name} ${id}`, `${name} ${id.slice(0, 4)}-${id.slice(-4)}`, name] : [];
    return names.map((folder) => `${folderOf(path)}${folder}/`);
}

/** A title as both the table and the page's heading spell it. */
export const titleKey = (title) => title.replace(/[\s*_`~\\]+/g, "") || "Untitled";

/** [{ name, value }] of a row, as its page lists them. */
const propertiesOf = (columns, cells) =>
    columns
        .map(({ name }, index) => ({ name, value: cells[index] }))
        .filter(({ value }, index) => index > 0 && value);

/** A page's text below the properties that its row already holds. */
export function bodyBelowProperties(page, columns, cells) {
    const lines = page.body.split("\n");
    const unseen = new Set(propertiesOf(columns, cells));
    for (;;) {
        const found = [...unseen].find(({ name }) => lines[0]?.startsWith(`${name}: `));
        if (!found) return lines.join("\n");
        unseen.delete(found);
        lines.shift();
        for (const line of found.value.split("\n").slice(1)) {
            if (lines[0]?.trim() === line.trim()) lines.shift();
        }
    }
}

/** Each row's page, or undefined. Rows that share a title are told apart by their properties. */
export function matchPages(columns, rows, pages) {
    const waiting = new Map();
    const signature = (title, lines) => [titleKey(title), ...[...lines].sort()].join("\n");
    for (const page of pages) {
        for (const key of [signature(page.title, page.headLines), titleKey(page.title)]) {
            if (!waiting.has(key)) waiting.set(key, new Set());
            waiting.get(key).add(page);
        }
    }
    function take(key, likeness) {
        let best;
        let compared = 0;
        for (const page of waiting.get(key) ?? []) {
            if (!best || likeness(page) > likeness(best)) best = page;
            if (++compared === MOST_COMPARED) break;
        }
        if (!best) return undefined;
        waiting.get(signature(best.title, best.headLines)).delete(best);
        waiting.get(titleKey(best.title)).delete(best);
        return best;
    }
    const described = rows.map((cells) => ({
        title: cells[0],
        lines: propertiesOf(columns, cells).flatMap(({ name, value }) =>
            `${name}: ${value}`.split("\n"),
        ),
    }));
    const exact = described.map(
        ({ title, lines }) => (lines.length > 0 && take(signature(title, lines), () => 0)) || null,
    );
    return described.map(({ title, lines }, index) => {
        const shared = ({ headLines }) => headLines.filter((line) => lines.includes(line)).length;
        const likeness = (page) => 2 * shared(page) - page.headLines.length;
        return exact[index] ?? take(titleKey(title), likeness);
    });
}
