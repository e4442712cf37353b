import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { PROMPTER_SIZE, PROMPTER_SPEED, usePreferences } from "../../context/usePreferences.js";
import { Button } from "../shared/Button.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { Slider } from "./Slider";

const SETTINGS = {
    prompterSpeed: {
        ...PROMPTER_SPEED,
        label: "Speed",
        less: "Slower",
        more: "Faster",
        describe: (speed) => `${countOf(speed, "line")} per 10 s`,
    },
    prompterSize: {
        ...PROMPTER_SIZE,
        label: "Text size",
        less: "Smaller text",
        more: "Larger text",
        describe: (size) => `${size} pt`,
    },
};

// A finger cannot hit one value of many on a short slider, so each has buttons for single steps.
function Setting({ name }) {
    const { label, less, more, min, max, describe } = SETTINGS[name];
    const { [name]: value, update } = usePreferences();
    const set = (wanted) => update({ [name]: Math.min(max, Math.max(min, Math.round(wanted))) });
    return (
        <View className="grow basis-[250px] flex-row items-center">
            <IconButton icon="remove" label={less} onPress={() => set(value - 1)} />
            <View className="flex-1">
                <Text variant="meta" className="-mb-2 text-center">
                    {label} · {describe(value)}
                </Text>
                <Slider
                    {...{ label, min, max, value }}
                    valueText={describe(value)}
                    onChange={set}
                />
            </View>
            <IconButton icon="add" label={more} onPress={() => set(value + 1)} />
        </View>
    );
}

/** Speed, size and the buttons that run a take: stacked when upright, in a row when sideways. */
export function PrompterControls({ take, onStep }) {
    return (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 border-t border-divider px-1.5 py-2">
            <Setting name="prompterSpeed" />
            <Setting name="prompterSize" />
            <View className="grow basis-[270px] flex-row items-center">
                <IconButton icon="play-skip-back-outline" label="Restart" onPress={take.restart} />
                <Button
                    icon={take.playing ? "pause" : "play"}
                    label={take.playing ? "Pause" : "Play"}
                    onPress={take.togglePlay}
                    className="mx-2 flex-1"
                />
                <IconButton icon="chevron-up" label="Previous line" onPress={() => onStep(-1)} />
                <IconButton icon="chevron-down" label="Next line" onPress={() => onStep(1)} />
            </View>
        </View>
    );
}
