import { View } from "react-native";
import { FAB } from "react-native-paper";

const ROUND = { borderRadius: 28 };

/** The "+" at the bottom right of its parent; end the list beneath with FAB_CLEARANCE. */
export function Fab({ label, onPress }) {
    return (
        <View className="absolute bottom-4 right-4 rounded-full bg-canvas p-1">
            <FAB
                icon="add"
                mode="flat"
                animated={false}
                customSize={56}
                accessibilityLabel={label}
                onPress={onPress}
                style={ROUND}
            />
        </View>
    );
}
