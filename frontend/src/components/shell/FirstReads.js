import { useLayoutEffect, useState } from "react";
import { useDrafts } from "../../hooks/useDrafts.js";
import { useIdeaCards } from "../../hooks/useIdeaCards.js";
import { useIdeaCounts } from "../../hooks/useIdeaCounts.js";
import { FIRST_QUERY } from "../../hooks/useIdeaFilter.js";
import { useCategories, useStatuses } from "../../hooks/useLabels.js";
import { useStanding } from "../../hooks/useTeam.js";
import { useUpNextCounts } from "../../hooks/useUpNext.js";

function Reading({ onRead }) {
    const results = [
        useStanding().tabSet !== undefined,
        useStatuses(),
        useCategories(),
        useIdeaCards(FIRST_QUERY).items,
        useIdeaCounts("stage"),
        useUpNextCounts(),
        useDrafts([]),
    ];
    const isRead = results.every(Boolean);
    useLayoutEffect(() => onRead(isRead), [isRead, onRead]);
    return null;
}

/** Holds its children back until the labels and the Ideas tab are read, so that a launch draws once. */
export function FirstReads({ children }) {
    const [isRead, setIsRead] = useState(false);
    return isRead ? children : <Reading onRead={setIsRead} />;
}
