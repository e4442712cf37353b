import { EmptyState } from "../../../src/components/shared/EmptyState.js";
import { TabScreen } from "../../../src/components/shared/TabScreen.js";

export default function Campaigns() {
    return (
        <TabScreen title="Campaigns">
            <EmptyState icon="hourglass" message="Nothing here yet." />
        </TabScreen>
    );
}
