import { useCallback, useMemo, useState } from "react";
import { splitScript, stackPassages, stretchAround } from "../../../../domain/prompter.js";

const NONE = {};

/**
 * Lays out a script of any length by drawing and measuring only the stretch around the `current`
 * passage. `fit` changes whenever every passage has to be measured again.
 */
export function useScriptLayout(script, { size, width, current }) {
    const fit = `${size} ${width}`;
    const [measured, setMeasured] = useState({ fit, heights: NONE });
    const heights = measured.fit === fit ? measured.heights : NONE;

    const passages = useMemo(() => splitScript(script), [script]);
    const tops = useMemo(
        () => stackPassages(passages, heights, { size, width }),
        [passages, heights, size, width],
    );
    const index = Math.min(current, passages.length - 1);
    const stretch = useMemo(() => stretchAround(tops, index), [tops, index]);

    const measure = useCallback(
        (passage, height) =>
            setMeasured((before) => {
                const known = before.fit === fit ? before.heights : NONE;
                // A browser reports no height for a screen that is covered.
                if (height === 0 || known[passage] === height) return before;
                return { fit, heights: { ...known, [passage]: height } };
            }),
        [fit],
    );

    const drawn = passages.slice(stretch.first, stretch.first + stretch.tops.length - 1);
    return { fit, drawn, stretch, length: tops.at(-1), measure };
}
