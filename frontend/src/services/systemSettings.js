import { openSettings } from "expo-linking";
import { Platform } from "react-native";

/** A Notice's message and action for a permission that only the user can give back. */
export const deniedNotice = (explanation) =>
    Platform.OS === "web"
        ? { message: `${explanation} Allow it in the site settings beside the browser's address.` }
        : {
              message: `${explanation} Allow it in Settings.`,
              action: { label: "Open Settings", onPress: () => openSettings() },
          };
