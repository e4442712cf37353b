import { NavigationBar } from "expo-navigation-bar";
import * as SystemUI from "expo-system-ui";
import { Appearance, Platform, StatusBar } from "react-native";

/** Makes the keyboard, system pickers and share sheet follow the choice. */
export function applyThemeChoice(choice) {
    Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}

/** Paints what lies outside the app's views: the root view and the system bars. */
export function paintSurroundings({ colors, dark }) {
    SystemUI.setBackgroundColorAsync(colors.canvas);
    StatusBar.setBarStyle(dark ? "light-content" : "dark-content");
    if (Platform.OS === "android") NavigationBar.setStyle(dark ? "dark" : "light");
}
