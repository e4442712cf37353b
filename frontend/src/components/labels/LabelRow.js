import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { labelColorOn } from "../../../../domain/colors.js";
import { countOf } from "../../../../domain/text.js";
import { attempt } from "../../context/attempt.js";
import { useColorFill } from "../../hooks/useColorFill.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { setLabelHidden } from "../../services/labels/labels.js";
import { Icon } from "../shared/Icon.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

/** What stands beside a label's drag handle. `count` is undefined while it loads. */
export const LabelRow = memo(function LabelRow({ kind, label, count }) {
    const workspace = useWorkspace();
    const fill = useColorFill();
    const { id, name, color, hidden, builtInKey } = label;
    const facts = [
        hidden && "Hidden",
        builtInKey && "Built-in",
        count !== undefined && countOf(count, "idea"),
    ].filter(Boolean);

    return (
        <>
            <Touchable
                aria-label={[name, ...facts].join(", ")}
                onPress={() => router.navigate(`/${kind.noun}/${id}`)}
                className="min-h-16 flex-1 flex-row items-center gap-3 py-2"
            >
                <View
                    className="h-10 w-10 items-center justify-center rounded-xl"
                    style={fill(color)}
                >
                    <Icon name={kind.iconOf(label)} size={20} color={labelColorOn(color)} />
                </View>
                <View className="flex-1">
                    <Text variant="cardTitle" tone={hidden ? "muted" : "primary"}>
                        {name}
                    </Text>
                    <Text variant="meta">{facts.join(" · ")}</Text>
                </View>
            </Touchable>
            <IconButton
                icon={hidden ? "eye-off-outline" : "eye-outline"}
                label={`${hidden ? "Show" : "Hide"} ${name}`}
                tone="muted"
                size={22}
                onPress={() => attempt(() => setLabelHidden(workspace, kind.table, id, !hidden))}
            />
        </>
    );
});
