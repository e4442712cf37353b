// Only one tab can have the database open, so tabs pass a lock between them.
const NAME = "planner-database";
// Long enough for the page that a reload replaced to let go.
const WAIT_MS = 1500;

let claimed = false;
let channel = null;

const holdLock = (options) =>
    new Promise((resolve, reject) => {
        const keepUntilClosed = () => {
            claimed = true;
            resolve();
            return new Promise(() => {});
        };
        navigator.locks.request(NAME, options, keepUntilClosed).catch(reject);
    });

const refusal = (code, message) => Object.assign(new Error(message), { code });

export async function claimStorage() {
    if (claimed) return;
    await holdLock({ signal: AbortSignal.timeout(WAIT_MS) }).catch(() => {
        throw refusal("other_tab", "Your scripts can be open in one tab at a time.");
    });
}

/** Asks the tab that has the database to save and let go, and waits until it has. */
export function takeOverStorage() {
    const held = holdLock({});
    new BroadcastChannel(NAME).postMessage("wanted");
    return held;
}

/** When another tab asks, runs `save` and reloads, which is what frees the database's files. */
export function onStorageWanted(save) {
    channel ??= new BroadcastChannel(NAME);
    channel.onmessage = async () => {
        await save();
        window.location.reload();
    };
    // The database stays open after its session has ended.
    return () => (channel.onmessage = () => window.location.reload());
}
