import { ScrollView } from "react-native";
import { EmptyState } from "../shared/EmptyState.js";
import { ThemeProvider } from "./ThemeProvider.js";

/** What a crash shows. It stands in for the root layout, so it brings the theme with it. */
export function ErrorScreen({ retry }) {
    return (
        <ThemeProvider>
            <ScrollView contentContainerClassName="grow py-12">
                <EmptyState
                    icon="alert-circle"
                    tone="error"
                    title="Something went wrong"
                    message="What you have saved is still on this device. If trying again does not help, close the app and reopen it."
                    action={{ label: "Try again", onPress: retry }}
                />
            </ScrollView>
        </ThemeProvider>
    );
}
