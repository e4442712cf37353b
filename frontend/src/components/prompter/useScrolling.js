import { useCallback, useEffect, useLayoutEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
    useAnimatedReaction,
    useAnimatedStyle,
    useFrameCallback,
    useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { movePlace, offsetOf, spendTime } from "../../../../domain/prompter.js";

/** Moves the script by the clock and by dragging, both on the UI thread. */
export function useScrolling({ stretch, length, pace, playing, onPassage, onProgress }) {
    const track = useSharedValue({ stretch, length, pace });
    const place = useSharedValue(0);
    const owed = useSharedValue(0);
    const held = useSharedValue(false);
    useLayoutEffect(() => track.set({ stretch, length, pace }), [track, stretch, length, pace]);

    const moveBy = useCallback(
        (distance) => {
            "worklet";
            place.set(movePlace(track.get().stretch, place.get(), distance));
        },
        [place, track],
    );

    const onFrame = useCallback(
        ({ timeSincePreviousFrame: elapsed }) => {
            "worklet";
            if (elapsed === null || held.get()) return owed.set(0);
            const time = spendTime(owed.get(), elapsed);
            owed.set(time.owed);
            moveBy(time.spend * track.get().pace);
        },
        [held, moveBy, owed, track],
    );
    const clock = useFrameCallback(onFrame, false);
    useEffect(() => clock.setActive(playing), [clock, playing]);

    useAnimatedReaction(
        () => Math.floor(place.get()),
        (passage, before) => {
            if (passage !== before) scheduleOnRN(onPassage, passage);
        },
        [onPassage],
    );
    useAnimatedReaction(
        () => {
            const now = track.get();
            const left = now.length - offsetOf(now.stretch, place.get());
            return {
                seconds: Math.max(0, Math.ceil(left / now.pace / 1000 - 1e-6)),
                at: place.get(),
            };
        },
        ({ seconds, at }, before) => {
            const moved = before !== null && at !== before.at;
            if (seconds !== before?.seconds) scheduleOnRN(onProgress, seconds, moved);
        },
        [onProgress],
    );

    const drag = useMemo(
        () =>
            Gesture.Pan()
                .onStart(() => held.set(true))
                .onChange(({ changeY }) => moveBy(-changeY))
                .onFinalize(() => held.set(false)),
        [held, moveBy],
    );
    const style = useAnimatedStyle(() => ({
        transform: [{ translateY: -offsetOf(track.get().stretch, place.get()) }],
    }));

    return { drag, style, moveBy };
}
