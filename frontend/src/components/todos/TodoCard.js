import { router } from "expo-router";
import { View } from "react-native";
import { isOverdue } from "../../../../domain/reminders.js";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useNow } from "../../context/useToday.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { formatInstant } from "../../services/days.js";
import { tapFeedback } from "../../services/haptics.js";
import { setTodoDone } from "../../services/todos/todos.js";
import { Card } from "../shared/Card.js";
import { Icon } from "../shared/Icon.js";
import { IconButton } from "../shared/IconButton.js";
import { Text } from "../shared/Text.js";
import { Touchable } from "../shared/Touchable.js";

/** A to-do that a tap completes or reopens, beside the button that opens its editor. */
export function TodoCard({ todo: { id, title, dueAt, remindAt, done } }) {
    const workspace = useWorkspace();
    const overdue = useNow((now) => isOverdue({ dueAt, done }, now));
    const due = dueAt && `${overdue ? "Overdue since" : "Due"} ${formatInstant(dueAt)}`;
    const reminder = !done && remindAt && `Reminder ${formatInstant(remindAt)}`;

    async function toggle() {
        tapFeedback();
        await setTodoDone(workspace, id, !done);
        if (!done) offerUndo("To-do completed", () => setTodoDone(workspace, id, false));
    }

    return (
        <Card className="flex-row items-center pr-1.5">
            <Touchable
                role="checkbox"
                aria-checked={done}
                aria-label={[title, due, reminder].filter(Boolean).join(", ")}
                className="min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-4"
                onPress={() => attempt(toggle)}
            >
                <Icon
                    name={done ? "checkmark-circle" : "ellipse-outline"}
                    size={24}
                    tone={done ? "success" : "muted"}
                />
                <View className="flex-1 gap-0.5">
                    <Text tone={done ? "muted" : "primary"} className={done ? "line-through" : ""}>
                        {title}
                    </Text>
                    {due && (
                        <Text variant="meta" tone={overdue ? "error" : "secondary"}>
                            {due}
                        </Text>
                    )}
                    {reminder && <Text variant="meta">{reminder}</Text>}
                </View>
            </Touchable>
            <IconButton
                icon="create-outline"
                label={`Edit ${title}`}
                tone="secondary"
                size={22}
                onPress={() => router.navigate(`/todo/${id}`)}
            />
        </Card>
    );
}
