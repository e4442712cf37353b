import { z } from "zod";
import { changedRange } from "./diff/changedRange.js";
import { typedFields } from "./tables.js";

// A splice stands in a payload for a typed field's new text, and for its `was` too. It names the
// earlier text by its SHA-256, and replaces a range of it, counted in UTF-16 units.

const spliceSchema = z
    .object({
        wasHash: z.hash("sha256"),
        from: z.int().min(0),
        to: z.int().min(0),
        text: z.string(),
    })
    .refine(({ from, to }) => from <= to);

// About what a splice takes to write down.
const MIN_SHARED_LENGTH = 100;

/** The change with splices for its long texts, or null if that would save nothing. */
export async function withSplices(change, sha256) {
    const payload = { ...change.payload };
    const was = { ...change.was };
    let shortened = null;
    for (const [field, earlier] of Object.entries(was)) {
        const range = changedRange(earlier, payload[field]);
        if (payload[field].length - range.text.length < MIN_SHARED_LENGTH) continue;
        payload[field] = { wasHash: await sha256(earlier), ...range };
        delete was[field];
        shortened = { ...change, payload, was };
    }
    return shortened;
}

/**
 * The change with whole texts again, or null if the record no longer has the text that a splice
 * was made from. Anything that is not a well-formed splice is left for the field's own check.
 */
export function withWholeTexts(change, record, sha256) {
    const payload = { ...change.payload };
    const was = { ...change.was };
    for (const field of typedFields(change.table)) {
        if (typeof payload[field] !== "object") continue;
        const { data: splice } = spliceSchema.safeParse(payload[field]);
        if (!splice) continue;
        const earlier = record?.[field];
        if (!(splice.to <= earlier?.length) || sha256(earlier) !== splice.wasHash) return null;
        payload[field] = earlier.slice(0, splice.from) + splice.text + earlier.slice(splice.to);
        was[field] = earlier;
    }
    return { ...change, payload, was };
}
