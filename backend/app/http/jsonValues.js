const [QUOTE, BACKSLASH, COMMA, BRACE, BRACKET] = Buffer.from('"\\,{[');

/**
 * About how many values JSON bytes hold. Parsed, a few megabytes of "{}," take hundreds, so a
 * large body is measured first.
 */
export function countJsonValues(bytes) {
    let count = 0;
    let inString = false;
    for (let index = 0; index < bytes.length; index++) {
        const byte = bytes[index];
        if (byte === QUOTE) inString = !inString;
        else if (byte === BACKSLASH) index++;
        else if (!inString && (byte === COMMA || byte === BRACE || byte === BRACKET)) count++;
    }
    return count;
}
