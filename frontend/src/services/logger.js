const KEPT_LINES = 100;
const NAME = /^\w{1,40}$/;

const lines = [];

// A message can quote a title or a file name, so an error is logged only by its kind.
function describe(error) {
    if (!error) return [];
    const kinds = [error.name, error.code, error.status].filter((part) => part && NAME.test(part));
    return [...kinds, ...describe(error.cause)];
}

/** Notes an event, in fixed words, for "Copy diagnostics". It stays in memory on this device. */
export function log(event, error) {
    const text = [event, ...describe(error)].join(" ");
    const repeated = lines.at(-1)?.text === text ? lines.pop().times : 0;
    lines.push({ at: new Date().toISOString(), text, times: repeated + 1 });
    if (lines.length > KEPT_LINES) lines.shift();
}

/** The latest events, oldest first. */
export const readLog = () =>
    lines.map(({ at, text, times }) => `${at} ${text}${times > 1 ? ` (${times} times)` : ""}`);
