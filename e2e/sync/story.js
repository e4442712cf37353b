import assert from "node:assert/strict";
import { STAGES } from "../../domain/stages.js";
import { startDevice, startDevices, syncInTurn } from "./device.js";
import { takeSnapshot } from "./snapshot.js";

const HOUR = 3_600_000;
const FIELDS = [
    ["ideas", "description"],
    ["versions", "hook"],
    ["versions", "body"],
];

/** Plays one user's actions across devices, and remembers every word typed. */
export async function createStory(server, deviceCount) {
    const { signIn, devices, ideaId, versionId } = await startDevices(server.url, deviceCount);
    const ids = { ideas: ideaId, versions: versionId };
    const statuses = await devices[0].list("statuses");
    const openEditors = new Map(devices.map((device) => [device, {}]));
    const typedWords = [];
    const writers = new Map();
    let putBack = await takeSnapshot(server, signIn);
    let snapshotUsed = false;

    /** Types a new word, which `place` puts into the field's text. */
    async function typeWord(device, table, field, place) {
        const editor = (openEditors.get(device)[table] ??= await device.edit(table, ids[table]));
        const word = `w${typedWords.length};`;
        typedWords.push(word);
        writers.set(word, device);
        editor.type(field, place(editor.text(field), word));
    }
    function type(device, choice) {
        const [table, field] = FIELDS[choice % FIELDS.length];
        // Scripts are long enough to travel as splices, and the other fields stay short.
        const length = field === "body" ? 100 : 0;
        return typeWord(device, table, field, (text, word) => text + word.padEnd(length));
    }
    async function leaveEditors(device) {
        for (const editor of Object.values(openEditors.get(device))) await editor.close();
        openEditors.set(device, {});
    }
    const anyTable = (choice) => (choice % 2 ? "ideas" : "versions");

    const actions = {
        type,
        leaveEditors,
        typeAndPause: (device, choice) => type(device, choice).then(device.editors.flushAll),
        sync: (device) => device.trySync(),
        async typeDuringSync(device, choice) {
            const typeMore = choice < 6 ? type : actions.typeAndPause;
            let replies = 0;
            device.beforeReply = () => (replies += 1) <= 3 && typeMore(device, choice);
            await device.trySync();
            device.beforeReply = null;
        },
        loseReply(device) {
            device.loseNextReply = true;
            return device.trySync();
        },
        toggleNetwork: (device) => (device.offline = !device.offline),
        setClock: (device, choice) => (device.clockError = (choice - 6) * HOUR),
        async closeAbruptly(device) {
            const unsaved = JSON.stringify(device.editors.unsavedWork());
            openEditors.set(device, {});
            await device.restart();
            await device.editors.rescue(JSON.parse(unsaved));
        },
        move: (device, choice) => device.update("ideas", ideaId, { stage: STAGES[choice % 6] }),
        toggleStatus: (device, choice) =>
            device.update("ideas", ideaId, {
                statusIds: { [statuses[choice % 4].id]: choice < 6 },
            }),
        remove: (device, choice) => device.remove(anyTable(choice), ids[anyTable(choice)]),
        backUp: async () => (putBack = await takeSnapshot(server, signIn)),
        restoreServer: () => putBack(),
        async putSnapshotBack() {
            if (!snapshotUsed) await putBack({ announced: false });
            snapshotUsed = true;
        },
        restore: (device, choice) => device.update(anyTable(choice), ids[anyTable(choice)], {}),
    };

    return {
        devices,
        ids,
        actions,
        typeWord,
        typedWords,
        writers,
        async play(steps) {
            for (const [action, device, choice] of steps) {
                await actions[action](devices[device % deviceCount], choice);
            }
            for (const device of devices) {
                await leaveEditors(device);
                Object.assign(device, { offline: false, loseNextReply: false });
            }
            await syncInTurn(...devices);
            const newcomer = await startDevice(server.url, signIn);
            await newcomer.sync();
            const onServer = await newcomer.contents();
            for (const device of devices) {
                assert.deepEqual(await device.contents(), onServer);
                assert.equal(await device.pending(), 0);
            }
            return onServer;
        },
    };
}
