import { campaignItemId } from "./campaigns.js";
import {
    choice,
    color,
    day,
    fixed,
    flag,
    instant,
    integer,
    link,
    optional,
    reference,
    requiredText,
    searched,
    serverOwned,
    stampedIn,
    startingAs,
    switches,
    text,
    typed,
} from "./fields.js";
import { FORMATS } from "./formats.js";
import { MAX_FILE_BYTES } from "./limits.js";
import { postId } from "./posts.js";
import { STAGES } from "./stages.js";

const LONG_TEXT = 20_000;
const LONGEST_TEXT = 200_000;

const labelFields = (nameLimit) => ({
    name: requiredText("Name", nameLimit),
    color: color(),
    hidden: flag("Hidden"),
    sortOrder: startingAs(0, integer("Order", -(2 ** 31))),
});

/**
 * Every synced table, each after the tables that it cannot exist without. All records also have
 * id, createdAt, updatedAt and deletedAt.
 *
 * - `parent`: the field that points at the record which this one lives and dies with
 * - `searchable`: a search finds the record, or its parent, by its typed text
 * - `derivedId`: gives the id from the fixed fields, so that adding the same thing again reuses it
 * - `unlinksWhenDeleted`: references to a deleted record are cleared
 * - `uniqueName`: no two live records share a name
 * - `staysDeleted`: no edit undoes a delete
 * - `deleteOnly`: the server makes the records, and a device can only delete them or undo that
 */
export const TABLES = {
    categories: {
        noun: "category",
        unlinksWhenDeleted: true,
        uniqueName: true,
        staysDeleted: true,
        fields: { ...labelFields(40), builtIn: serverOwned(false) },
    },
    statuses: {
        noun: "status",
        unlinksWhenDeleted: true,
        uniqueName: true,
        staysDeleted: true,
        fields: {
            ...labelFields(30),
            icon: optional(text("Icon", 60)),
            builtInKey: serverOwned(null),
        },
    },
    ideas: {
        noun: "idea",
        searchable: true,
        fields: {
            title: typed(requiredText("Title", 120)),
            description: typed(text("Description", LONG_TEXT)),
            categoryId: optional(reference("Category", "categories")),
            statusIds: switches("Statuses", "statuses"),
            stage: stampedIn("stageSince", startingAs("idea", choice("Stage", STAGES))),
            stageSince: serverOwned(null),
            recordDate: optional(day("Recording date")),
            publishDate: optional(day("Publish date")),
            publishUrl: optional(link("Link")),
            assigneeId: optional(reference("Assignee")),
            chosenVersionId: optional(reference("Chosen version", "versions")),
        },
    },
    versions: {
        noun: "version",
        parent: "ideaId",
        searchable: true,
        unlinksWhenDeleted: true,
        fields: {
            ideaId: fixed(reference("Idea", "ideas")),
            format: choice("Format", Object.keys(FORMATS)),
            hook: typed(text("Hook", LONG_TEXT)),
            body: typed(text("Script", LONGEST_TEXT)),
            whyItWorks: typed(text("Why it works", LONG_TEXT)),
            name: typed(text("Name", 60)),
            // Whether its latest delete cleared the idea's choice, which a restore then brings back.
            wasChosen: serverOwned(false),
        },
    },
    posts: {
        noun: "post",
        parent: "ideaId",
        searchable: true,
        derivedId: postId,
        fields: {
            ideaId: fixed(reference("Idea", "ideas")),
            platform: searched(fixed(requiredText("Platform", 40))),
            // The day it is planned for and, once it is posted, the day it went out.
            publishDate: optional(day("Publish date")),
            versionId: optional(reference("Version", "versions")),
            caption: typed(text("Caption", LONG_TEXT)),
            url: optional(link("Link")),
            posted: flag("Posted"),
        },
    },
    campaigns: {
        noun: "campaign",
        uniqueName: true,
        fields: {
            name: requiredText("Name", 60),
            color: color(),
            deadline: optional(day("Deadline")),
            // The deadline that was ticked off, so that a new one is due again.
            deadlineMet: optional(day("Deadline met")),
        },
    },
    campaignItems: {
        noun: "campaign item",
        parent: "ideaId",
        derivedId: ({ campaignId, ideaId }) => campaignItemId(campaignId, ideaId),
        fields: {
            campaignId: fixed(reference("Campaign", "campaigns")),
            ideaId: fixed(reference("Idea", "ideas")),
            priority: integer("Priority", 1),
        },
    },
    notes: {
        noun: "note",
        searchable: true,
        fields: { text: typed(requiredText("Note", 5000)) },
    },
    todos: {
        noun: "to-do",
        fields: {
            title: typed(requiredText("Title", 200)),
            dueAt: optional(instant("Due time")),
            remindAt: optional(instant("Reminder")),
            done: flag("Done"),
        },
    },
    files: {
        noun: "file",
        staysDeleted: true,
        fields: {
            title: typed(requiredText("Title", 255)),
            fileName: optional(text("File name", 255)),
            mimeType: requiredText("File type", 255),
            sizeBytes: integer("File size", 0, MAX_FILE_BYTES),
            ideaId: optional(reference("Idea", "ideas")),
            remoteStorageId: serverOwned(null),
        },
    },
    conflicts: {
        noun: "kept copy",
        parent: "recordId",
        deleteOnly: true,
        fields: {
            table: serverOwned(null),
            recordId: serverOwned(null),
            field: serverOwned(null),
            text: text("Text", LONGEST_TEXT),
            // The device that wrote the text; and which device wrote the text that won, and when.
            device: serverOwned(null),
            lostTo: serverOwned(null),
            lostAt: serverOwned(null),
        },
    },
};

export const TABLE_NAMES = Object.keys(TABLES);

const typedFieldsByTable = Object.fromEntries(
    TABLE_NAMES.map((table) => {
        const { fields } = TABLES[table];
        return [table, Object.keys(fields).filter((name) => fields[name].typed)];
    }),
);

export const typedFields = (table) => typedFieldsByTable[table];
