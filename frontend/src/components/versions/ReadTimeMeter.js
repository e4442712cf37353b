import { View } from "react-native";
import { FORMATS } from "../../../../domain/formats.js";
import {
    describeLength,
    formatDuration,
    judgeLength,
    measureLines,
} from "../../../../domain/readTime.js";
import { countSlides } from "../../../../domain/script/outline.js";
import { countOf } from "../../../../domain/text.js";
import { useEditorValue } from "../../hooks/useEditor.js";
import { Text } from "../shared/Text.js";
import { FIT_TONES } from "./VersionTime.js";

/** The live read time of a version against its format's target. `read` is a script reader. */
export function ReadTimeMeter({ editor, read }) {
    const format = useEditorValue(editor, "format");
    const lines = read({
        hook: useEditorValue(editor, "hook"),
        body: useEditorValue(editor, "body"),
    });
    const measured = measureLines(lines);
    const slides = format === "carousel" ? ` · ${countOf(countSlides(lines), "slide")}` : "";

    const { seconds } = measured;
    const { min, max } = FORMATS[format];
    const { fit, advice } = judgeLength(measured, format);
    const scale = Math.max(seconds, max);

    return (
        <View role="group" aria-label="Read time" className="flex-1 gap-1.5">
            <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text weight="bold">{formatDuration(seconds)} </Text>
                <Text variant="meta" className="shrink grow">
                    of {formatDuration(min)}–{formatDuration(max)} · {describeLength(measured)}
                    {slides}{" "}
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
