import { View } from "react-native";
import { ENTRY_KINDS } from "../../../../domain/calendar.js";
import { useNow } from "../../context/useToday.js";
import { clockTime } from "../../services/days.js";
import { describeCampaign } from "../campaigns/describeDeadline.js";
import { IdeaCard } from "../ideas/IdeaCard.js";
import { openIdea } from "../ideas/openIdea.js";
import { Card } from "../shared/Card.js";
import { Text } from "../shared/Text.js";
import { DraggableEntry } from "./DraggableEntry.js";
import { ENTRY_LOOKS, entryName, openEntry } from "./entryLooks.js";

const FACTS = {
    post: ({ platform }) => [platform],
    deadline: (campaign) => [describeCampaign(campaign)],
    todo: ({ dueAt, remindAt, done }, now) => [
        `Due ${clockTime(dueAt)}`,
        !done && Date.parse(remindAt) > now && "Reminder set",
    ],
};

function PlainCard({ entry }) {
    const { kind, record, done } = entry;
    const facts = [...FACTS[kind](record, useNow()), done && "Done"].filter(Boolean);
    return (
        <Card aria-label={[record.title, ...facts].join(", ")} onPress={() => openEntry(entry)}>
            <View className="gap-0.5 py-2.5 pl-3.5 pr-9">
                <Text
                    variant="cardTitle"
                    tone={done ? "muted" : "primary"}
                    numberOfLines={3}
                    className={done ? "line-through" : ""}
                >
                    {record.title}
                </Text>
                <Text variant="meta">{facts.join(" · ")}</Text>
            </View>
        </Card>
    );
}

/** An entry in its day's list, which a drag or its menu takes to another day. */
export function EntryCard({ entry, onMove, onMenu }) {
    const { kind, record } = entry;
    const label = `Move to another day: ${entryName(entry)}, ${ENTRY_LOOKS[kind].counted}`;
    return (
        <DraggableEntry
            entry={entry}
            onMove={onMove}
            menu={{ label, onPress: () => onMenu(entry) }}
        >
            {ENTRY_KINDS[kind].table === "ideas" ? (
                <IdeaCard hasMenu idea={record} onPress={openIdea} />
            ) : (
                <PlainCard entry={entry} />
            )}
        </DraggableEntry>
    );
}
