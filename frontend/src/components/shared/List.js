import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { ListCell } from "./ListCell";

// Otherwise a new first item would arrive above the top of the list, out of sight.
const NO_ANCHORING = { disabled: true };

const DRAWN_AHEAD = 250;

// By default the first screenful comes two rows at a time, each with a layout of its own.
const ALL_IN_SIGHT = { initialDrawBatchSize: 20 };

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
            overrideProps={ALL_IN_SIGHT}
            keyExtractor={byId}
            maintainVisibleContentPosition={NO_ANCHORING}
            keyboardShouldPersistTaps="handled"
            onEndReachedThreshold={1}
            {...props}
        />
    );
}
