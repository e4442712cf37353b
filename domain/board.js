import { nextDate } from "./ideas.js";
import { STAGES } from "./stages.js";

const NO_DATE = "~";
const dayOf = (card) => nextDate(card)?.day ?? NO_DATE;

const isOlder = (card, other) => card.createdAt + card.id < other.createdAt + other.id;

/** Published goes by publish date, latest first, and the other stages by the nearest date. */
function comesAfter(card, other) {
    const [day, otherDay] =
        card.stage === "published"
            ? [other.publishDate ?? "", card.publishDate ?? ""]
            : [dayOf(card), dayOf(other)];
    return day === otherDay ? isOlder(card, other) : day > otherDay;
}

/** Whether a board of { [stage]: { cards, count } } still shows the idea in the stage it left. */
export const awaitsMove = (board, { idea }) =>
    board[idea.stage].cards.some(({ id }) => id === idea.id);

/** The board as it will be once the move is stored. */
export function withMove(board, { idea, stage }) {
    const moved = { ...idea, stage };
    const columnOf = (columnStage) => {
        const column = board[columnStage];
        if (columnStage !== stage && columnStage !== idea.stage) return column;
        const cards = column.cards.filter(({ id }) => id !== idea.id);
        if (columnStage === stage) {
            const next = cards.findIndex((card) => comesAfter(card, moved));
            cards.splice(next < 0 ? cards.length : next, 0, moved);
        }
        return { cards, count: column.count + cards.length - column.cards.length };
    };
    return Object.fromEntries(STAGES.map((columnStage) => [columnStage, columnOf(columnStage)]));
}
