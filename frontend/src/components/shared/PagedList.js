import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { FAB_CLEARANCE, GUTTER } from "../../constants/tokens.js";

const PADDING = { padding: GUTTER, paddingBottom: FAB_CLEARANCE };
// Otherwise a new item would arrive above the top of the list, out of sight.
const NO_ANCHORING = { disabled: true };

/** Spaced cards for the `items` and `loadMore` of usePagedQuery; `empty` shows once they are read. */
export function PagedList({ items, loadMore, renderItem, header, empty, ...props }) {
    return (
        <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
            ListHeaderComponent={header}
            ListEmptyComponent={items && empty}
            contentContainerStyle={PADDING}
            maintainVisibleContentPosition={NO_ANCHORING}
            keyboardShouldPersistTaps="handled"
            onEndReached={loadMore}
            onEndReachedThreshold={1}
            {...props}
        />
    );
}
