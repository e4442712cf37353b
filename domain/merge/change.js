import { z } from "zod";
import { idSchema, timeSchema } from "../fields.js";
import { RuleError } from "../records.js";
import { TABLE_NAMES } from "../tables.js";
import { cleanText } from "../text.js";

const OPS = ["upsert", "delete", "purge"];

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
    },
    "A change must be an object.",
);

/** Checks the envelope of a change. A malformed one comes back as { id, error }. */
export function readChange(sent) {
    const { data, error } = changeSchema.safeParse(sent);
    if (error) {
        const id = typeof sent?.id === "string" ? sent.id : null;
        return { id, error: new RuleError("invalid", error.issues[0].message) };
    }
    const { id, table, recordId, op, updatedAt, payload, was, device = null, seen = null } = data;
    const stamp = Date.parse(updatedAt);
    return { id, table, recordId, op, stamp, payload: payload ?? {}, was: was ?? {}, device, seen };
}
