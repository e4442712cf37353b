import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFullScreen } from "../../context/useFullScreen.js";
import { useHeaderSurface } from "../../context/useHeaderSurface.js";

/** The strip under the status bar, in the focused screen's header colour. Banners go inside it. */
export function TopBar({ children }) {
    const { top, left, right } = useSafeAreaInsets();
    const inner = useHeaderSurface((state) => state.innerScreens > 0);
    if (useFullScreen()) return null;
    return (
        <View
            className={inner ? "bg-low" : "bg-canvas"}
            style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
            {children}
        </View>
    );
}
