const UNEXPECTED = "Something went wrong. Try again, and reopen the app if that does not help.";

/** What to tell the user of an error. A fault in the app's own code is logged, and not shown. */
export function explain(error) {
    const isFault = [TypeError, ReferenceError, SyntaxError].some((kind) => error instanceof kind);
    if (!isFault) return error.message;
    console.error(error);
    return UNEXPECTED;
}
