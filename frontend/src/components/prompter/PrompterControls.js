import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { PROMPTER_SIZE, PROMPTER_SPEED, usePreferences } from "../../context/usePreferences.js";
import { Button } from "../shared/Button.js";
import { Chip } from "../shared/Chip.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { Slider } from "./Slider";

const FADED = 0.15;

/** Its children recede during a take, but still answer a finger. */
function Fading({ faded, style, children }) {
    const fade = useAnimatedStyle(() => ({ opacity: withTiming(faded ? FADED : 1) }), [faded]);
    return <Animated.View style={[style, fade]}>{children}</Animated.View>;
}

const SETTING = { flexGrow: 1, flexBasis: 250, flexDirection: "row", alignItems: "center" };

// A finger cannot hit one value of many on a short slider, so each has buttons for single steps.
function Setting({ less, more, faded, onStep, ...slider }) {
    return (
        <Fading faded={faded} style={SETTING}>
            <IconButton repeats icon="remove" label={less} onPress={() => onStep(-1)} />
            <View className="flex-1">
                <Text variant="meta" className="-mb-2 text-center">
                    {slider.label} · {slider.valueText}
                </Text>
                <Slider {...slider} />
            </View>
            <IconButton repeats icon="add" label={more} onPress={() => onStep(1)} />
        </Fading>
    );
}

function TextSize({ faded }) {
    const { prompterSize: size, update } = usePreferences();
    const { min, max } = PROMPTER_SIZE;
    const set = (wanted) =>
        update({ prompterSize: Math.min(max, Math.max(min, Math.round(wanted))) });
    return (
        <Setting
            {...{ min, max, faded }}
            label="Text size"
            less="Smaller text"
            more="Larger text"
            value={size}
            valueText={`${size} pt`}
            onChange={set}
            onStep={(direction) => set(size + direction)}
        />
    );
}

const SWITCHES = { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 };

export function PrompterSwitches({ take, pace }) {
    const { prompterMatchesTime, prompterMirror, update } = usePreferences();
    return (
        <Fading faded={take.playing} style={SWITCHES}>
            <Chip
                small
                role="switch"
                icon="timer-outline"
                label="Match read time"
                selected={prompterMatchesTime}
                onPress={pace.toggleMatch}
            />
            <Chip
                small
                role="switch"
                icon="swap-horizontal"
                label="Mirror"
                selected={prompterMirror}
                onPress={() => update({ prompterMirror: !prompterMirror })}
            />
        </Fading>
    );
}

/** Speed, size and the buttons that run a take: stacked when upright, in a row when sideways. */
export function PrompterControls({ take, pace, onStep, children }) {
    return (
        <View className="border-t border-divider px-1.5 py-2">
            {children}
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Setting
                    {...PROMPTER_SPEED}
                    label="Speed"
                    less="Slower"
                    more="Faster"
                    value={pace.speed}
                    valueText={pace.description}
                    faded={take.playing}
                    onChange={pace.setSpeed}
                    onStep={pace.step}
                />
                <TextSize faded={take.playing} />
                <View className="grow basis-[270px] flex-row items-center">
                    <IconButton
                        icon="play-skip-back-outline"
                        label="Restart"
                        onPress={take.restart}
                    />
                    <Button
                        icon={take.playing ? "pause" : "play"}
                        label={take.playing ? "Pause" : "Play"}
                        onPress={take.togglePlay}
                        className="mx-2 flex-1"
                    />
                    <IconButton
                        repeats
                        icon="chevron-up"
                        label="Previous line"
                        onPress={() => onStep(-1)}
                    />
                    <IconButton
                        repeats
                        icon="chevron-down"
                        label="Next line"
                        onPress={() => onStep(1)}
                    />
                </View>
            </View>
        </View>
    );
}
