import { useEffect, useState } from "react";

/** False until the first frame has been painted, for what the screen need not wait for. */
export function useFirstFrameDone() {
    const [done, setDone] = useState(false);
    useEffect(() => {
        let timer;
        // A frame's callbacks run before its paint. A deferred value can, too.
        const frame = requestAnimationFrame(() => (timer = setTimeout(setDone, 0, true)));
        return () => {
            cancelAnimationFrame(frame);
            clearTimeout(timer);
        };
    }, []);
    return done;
}
