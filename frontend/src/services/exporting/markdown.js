import dayjs from "dayjs";
import { FORMATS } from "../../../../domain/formats.js";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { TABLES } from "../../../../domain/tables.js";
import { describePost } from "./ideaViews.js";

// Scripts use Markdown's headings on purpose. A tag or an image would be run or fetched by a viewer.
const asText = (text) =>
    text.replace(/(?<!\\)\\*(?:<(?=[a-z/!?])|!(?=\[))/gi, (mark) => mark.replace(/./g, "\\$&"));
const oneLine = (text) => asText(text.replace(/\s+/g, " ").trim());
const timeOf = (instant) => dayjs(instant).format("YYYY-MM-DD HH:mm");

const page = (...blocks) => `${blocks.flat(Infinity).filter(Boolean).join("\n\n")}\n`;
const part = (heading, text) => text && [heading, asText(text)];
const facts = (entries) =>
    Object.entries(entries)
        .filter(([, value]) => value)
        .map(([name, value]) => `- ${name}: ${oneLine(value)}`)
        .join("\n");

const versionBlocks = (version, { chosenVersionId }) => [
    `## ${oneLine(version.name)}${version.id === chosenVersionId ? " (chosen)" : ""}`,
    facts({ Format: FORMATS[version.format].name }),
    part("### Hook", version.hook),
    part("### Script", version.body),
    part("### Why it works", version.whyItWorks),
];

/** One of viewIdeas' ideas. `pathOf` gives a stored file's place in the export, if it is there. */
export const ideaMarkdown = (idea, pathOf) =>
    page(
        `# ${oneLine(idea.title)}`,
        facts({
            Stage: STAGE_NAMES[idea.stage],
            Category: idea.category,
            Statuses: idea.statuses.join(", "),
            "Recording date": idea.recordDate,
            "Publish date": idea.publishDate,
            Link: idea.publishUrl,
            Campaigns: idea.campaigns.join(", "),
            Files: idea.files
                .map((file) => pathOf(file) ?? `${file.title} (not included)`)
                .join(", "),
        }),
        asText(idea.description),
        idea.versions.map((version) => versionBlocks(version, idea)),
        idea.posts.length > 0 && "## Posts",
        idea.posts.map((post) => [
            `### ${oneLine(describePost(post, idea))}`,
            asText(post.caption),
        ]),
    );

function todoLine({ title, done, dueAt, remindAt }) {
    const times = [dueAt && `due ${timeOf(dueAt)}`, remindAt && `reminder ${timeOf(remindAt)}`];
    return `- [${done ? "x" : " "}] ${[oneLine(title), ...times].filter(Boolean).join(", ")}`;
}

function campaignBlocks({ id, name, deadline }, { records, byId }) {
    const items = records.campaignItems
        .filter(({ campaignId }) => campaignId === id)
        .sort((a, b) => a.priority - b.priority);
    return [
        `## ${oneLine(name)}`,
        facts({ Deadline: deadline }),
        items
            .map(({ ideaId }, index) => `${index + 1}. ${oneLine(byId.get(ideaId).title)}`)
            .join("\n"),
    ];
}

function draftBlocks({ table, id, initial, texts }, { byId }) {
    const { noun, fields } = TABLES[table];
    const title = (byId.get(byId.get(id)?.ideaId ?? initial.ideaId) ?? byId.get(id))?.title;
    return [
        `## Draft ${noun}${title ? `: ${oneLine(title)}` : ""}`,
        Object.entries(texts).map(([field, text]) => part(`### ${fields[field].label}`, text)),
    ];
}

/** [title, text] of a page for each other kind of writing that the workspace has. */
export function otherPages(snapshot) {
    const { records, drafts, looseTexts } = snapshot;
    const blocks = {
        Notes: [...records.notes]
            .reverse()
            .map((note) => part(`## ${timeOf(note.createdAt)}`, note.text)),
        "To-dos": records.todos.length > 0 ? [records.todos.map(todoLine).join("\n")] : [],
        Campaigns: records.campaigns.map((campaign) => campaignBlocks(campaign, snapshot)),
        Drafts: [
            ...drafts.map((draft) => draftBlocks(draft, snapshot)),
            ...looseTexts.map(({ title, text }) => part(`## ${oneLine(title)}`, text)),
        ],
    };
    return Object.entries(blocks)
        .filter(([, parts]) => parts.length > 0)
        .map(([title, parts]) => [title, page(`# ${title}`, parts)]);
}
