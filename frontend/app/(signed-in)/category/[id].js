import { CATEGORIES } from "../../../src/components/labels/kinds.js";
import { LabelScreen } from "../../../src/components/labels/LabelScreen.js";

export default function CategoryRoute() {
    return <LabelScreen kind={CATEGORIES} />;
}
