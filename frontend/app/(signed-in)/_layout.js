import { Stack } from "expo-router";
import { LabelsProvider } from "../../src/components/shell/LabelsProvider.js";
import { useTodayTicker } from "../../src/context/useToday.js";

export const unstable_settings = { anchor: "(owner)" };

export default function SignedInLayout() {
    useTodayTicker();
    return (
        <LabelsProvider>
            <Stack screenOptions={{ headerShown: false }} />
        </LabelsProvider>
    );
}
