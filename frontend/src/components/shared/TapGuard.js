import { TextInput, View } from "react-native";
import { DOUBLE_TAP } from "./doubleTap.js";

/** The last touch that was let through: { pageX, pageY, liftedAt }. */
let last = null;

const isNearLast = ({ pageX, pageY }) =>
    last !== null && Math.hypot(pageX - last.pageX, pageY - last.pageY) <= DOUBLE_TAP.withinPoints;

function claimsTouch({ nativeEvent, target }) {
    const { pageX, pageY, timestamp } = nativeEvent;
    const repeated = isNearLast(nativeEvent) && timestamp - last.liftedAt <= DOUBLE_TAP.withinMs;
    // In a field, a double tap selects a word.
    if (repeated) return target !== TextInput.State.currentlyFocusedInput();
    last = { pageX, pageY };
    return false;
}

function noteLift({ nativeEvent }) {
    if (isNearLast(nativeEvent)) last.liftedAt ??= nativeEvent.timestamp;
}

/** Lets the next tap on the same spot count, as it must on a stepper. */
export function allowRepeat() {
    last = null;
}

/** Only a browser has taps that the guard cannot see for itself. */
export function guardSpot() {}

/** Takes the second half of a double tap, so that it presses nothing, whatever lies there by then. */
export function TapGuard({ children }) {
    return (
        <View
            testID="tap-guard"
            className="flex-1"
            onStartShouldSetResponderCapture={claimsTouch}
            onTouchEnd={noteLift}
        >
            {children}
        </View>
    );
}
