import { blankRecord, checkPayload, fieldError, withPayload } from "../../../../domain/records.js";
import { TABLES, typedFields } from "../../../../domain/tables.js";
import { cleanText, isBlank } from "../../../../domain/text.js";
import { createQueue } from "../taskQueue.js";
import { drafts } from "../database/keyedRows.js";
import { findRecord } from "../database/records.js";
import { writeEdits } from "../database/writeEdits.js";
import { createFallbacks } from "./fallbacks.js";
import { createHolds, IDLE_AFTER_MS } from "./holds.js";

const PAUSE_MS = 400;
const LONGEST_UNSAVED_MS = 2000;
const RETRY_MS = 3000;

const pick = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field]]));
const isEmpty = (object) => Object.keys(object).length === 0;

/**
 * Saves one record as it is typed. A record that does not exist yet is created, with the `initial`
 * fields, once it has valid text. Text that breaks a rule is kept as a draft.
 *
 * The state is { values, record, status, error }. `status` is "loading", "new", "saving", "saved",
 * "draft" or "failed"; `record` is null until it is stored, and `values` until it has been read.
 */
export function createEditor({ workspace, table, id, initial = {}, rescued }) {
    const fields = typedFields(table);
    const required = Object.keys(TABLES[table].fields).filter(
        (field) => !("initial" in TABLES[table].fields[field]),
    );
    const enqueue = createQueue();
    const listeners = new Set();
    const texts = {};
    /** Each text as of the last autosave, which is what the next change replaces. */
    const was = {};
    /** What a required text goes back to while it is empty, in place of the last fragment saved. */
    const fallbacks = createFallbacks(required);
    const holds = createHolds(workspace.now);
    let taps = [];
    let record = null;
    let sending = {};
    let hasDraft = false;
    let unsavedSince = null;
    let typedAt;
    let saveTimer;
    let idleTimer;
    let stopped = false;
    let state = { values: null, record, status: "loading", error: null };

    const changedFields = () => fields.filter((field) => texts[field] !== was[field]);
    const isValid = (field) => !fieldError(table, field, texts[field]);
    const emptied = () => (record && !record.deletedAt ? fallbacks.forEmpty(texts) : {});

    /** All that the editor shows and that breaks no rule, as a new record would need it. */
    function storable() {
        const written = fields.filter((field) => texts[field] && isValid(field));
        return { ...initial, ...pick(texts, written) };
    }

    function announce(next) {
        state = next;
        listeners.forEach((listener) => listener());
    }

    function publish(error = null) {
        if (record && !record.purged) {
            // The record may yet be refused or purged, and its text then needs these to be saved.
            const untyped = required.filter((field) => !fields.includes(field));
            initial = { ...initial, ...pick(record, untyped) };
        }
        const start = record && !record.purged ? record : { ...blankRecord(table, id), ...initial };
        const tapped = taps.reduce((values, tap) => withPayload(table, values, tap), start);
        let status = record ? "saved" : "new";
        if (changedFields().length > 0 && (record || hasDraft)) status = "draft";
        if (unsavedSince !== null) status = "saving";
        if (error) status = "failed";
        announce({ values: { ...tapped, ...texts }, record, status, error });
    }

    function takeStoredTexts() {
        clearTimeout(idleTimer);
        for (const field of fields) {
            // A record whose create was refused is gone again, so none of its text is saved.
            if (!record) was[field] = "";
            if (!record || record.purged || texts[field] !== was[field]) continue;
            if (texts[field] === record[field]) continue;
            if (holds.isHeld(field, texts[field], record[field])) {
                clearTimeout(idleTimer);
                if (!stopped) idleTimer = setTimeout(refresh, IDLE_AFTER_MS);
            } else {
                holds.noteReplaced(field, texts[field]);
                texts[field] = was[field] = record[field];
                fallbacks.settle(pick(record, [field]));
            }
        }
    }

    const refresh = () =>
        enqueue(async () => {
            if (!state.values) return;
            record = await workspace.find(table, id);
            takeStoredTexts();
            publish(state.error);
        }).catch(publish);

    const draftOf = (unsavedFields, unsavedTaps) => ({
        table,
        id,
        initial,
        taps: unsavedTaps,
        texts: pick(texts, unsavedFields),
        was: pick(was, unsavedFields),
        typedAt,
    });

    function planEdits() {
        const changed = changedFields();
        const restored = Object.entries(emptied()).filter(([field, text]) => text !== was[field]);
        const payload = {
            ...pick(texts, changed.filter(isValid)),
            ...Object.fromEntries(restored),
        };
        // The server will refuse this, and what the device then keeps should be the whole record.
        if (record?.purged && !isEmpty(payload)) Object.assign(payload, storable());
        const valid = fields.filter((field) => field in payload);
        const typing = { table, id, payload, was: pick(was, valid), at: typedAt };
        const tapping = taps.map((tap) => ({ table, id, payload: tap }));
        if (record) return valid.length > 0 ? [typing, ...tapping] : tapping;

        const canCreate =
            fields.every((field) => !required.includes(field) || isValid(field)) &&
            changed.some((field) => !isBlank(texts[field]));
        return canCreate ? [{ ...typing, payload: { ...initial, ...payload } }, ...tapping] : [];
    }

    async function save() {
        if (unsavedSince === null) return;
        clearTimeout(saveTimer);
        const startedWith = { texts: { ...texts }, taps };
        const edits = planEdits();
        const savedTaps = edits.length > 0 ? taps.length : 0;
        sending = pick(edits[0]?.payload, Object.keys(edits[0]?.was ?? {}));
        const kept = changedFields().filter(
            (field) => !(field in sending) && !isBlank(texts[field]),
        );
        const draft = kept.length > 0 && draftOf(kept, taps.slice(savedTaps));
        try {
            record = await workspace.transact(async (db) => {
                await writeEdits(db, edits);
                if (draft) await drafts.put(db, table, new Map([[id, draft]]));
                else if (hasDraft) await drafts.remove(db, table, [id]);
                return findRecord(db, table, id);
            });
        } catch (error) {
            saveTimer = setTimeout(flush, RETRY_MS);
            return publish(error);
        }
        Object.assign(was, sending);
        hasDraft = Boolean(draft);
        const editedSince =
            taps !== startedWith.taps ||
            fields.some((field) => texts[field] !== startedWith.texts[field]);
        taps = taps.slice(savedTaps);
        unsavedSince = editedSince ? workspace.now() : null;
        publish();
    }

    /** Saves now, and resolves with the state that follows. */
    const flush = () => enqueue(save).then(() => state);

    function resume(draft) {
        initial = draft.initial;
        taps = draft.taps;
        typedAt = draft.typedAt;
        for (const [field, text] of Object.entries(draft.texts)) {
            // The write that was under way when the page closed may have finished after all.
            const stored = [text, draft.sending?.[field]].find(
                (candidate) => candidate !== undefined && cleanText(candidate) === record?.[field],
            );
            texts[field] = text;
            was[field] = stored ?? draft.was[field];
        }
    }

    enqueue(async () => {
        const [stored, draft] = await Promise.all([
            workspace.find(table, id),
            workspace.read(async (db) => (await drafts.find(db, table, [id])).get(id)),
        ]);
        record = stored;
        for (const field of fields) texts[field] = was[field] = record?.[field] ?? "";
        fallbacks.settle({ ...texts, ...rescued?.emptied });
        hasDraft = Boolean(draft);
        if (rescued) unsavedSince = workspace.now();
        if (rescued ?? draft) resume(rescued ?? draft);
        publish();
    }).catch((error) => announce({ ...state, status: "failed", error }));
    const unsubscribe = workspace.subscribe((tables) => tables.has(table) && refresh());

    function stop() {
        stopped = true;
        unsubscribe();
        clearTimeout(saveTimer);
        clearTimeout(idleTimer);
    }

    return {
        table,
        id,
        flush,
        stop,
        /** The required texts that are empty now, each with the text that the record keeps. */
        emptied,
        storable,
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        /** Takes a keystroke. `composing` means that an input method has not finished its word. */
        type(field, text, { composing = false } = {}) {
            const now = workspace.now();
            was[field] = holds.typedOver(field, texts[field], text) ?? was[field];
            texts[field] = text;
            if (isValid(field)) fallbacks.notice(field, text);
            typedAt = workspace.clock();
            holds.noteTyping(field, composing);
            unsavedSince ??= now;
            clearTimeout(saveTimer);
            saveTimer = setTimeout(flush, now - unsavedSince < LONGEST_UNSAVED_MS ? PAUSE_MS : 0);
            publish(state.error);
        },
        /** Where an input cannot say that a word is unfinished, the word at its caret is held. */
        placeCaret: holds.noteCaret,
        /** The user left a field, so pulled text may show in it. */
        release(field) {
            holds.release(field);
            flush();
            refresh();
        },
        /** Sets fields that are not typed, such as a stage or a status switch. */
        set(payload) {
            taps = [...taps, checkPayload(table, payload, { creating: false })];
            unsavedSince ??= workspace.now();
            publish(state.error);
            return flush();
        },
        /** Drops whatever is not stored in the record, the draft included. */
        discard() {
            Object.assign(texts, was);
            taps = [];
            unsavedSince ??= workspace.now();
            return flush();
        },
        /** What would be lost if the app closed this instant, or null. */
        unsavedWork() {
            if (unsavedSince === null) return null;
            const draft = { ...draftOf(changedFields(), taps), sending, emptied: emptied() };
            return isEmpty(draft.texts) && taps.length === 0 ? null : draft;
        },
    };
}
