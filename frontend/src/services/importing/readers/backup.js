import { z } from "zod";
import { MAX_FILE_BYTES } from "../../../../../domain/limits.js";
import { checkPayload, fieldError } from "../../../../../domain/records.js";
import { TABLE_NAMES, TABLES, typedFields } from "../../../../../domain/tables.js";
import { SIGNATURE, WORKSPACE_FILE } from "../../exporting/layout.js";
import { checkChosenSize, ImportError } from "../limits.js";
import { nameSome, tally } from "../sheet.js";
import { totalSize, unpack, unpackText } from "./archive.js";
import { baseName, decodeJson, folderOf } from "./decode.js";

const texts = z.record(z.string(), z.string());
const fields = z.record(z.string(), z.unknown());
const BACKUP = z.object({
    records: z.record(
        z.string(),
        z.array(z.looseObject({ id: z.guid(), createdAt: z.iso.datetime() })),
    ),
    drafts: z.array(
        z.looseObject({
            table: z.enum(TABLE_NAMES),
            id: z.guid(),
            initial: fields,
            taps: z.array(fields),
            texts,
            was: texts,
        }),
    ),
    looseTexts: z.array(z.object({ id: z.string(), title: z.string(), text: z.string() })),
    filePaths: texts,
});

const damaged = (name, cause) =>
    new ImportError(`“${name}” has been changed or damaged: ${cause} Export it again.`);

/** A record's fields as a first upsert carries them. Throws a RuleError for a wrong one. */
function payloadOf(table, record) {
    const payload = { ...record };
    for (const [name, { switches }] of Object.entries(TABLES[table].fields)) {
        if (switches && Array.isArray(record[name]))
            payload[name] = Object.fromEntries(record[name].map((id) => [id, true]));
    }
    return checkPayload(table, payload, { creating: true });
}

/** A draft's text may break a rule, which is why it is a draft. Its other fields may not. */
function isSoundDraft({ table, initial, taps, texts }) {
    const isAllowed = ([name, value]) =>
        !TABLES[table].fields[name]?.schema || !fieldError(table, name, value);
    return (
        Object.keys(texts).every((name) => typedFields(table).includes(name)) &&
        taps.flatMap(Object.entries).every(isAllowed) &&
        Object.entries(initial).every((entry) => entry[1] === null || isAllowed(entry))
    );
}

/** The tables and fields of a later version of the app. */
function unknownParts(records) {
    const unknown = new Set();
    for (const [table, rows] of Object.entries(records)) {
        const known = ["id", "createdAt", "updatedAt", ...Object.keys(TABLES[table]?.fields ?? {})];
        for (const name of new Set(rows.flatMap(Object.keys))) {
            if (!known.includes(name)) unknown.add(TABLE_NAMES.includes(table) ? name : table);
        }
    }
    return [...unknown];
}

export const isBackup = (json) => json?.app === SIGNATURE.app;

/**
 * Our own workspace.json, as { name, records, drafts, looseTexts, filePaths, bytes, leftOut }. Each
 * record is { stored, payload }, and `bytes` holds the stored files by id.
 */
export function readBackup(json, name) {
    if (json.format > SIGNATURE.format) {
        throw new ImportError(
            `“${name}” comes from a newer version of the app. Update the app first.`,
        );
    }
    const { data, error } = BACKUP.safeParse(json);
    if (error) throw damaged(name, `${error.issues[0].path.join(".")} cannot be read.`);
    const records = {};
    for (const table of TABLE_NAMES.filter((table) => !TABLES[table].deleteOnly)) {
        records[table] = (data.records[table] ?? []).map((stored, index) => {
            try {
                return { stored, payload: payloadOf(table, stored) };
            } catch ({ message }) {
                throw damaged(name, `${TABLES[table].noun} ${index + 1}: ${message}`);
            }
        });
    }
    if (!data.drafts.every(isSoundDraft)) throw damaged(name, "a draft cannot be read.");
    const unknown = unknownParts(data.records);
    const reason = `from a newer version of the app (${nameSome(unknown)}). Update the app first to keep them.`;
    const leftOut = tally(unknown.length, "field", reason);
    return { ...data, name, records, bytes: new Map(), leftOut };
}

/** Our own .zip, or undefined if the listed entries are not one. It may have been zipped again. */
export function readBackupArchive(file, entries) {
    const main = entries.find(({ path }) => baseName(path) === WORKSPACE_FILE);
    const json = main && decodeJson(unpackText(file, [main])[0]);
    if (!isBackup(json)) return undefined;
    const backup = readBackup(json, file.name);
    // A Mac spells accents differently when it zips a folder again.
    const idByPath = new Map(
        Object.entries(backup.filePaths).map(([id, path]) => [
            (folderOf(main.path) + path).normalize(),
            id,
        ]),
    );
    const idOf = (path) => idByPath.get(path.normalize());
    const stored = entries.filter(({ path, size }) => idOf(path) && size <= MAX_FILE_BYTES);
    checkChosenSize([{ size: totalSize(stored) }]);
    for (const { name, bytes } of unpack(file, stored)) backup.bytes.set(idOf(name), bytes);
    return backup;
}
