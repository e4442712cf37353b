import { ThemeProvider as NavigationThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { vars } from "nativewind";
import { useLayoutEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { usePreferences } from "../../context/usePreferences.js";
import { ThemeContext, THEMES } from "../../hooks/useTheme.js";
import { applyThemeChoice, paintSurroundings } from "../../services/appearance/system";
import { colorVariables } from "../../services/appearance/variables.js";
import { Icon } from "../shared/Icon.js";
import { navigationTheme, paperTheme } from "./libraryThemes.js";

SplashScreen.preventAutoHideAsync();

const PAPER_SETTINGS = {
    icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

function Themed({ children }) {
    const choice = usePreferences((state) => state.theme);
    const system = useColorScheme();
    const theme = THEMES[choice === "system" ? system : choice] ?? THEMES.light;
    const { variables, paper, navigation } = useMemo(
        () => ({
            variables: vars(colorVariables(theme.colors)),
            paper: paperTheme(theme),
            navigation: navigationTheme(theme),
        }),
        [theme],
    );

    useLayoutEffect(() => applyThemeChoice(choice), [choice]);
    useLayoutEffect(() => paintSurroundings(theme), [theme]);

    return (
        <View testID="theme-root" className="flex-1" style={variables} onLayout={SplashScreen.hide}>
            <ThemeContext value={theme}>
                <NavigationThemeProvider value={navigation}>
                    <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
                        <View className="flex-1 bg-canvas">{children}</View>
                    </PaperProvider>
                </NavigationThemeProvider>
            </ThemeContext>
        </View>
    );
}

/** Draws nothing, and holds the splash, until the saved theme is known. */
export function ThemeProvider({ children }) {
    const loaded = usePreferences((state) => state.loaded);
    return loaded ? <Themed>{children}</Themed> : null;
}
