const MAX_RETRIES = 5;
const NOT_THE_FILES_FAULT = [401, 408, 429];
const BUSY_SERVER_WAIT_MS = 15_000;

const backoff = (tries) => 2000 * 2 ** tries;

/** An upload that has all its tries. `failure` is set, to the reason, once it has given up. */
export const FRESH_UPLOAD = { tries: 0, retryAt: 0, failure: null };

/** An upload's state after a try that failed with { status, message, offline }. */
export function afterFailedUpload({ tries }, { status, message, offline }, now) {
    if (offline) return { ...FRESH_UPLOAD, tries };
    if (NOT_THE_FILES_FAULT.includes(status)) {
        return { tries, retryAt: now + BUSY_SERVER_WAIT_MS, failure: null };
    }
    const givesUp = (status >= 400 && status < 500) || tries >= MAX_RETRIES;
    return { tries: tries + 1, retryAt: now + backoff(tries), failure: givesUp ? message : null };
}

/** A wait longer than any backoff means that the clock was set back, so it is over. */
export const timeUntilRetry = ({ retryAt }, now) =>
    retryAt - now > backoff(MAX_RETRIES) ? 0 : retryAt - now;
