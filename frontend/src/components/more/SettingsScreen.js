import { serverName } from "../../../../domain/servers.js";
import { attempt } from "../../context/attempt.js";
import { signOut } from "../../context/useAuth.js";
import { usePreferences } from "../../context/usePreferences.js";
import { confirm } from "../../context/usePrompts.js";
import { useSession } from "../../hooks/useSession.js";
import { EXPORT_OFFER } from "../importExport/exportOffer.js";
import { canChooseServer, serverAddress } from "../../services/api/serverAddress";
import { PrivacyLink } from "../auth/PrivacyLink.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { NameRow } from "../team/NameRow.js";
import { DeleteAccountRow } from "./DeleteAccountRow.js";

const APPEARANCES = [
    { value: "light", label: "Light", icon: "sunny" },
    { value: "dark", label: "Dark", icon: "moon" },
    { value: "system", label: "System", icon: "phone-portrait-outline" },
];

async function askToSignOut(session) {
    const unsynced = await session.describeUnsynced();
    const confirmed = await confirm({
        title: "Sign out?",
        message:
            unsynced.length > 0
                ? `Not synced yet: ${unsynced.join(", ")}. This work will be lost if you sign out now.`
                : "Your work is safe on the server. This device's copy and its script history will be removed.",
        confirmLabel: "Sign out",
        offer: EXPORT_OFFER,
        ...(unsynced.length === 0 && { icon: "log-out-outline", tone: "accent" }),
    });
    if (confirmed) await signOut();
}

export function SettingsScreen() {
    const session = useSession();
    const theme = usePreferences((state) => state.theme);
    const update = usePreferences((state) => state.update);
    const { email, displayName } = session.user;

    return (
        <InnerScreen title="Settings" scroll>
            <Section small title="Appearance">
                <SegmentedControl
                    label="Appearance"
                    options={APPEARANCES}
                    value={theme}
                    onChange={(value) => update({ theme: value })}
                />
            </Section>
            <Section small title="Account">
                <RowGroup>
                    <Row icon="person-outline" label={email ?? displayName} />
                    <NameRow />
                    {canChooseServer && (
                        <Row
                            icon="server-outline"
                            label="Server"
                            value={serverName(serverAddress())}
                        />
                    )}
                    <Row
                        icon="log-out-outline"
                        label="Sign out"
                        onPress={() => attempt(() => askToSignOut(session))}
                    />
                    <DeleteAccountRow name={email ?? displayName} />
                </RowGroup>
            </Section>
            <PrivacyLink />
        </InnerScreen>
    );
}
