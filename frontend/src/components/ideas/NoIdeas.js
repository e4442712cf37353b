import { useSyncState } from "../../context/useSyncState.js";
import { useCaughtUp } from "../../hooks/useSyncSummary.js";
import { EmptyState } from "../shared/EmptyState.js";
import { Skeleton } from "../shared/Skeleton.js";

/** Says why no idea shows. The children are for a workspace that really has none. */
export function NoIdeas({ filtered, clearAction, children }) {
    const caughtUp = useCaughtUp();
    const stalled = useSyncState((state) => state.problem !== null);
    if (caughtUp === undefined) return null;
    if (!caughtUp && !stalled) return <Skeleton />;
    if (!caughtUp) {
        const message = "Your ideas will arrive when the server can be reached.";
        return <EmptyState icon="cloud-offline" message={message} />;
    }
    return filtered ? (
        <EmptyState icon="search" message="No ideas match." action={clearAction} />
    ) : (
        children
    );
}
