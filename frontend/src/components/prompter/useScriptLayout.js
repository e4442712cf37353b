import { useCallback, useMemo, useState } from "react";
import {
    stackPassages,
    stretchAround,
    timesAtSpeed,
    timesOfSpeech,
} from "../../../../domain/prompter.js";

const NONE = {};

/**
 * Lays out a script of any length by drawing and measuring only the stretch around the `current`
 * passage. `clock` is that stretch in milliseconds, at the `pace` from usePace. `fit` changes
 * whenever every passage has to be measured again.
 */
export function useScriptLayout(passages, { size, width, current, pace }) {
    const fit = `${size} ${width}`;
    const [measured, setMeasured] = useState({ fit, heights: NONE });
    const heights = measured.fit === fit ? measured.heights : NONE;

    const tops = useMemo(
        () => stackPassages(passages, heights, { size, width }),
        [passages, heights, size, width],
    );
    const index = Math.min(current, passages.length - 1);
    const stretch = useMemo(() => stretchAround(tops, index), [tops, index]);

    const { matched, speed, rate } = pace;
    const times = useMemo(
        () =>
            matched
                ? timesOfSpeech(tops, passages).map((time) => time / rate)
                : timesAtSpeed(tops, { speed, size }),
        [tops, passages, matched, speed, rate, size],
    );
    const [first, end] = [stretch.first, stretch.first + stretch.tops.length];
    const clock = useMemo(() => ({ first, tops: times.slice(first, end) }), [times, first, end]);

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

    const drawn = passages.slice(first, end - 1);
    return { fit, drawn, stretch, clock, duration: times.at(-1), measure };
}
