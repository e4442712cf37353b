import { View } from "react-native";
import { labelColorOn } from "../../../../domain/colors.js";
import { NEUTRAL_COLOR } from "../../../../domain/starters.js";
import { useColorFill } from "../../hooks/useColorFill.js";
import { Icon } from "../shared/Icon.js";
import { statusIcon } from "./statusIcon.js";

const ICON_SIZE = 13;
const NO_STATUS = [{ id: "none", color: NEUTRAL_COLOR }];

/** One equal stripe for each status, with its icon while there is room; grey when there is none. */
export function StatusStripes({ statuses, width }) {
    const fill = useColorFill();
    const showsIcons = statuses.length > 0 && width / statuses.length > ICON_SIZE;
    return (
        <View className="flex-row" style={{ width }}>
            {(statuses.length > 0 ? statuses : NO_STATUS).map((status, index) => (
                <View
                    key={status.id}
                    testID="stripe"
                    className={`flex-1 items-center justify-center ${index === 0 ? "rounded-l-[15px]" : ""}`}
                    style={fill(status.color)}
                >
                    {showsIcons && (
                        <Icon
                            name={statusIcon(status)}
                            size={ICON_SIZE}
                            color={labelColorOn(status.color)}
                        />
                    )}
                </View>
            ))}
        </View>
    );
}
