import { TabSet } from "../../../src/components/shell/TabSet.js";

const TABS = [
    { name: "assignments", title: "Assigned", icon: "videocam" },
    { name: "next-take", title: "Teleprompter", icon: "reader" },
];

export default function CollaboratorLayout() {
    return <TabSet name="collaborator" tabs={TABS} />;
}
