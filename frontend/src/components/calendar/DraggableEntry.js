import { View } from "react-native";
import { useNow } from "../../context/useToday.js";
import { Draggable } from "../drag/Draggable.js";
import { Card } from "../shared/Card.js";
import { ENTRY_LOOKS, entryName, STATE_LOOKS, stateOf } from "./entryLooks.js";
import { EntryMark } from "./EntryMark.js";

/** Lets an entry be carried to another day, as a small tag above the finger. */
export function DraggableEntry({ entry, id = entry.id, onMove, ...props }) {
    return (
        <Draggable
            small
            id={id}
            lifted={
                <Card selected className="px-3 py-2">
                    <EntryMark look={ENTRY_LOOKS[entry.kind]} text={entryName(entry)} />
                </Card>
            }
            onDrop={(day) => onMove(entry, day)}
            {...props}
        />
    );
}

/** An entry's title on its day in the week or month. The day's list has its menu. */
export function EntryTitle({ entry, onMove, className }) {
    const state = useNow((now) => stateOf(entry, now));
    const look = ENTRY_LOOKS[entry.kind];
    return (
        <DraggableEntry entry={entry} id={`title ${entry.id}`} onMove={onMove}>
            <View className={`justify-center ${className}`}>
                <EntryMark
                    look={STATE_LOOKS[state] ?? look}
                    text={entryName(entry)}
                    textTone={STATE_LOOKS[state]?.tone ?? "primary"}
                    struck={entry.done}
                />
            </View>
        </DraggableEntry>
    );
}
