import { QueryClientProvider } from "@tanstack/react-query";
import { Stack, usePathname } from "expo-router";
import { useAuth } from "../../context/useAuth.js";
import { useLocalQueryClient } from "../../hooks/useLocalQuery.js";
import { SyncBanner } from "../sync/SyncBanner.js";
import { BlockedScreen } from "./BlockedScreen.js";
import { TopBar } from "./TopBar.js";

// A mailed link opens in a new tab, often while another one holds the database.
function WhileBlocked({ error, children }) {
    const resetting = usePathname() === "/reset-password" && error.code !== "insecure_page";
    return resetting ? children : <BlockedScreen error={error} />;
}

/** Shows the signed-in or the signed-out routes. Each session has a query cache of its own. */
export function RootNavigator() {
    const { phase, session, error } = useAuth();
    const queryClient = useLocalQueryClient(session?.workspace);
    const signedIn = phase === "signedIn";

    if (phase === "opening") return null;
    const routes = (
        <QueryClientProvider client={queryClient}>
            <TopBar>{signedIn && <SyncBanner />}</TopBar>
            <Stack screenOptions={{ headerShown: false, animation: "none" }}>
                <Stack.Protected guard={signedIn}>
                    <Stack.Screen name="(signed-in)" />
                </Stack.Protected>
                <Stack.Protected guard={!signedIn}>
                    <Stack.Screen name="(signed-out)" />
                </Stack.Protected>
            </Stack>
        </QueryClientProvider>
    );
    return phase === "blocked" ? <WhileBlocked error={error}>{routes}</WhileBlocked> : routes;
}
