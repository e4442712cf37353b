import { memo } from "react";
import { formatDuration } from "../../../../domain/readTime.js";
import { hasReached, STAGE_NAMES } from "../../../../domain/stages.js";
import { countOf } from "../../../../domain/text.js";
import { useToday } from "../../context/useToday.js";
import { clockTime, formatDay } from "../../services/days.js";
import { ENTRY_LOOKS, entryName, openEntry } from "../calendar/entryLooks.js";
import { describeCampaign } from "../campaigns/describeDeadline.js";
import { IconButton } from "../shared/IconButton.js";
import { TaskRow } from "../shared/TaskRow.js";
import { TickButton } from "../shared/TickButton.js";

const TICKED = { record: "Recorded", publish: "Published", todo: "Done", deadline: "Deadline met" };

function describe({ kind, day, seconds, record }, today) {
    const what = kind === "post" ? record.platform : ENTRY_LOOKS[kind].name;
    return [
        what,
        day !== today && formatDay(day),
        seconds > 0 && formatDuration(seconds),
        kind === "todo" && clockTime(record.dueAt),
        kind === "deadline" && describeCampaign(record),
    ]
        .filter(Boolean)
        .join(" · ");
}

function DayButton(props) {
    return <IconButton icon="calendar-outline" tone="muted" size={20} {...props} />;
}

/** Something that is due, to open, move to another day or tick off. */
export const DueRow = memo(function DueRow({ entry, onPickDay, onTick }) {
    const { kind, record } = entry;
    const { icon, tone, counted } = ENTRY_LOOKS[kind];
    return (
        <TaskRow
            icon={icon}
            tone={tone}
            title={record.title}
            detail={describe(entry, useToday())}
            onPress={() => openEntry(entry)}
        >
            <DayButton
                label={`Move to another day: ${entryName(entry)}, ${counted}`}
                onPress={() => onPickDay(entry)}
            />
            <TickButton
                label={
                    kind === "post"
                        ? `Posted: ${record.platform}`
                        : `${TICKED[kind]}: ${record.title}`
                }
                accessibilityHint={kind === "post" ? record.title : undefined}
                onPress={() => onTick(entry)}
            />
        </TaskRow>
    );
});

/** An idea that has stood still, which a day for its next step gets going. */
export const StuckRow = memo(function StuckRow({ entry, onPickDay }) {
    const { record, days } = entry;
    const [kind, date] = hasReached(record.stage, "recorded")
        ? ["publish", "Publish date"]
        : ["record", "Recording date"];
    return (
        <TaskRow
            icon="hourglass-outline"
            tone="warning"
            title={record.title}
            detail={`${countOf(days, "day")} in ${STAGE_NAMES[record.stage]}`}
            onPress={() => openEntry(entry)}
        >
            <DayButton
                label={`Plan a day: ${record.title}`}
                onPress={() => onPickDay({ kind, record }, date)}
            />
        </TaskRow>
    );
});
