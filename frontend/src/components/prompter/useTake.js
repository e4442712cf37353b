import { useCallback, useEffect, useState } from "react";

const COUNTDOWN_SECONDS = 3;

const startOf = (script, number) => ({
    script,
    number,
    playing: false,
    countdown: 0,
    underWay: false,
    atTop: true,
    secondsLeft: null,
});

const paused = (take) => ({ ...take, playing: false, countdown: 0 });

const started = (take) => ({
    ...take,
    playing: true,
    countdown: take.atTop ? COUNTDOWN_SECONDS : 0,
    underWay: true,
});

const countedDown = (take) => ({ ...take, countdown: Math.max(0, take.countdown - 1) });

/**
 * One reading of a script. While it is under way it keeps its text, whatever a sync brings; a
 * restart, or leaving the screen, lets newer text in.
 */
export function useTake(latest, { focused, inForeground }) {
    const [take, setTake] = useState(() => startOf(latest, 0));
    const { script, number, playing, countdown, underWay, secondsLeft } = take;
    const ended = secondsLeft === 0;
    const restart = () => setTake(startOf(latest, number + 1));

    const outdated = script?.hook !== latest?.hook || script?.body !== latest?.body;
    if (outdated && !underWay) restart();
    else if (underWay && !focused) setTake({ ...paused(take), underWay: false });
    else if (playing && !inForeground) setTake(paused(take));

    useEffect(() => {
        if (countdown === 0) return;
        const timer = setTimeout(() => setTake(countedDown), 1000);
        return () => clearTimeout(timer);
    }, [countdown]);

    function togglePlay() {
        if (ended) setTake(started(startOf(latest, number + 1)));
        else setTake(playing ? paused : started);
    }
    const noteProgress = useCallback(({ seconds, atTop, moved }) => {
        setTake((current) => ({
            ...(seconds > 0 ? current : paused(current)),
            secondsLeft: seconds,
            atTop,
            underWay: current.underWay || moved,
        }));
    }, []);

    return {
        ...take,
        ended,
        restart,
        togglePlay,
        noteProgress,
        pause: () => setTake(paused),
        skipCountdown: () => setTake((current) => ({ ...current, countdown: 0 })),
    };
}
