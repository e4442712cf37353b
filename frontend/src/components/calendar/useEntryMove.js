import { useState } from "react";
import { attempt, offerUndo } from "../../context/attempt.js";
import { useWorkspace } from "../../hooks/useSession.js";
import { moveEntry } from "../../services/calendar/entries.js";
import { formatDay } from "../../services/days.js";
import { DayPicker } from "../shared/DayPicker.js";

/**
 * `move(entry, day)` puts an entry on a day with an Undo, and says whether that was stored.
 * `pickDay(entry, title)` asks for the day first. Render `dialog`.
 */
export function useEntryMove() {
    const workspace = useWorkspace();
    const [asked, setAsked] = useState(null);

    const move = async (entry, day) =>
        day !== entry.day &&
        attempt(async () => {
            const { undo, note } = await moveEntry(workspace, entry, day);
            const moved = `${entry.day ? "Moved to" : "Planned for"} ${formatDay(day)}`;
            offerUndo(note ? `${moved}. ${note}` : moved, undo);
        });

    return {
        move,
        pickDay: (entry, title = "Move to") => setAsked({ entry, title }),
        dialog: asked && (
            <DayPicker
                visible
                title={asked.title}
                value={asked.entry.day ?? null}
                clearable={false}
                onChange={(day) => move(asked.entry, day)}
                onClose={() => setAsked(null)}
            />
        ),
    };
}
