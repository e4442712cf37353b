import Papa from "papaparse";
import { FORMATS } from "../../../../domain/formats.js";
import { versionToRecord } from "../../../../domain/ideas.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { cleanText } from "../../../../domain/text.js";
import { describePost } from "./ideaViews.js";

// Excel spills a cell of over 32,767 characters into the next row.
const LONGEST_CELL = 32_000;
// Papa's own pattern misses a formula that has a line break in it.
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

const COLUMNS = {
    Title: (idea) => idea.title,
    Stage: (idea) => STAGE_NAMES[idea.stage],
    Category: (idea) => idea.category,
    Statuses: (idea) => idea.statuses.join(", "),
    "Recording date": (idea) => idea.recordDate,
    "Publish date": (idea) => idea.publishDate,
    Link: (idea) => idea.publishUrl,
    Platforms: (idea) => idea.posts.map(({ platform }) => platform).join(", "),
    Posts: (idea) => idea.posts.map((post) => describePost(post, idea)).join("\n"),
    Campaigns: (idea) => idea.campaigns.join(", "),
    Description: (idea) => idea.description,
    Versions: (idea) => idea.versions.map(({ name }) => name).join(", "),
    Format: (_, version) => FORMATS[version?.format]?.name,
    Hook: (_, version) => version?.hook,
    Script: (_, version) => version?.body,
    "Why it works": (_, version) => version?.whyItWorks,
};

const fitted = (text) =>
    text.length > LONGEST_CELL
        ? `${cleanText(text.slice(0, LONGEST_CELL))}… (the rest is in this idea's Markdown file)`
        : text;

// Every cell is quoted, so that a program that splits at semicolons finds no formula after one.
const line = (cells) => `${Papa.unparse([cells], { quotes: true, escapeFormulae: FORMULA })}\r\n`;

/** The lines of a CSV file with a row for each idea, and its version to record. */
export function* spreadsheetLines(ideas) {
    // Without a byte-order mark, Excel takes the file for the system's old encoding.
    yield `\uFEFF${line(Object.keys(COLUMNS))}`;
    for (const idea of ideas) {
        const version = versionToRecord(idea, idea.versions);
        yield line(Object.values(COLUMNS).map((valueOf) => fitted(valueOf(idea, version) ?? "")));
    }
}
