import { AppTabs } from "../../../src/components/shared/AppTabs.js";

const TABS = [
    { name: "index", title: "Ideas", icon: "bulb" },
    { name: "board", title: "Board", icon: "albums" },
    { name: "calendar", title: "Calendar", icon: "calendar" },
    { name: "campaigns", title: "Campaigns", icon: "megaphone" },
    { name: "more", title: "More", icon: "ellipsis-horizontal-circle" },
];

export default function OwnerLayout() {
    return <AppTabs tabs={TABS} />;
}
