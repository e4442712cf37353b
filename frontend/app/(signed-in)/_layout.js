import { Stack } from "expo-router";
import { FirstReads } from "../../src/components/shell/FirstReads.js";
import { LabelsProvider } from "../../src/components/shell/LabelsProvider.js";
import { StandingProvider } from "../../src/components/team/StandingProvider.js";
import { ReminderTaps } from "../../src/components/todos/ReminderTaps.js";
import { useAuth } from "../../src/context/useAuth.js";

export const unstable_settings = { anchor: "(owner)" };

// One set of tabs replaces the other without sliding in.
const screenOptions = ({ route }) => ({
    headerShown: false,
    ...(route.name.startsWith("(") && { animation: "none" }),
});

export default function SignedInLayout() {
    if (useAuth(({ phase }) => phase === "opening")) return null;
    return (
        <StandingProvider>
            <LabelsProvider>
                <FirstReads>
                    <Stack screenOptions={screenOptions} />
                    <ReminderTaps />
                </FirstReads>
            </LabelsProvider>
        </StandingProvider>
    );
}
