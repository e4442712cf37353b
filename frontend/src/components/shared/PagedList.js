import { View } from "react-native";
import { FAB_CLEARANCE, GUTTER } from "../../constants/tokens.js";
import { List } from "./List.js";

const PADDING = { padding: GUTTER, paddingBottom: FAB_CLEARANCE };

/** Spaced cards for the `items` and `loadMore` of usePagedQuery; `empty` shows once they are read. */
export function PagedList({ items, loadMore, renderItem, header, empty, ...props }) {
    return (
        <List
            data={items}
            renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
            ListHeaderComponent={header}
            ListEmptyComponent={items && empty}
            contentContainerStyle={PADDING}
            onEndReached={loadMore}
            {...props}
        />
    );
}
