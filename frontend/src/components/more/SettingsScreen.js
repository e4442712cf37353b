import { serverName } from "../../../../domain/servers.js";
import { usePreferences } from "../../context/usePreferences.js";
import { useSession } from "../../hooks/useSession.js";
import { canChooseServer, serverAddress } from "../../services/api/serverAddress";
import { PrivacyLink } from "../auth/PrivacyLink.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { Row } from "../shared/Row.js";
import { RowGroup } from "../shared/RowGroup.js";
import { Section } from "../shared/Section.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { NameRow } from "../team/NameRow.js";
import { DeleteAccountRow } from "./DeleteAccountRow.js";
import { DiagnosticsRow } from "./DiagnosticsRow.js";
import { SignOutRow } from "./SignOutRow.js";

const APPEARANCES = [
    { value: "light", label: "Light", icon: "sunny" },
    { value: "dark", label: "Dark", icon: "moon" },
    { value: "system", label: "System", icon: "phone-portrait-outline" },
];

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
                    <SignOutRow />
                    <DeleteAccountRow name={email ?? displayName} />
                </RowGroup>
            </Section>
            <Section small title="Help">
                <RowGroup>
                    <DiagnosticsRow />
                </RowGroup>
            </Section>
            <PrivacyLink />
        </InnerScreen>
    );
}
