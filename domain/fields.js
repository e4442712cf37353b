import { z } from "zod";
import { cleanText, fitsLimit, formatCount, isBlank, textLength } from "./text.js";

// A field is { schema, initial? } plus flags. One with no `initial` must be in the first upsert.

const MAX_INTEGER = 2 ** 31 - 1;

const limitedText = (label, limit) =>
    z
        .string(`${label} must be text.`)
        .overwrite(cleanText)
        .refine((value) => fitsLimit(value, limit), {
            error: ({ input }) =>
                `${label} is too long: ${formatCount(textLength(input))} characters, ` +
                `and the limit is ${formatCount(limit)}.`,
        });

export const idSchema = (label) => z.guid(`${label} must be a UUID.`);

export const timeSchema = (label) =>
    z.iso.datetime({
        offset: true,
        error: `${label} must be a time such as 2027-01-06T09:30:00.000Z.`,
    });

/** A time in the one spelling that is stored. */
export const instantSchema = (label) =>
    timeSchema(label).overwrite((value) => new Date(value).toJSON() ?? value);

export const text = (label, limit) => ({
    schema: limitedText(label, limit),
    label,
    limit,
    initial: "",
});

export const requiredText = (label, limit) => ({
    schema: limitedText(label, limit).refine((value) => !isBlank(value), `${label} is required.`),
    label,
    limit,
});

export const choice = (label, options) => ({
    schema: z.enum(options, `${label} must be one of: ${options.join(", ")}.`),
});

export const color = () => {
    const message = "Colour must be a hex value such as #FF0000.";
    return { schema: z.string(message).regex(/^#(?:[0-9a-f]{3}){1,2}$/i, message) };
};

export const flag = (label) => ({
    schema: z.boolean(`${label} must be true or false.`),
    initial: false,
});

export const integer = (label, min, max = MAX_INTEGER) => {
    const message = `${label} must be a whole number from ${formatCount(min)} to ${formatCount(max)}.`;
    return { schema: z.int(message).min(min, message).max(max, message) };
};

export const day = (label) => ({
    schema: z.iso.date(`${label} must be a real day, written as 2027-03-10.`),
});

export const instant = (label) => ({ schema: instantSchema(label) });

export const link = (label) => ({
    schema: limitedText(label, 2000).regex(
        /^https?:\/\/[^\s/?#]+(?:[/?#]\S*)?$/i,
        `${label} must be a web address that starts with https:// or http://.`,
    ),
});

export const reference = (label, table) => ({ schema: idSchema(label), refersTo: table });

/** A list of ids that travels as { id: true | false }, so that each id merges by itself. */
export const switches = (label, table) => {
    const message = `${label} must be switches such as { "<id>": true }.`;
    return {
        schema: z.record(idSchema(label), z.boolean(message), message),
        initial: [],
        switches: true,
        refersTo: table,
    };
};

export const optional = (field) => ({ ...field, schema: field.schema.nullable(), initial: null });

export const startingAs = (initial, field) => ({ ...field, initial });

/** Text that a person types, which merging never discards. */
export const typed = (field) => ({ ...field, typed: true });

/** Set by the first upsert and ignored after it. */
export const fixed = (field) => ({ ...field, fixed: true });

/** Ignored in a payload. */
export const serverOwned = (initial) => ({ initial, serverOwned: true });

/** The server-owned field `name` holds the time at which this one was last set. */
export const stampedIn = (name, field) => ({ ...field, stampedIn: name });

/** Text that a search finds its record by, as it does by all typed text. */
export const searched = (field) => ({ ...field, searched: true });
