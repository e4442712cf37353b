import { hash } from "node:crypto";
import { MAX_PUSH_BYTES } from "../../../domain/limits.js";
import { withWholeTexts } from "../../../domain/splices.js";
import { ApiError } from "../errors.js";

const sha256 = (text) => hash("sha256", text);

/** For one push: gives each change with whole texts in place of its splices, or refuses the push. */
export function createExpander() {
    // A few small splices could otherwise stand for far more text than a push may carry.
    let room = MAX_PUSH_BYTES;
    return (set, change) => {
        const record = set.get(change.table, change.recordId)?.record;
        const whole = withWholeTexts(change, record, sha256);
        if (!whole) {
            const message = "A splice was made from another text. Send these changes whole.";
            throw new ApiError(409, "text_changed", message);
        }
        for (const text of Object.values(whole.was)) room -= text?.length ?? 0;
        if (room < 0) {
            const message = `With whole texts, this push is over ${MAX_PUSH_BYTES / 2 ** 20} MiB.`;
            throw new ApiError(413, "too_large", message);
        }
        return whole;
    };
}
