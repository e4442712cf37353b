import { ScrollView, View } from "react-native";
import { usePreferences } from "../../context/usePreferences.js";
import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { Button } from "../shared/Button.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";
import { MIRRORED } from "./ScrollingScript.js";

/** Above the reading line, so that the first words can be read while it counts. */
function Countdown({ take }) {
    const mirrored = usePreferences((state) => state.prompterMirror);
    useAnnouncement(String(take.countdown));
    return (
        <Touchable
            aria-label="Skip countdown"
            onPress={take.skipCountdown}
            className="absolute inset-0"
        >
            <View
                className="h-1/4 items-center justify-center"
                style={mirrored ? MIRRORED : undefined}
            >
                <Text tone="accent" weight="bold" allowFontScaling={false} style={DIGIT}>
                    {take.countdown}
                </Text>
            </View>
        </Touchable>
    );
}

const DIGIT = { fontSize: 64, lineHeight: 68 };
const CENTRED = { flexGrow: 1, justifyContent: "center", alignItems: "center", padding: 16 };

function Ending({ take, children }) {
    return (
        <View className="absolute inset-0 bg-canvas">
            <ScrollView contentContainerStyle={CENTRED}>
                <View className="w-full max-w-sm gap-3">
                    <Text heading={2} variant="title" className="text-center">
                        End of script
                    </Text>
                    <Button
                        variant="outlined"
                        icon="refresh"
                        label="Again"
                        onPress={take.togglePlay}
                    />
                    {children}
                </View>
            </ScrollView>
        </View>
    );
}

/** What lies over the text before and after a take. `ending` holds the steps that may follow it. */
export function TakeOverlay({ take, ending }) {
    if (take.countdown > 0) return <Countdown take={take} />;
    return take.ended ? <Ending take={take}>{ending}</Ending> : null;
}
