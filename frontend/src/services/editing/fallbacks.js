import { isBlank } from "../../../../domain/text.js";

/**
 * Remembers, for each of the `required` fields, its text from before this visit. A record that was
 * made during the visit has none, so its fullest text stands in.
 */
export function createFallbacks(required) {
    const before = {};
    const fullest = {};
    return {
        /** Takes texts that did not come from this visit's typing. */
        settle(texts) {
            for (const field of required) if (texts[field]) before[field] = texts[field];
        },
        notice(field, text) {
            if (text.length >= (fullest[field]?.length ?? 0)) fullest[field] = text;
        },
        forEmpty: (texts) =>
            Object.fromEntries(
                required
                    .filter((field) => field in texts && isBlank(texts[field]))
                    .map((field) => [field, before[field] ?? fullest[field]])
                    .filter(([, text]) => text),
            ),
    };
}
