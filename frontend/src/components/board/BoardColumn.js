import { View } from "react-native";
import { STAGE_NAMES } from "../../../../domain/stages.js";
import { countOf, formatCount } from "../../../../domain/text.js";
import { DropTarget } from "../drag/DropTarget.js";
import { List } from "../shared/List.js";
import { Text } from "../shared/Text.js";

const PADDING = { paddingHorizontal: 8 };

/** One stage's name and count, and its cards once `drawn`. Outlined while a drag is over it. */
export function BoardColumn({
    stage,
    drawn,
    cards,
    count,
    width,
    emptyText,
    renderCard,
    onEndReached,
}) {
    const name = STAGE_NAMES[stage];
    const content = (
        <>
            <View
                accessible
                role="heading"
                aria-level={2}
                aria-label={`${name}, ${countOf(count, "idea")}`}
                className="flex-row items-center gap-2 px-3 py-3"
            >
                <Text variant="cardTitle" className="shrink">
                    {name}
                </Text>
                <View className="min-w-6 items-center rounded-full bg-raised px-2 py-0.5">
                    <Text variant="meta" weight="semibold">
                        {formatCount(count)}
                    </Text>
                </View>
            </View>
            {count === 0 && (
                <Text variant="supporting" tone="muted" className="px-4 py-8 text-center">
                    {emptyText}
                </Text>
            )}
            {count > 0 && drawn && (
                <List
                    data={cards}
                    renderItem={renderCard}
                    contentContainerStyle={PADDING}
                    onEndReached={onEndReached}
                    onEndReachedThreshold={0.5}
                />
            )}
        </>
    );

    return (
        <DropTarget id={stage} className="px-1.5 pb-3" style={{ width }}>
            {(over) => (
                <View
                    role="group"
                    aria-label={name}
                    className={`flex-1 overflow-hidden rounded-2xl border bg-low ${over ? "border-accent" : "border-low"}`}
                >
                    {content}
                </View>
            )}
        </DropTarget>
    );
}
