import { View } from "react-native";
import { InnerScreen } from "../shared/InnerScreen.js";
import { AssignedList } from "./AssignedList.js";
import { TeamOptions } from "./TeamOptions.js";

/** The assigned ideas under More, for someone with a workspace of their own. */
export function AssignedScreen() {
    return (
        <InnerScreen title="Assigned" headerRight={<TeamOptions />}>
            <View className="flex-1 pt-3">
                <AssignedList />
            </View>
        </InnerScreen>
    );
}
