import { useEffect, useState } from "react";

/** Whether the component has been there for this many milliseconds. */
export function useElapsed(milliseconds) {
    const [elapsed, setElapsed] = useState(false);
    useEffect(() => {
        const timer = setTimeout(setElapsed, milliseconds, true);
        return () => clearTimeout(timer);
    }, [milliseconds]);
    return elapsed;
}
