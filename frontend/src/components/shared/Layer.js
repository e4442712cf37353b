import { Platform, View } from "react-native";
import { useOpenDialogs } from "../../context/useOpenDialogs.js";

const OUT_OF_REACH = Platform.OS === "web" ? { inert: true } : { "aria-hidden": true };

/** The screens, or the dialog with this `id`. Under a dialog, keys and screen readers skip it. */
export function Layer({ id, children }) {
    const covered = useOpenDialogs((ids) => ids.at(-1) !== id);
    return (
        <View collapsable={false} className="flex-1" {...(covered && OUT_OF_REACH)}>
            {children}
        </View>
    );
}
