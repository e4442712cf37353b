import { FlashList } from "@shopify/flash-list";
import { ListCell } from "./ListCell";

// Otherwise a new first item would arrive above the top of the list, out of sight.
const NO_ANCHORING = { disabled: true };

const byId = (item) => item.id;

/** FlashList with the app's habits, for items that have an `id`. */
export function List(props) {
    return (
        <FlashList
            CellRendererComponent={ListCell}
            keyExtractor={byId}
            maintainVisibleContentPosition={NO_ANCHORING}
            keyboardShouldPersistTaps="handled"
            onEndReachedThreshold={1}
            {...props}
        />
    );
}
