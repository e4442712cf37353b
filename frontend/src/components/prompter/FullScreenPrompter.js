import { useFocusEffect } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { claimFullScreen } from "../../context/useFullScreen.js";
import { goBack } from "../shared/goBack.js";
import { Prompter } from "./Prompter.js";

/** The whole display as a prompter; blank while `script` is undefined. */
export function FullScreenPrompter({ script, ...props }) {
    const { top, bottom } = useSafeAreaInsets();
    useFocusEffect(claimFullScreen);
    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
            {script !== undefined && <Prompter script={script} onClose={goBack} {...props} />}
        </View>
    );
}
