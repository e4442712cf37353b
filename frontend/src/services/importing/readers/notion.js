import { checkChosenSize, checkTextSize, ImportError } from "../limits.js";
import { makeSheet, nameSome, tally } from "../sheet.js";
import { listArchive, totalSize, unpack } from "./archive.js";
import { decode, extensionOf, folderOf } from "./decode.js";
import { parseGrid, readDelimited } from "./delimited.js";
import {
    bodyBelowProperties,
    folderNamesOf,
    identify,
    matchPages,
    readNotionPage,
    tidyBody,
    titleKey,
    withoutPaths,
} from "./notionPages.js";
import { sheetFromPages, TEXT_EXTENSIONS } from "./texts.js";

const DEEPEST_ZIP = 3;
const IMAGE_EXTENSIONS = ["png", "jpg", "jpeg", "gif", "webp", "svg", "heic", "avif"];

const having = (extensions) => (entry) =>
    extensions.includes(extensionOf(entry.path ?? entry.name));
const isText = having(["csv", ...TEXT_EXTENSIONS]);

/** Adds the text files of a .zip to `found`, looking inside further ones only if it has none. */
function collect(file, found, depth = 1) {
    const entries = listArchive(file);
    const texts = entries.filter(isText);
    const parts = texts.length === 0 && depth < DEEPEST_ZIP ? entries.filter(having(["zip"])) : [];
    found.textSize += totalSize(texts);
    found.partSize += totalSize(parts);
    checkTextSize(file.name, found.textSize);
    checkChosenSize([{ size: found.partSize }]);
    for (const text of unpack(file, texts)) found.texts.push(text);
    for (const entry of entries)
        if (!isText(entry) && !parts.includes(entry)) found.rest.push(entry);
    for (const part of unpack(file, parts)) collect(part, found, depth + 1);
}

/** One file for each database: its `_all.csv` if it has one, and no linked view of it. */
function databaseFiles(tables, pagesIn) {
    const isWhole = ({ name }) => name.endsWith("_all.csv");
    const hasPages = ({ name }) => folderNamesOf(name).some((folder) => pagesIn.has(folder));
    const rank = (file) => 2 * isWhole(file) + hasPages(file);
    const best = new Map();
    for (const file of tables) {
        const { name } = identify(file.name);
        best.set(name, Math.max(best.get(name) ?? 0, rank(file)));
    }
    return tables.filter((file) => rank(file) === best.get(identify(file.name).name));
}

/** The folder of a database's pages: the one named after it, or else the one that its titles are in. */
function findFolder(file, rows, { pagesIn, foldersWith }) {
    const named = folderNamesOf(file.name).find((folder) => pagesIn.has(folder));
    if (named) return named;
    const votes = new Map();
    for (const title of new Set(rows.map((cells) => titleKey(cells[0])))) {
        for (const folder of foldersWith.get(title) ?? []) {
            const nearby = folder.startsWith(folderOf(file.name)) ? 0.5 : 0;
            votes.set(folder, (votes.get(folder) ?? nearby) + 1);
        }
    }
    return [...votes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

/** The pages inside a page, at any depth, but for the rows of a database there. */
const pagesInside = (page, pagesIn) =>
    folderNamesOf(page.path)
        .flatMap((folder) => pagesIn.get(folder) ?? [])
        .flatMap((child) => [child, ...pagesInside(child, pagesIn)]);

function readDatabase(file, index, unused) {
    const { name } = identify(file.name);
    const text = decode(file, "Export it from Notion again.");
    const [names = [], ...grid] = parseGrid(name, text, ",", { keepBlank: true });
    const columns = names.map((name, at) => ({ name, role: at === 0 ? "title" : undefined }));
    const rows = grid.map((cells) => names.map((_, at) => withoutPaths(cells[at] ?? "")));
    const inFolder = index.pagesIn.get(findFolder(file, rows, index)) ?? [];
    const pages = matchPages(columns, rows, inFolder);
    const matched = new Set(pages);
    const strays = inFolder.filter((page) => !matched.has(page));
    // While a row lacks its page, a stray may be that page, so it stays among the other pages.
    for (const page of matched.has(undefined) ? matched : inFolder) unused.delete(page);

    function withPage(cells, at) {
        const page = pages[at];
        if (!page) return { cells };
        const inner = pagesInside(page, index.pagesIn);
        inner.forEach((child) => unused.delete(child));
        const body = tidyBody(bodyBelowProperties(page, columns, cells));
        const innerText = inner.map(({ title, body }) => `# ${title}\n\n${tidyBody(body)}`);
        return { id: page.id, cells: [...cells, body, innerText.join("\n\n")] };
    }
    const strayNames = nameSome(strays.map(({ title }) => title));
    return {
        name,
        columns: [
            ...columns,
            { name: "Page text", role: "script" },
            { name: "Sub-pages", role: "description" },
        ],
        rows: rows.map(withPage).filter(({ cells }) => cells.some(Boolean)),
        leftOut: tally(strays.length, "page", `in no row, as templates are (${strayNames}).`),
    };
}

function indexPages(pages) {
    const [pagesIn, foldersWith] = [new Map(), new Map()];
    for (const page of pages) {
        const title = titleKey(page.title);
        if (!pagesIn.has(page.folder)) pagesIn.set(page.folder, []);
        if (!foldersWith.has(title)) foldersWith.set(title, new Set());
        pagesIn.get(page.folder).push(page);
        foldersWith.get(title).add(page.folder);
    }
    return { pagesIn, foldersWith };
}

/**
 * Notion's export in one or more .zip files: a sheet for each database, and one of the other pages.
 * Any other .zip of CSV, text and Markdown files reads the same way.
 */
export function readNotion(files) {
    const found = { texts: [], rest: [], textSize: 0, partSize: 0 };
    for (const file of files) collect(file, found);
    const { texts, rest } = found;
    if (rest.some(({ path }) => extensionOf(path) === "html" && identify(path).id)) {
        throw new ImportError(
            `“${files[0].name}” is Notion's HTML export. In Notion, export again with the format “Markdown & CSV”, and include subpages.`,
        );
    }
    const pages = texts.filter(having(TEXT_EXTENSIONS)).map(readNotionPage);
    const index = indexPages(pages);
    const tables = texts.filter(having(["csv"]));
    const isNotions = ({ name }) => identify(name).id;
    const images = rest.filter(having(IMAGE_EXTENSIONS)).length;
    const others = rest.filter(({ path }) => !/(?:^|\/)index\.html$/.test(path)).length - images;
    const leftOut = [
        ...tally(images, "image", "only text is imported."),
        ...tally(others, "attached file", "only text is imported."),
    ];

    const unused = new Set(pages);
    const databases = databaseFiles(tables.filter(isNotions), index.pagesIn)
        .map((file) => readDatabase(file, index, unused))
        .map((sheet) => makeSheet({ ...sheet, leftOut: [...sheet.leftOut, ...leftOut] }))
        .sort((a, b) => b.rows.length - a.rows.length);
    const loose = [...unused].map((page) =>
        page.id ? { ...page, body: tidyBody(page.body) } : page,
    );
    return [
        ...databases,
        ...tables.filter((file) => !isNotions(file)).flatMap(readDelimited),
        sheetFromPages(loose, { name: tables.length > 0 ? "Other pages" : files[0].name, leftOut }),
    ];
}
