import assert from "node:assert/strict";
import { editedParent, TYPED_TABLES } from "../../domain/relations.js";
import { writtenFields, writtenText } from "../../domain/writtenText.js";
import { listHistory } from "../../frontend/src/services/database/history.js";
import { rejections } from "../../frontend/src/services/database/keyedRows.js";
import { listDeleted } from "../../frontend/src/services/deleted/listDeleted.js";
import { listDeleteNotices } from "../../frontend/src/services/deleted/notices.js";
import { listConflicts, settleConflict } from "../../frontend/src/services/sync/conflicts.js";
import { rejectedText } from "../../frontend/src/services/sync/rejections.js";
import { syncInTurn } from "./device.js";
import { createStory } from "./story.js";

const LINES = Array.from({ length: 6 }, (_, index) => `line ${index}`.padEnd(40, ".")).join("\n\n");
const wordsIn = (...texts) => texts.join().match(/w\d+;/g) ?? [];

/** Each record and live copy with its `words`, and the `chain` of records that it lies in. */
function placesIn(contents) {
    const find = (table, id) => contents[table].find((record) => record.id === id);
    function chainOf(table, record) {
        const parent =
            table === "conflicts" ? [record.table, record.recordId] : editedParent(table, record);
        return [record, ...(parent ? chainOf(parent[0], find(...parent)) : [])];
    }
    return [...TYPED_TABLES, "conflicts"].flatMap((table) =>
        contents[table]
            .filter((record) => !record.purged && !(table === "conflicts" && record.deletedAt))
            .map((record) => ({
                table,
                chain: chainOf(table, record),
                words: wordsIn(writtenText(table, record)),
            })),
    );
}

/**
 * A story whose user also types on different lines and in a note, settles conflicts and deletes
 * forever. A word counts as kept only where the device that typed it can reach it, and was told.
 */
export async function createTextStory(server, deviceCount) {
    const story = await createStory(server, deviceCount);
    const { devices, ids, actions, typeWord, writers } = story;
    await devices[0].update("versions", ids.versions, { body: LINES });
    ids.notes = await devices[0].create("notes", { text: "note\n\nend" });
    await syncInTurn(...devices);
    /** Words that the user had before them when deleting, and when erasing or choosing against. */
    const [deleted, givenUp] = [new Set(), new Set()];
    const anyTable = (choice) => ["versions", "ideas", "notes"][choice % 3];

    async function remove(device, choice, ops, knownWords) {
        const table = anyTable(choice);
        for (const { chain, words } of placesIn(await device.contents())) {
            if (chain.some(({ id }) => id === ids[table])) words.forEach((w) => knownWords.add(w));
        }
        await device.write(ops.map((op) => ({ table, id: ids[table], op })));
    }
    const onLine = (choice) => (text, word) => {
        const lines = text.split("\n");
        lines[((choice % 6) * 2) % lines.length] += choice < 9 ? word : `\n${word}`;
        return lines.join("\n");
    };

    Object.assign(actions, {
        async typeOnLine(device, choice) {
            await typeWord(device, "versions", "body", onLine(choice));
            if (choice % 4 > 0) await device.editors.flushAll();
        },
        async typeInNote(device, choice) {
            await typeWord(device, "notes", "text", onLine(choice));
            await device.editors.flushAll();
        },
        async pause(device) {
            device.clockError += 6000;
            await device.trySync();
        },
        remove: (device, choice) => remove(device, choice, ["delete"], deleted),
        restore: (device, choice) => device.update(anyTable(choice), ids[anyTable(choice)], {}),
        purge: (device, choice) =>
            choice < 6 && remove(device, choice, ["delete", "purge"], givenUp),
        async settle(device, choice) {
            const [{ record, copies } = {}] = await device.read(listConflicts);
            if (!record) return;
            const keep = ["current", "other", "both"][choice % 3];
            const undo = await settleConflict(device.workspace, copies[0], keep);
            if (choice >= 9) return undo();
            if (keep === "both") return;
            const dropped = copies.map(({ field, text }) =>
                keep === "other" ? record[field] : text,
            );
            const history = await device.read((db) => listHistory(db, record.id));
            for (const word of wordsIn(...dropped)) {
                assert.ok(JSON.stringify(history).includes(word), `${word} is not in History`);
                givenUp.add(word);
            }
        },
    });

    async function keptWordsOn(device) {
        const ofEach = (items, key) => new Set(items.map(key));
        const inBin = ofEach(await listDeleted(device.workspace, 100), ({ id }) => id);
        const told = ofEach(await listDeleteNotices(device.workspace), ({ id }) => id);
        const inReview = ofEach(await device.read(listConflicts), ({ record }) => record.id);
        const kept = placesIn(await device.contents()).flatMap(({ table, chain, words }) => {
            const gone = chain.filter(({ deletedAt }) => deletedAt);
            if (gone.length === 0)
                return table !== "conflicts" || inReview.has(chain[1].id) ? words : [];
            if (!inBin.has(gone.at(-1).id)) return [];
            return gone.some(({ id }) => told.has(id))
                ? words
                : words.filter((w) => deleted.has(w));
        });
        const rejected = (await device.read(rejections.list)).map(rejectedText);
        return new Set([...kept, ...wordsIn(...rejected), ...givenUp]);
    }

    return {
        play: story.play,
        async lostWords() {
            const kept = new Map();
            for (const device of devices) kept.set(device, await keptWordsOn(device));
            return [...writers]
                .filter(([word, by]) => !kept.get(by).has(word))
                .map(([word]) => word);
        },
        /** Keeping both descriptions puts them one after the other, so those may repeat. */
        doubledWords: (contents) =>
            ["versions", "notes"]
                .flatMap((table) =>
                    contents[table].flatMap((r) => writtenFields(table).map((f) => r[f])),
                )
                .flatMap((text) => wordsIn(text).filter((word, at, all) => all.indexOf(word) < at)),
    };
}
