import { EmptyState } from "../../../src/components/shared/EmptyState.js";
import { TabScreen } from "../../../src/components/shared/TabScreen.js";

export default function Calendar() {
    return (
        <TabScreen title="Calendar">
            <EmptyState icon="hourglass" message="Nothing here yet." />
        </TabScreen>
    );
}
