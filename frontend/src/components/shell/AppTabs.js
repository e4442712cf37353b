import { Tabs } from "expo-router/js-tabs";
import { View } from "react-native";
import { TAB_BAR_HEIGHT } from "../../constants/tokens.js";
import { TabButton } from "./TabButton.js";
import { TabScene } from "./TabScene.js";

const NO_HEADER = { headerShown: false };

const sceneLayout = ({ children }) => <TabScene>{children}</TabScene>;

// The router's own bar draws every icon twice, and all of itself three times for each change of tab.
function TabBar({ tabs, state, navigation, insets: { bottom, left, right } }) {
    return (
        <View
            role="tablist"
            className="flex-row border-t border-divider bg-canvas"
            style={{
                height: TAB_BAR_HEIGHT + bottom,
                paddingBottom: bottom,
                paddingHorizontal: Math.max(left, right),
            }}
        >
            {tabs.map((tab) => (
                <TabButton
                    key={tab.name}
                    {...tab}
                    selected={tab.name === state.routes[state.index].name}
                    navigation={navigation}
                />
            ))}
        </View>
    );
}

/** The bottom tabs, from a list of { name, title, icon }. */
export function AppTabs({ tabs }) {
    return (
        <Tabs
            screenLayout={sceneLayout}
            screenOptions={NO_HEADER}
            tabBar={(props) => <TabBar tabs={tabs} {...props} />}
        >
            {tabs.map(({ name, title }) => (
                <Tabs.Screen key={name} name={name} options={{ title }} />
            ))}
        </Tabs>
    );
}
