import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";

/** What a link shows when its record is not here. */
export function MissingRecord({ title }) {
    return (
        <InnerScreen title={title}>
            <EmptyState
                icon="help"
                message="This is not on this device. It was deleted, or has not synced yet."
            />
        </InnerScreen>
    );
}
