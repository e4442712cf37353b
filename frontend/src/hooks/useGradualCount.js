import { useEffect, useState } from "react";

const PER_STEP = 8;

/** How many of `total` rows to draw so far. It rises in steps, and taps get a turn between them. */
export function useGradualCount(total) {
    const [count, setCount] = useState(PER_STEP);
    useEffect(() => {
        if (count >= total) return;
        const timer = setTimeout(() => setCount(count + PER_STEP));
        return () => clearTimeout(timer);
    }, [count, total]);
    return count;
}
