import { v5 } from "uuid";
import { changeSchema } from "./merge/change.js";
import { TABLES } from "./tables.js";

// App and server are updated separately, so each lists what it understands. The list comes from
// the declarations, and there is no number to forget.

const termsOf = (name, schema) => [
    name,
    ...((schema?.unwrap?.() ?? schema)?.options ?? []).map((option) => `${name}=${option}`),
];

const tableTerms = Object.entries(TABLES).flatMap(([table, { fields }]) =>
    Object.entries(fields).flatMap(([name, { schema }]) => termsOf(`${table}.${name}`, schema)),
);

/** Every field and choice, as "ideas.title" and "ideas.stage=ready", and every part of a change. */
export const SCHEMA_TERMS = [
    ...tableTerms,
    ...Object.entries(changeSchema.shape).flatMap(([name, schema]) => termsOf(name, schema)),
];

export const schemaId = (terms) => v5(terms.join(), v5.URL).slice(-12);

/** Changes whenever a table or field is declared. */
export const TABLES_ID = schemaId(tableTerms);

/** Whether one release, such as "1.2.0", came before another. */
export function isOlderRelease(version, other) {
    const [ours, theirs] = [version, other].map((text) =>
        text.split(".").map((part) => parseInt(part, 10)),
    );
    const differing = ours.findIndex((part, index) => part !== theirs[index]);
    return ours[differing] < theirs[differing];
}

/**
 * How an app of this `version` stands with a server that stated { version, terms }, or nothing:
 * `update` is "server", "app" or null, and `holds` means that the server could drop what is sent.
 */
export function compareSchemas(version, { version: serverVersion, terms = [] }) {
    const known = new Set(terms);
    if (SCHEMA_TERMS.every((term) => known.has(term))) {
        return { holds: false, update: known.size > SCHEMA_TERMS.length ? "app" : null };
    }
    const appIsOlder = version && serverVersion && isOlderRelease(version, serverVersion);
    return { holds: true, update: appIsOlder ? "app" : "server" };
}
