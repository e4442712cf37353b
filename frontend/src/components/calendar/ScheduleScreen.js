import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { ENTRY_KINDS } from "../../../../domain/calendar.js";
import { fieldError } from "../../../../domain/records.js";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { formatDay } from "../../services/days.js";
import { MissingRecord } from "../editing/MissingRecord.js";
import { IdeaPicker } from "../ideas/IdeaPicker.js";
import { goBack } from "../shared/goBack.js";
import { InnerScreen } from "../shared/InnerScreen.js";
import { SegmentedControl } from "../shared/SegmentedControl.js";
import { ENTRY_LOOKS } from "./entryLooks.js";
import { useEntryMove } from "./useEntryMove.js";

const STILL_TO = { record: "unrecorded", publish: "unpublished" };
const KINDS = Object.keys(STILL_TO).map((value) => ({
    value,
    label: ENTRY_LOOKS[value].name,
    icon: ENTRY_LOOKS[value].icon,
}));

/** Picks an idea to record or to publish on the day that the address names. */
export function ScheduleScreen() {
    const { day } = useLocalSearchParams();
    const [kind, setKind] = useState("record");
    const [search, setSearch] = useState("");
    const results = useIdeaCards({ search: search.trim(), stage: STILL_TO[kind] });
    const { move } = useEntryMove();
    if (fieldError("ideas", "recordDate", day)) return <MissingRecord title="Schedule" />;

    const isOnDay = (idea) => idea[ENTRY_KINDS[kind].field] === day;
    const pick = async (idea) => (await move({ kind, record: idea }, day)) && goBack();

    return (
        <InnerScreen title={`Schedule for ${formatDay(day)}`}>
            <View className="px-4 pt-4">
                <SegmentedControl label="To do" options={KINDS} value={kind} onChange={setKind} />
            </View>
            <IdeaPicker
                search={search}
                onSearch={setSearch}
                results={results}
                pickedIds={results.items?.filter(isOnDay).map(({ id }) => id) ?? []}
                onPick={pick}
                empty={`No ideas are left to ${kind}. Capture one in the Ideas tab.`}
                noMatch="No ideas match."
            />
        </InnerScreen>
    );
}
