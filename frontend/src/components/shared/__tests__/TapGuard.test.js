import { render, screen } from "@testing-library/react-native";
import { allowRepeat, TapGuard } from "../TapGuard";

beforeEach(allowRepeat);

/** Plays a touch as the responder system does, and says whether a control would have got it. */
function reaches({ at, x = 100, liftX = x, hold = 30, onPress }) {
    const guard = screen.getByTestId("tap-guard").props;
    const event = (pageX, timestamp) => ({
        target: {},
        nativeEvent: { pageX, pageY: 100, timestamp },
    });
    const taken = guard.onStartShouldSetResponderCapture(event(x, at));
    if (!taken) onPress?.();
    guard.onTouchEnd(event(liftX, at + hold));
    return !taken;
}

test.each([
    ["40 ms later", [{ at: 0 }, { at: 70 }], [true, false]],
    ["300 ms later, a little off", [{ at: 0 }, { at: 330, x: 110 }], [true, false]],
    ["after a pause", [{ at: 0 }, { at: 200 }, { at: 450 }], [true, false, true]],
    ["on the next control", [{ at: 0 }, { at: 70, x: 144 }], [true, true]],
    ["where a swipe began", [{ at: 0, liftX: 200 }, { at: 70 }], [true, true]],
    ["on a stepper", [{ at: 0, onPress: allowRepeat }, { at: 70 }], [true, true]],
])("a tap %s", (_, touches, expected) => {
    render(<TapGuard />);
    expect(touches.map(reaches)).toEqual(expected);
});
