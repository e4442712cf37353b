import { View } from "react-native";
import { FAB_CLEARANCE, GUTTER } from "../../constants/tokens.js";
import { List } from "./List.js";

/**
 * Spaced cards for the `items` and `loadMore` of usePagedQuery. `empty` shows once they are read,
 * and `top` is the room above the first.
 */
export function PagedList({ items, loadMore, renderItem, header, empty, top = GUTTER, ...props }) {
    return (
        <List
            data={items}
            renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
            ListHeaderComponent={header}
            ListEmptyComponent={items && empty}
            contentContainerStyle={{
                paddingTop: top,
                paddingHorizontal: GUTTER,
                paddingBottom: FAB_CLEARANCE,
            }}
            onEndReached={loadMore}
            {...props}
        />
    );
}
