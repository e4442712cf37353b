import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { usePeriod } from "../../hooks/useCalendar.js";
import { weeksAround } from "../../services/calendar/periods.js";
import { today } from "../../services/days.js";
import { DragArea } from "../drag/DragArea.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { TabScreen } from "../shared/TabScreen.js";
import { DayList } from "./DayList.js";
import { PeriodPane } from "./PeriodPane.js";
import { useEntryMove } from "./useEntryMove.js";

const PERIODS = [
    { value: "month", label: "Month" },
    { value: "week", label: "Week" },
];
/** How many titles a day shows, in a narrow pane and in a wide one. */
const PREVIEWED = { month: [0, 3], week: [2, 4] };
const ROOM_FOR_BOTH = 700;
const ROOM_FOR_TITLES = 960;

export function CalendarScreen() {
    const [period, setPeriod] = useState("month");
    const [selected, setSelected] = useState(today);
    const mover = useEntryMove();
    const { width } = useWindowDimensions();
    const beside = width >= ROOM_FOR_BOTH;
    const wide = width >= ROOM_FOR_TITLES;
    const weeks = weeksAround(selected, period);
    const entries = usePeriod(weeks.flat(), PREVIEWED[period][Number(wide)]);

    return (
        <TabScreen
            dense
            wide
            title="Calendar"
            subtitle="Hold an item to move it"
            actions={
                <View className="w-40">
                    <SegmentedControl
                        label="View"
                        options={PERIODS}
                        value={period}
                        onChange={setPeriod}
                    />
                </View>
            }
        >
            {entries && (
                <DragArea>
                    <View className={beside ? "flex-1 flex-row" : "flex-1"}>
                        <PeriodPane
                            period={period}
                            selected={selected}
                            onSelect={setSelected}
                            wide={wide}
                            weeks={weeks}
                            entries={entries}
                            onMove={mover.move}
                            className={beside ? "flex-1" : "max-h-[70%]"}
                        />
                        <DayList
                            key={selected}
                            day={selected}
                            mover={mover}
                            className={beside ? "w-[360px]" : "flex-1"}
                        />
                    </View>
                </DragArea>
            )}
            {mover.dialog}
        </TabScreen>
    );
}
