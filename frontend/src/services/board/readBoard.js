import { STAGES } from "../../../../domain/stages.js";
import { countIdeasBy, findCards } from "../ideas/cards.js";

async function readColumn(workspace, filter, stage, limit) {
    const query = { ...filter, stage, sort: "nextDate" };
    if (!filter.publishBy) return findCards(workspace, query, limit);
    // With `publishBy`, findCards answers for every stage at once.
    const due = await findCards(workspace, query, -1);
    return due.filter((card) => card.stage === stage).slice(0, limit);
}

/** Each stage's count and first `limits[stage]` cards, read together so that a card shows once. */
export async function readBoard(workspace, filter, limits) {
    const [counts, ...pages] = await Promise.all([
        countIdeasBy(workspace, "stage", filter),
        ...STAGES.map((stage) => readColumn(workspace, filter, stage, limits[stage])),
    ]);
    return Object.fromEntries(
        STAGES.map((stage, index) => [stage, { cards: pages[index], count: counts[stage] ?? 0 }]),
    );
}
