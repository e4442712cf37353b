import { useEffect, useState } from "react";
import { Text } from "./Text.js";

const PATIENCE_MS = 400;

/** Says what is being waited for, once the wait is long enough to notice. */
export function SlowNotice({ message }) {
    const [slow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, []);
    if (!slow) return null;
    return (
        <Text role="status" variant="supporting" className="pb-3 text-center">
            {message}
        </Text>
    );
}
