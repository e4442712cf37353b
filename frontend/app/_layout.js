import "../global.css";
import { preloadIcons } from "../src/components/shared/Icon.js";
import { AppProviders } from "../src/components/shell/AppProviders.js";
import { RootNavigator } from "../src/components/shell/RootNavigator.js";
import { resumeSession } from "../src/context/useAuth.js";
import { useTodayTicker } from "../src/context/useToday.js";
// These read what they stored when they load, which must be before their first use.
import "../src/context/useIncoming.js";
import "../src/services/team/heldInvitation.js";

export { ErrorScreen as ErrorBoundary } from "../src/components/shell/ErrorScreen.js";

// The database opens while the theme is being read.
resumeSession();
preloadIcons();

export default function RootLayout() {
    useTodayTicker();
    return (
        <AppProviders>
            <RootNavigator />
        </AppProviders>
    );
}
