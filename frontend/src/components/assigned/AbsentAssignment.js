import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";

/** Stands in for an idea that is loading (undefined) or no longer assigned (null). */
export function AbsentAssignment({ idea }) {
    return (
        <InnerScreen title="Assigned idea">
            {idea === null && (
                <EmptyState icon="eye-off" message="This idea is no longer assigned to you." />
            )}
        </InnerScreen>
    );
}
