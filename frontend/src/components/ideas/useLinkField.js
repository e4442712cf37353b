import { useState } from "react";
import { tidyLink } from "../../../../domain/ideas.js";
import { fieldError } from "../../../../domain/records.js";

/**
 * A TextField's `props` for a published link. `submit(save)` hands it on, tidied or null, or else
 * shows what is wrong with it.
 */
export function useLinkField(initial) {
    const [typed, setTyped] = useState(initial ?? "");
    const [error, setError] = useState();
    return {
        changed: typed !== (initial ?? ""),
        submit(save) {
            const link = tidyLink(typed);
            const problem = fieldError("ideas", "publishUrl", link);
            return problem ? setError(problem) : save(link);
        },
        props: {
            label: "Link",
            placeholder: "https://",
            value: typed,
            error,
            onChangeText(text) {
                setTyped(text);
                setError(undefined);
            },
            inputMode: "url",
            autoCapitalize: "none",
            autoCorrect: false,
        },
    };
}
