import { useEffect } from "react";
import { View } from "react-native";
import { countOf } from "../../../../domain/text.js";
import { forgetCaptured, useCaptured } from "../../context/useCaptured.js";
import { useSearchQuery } from "../../hooks/useSearchQuery.js";
import { findHidden } from "../../services/capture/capture.js";
import { CARD_TABLES } from "../../services/ideas/cards.js";
import { Notice } from "../shared/Notice.js";

function HiddenNotice({ filter: { query, clear }, ids }) {
    const {
        result: ideas,
        unfinished,
        isOutdated,
    } = useSearchQuery(["hidden", ids, query], CARD_TABLES, query.search, (workspace) =>
        findHidden(workspace, ids, query),
    );
    if (!ideas?.length || unfinished || isOutdated) return null;
    const [message, label] =
        ideas.length === 1
            ? [`“${ideas[0].title}” is saved, but hidden by your filters.`, "Show it"]
            : [
                  `${countOf(ideas.length, "new idea")} are saved, but hidden by your filters.`,
                  "Show them",
              ];
    return (
        <View className="px-4 pb-2">
            <Notice message={message} action={{ label, onPress: clear }} />
        </View>
    );
}

/** Says so when the filter hides an idea that was just captured, until the filter changes. */
export function HiddenCaptures({ filter }) {
    const { ids } = useCaptured();
    useEffect(forgetCaptured, [filter.choices]);
    return filter.narrows && ids.length > 0 ? <HiddenNotice filter={filter} ids={ids} /> : null;
}
