import { router } from "expo-router";
import { View } from "react-native";
import { clockTime } from "../../services/days.js";
import { Draggable, DRAGGABLE_CARD } from "../drag/Draggable.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { openIdea } from "../ideas/openIdea.js";
import { Card } from "../shared/Card.js";
import { Text } from "../shared/Text.js";
import { ENTRY_LOOKS } from "./entryLooks.js";
import { EntryMark } from "./EntryMark.js";

function TodoEntry({ todo }) {
    const facts = [
        `Due ${clockTime(todo.dueAt)}`,
        todo.remindAt && !todo.done && "Reminder set",
        todo.done && "Done",
    ].filter(Boolean);
    return (
        <Card
            aria-label={[todo.title, ...facts].join(", ")}
            onPress={() => router.navigate(`/todo/${todo.id}`)}
            className={DRAGGABLE_CARD}
        >
            <View className="flex-1 gap-0.5 px-4 py-3">
                <Text
                    variant="cardTitle"
                    numberOfLines={3}
                    className={todo.done ? "line-through" : ""}
                >
                    {todo.title}
                </Text>
                <Text variant="meta">{facts.join(" · ")}</Text>
            </View>
        </Card>
    );
}

/** An idea or to-do on its day, which a drag or its menu takes to another. */
export function EntryCard({ entry, onMove, onMenu }) {
    const { id, kind, record } = entry;
    const label = `Move to another day: ${record.title}, ${ENTRY_LOOKS[kind].counted}`;
    return (
        <Draggable
            small
            id={id}
            lifted={
                <Card selected className="px-3 py-2">
                    <EntryMark kind={kind} text={record.title} />
                </Card>
            }
            onDrop={(day) => onMove(entry, day)}
            menu={{ label, onPress: () => onMenu(entry) }}
        >
            {kind === "todo" ? (
                <TodoEntry todo={record} />
            ) : (
                <IdeaCard hasMenu idea={record} onPress={openIdea} />
            )}
        </Draggable>
    );
}
