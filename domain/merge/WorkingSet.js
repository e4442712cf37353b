import { createTextMerger } from "../diff/threeWay.js";
import { TABLE_NAMES, TABLES } from "../tables.js";
import { nameKey } from "../text.js";
import { writtenText } from "../writtenText.js";
import { parentIdOf } from "./entries.js";

const mapPerTable = () => Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()]));

/** The entries of one owner that a merge can see, and the ones that it has changed. */
export class WorkingSet {
    #byId = mapPerTable();
    #byParent = mapPerTable();
    #byName = mapPerTable();
    touched = new Set();
    mergeTexts = createTextMerger();
    /** How far the search for a free number has come for each name, so that it never starts over. */
    numbersTried = new Map();

    /** `fingerprint` shortens a text. A set with no outlines can compare the texts themselves. */
    constructor(fingerprint = (text) => text) {
        this.fingerprint = fingerprint;
    }

    /** Makes a stored entry visible, unless it already is. */
    add(entry) {
        if (this.get(entry.table, entry.record.id)) return;
        this.#byId[entry.table].set(entry.record.id, entry);
        this.#indexName(entry);
        const parentId = parentIdOf(entry);
        if (!parentId) return;
        const families = this.#byParent[entry.table];
        if (!families.has(parentId)) families.set(parentId, []);
        families.get(parentId).push(entry);
    }

    /** Marks an entry to be stored and sent to the owner's devices. */
    touch(entry) {
        this.add(entry);
        this.#indexName(entry);
        this.touched.add(entry);
    }

    /** Puts a new entry in the place of a tombstone with the same id. */
    replace(tombstone, entry) {
        this.#byId[entry.table].delete(entry.record.id);
        this.touched.delete(tombstone);
        this.touch(entry);
    }

    get(table, id) {
        return this.#byId[table].get(id);
    }

    childrenOf(parentId, table) {
        return this.#byParent[table].get(parentId) ?? [];
    }

    /** The fingerprint of all an entry's text, or "" if it has none. */
    fingerprintOf({ table, record, fingerprint }) {
        if (record.purged || (table === "conflicts" && record.deletedAt)) return "";
        const text = writtenText(table, record);
        return fingerprint ?? (text && this.fingerprint(text));
    }

    /** Whether another live record of the entry's table has this name. */
    isNameTaken(entry, name) {
        const key = nameKey(name);
        const holder = this.#byName[entry.table].get(key);
        if (!holder || holder === entry || holder.record.deletedAt) return false;
        return nameKey(holder.record.name) === key;
    }

    #indexName(entry) {
        if (TABLES[entry.table].uniqueName && !entry.record.deletedAt) {
            this.#byName[entry.table].set(nameKey(entry.record.name), entry);
        }
    }
}
