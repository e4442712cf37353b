import { View } from "react-native";
import { FAB_CLEARANCE, GUTTER } from "../../constants/tokens.js";
import { List } from "./List.js";
import { SlowNotice } from "./SlowNotice.js";

/**
 * Spaced cards for what usePagedQuery returns. `empty` shows once the reading has ended, and `top`
 * is the room above the first.
 */
export function PagedList({
    items,
    loadMore,
    isSearching,
    unfinished,
    renderItem,
    header,
    empty,
    top = GUTTER,
    ...props
}) {
    return (
        <List
            data={items}
            renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
            ListHeaderComponent={
                <>
                    {isSearching && <SlowNotice message="Searching…" />}
                    {header}
                </>
            }
            ListEmptyComponent={items && !unfinished ? empty : null}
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
