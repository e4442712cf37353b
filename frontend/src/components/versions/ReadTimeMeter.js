import { useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import { FORMATS } from "../../../../domain/formats.js";
import {
    describeLength,
    formatDuration,
    judgeLength,
    measureScript,
} from "../../../../domain/readTime.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { Text } from "../shared/Text.js";
import { FIT_TONES } from "./VersionTime.js";

/** The live read time of a version against its format's target. */
export function ReadTimeMeter({ editor }) {
    const format = useEditorValue(editor, "format");
    // Counting a long script waits until the keystroke has been drawn.
    const hook = useDeferredValue(useEditorValue(editor, "hook"));
    const body = useDeferredValue(useEditorValue(editor, "body"));
    const measured = useMemo(() => measureScript({ hook, body }), [hook, body]);

    const { seconds } = measured;
    const { min, max } = FORMATS[format];
    const { fit, advice } = judgeLength(measured, format);
    const scale = Math.max(seconds, max);

    return (
        <View role="group" aria-label="Read time" className="gap-2">
            <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text weight="bold">{formatDuration(seconds)} </Text>
                <Text variant="meta" className="grow">
                    of {formatDuration(min)}–{formatDuration(max)} · {describeLength(measured)}{" "}
                </Text>
                <Text variant="meta" tone={FIT_TONES[fit]}>
                    {advice}
                </Text>
            </View>
            <View className="h-1.5 flex-row overflow-hidden rounded-full bg-divider">
                <View
                    className={fit === "short" ? "bg-muted" : "bg-success"}
                    style={{ width: `${(Math.min(seconds, max) / scale) * 100}%` }}
                />
                {fit === "long" && <View className="flex-1 bg-warning" />}
            </View>
        </View>
    );
}
