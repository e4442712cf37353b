import { z } from "zod";
import { idSchema, timeSchema } from "../fields.js";
import { RuleError } from "../records.js";
import { TABLE_NAMES, TABLES } from "../tables.js";
import { cleanText, cutText } from "../text.js";

const OPS = ["upsert", "delete", "purge"];

const RESENT = "resent must be the changedAt of a pulled record.";
const MAX_TIMES = 2000;

// A client may send a pulled record back whole, along with what it keeps for itself.
// prettier-ignore
const IGNORED_FIELDS = new Set([
    "id", "ownerId", "createdAt", "updatedAt", "deletedAt", "changedAt", "unseenTextAt",
    "localUri", "uploadState", "localNotificationId",
]);

const fieldsOf = (label, value) =>
    z.record(z.string(), value, `${label} must be an object of fields.`).nullish();

export const changeSchema = z.object(
    {
        id: idSchema("A change's id"),
        table: z.enum(TABLE_NAMES, `table must be one of: ${TABLE_NAMES.join(", ")}.`),
        recordId: idSchema("recordId"),
        op: z.enum(OPS, `op must be one of: ${OPS.join(", ")}.`),
        updatedAt: timeSchema("updatedAt"),
        payload: fieldsOf("payload", z.unknown()),
        was: fieldsOf("was", z.string("was holds only text.").overwrite(cleanText).nullish()),
        device: idSchema("device").nullish(),
        seen: z.string("seen must be fingerprints with spaces between them.").nullish(),
        resent: z
            .record(z.string(), z.int(RESENT).min(0, RESENT), RESENT)
            .refine((times) => "*" in times && Object.keys(times).length <= MAX_TIMES, RESENT)
            .nullish(),
        resentFrom: z.string("resentFrom must be an epoch.").max(64).nullish(),
    },
    "A change must be an object.",
);

/** Dropping such a field and answering "applied" would lose a newer client's text. */
function unknownFieldMessage({ table, op, payload }) {
    const { fields, noun } = TABLES[table];
    const isUnknown = (name) => !Object.hasOwn(fields, name) && !IGNORED_FIELDS.has(name);
    const name = op === "upsert" ? Object.keys(payload ?? {}).find(isUnknown) : undefined;
    if (name === undefined) return undefined;
    return `On this server, the ${noun} has no field “${cutText(cleanText(name), 60)}”. The server may need an update.`;
}

/** Checks the envelope of a change. A malformed one comes back as { id, error }. */
export function readChange(sent) {
    const { data, error } = changeSchema.safeParse(sent);
    const message = error?.issues[0].message ?? unknownFieldMessage(data);
    if (message) {
        const id = typeof sent?.id === "string" ? sent.id : null;
        return { id, error: new RuleError("invalid", message) };
    }
    return Object.assign(data, {
        stamp: Date.parse(data.updatedAt),
        payload: data.payload ?? {},
        was: data.was ?? {},
        device: data.device ?? null,
        seen: data.seen ?? null,
    });
}
