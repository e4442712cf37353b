import { useIsFocused } from "expo-router";
import { use, useDeferredValue } from "react";
import { View } from "react-native";
import { CategoriesContext, StatusesContext } from "../../hooks/useLabels.js";
import { ThemeContext } from "../../hooks/useTheme.js";

function Lagging({ context: Context, lags, children }) {
    const value = use(Context);
    const deferred = useDeferredValue(value);
    return <Context value={lags ? deferred : value}>{children}</Context>;
}

/** A tab's content. Out of sight, its cards take a new theme or colour after the screen in view. */
export function TabScene({ children }) {
    const hidden = !useIsFocused();
    // On the web a tab that was left stays in the page, where the Tab key would still reach it.
    // Skipping its content spares the browser from styling each card again as it is hidden.
    const look = hidden ? "flex-1 web:invisible web:[content-visibility:hidden]" : "flex-1";
    return [ThemeContext, StatusesContext, CategoriesContext].reduce(
        (content, context) => (
            <Lagging context={context} lags={hidden}>
                {content}
            </Lagging>
        ),
        <View className={look}>{children}</View>,
    );
}
