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
    // The style is the colour of the buttons, not of the bar.
    if (Platform.OS === "android") NavigationBar.setStyle(dark ? "light" : "dark");
}
