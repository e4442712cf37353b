import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { today } from "../../services/days.js";
import { DragArea } from "../drag/DragArea.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { TabScreen } from "../shared/TabScreen.js";
import { DayList } from "./DayList.js";
import { PeriodPane } from "./PeriodPane.js";

const PERIODS = [
    { value: "month", label: "Month" },
    { value: "week", label: "Week" },
];
const ROOM_FOR_BOTH = 700;

export function CalendarScreen() {
    const [period, setPeriod] = useState("month");
    const [selected, setSelected] = useState(today);
    const beside = useWindowDimensions().width >= ROOM_FOR_BOTH;

    return (
        <TabScreen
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
                        className={beside ? "w-1/2" : "max-h-[66%]"}
                    />
                    <DayList key={selected} day={selected} />
                </View>
            </DragArea>
        </TabScreen>
    );
}
