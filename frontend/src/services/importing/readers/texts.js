import { countOf } from "../../../../../domain/text.js";
import { makeSheet } from "../sheet.js";
import { decode, withoutExtension } from "./decode.js";

const FRONT_MATTER = /^---\n(?=[\w-]+:)([^]*?)\n---(?:\n|$)/;
const HEADING = /^\s*#[^\S\n]+(.*)/;

export const TEXT_EXTENSIONS = ["txt", "text", "md", "markdown"];

/** { title, body, properties } of a text or Markdown file. Its name is the title if it has no heading. */
export function readPage(file) {
    const whole = decode(file, "Save it as UTF-8 text, and choose it again.").replace(
        /\r\n?/g,
        "\n",
    );
    const [frontMatter = "", properties = ""] = FRONT_MATTER.exec(whole) ?? [];
    const text = whole.slice(frontMatter.length);
    const [heading = "", title] = HEADING.exec(text) ?? [];
    return {
        title: title?.trim() || withoutExtension(file.name),
        body: text.slice(heading.length).trim(),
        properties,
    };
}

/** One idea for each page. */
export const sheetFromPages = (pages, { name, leftOut }) =>
    makeSheet({
        name: name ?? (pages.length === 1 ? pages[0].title : countOf(pages.length, "text file")),
        columns: [
            { name: "Title", role: "title" },
            { name: "Text", role: "script" },
            { name: "Properties", role: "description" },
        ],
        rows: pages.map(({ id, title, body, properties }) => ({
            id,
            cells: [title, body, properties],
        })),
        leftOut,
    });
