import { useEffect } from "react";
import { View } from "react-native";
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import { Card } from "./Card.js";

const CARDS = 4;

/** Pulsing stand-ins for cards that are on their way. Reanimated stills them under reduced motion. */
export function Skeleton() {
    const opacity = useSharedValue(0.5);
    const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true));
    }, [opacity]);

    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={pulse}>
            <View className="gap-3">
                {Array.from({ length: CARDS }, (_, index) => (
                    <Card key={index} className="h-20 flex-row">
                        <View className="w-16 bg-divider" />
                        <View className="flex-1 justify-center gap-3 px-4">
                            <View className="h-4 w-3/4 rounded-full bg-divider" />
                            <View className="h-3 w-2/5 rounded-full bg-divider" />
                        </View>
                    </Card>
                ))}
            </View>
        </Animated.View>
    );
}
