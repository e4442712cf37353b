import { useState } from "react";
import { View } from "react-native";
import { GUTTER } from "../../constants/tokens.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useDayEntries } from "../../hooks/useCalendar.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { moveEntry } from "../../services/calendar/entries.js";
import { dayTitle } from "../../services/calendar/periods.js";
import { formatDay } from "../../services/days.js";
import { DayPicker } from "../shared/DayPicker.js";
import { List } from "../shared/List.js";
import { Text } from "../shared/Text.js";
import { EntryCard } from "./EntryCard.js";
import { ENTRY_LOOKS } from "./entryLooks.js";
import { EntryMark } from "./EntryMark.js";

const PADDING = { paddingHorizontal: GUTTER, paddingBottom: 8 };

/** What is on one day, by kind, and the moving of it to another. */
export function DayList({ day }) {
    const workspace = useWorkspace();
    const { items, loadMore } = useDayEntries(day);
    const [menu, setMenu] = useState({ open: false });
    // A moved entry leaves at once, and stays away until the list has been read again.
    const [left, setLeft] = useState(null);
    if (left && left.items !== items) setLeft(null);
    const entries = items?.filter(({ id }) => id !== left?.id);

    async function move(entry, toDay) {
        if (toDay === entry.day) return;
        setLeft({ id: entry.id, items });
        const saved = await attempt(async () =>
            offerUndo(`Moved to ${formatDay(toDay)}`, await moveEntry(workspace, entry, toDay)),
        );
        if (!saved) setLeft(null);
    }

    const renderEntry = ({ item, index }) => (
        <View className="gap-1.5 pb-2">
            {item.kind !== entries[index - 1]?.kind && (
                <EntryMark kind={item.kind} text={ENTRY_LOOKS[item.kind].name} />
            )}
            <EntryCard
                entry={item}
                onMove={move}
                onMenu={(entry) => setMenu({ entry, open: true })}
            />
        </View>
    );

    return (
        <View role="group" aria-label="Planned" className="flex-1">
            <Text heading={2} variant="cardTitle" className="px-4 pb-2 pt-2.5">
                {dayTitle(day)}
            </Text>
            <List
                data={entries}
                renderItem={renderEntry}
                ListEmptyComponent={
                    entries && (
                        <Text variant="supporting" tone="muted">
                            Nothing planned. Give an idea a recording date, or drag an item here
                            from another day.
                        </Text>
                    )
                }
                contentContainerStyle={PADDING}
                onEndReached={loadMore}
            />
            <DayPicker
                visible={menu.open}
                title="Move to"
                value={day}
                clearable={false}
                onChange={(toDay) => move(menu.entry, toDay)}
                onClose={() => setMenu({ ...menu, open: false })}
            />
        </View>
    );
}
