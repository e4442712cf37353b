import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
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
const ROOM_FOR_BOTH = 700;
const ROOM_FOR_TITLES = 960;

export function CalendarScreen() {
    const [period, setPeriod] = useState("month");
    const [selected, setSelected] = useState(today);
    const mover = useEntryMove();
    const { width } = useWindowDimensions();
    const beside = width >= ROOM_FOR_BOTH;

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
            <DragArea>
                <View className={beside ? "flex-1 flex-row" : "flex-1"}>
                    <PeriodPane
                        period={period}
                        selected={selected}
                        onSelect={setSelected}
                        wide={width >= ROOM_FOR_TITLES}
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
            {mover.dialog}
        </TabScreen>
    );
}
