import { useRef } from "react";
import { View } from "react-native";
import { EmptyState } from "./EmptyState.js";
import { PagedList } from "./PagedList.js";
import { SearchField } from "./SearchField.js";

/** A PagedList of usePagedQuery's `results` beneath a search field; `noMatch` is a message. */
export function SearchableList({
    search,
    onSearch,
    results,
    placeholder,
    empty,
    noMatch,
    ...props
}) {
    const list = useRef(null);
    const { isOutdated, ...page } = results;

    function searchFor(text) {
        onSearch(text);
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }
    const clear = { label: "Clear search", onPress: () => searchFor("") };

    return (
        <>
            <View className="px-4 pt-4">
                <SearchField placeholder={placeholder} value={search} onChangeText={searchFor} />
            </View>
            <PagedList
                ref={list}
                {...page}
                empty={
                    search.trim() || isOutdated ? (
                        <EmptyState icon="search" message={noMatch} action={clear} />
                    ) : (
                        empty
                    )
                }
                {...props}
            />
        </>
    );
}
