import { Icon } from "../shared/Icon.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

export const LINE = "flex-row items-center gap-2 bg-raised px-4 py-2";

/** A line of the sync banner that leads to something to decide. */
export function ReviewLine({ icon, tone, text, onPress }) {
    return (
        <Touchable className={`min-h-11 ${LINE}`} onPress={onPress}>
            <Icon name={icon} size={18} tone={tone} />
            <Text variant="meta" className="flex-1">
                {text}
            </Text>
            <Text variant="meta" tone="accent" weight="semibold">
                Review
            </Text>
        </Touchable>
    );
}
