import { useState } from "react";
import { countOf } from "../../../../domain/text.js";
import { PROMPTER_SPEED, usePreferences } from "../../context/usePreferences.js";

const NUDGE = { step: 10, most: 50 };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/**
 * How fast the text moves: `matched` to its read time, or at the slider's `speed`. Speech is often
 * faster than the slider's top, so `step` nudges a matched pace by a percentage and keeps it matched.
 */
export function usePace(hasSpeech) {
    const { prompterMatchesTime, prompterSpeed: speed, update } = usePreferences();
    const [nudge, setNudge] = useState(0);
    const matched = prompterMatchesTime && hasSpeech;

    const setSpeed = (wanted) =>
        update({
            prompterSpeed: clamp(Math.round(wanted), PROMPTER_SPEED.min, PROMPTER_SPEED.max),
            prompterMatchesTime: false,
        });
    const nudged = nudge === 0 ? "" : `, ${Math.abs(nudge)}% ${nudge > 0 ? "faster" : "slower"}`;

    return {
        matched,
        speed,
        rate: 1 + nudge / 100,
        description: matched ? `read time${nudged}` : `${countOf(speed, "line")} per 10 s`,
        setSpeed,
        step(direction) {
            if (matched)
                setNudge((now) => clamp(now + direction * NUDGE.step, -NUDGE.most, NUDGE.most));
            else setSpeed(speed + direction);
        },
        toggleMatch() {
            setNudge(0);
            update({ prompterMatchesTime: !prompterMatchesTime });
        },
    };
}
