import { router } from "expo-router";

/** The `offer` of a question whose answer could lose the user's work. */
export const EXPORT_OFFER = {
    label: "Export everything first",
    icon: "download-outline",
    onPress: () => router.push("/export"),
};
