import { createNamer, splitName } from "./fileNames.js";
import { viewIdeas } from "./ideaViews.js";
import { SIGNATURE, WORKSPACE_FILE } from "./layout.js";
import { ideaMarkdown, otherPages } from "./markdown.js";
import { readSnapshot } from "./snapshot.js";
import { spreadsheetLines } from "./spreadsheet.js";
import { createZipWriter } from "./zipWriter.js";

const ABOUT = `An export of Video Script Planner.

Ideas/          Each idea with its scripts, as Markdown
Ideas.csv       A spreadsheet of all ideas, each with its version to record
Files/          The stored files
${WORKSPACE_FILE}  All of it, for the app

To bring it into any account, open More, then Import, and choose this .zip. If it is
too large for that, unzip it and choose ${WORKSPACE_FILE}, which leaves out the files.

Not included: your team, Recently deleted, and the history of each script.
`;

const aboutAbsent = (files) =>
    files.length > 0
        ? `\nThese files were not on the device, so they are not here:\n${files.map(({ title }) => `- ${title}\n`).join("")}`
        : "";

/** workspace.json, a record to a line. Every table that is declared is in it. */
function* workspaceLines({ records, drafts, looseTexts }, filePaths, exportedAt) {
    const rest = { ...SIGNATURE, exportedAt, filePaths, drafts, looseTexts };
    yield `${JSON.stringify(rest).slice(0, -1)},\n"records":{`;
    for (const [place, [table, rows]] of Object.entries(records).entries()) {
        yield `${place > 0 ? "," : ""}\n"${table}":[`;
        for (const [index, row] of rows.entries())
            yield `${index > 0 ? "," : ""}\n${JSON.stringify({ ...row, deletedAt: undefined })}`;
        yield "]";
    }
    yield "}}\n";
}

/**
 * Writes the whole workspace as a .zip, chunk by chunk, to `write`. `readFile` gives a stored file's
 * bytes. Resolves with { absent }, the files that could not be included.
 */
export async function exportWorkspace({ workspace, editors, readFile }, write, options = {}) {
    const { signal, onProgress } = options;
    await editors.flushAll();
    const snapshot = await workspace.read((db) => readSnapshot(db, editors.unsavedWork()));
    const { records, heldIds } = snapshot;
    const ideas = viewIdeas(snapshot);
    const zip = createZipWriter(write, signal);

    const recordCount = Object.values(records).flat().length;
    const steps = records.files.length + 2 * ideas.length + recordCount;
    let done = 0;
    function* counted(items) {
        for (const item of items) {
            yield item;
            onProgress?.(Math.min(1, ++done / steps));
        }
    }

    const filePaths = {};
    const nameFile = createNamer();
    for (const file of counted(records.files)) {
        // A browser may have cleared the bytes. The file is then named with the absent ones.
        const bytes = heldIds.has(file.id) && (await readFile(file).catch(() => null));
        if (!bytes) continue;
        filePaths[file.id] = `Files/${nameFile(...splitName(file))}`;
        await zip.addBytes(filePaths[file.id], bytes);
    }
    const absent = records.files.filter(({ id }) => !filePaths[id]);

    const nameIdea = createNamer();
    for (const idea of counted(ideas)) {
        const text = ideaMarkdown(idea, ({ id }) => filePaths[id]);
        await zip.addText(`Ideas/${nameIdea(idea.title, ".md")}`, [text]);
    }
    for (const [title, text] of otherPages(snapshot)) await zip.addText(`${title}.md`, [text]);
    await zip.addText("Ideas.csv", counted(spreadsheetLines(ideas)));
    const exportedAt = new Date(workspace.clock()).toISOString();
    await zip.addText(WORKSPACE_FILE, counted(workspaceLines(snapshot, filePaths, exportedAt)));
    await zip.addText("Read me.txt", [ABOUT, aboutAbsent(absent)]);
    zip.end();
    return { absent };
}
