import { STAGES } from "../../../../domain/stages.js";
import { updateSearchIndex } from "../search/searchIndex.js";
import { countIdeasBy, findCards } from "../ideas/cards.js";

const sortOf = (stage) => (stage === "published" ? "published" : "nextDate");

/** Each stage's count and first `limits[stage]` cards, read together so that a card shows once. */
export async function readBoard(workspace, filter, limits) {
    if (filter.search) await updateSearchIndex(workspace);
    const [counts, ...pages] = await Promise.all([
        countIdeasBy(workspace, "stage", filter),
        ...STAGES.map((stage) =>
            findCards(workspace, { ...filter, stage, sort: sortOf(stage) }, limits[stage]),
        ),
    ]);
    return Object.fromEntries(
        STAGES.map((stage, index) => [stage, { cards: pages[index], count: counts[stage] ?? 0 }]),
    );
}
