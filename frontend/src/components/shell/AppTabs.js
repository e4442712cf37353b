import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT } from "../../constants/tokens.js";
import { useTheme } from "../../hooks/useTheme.js";
import { Icon } from "../shared/Icon.js";
import { TabScene } from "./TabScene.js";

const sceneLayout = ({ children }) => <TabScene>{children}</TabScene>;

/** The bottom tabs, from a list of { name, title, icon }; `icon` is the filled Ionicon's name. */
export function AppTabs({ tabs }) {
    const { colors } = useTheme();
    const { bottom } = useSafeAreaInsets();
    return (
        <Tabs
            screenLayout={sceneLayout}
            screenOptions={{
                headerShown: false,
                tabBarActiveTintColor: colors.accent,
                tabBarInactiveTintColor: colors.muted,
                tabBarLabelPosition: "below-icon",
                tabBarLabelStyle: {
                    fontFamily: "System",
                    fontSize: 11,
                    lineHeight: 16,
                    fontWeight: "500",
                },
                tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderTopWidth: 1, paddingTop: 2 },
            }}
        >
            {tabs.map(({ name, title, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title,
                        tabBarAccessibilityLabel: title,
                        tabBarIcon: ({ focused, color }) => (
                            <Icon
                                name={focused ? icon : `${icon}-outline`}
                                size={24}
                                color={color}
                            />
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}
