import { useMemo, useState } from "react";
import { awaitsMove, withMove } from "../../../domain/board.js";
import { STAGES } from "../../../domain/stages.js";
import { readBoard } from "../services/board/readBoard.js";
import { CARD_TABLES } from "../services/ideas/cards.js";
import { useLocalQuery } from "./useLocalQuery.js";
import { usePageLimit } from "./usePageLimit.js";

const FIRST_PAGES = Object.fromEntries(STAGES.map((stage) => [stage, 12]));

/**
 * The columns for a filter, each growing by `loadMore(stage)`. `move(idea, stage)` shows at once,
 * and goes back unless `store(idea, stage)` resolves with true.
 */
export function useBoard(filter, store) {
    const [limits, setLimits] = usePageLimit(filter, FIRST_PAGES);
    const { data: stored, isPlaceholderData: isOutdated } = useLocalQuery(
        ["board", filter, limits],
        [...CARD_TABLES, "categories"],
        (workspace) => readBoard(workspace, filter, limits),
        { keepShowing: true },
    );

    const [moves, setMoves] = useState([]);
    const awaited = moves.filter((move) => awaitsMove(stored, move));
    if (awaited.length < moves.length) setMoves(awaited);
    const columns = useMemo(() => moves.reduce(withMove, stored), [moves, stored]);

    async function move(idea, stage) {
        if (stage === idea.stage) return;
        const pending = { idea, stage };
        setMoves((current) => [...current, pending]);
        if (await store(idea, stage)) return;
        setMoves((current) => current.filter((other) => other !== pending));
    }

    function loadMore(stage) {
        const { cards, count } = stored[stage];
        if (cards.length < count && cards.length === limits[stage])
            setLimits({ ...limits, [stage]: limits[stage] * 2 });
    }

    return { columns, isOutdated, move, loadMore };
}
