import { View } from "react-native";
import { formatCount } from "../../../../domain/text.js";
import { GUTTER } from "../../constants/tokens.js";
import { useSteady } from "../../hooks/useSteady.js";
import { useUpNext } from "../../hooks/useUpNext.js";
import { useEntryMove } from "../calendar/useEntryMove.js";
import { Button } from "../shared/Button.js";
import { EmptyState } from "../shared/EmptyState.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { List } from "../shared/List.js";
import { Text } from "../shared/Text.js";
import { DueRow, StuckRow } from "./UpNextRow.js";
import { useEntryTick } from "./useEntryTick.js";

const SECTIONS = { late: "Late", today: "Today", week: "Next 7 days", stuck: "Stuck" };
const PADDING = { paddingHorizontal: GUTTER, paddingBottom: 32 };
const NOTHING_DUE = (
    <EmptyState
        icon="checkmark-done"
        tone="success"
        message="Nothing is late, stuck or due in the next 7 days."
    />
);

/** One list for all sections, in which each entry knows whether it begins or ends its own. */
const itemsOf = (lists, counts) =>
    Object.keys(SECTIONS).flatMap((section) =>
        lists[section].map((entry, index, { length }) => ({
            id: entry.id,
            entry,
            section,
            isFirst: index === 0,
            isLast: index === length - 1,
            hasMore: index === length - 1 && counts[section] > length,
        })),
    );

/** What is late, due or stuck, each of which can be ticked off or given another day. */
export function UpNextScreen() {
    const { lists, counts, showMore } = useUpNext();
    const mover = useEntryMove();
    const { tick, dialogs } = useEntryTick();
    const handlers = { onPickDay: useSteady(mover.pickDay), onTick: useSteady(tick) };

    function renderItem({ item: { entry, section, isFirst, isLast, hasMore } }) {
        const EntryRow = section === "stuck" ? StuckRow : DueRow;
        const edges = `${isFirst ? "rounded-t-2xl border-t" : ""} ${isLast ? "rounded-b-2xl" : ""}`;
        return (
            <>
                {isFirst && (
                    <Text
                        heading={2}
                        variant="section"
                        tone={section === "late" ? "accent" : "primary"}
                        className="pb-2 pt-4"
                    >
                        {SECTIONS[section]}
                    </Text>
                )}
                <View className={`border-x border-b border-divider bg-raised ${edges}`}>
                    <EntryRow entry={entry} {...handlers} />
                </View>
                {hasMore && (
                    <Button
                        variant="text"
                        label={`Show more of ${formatCount(counts[section])}`}
                        className="-mb-3"
                        onPress={() => showMore(section)}
                    />
                )}
            </>
        );
    }

    return (
        <InnerScreen title="Up next">
            {lists && (
                <List
                    data={itemsOf(lists, counts)}
                    renderItem={renderItem}
                    ListEmptyComponent={NOTHING_DUE}
                    contentContainerStyle={PADDING}
                />
            )}
            {mover.dialog}
            {dialogs}
        </InnerScreen>
    );
}
