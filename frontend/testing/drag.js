import { act } from "@testing-library/react-native";
import { View } from "react-native";
import { PointerType, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const box = (left, right) => ({ left, right, top: 0, bottom: 100, width: right - left });

/** Holds the Draggable with this id, carries it to a DropTarget, and lets go or is cancelled. */
export function dragTo(id, target, { cancel } = {}) {
    // Jest lays nothing out. Here the target is on the right and every other one on the left.
    View.prototype.getBoundingClientRect = function () {
        const { testID } = this.props;
        if (!testID?.startsWith("target ")) return box(0, 200);
        return testID === `target ${target}` ? box(100, 200) : box(0, 100);
    };
    const at = (x) => ({ x, y: 50, absoluteX: x, absoluteY: 50, pointerType: PointerType.TOUCH });
    return act(async () =>
        fireGestureHandler(getByGestureTestId(`hold ${id}`), [
            { ...at(50), state: State.BEGAN },
            { ...at(50), state: State.ACTIVE },
            at(150),
            { ...at(150), state: cancel ? State.CANCELLED : State.END },
        ]),
    );
}
