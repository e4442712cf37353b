import { createContext, use, useLayoutEffect, useState } from "react";

export const InPortalContext = createContext(false);

/**
 * An input's `value` and `onChangeText`. In a portal the new value arrives one render late, and a
 * phone would put the old text back and lose the caret, so the typed text fills that gap.
 */
export function useEcho({ value, onChangeText }) {
    const inPortal = use(InPortalContext);
    const [echo, setEcho] = useState(null);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- it must join the portal's render
    useLayoutEffect(() => setEcho(null), [echo]);
    return {
        value: echo ?? value,
        onChangeText(text) {
            if (inPortal) setEcho(text);
            onChangeText?.(text);
        },
    };
}
