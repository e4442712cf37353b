import { useCallback, useEffect, useLayoutEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
    useAnimatedReaction,
    useAnimatedStyle,
    useFrameCallback,
    useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { movePlace, offsetOf, secondsLeft, spendTime } from "../../../../domain/prompter.js";

/** Moves the script by the clock and by dragging, both on the UI thread. */
export function useScrolling({ stretch, clock, duration, playing, onPassage, onProgress, onTap }) {
    const track = useSharedValue({ stretch, clock, duration });
    const place = useSharedValue(0);
    const owed = useSharedValue(0);
    const held = useSharedValue(false);
    useLayoutEffect(
        () => track.set({ stretch, clock, duration }),
        [track, stretch, clock, duration],
    );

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
            place.set(movePlace(track.get().clock, place.get(), time.spend));
        },
        [held, place, owed, track],
    );
    const frames = useFrameCallback(onFrame, false);
    useEffect(() => frames.setActive(playing), [frames, playing]);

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
            const at = place.get();
            return { seconds: secondsLeft(now.duration, offsetOf(now.clock, at)), at };
        },
        ({ seconds, at }, before) => {
            const moved = before !== null && at !== before.at;
            const atTop = at === 0;
            if (seconds !== before?.seconds || atTop !== (before.at === 0)) {
                scheduleOnRN(onProgress, { seconds, atTop, moved });
            }
        },
        [onProgress],
    );

    const gesture = useMemo(
        () =>
            Gesture.Race(
                Gesture.Pan()
                    .onStart(() => held.set(true))
                    .onChange(({ changeY }) => moveBy(-changeY))
                    .onFinalize(() => held.set(false)),
                Gesture.Tap()
                    .withTestId("tap-script")
                    .runOnJS(true)
                    .onEnd((_, tapped) => tapped && onTap()),
            ),
        [held, moveBy, onTap],
    );
    const style = useAnimatedStyle(() => ({
        transform: [{ translateY: -offsetOf(track.get().stretch, place.get()) }],
    }));

    return { gesture, style, moveBy, jumpTo: (passage) => place.set(passage) };
}
