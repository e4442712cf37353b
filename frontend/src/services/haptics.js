import * as Haptics from "expo-haptics";

/** A light tap under the finger. A device that cannot vibrate just stays still. */
export function tapFeedback() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => {});
}
