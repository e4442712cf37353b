import { Redirect } from "expo-router";
import { useUntriedCode } from "../../context/useInvitation.js";
import { useStanding } from "../../hooks/useTeam.js";
import { OpenIncoming } from "../capture/OpenIncoming.js";
import { Column } from "../shared/Column.js";
import { Skeleton } from "../shared/Skeleton.js";
import { AppTabs } from "./AppTabs.js";

const HOMES = { owner: "/", collaborator: "/assignments" };

/** The "owner" or "collaborator" tabs, which give way when the account belongs elsewhere. */
export function TabSet({ name, tabs }) {
    const { tabSet } = useStanding();
    if (useUntriedCode()) return <Redirect href="/join-team" />;
    if (tabSet === name)
        return (
            <>
                <AppTabs tabs={tabs} />
                <OpenIncoming />
            </>
        );
    if (tabSet) return <Redirect href={HOMES[tabSet]} />;
    return (
        <Column className="px-4 pt-20">
            <Skeleton />
        </Column>
    );
}
