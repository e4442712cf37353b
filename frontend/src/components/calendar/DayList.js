import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { GUTTER } from "../../constants/tokens.js";
import { useNow } from "../../context/useToday.js";
import { useDayEntries } from "../../hooks/useCalendar.js";
import { dayTitle } from "../../services/calendar/periods.js";
import { Button } from "../shared/Button.js";
import { List } from "../shared/List.js";
import { Text } from "../shared/Text.js";
import { EntryCard } from "./EntryCard.js";
import { ENTRY_LOOKS, STATE_LOOKS, stateOf } from "./entryLooks.js";
import { EntryMark } from "./EntryMark.js";

const PADDING = { paddingHorizontal: GUTTER, paddingBottom: 8 };

/** What is on one day, by kind. `mover` is from useEntryMove. */
export function DayList({ day, mover, className }) {
    const { items, loadMore } = useDayEntries(day);
    const now = useNow();
    // A moved entry leaves at once, and stays away until the list has been read again.
    const [left, setLeft] = useState(null);
    if (left && left.items !== items) setLeft(null);
    const entries = items?.filter(({ id }) => id !== left?.id);

    async function move(entry, toDay) {
        if (toDay === entry.day) return;
        setLeft({ id: entry.id, items });
        if (!(await mover.move(entry, toDay))) setLeft(null);
    }

    const headingOf = (entry) =>
        [ENTRY_LOOKS[entry.kind].name, STATE_LOOKS[stateOf(entry, now)]?.name]
            .filter(Boolean)
            .join(" · ");
    const renderEntry = ({ item, index }) => (
        <View className="gap-1.5 pb-2">
            {(index === 0 || headingOf(item) !== headingOf(entries[index - 1])) && (
                <EntryMark
                    look={ENTRY_LOOKS[item.kind]}
                    text={headingOf(item)}
                    textTone={STATE_LOOKS[stateOf(item, now)]?.tone}
                />
            )}
            <EntryCard entry={item} onMove={move} onMenu={mover.pickDay} />
        </View>
    );

    return (
        <View role="group" aria-label="Planned" className={className}>
            <View className="flex-row items-center pl-4 pr-2">
                <Text heading={2} variant="cardTitle" className="flex-1">
                    {dayTitle(day)}
                </Text>
                <Button
                    variant="text"
                    icon="add"
                    label="Schedule"
                    aria-label="Schedule an idea"
                    onPress={() => router.navigate(`/schedule/${day}`)}
                />
            </View>
            <List
                data={entries}
                renderItem={renderEntry}
                ListEmptyComponent={
                    entries && (
                        <Text variant="supporting" tone="muted">
                            Nothing planned. Schedule an idea, or drag an item here from another
                            day.
                        </Text>
                    )
                }
                contentContainerStyle={PADDING}
                onEndReached={loadMore}
            />
        </View>
    );
}
