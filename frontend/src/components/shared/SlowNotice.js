import { useElapsed } from "../../hooks/useElapsed.js";
import { Text } from "./Text.js";

const PATIENCE_MS = 400;

/** Says what is being waited for, once the wait is long enough to notice. */
export function SlowNotice({ message }) {
    if (!useElapsed(PATIENCE_MS)) return null;
    return (
        <Text role="status" variant="supporting" className="pb-3 text-center">
            {message}
        </Text>
    );
}
