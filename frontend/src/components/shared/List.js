import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { Platform } from "react-native";
import { ListCell } from "./ListCell";

// Otherwise a new first item would arrive above the top of the list, out of sight.
const NO_ANCHORING = { disabled: true };

// FlashList's own distances.
const DRAWN_AHEAD = Platform.OS === "web" ? 500 : 250;

const byId = (item) => item.id;

/** FlashList with the app's habits, for items that have an `id`. */
export function List(props) {
    // The rows in sight are shown before those beyond them are drawn.
    const [drawDistance, setDrawDistance] = useState(0);
    return (
        <FlashList
            drawDistance={drawDistance}
            onLoad={() => setDrawDistance(DRAWN_AHEAD)}
            CellRendererComponent={ListCell}
            keyExtractor={byId}
            maintainVisibleContentPosition={NO_ANCHORING}
            keyboardShouldPersistTaps="handled"
            onEndReachedThreshold={1}
            {...props}
        />
    );
}
