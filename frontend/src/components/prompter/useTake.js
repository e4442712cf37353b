import { useCallback, useState } from "react";

const startOf = (script, number) => ({
    script,
    number,
    playing: false,
    underWay: false,
    secondsLeft: null,
});

/**
 * One reading of a script. While it is under way it keeps its text, whatever a sync brings; a
 * restart, or leaving the screen, lets newer text in.
 */
export function useTake(latest, { focused, inForeground }) {
    const [take, setTake] = useState(() => startOf(latest, 0));
    const { script, number, playing, underWay, secondsLeft } = take;
    const restart = () => setTake(startOf(latest, number + 1));

    const outdated = script?.hook !== latest?.hook || script?.body !== latest?.body;
    if (outdated && !underWay) restart();
    else if (underWay && !focused) setTake({ ...take, playing: false, underWay: false });
    else if (playing && !inForeground) setTake({ ...take, playing: false });

    function togglePlay() {
        const from = secondsLeft === 0 && !playing ? startOf(latest, number + 1) : take;
        setTake({ ...from, playing: !playing, underWay: true });
    }
    const noteProgress = useCallback((seconds, moved) => {
        setTake((current) => ({
            ...current,
            secondsLeft: seconds,
            underWay: current.underWay || moved,
            playing: current.playing && seconds > 0,
        }));
    }, []);

    return { ...take, restart, togglePlay, noteProgress };
}
