import { memo, useImperativeHandle, useState } from "react";
import { Text, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { lineHeightFor } from "../../../../domain/prompter.js";
import { usePreferences } from "../../context/usePreferences.js";
import { Icon } from "../shared/Icon.js";
import { useScriptLayout } from "./useScriptLayout.js";
import { useScrolling } from "./useScrolling.js";

const MARGIN = 24;
export const MIRRORED = { transform: [{ scaleX: -1 }] };

const Passage = memo(function Passage({ passage, index, size, onMeasure }) {
    const lineHeight = lineHeightFor(size);
    return (
        <Text
            selectable={false}
            allowFontScaling={false}
            onLayout={({ nativeEvent }) => onMeasure(index, nativeEvent.layout.height)}
            className={`text-primary ${passage.isHook ? "font-bold" : "font-medium"}`}
            style={{
                fontSize: size,
                lineHeight,
                minHeight: lineHeight,
                writingDirection: passage.direction,
                textAlign: passage.direction === "rtl" ? "right" : "left",
            }}
        >
            {passage.parts.map(({ text, spoken }, part) =>
                spoken ? (
                    text
                ) : (
                    <Text key={part} className="font-normal italic text-muted">
                        {text}
                    </Text>
                ),
            )}
        </Text>
    );
});

/** The moving text and the mark at the line to read. Its ref has `moveLines` and `jumpTo`. */
export function ScrollingScript({ ref, passages, pace, playing, onProgress, onTap }) {
    const { prompterSize: size, prompterMirror } = usePreferences();
    const [width, setWidth] = useState(0);
    const [current, setCurrent] = useState(0);
    const lineHeight = lineHeightFor(size);
    const { fit, drawn, stretch, clock, duration, measure } = useScriptLayout(passages, {
        size,
        width,
        current,
        pace,
    });
    const { gesture, style, moveBy, jumpTo } = useScrolling({
        stretch,
        clock,
        duration,
        playing,
        onPassage: setCurrent,
        onProgress,
        onTap,
    });
    useImperativeHandle(ref, () => ({ jumpTo, moveLines: (count) => moveBy(count * lineHeight) }));

    return (
        <GestureDetector gesture={gesture}>
            <View
                testID="script"
                collapsable={false}
                onWheel={({ deltaY }) => moveBy(deltaY)}
                onLayout={({ nativeEvent: { layout } }) => {
                    if (layout.width > 0) setWidth(layout.width - 2 * MARGIN);
                }}
                className="flex-1 overflow-hidden web:cursor-grab"
                style={prompterMirror ? MIRRORED : undefined}
            >
                <View className="absolute inset-x-0 bottom-0 top-1/4">
                    <View
                        testID="reading-line"
                        className="absolute inset-x-0 justify-center bg-low"
                        style={{ height: lineHeight }}
                    >
                        <Icon name="caret-forward" size={20} tone="accent" />
                    </View>
                    <Animated.View style={[{ flex: 1 }, style]}>
                        <View
                            key={fit}
                            className="absolute"
                            style={{ top: stretch.tops[0], left: MARGIN, right: MARGIN }}
                        >
                            {drawn.map((passage, position) => (
                                <Passage
                                    key={stretch.first + position}
                                    index={stretch.first + position}
                                    passage={passage}
                                    size={size}
                                    onMeasure={measure}
                                />
                            ))}
                        </View>
                    </Animated.View>
                </View>
            </View>
        </GestureDetector>
    );
}
