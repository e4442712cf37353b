import { TABLES } from "./tables.js";

/** A record as its `authored` fields, which a device knows after its push, and the `rest`. */
export function splitForEcho(table, record) {
    const [authored, rest] = [{}, { ...record }];
    for (const [name, { serverOwned }] of Object.entries(TABLES[table].fields)) {
        if (serverOwned || !(name in rest)) continue;
        authored[name] = rest[name];
        delete rest[name];
    }
    return { authored, rest };
}
