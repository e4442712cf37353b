import { STATUSES } from "../../../src/components/labels/kinds.js";
import { LabelScreen } from "../../../src/components/labels/LabelScreen.js";

export default function StatusRoute() {
    return <LabelScreen kind={STATUSES} />;
}
