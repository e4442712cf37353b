import { log } from "./logger.js";

const UNEXPECTED = "Something went wrong. Try again, and reopen the app if that does not help.";
const ENGINE_ERRORS = [TypeError, RangeError, ReferenceError, SyntaxError, URIError];
const NATIVE_MODULE_CODE = /^ERR_/;

const isForProgrammers = (error) =>
    ENGINE_ERRORS.some((kind) => error instanceof kind) || NATIVE_MODULE_CODE.test(error.code);

/** What to tell the user of an error. One that was not written for them is logged, and not shown. */
export function explain(error) {
    if (!isForProgrammers(error)) return error.message;
    log("A fault:", error);
    console.error(error);
    return UNEXPECTED;
}
