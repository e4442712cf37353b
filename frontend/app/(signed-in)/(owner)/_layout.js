import { TabSet } from "../../../src/components/shell/TabSet.js";

const TABS = [
    { name: "index", title: "Ideas", icon: "bulb" },
    { name: "board", title: "Board", icon: "albums" },
    { name: "calendar", title: "Calendar", icon: "calendar" },
    { name: "campaigns", title: "Campaigns", icon: "megaphone" },
    { name: "more", title: "More", icon: "ellipsis-horizontal-circle" },
];

export default function OwnerLayout() {
    return <TabSet name="owner" tabs={TABS} />;
}
