import assert from "node:assert/strict";
import { test } from "node:test";
import { awaitsMove, withMove } from "../board.js";
import { STAGES } from "../stages.js";

const card = (id, stage, fields) => ({ id, stage, createdAt: "2027-01-02", ...fields });

function boardWith(idea) {
    const cards = [
        card("soon", "editing", { publishDate: "2027-03-01" }),
        card("later", "editing", { publishDate: "2027-03-09" }),
        card("undated", "editing", { createdAt: "2027-01-01" }),
    ];
    return {
        ...Object.fromEntries(STAGES.map((stage) => [stage, { cards: [], count: 0 }])),
        idea: { cards: [idea], count: 1 },
        editing: { cards, count: 500 },
    };
}

function orderAfterMoving(fields) {
    const idea = card("moved", "idea", fields);
    return withMove(boardWith(idea), { idea, stage: "editing" }).editing.cards.map(({ id }) => id);
}

test("a moved card lands by the date that still counts in its new stage", () => {
    const dated = orderAfterMoving({ recordDate: "2027-02-01", publishDate: "2027-03-05" });
    assert.deepEqual(dated, ["soon", "moved", "later", "undated"]);
    const undated = orderAfterMoving({ recordDate: "2027-02-01" });
    assert.deepEqual(undated, ["soon", "later", "moved", "undated"]);
});

test("a move is counted once, and is awaited until the card has left", () => {
    const move = { idea: card("moved", "idea"), stage: "editing" };
    const before = boardWith(move.idea);
    const after = withMove(before, move);
    assert.deepEqual([after.idea.count, after.editing.count], [0, 501]);
    assert.deepEqual(withMove(after, move), after);
    assert.deepEqual([awaitsMove(before, move), awaitsMove(after, move)], [true, false]);
});

test("a card lands in Published by its publish date, latest first and undated last", () => {
    const cards = ["2027-01-05", "2026-06-01"].map((day) =>
        card(day, "published", { publishDate: day }),
    );
    function placeOf(publishDate) {
        const idea = card("moved", "idea", { publishDate });
        const board = { ...boardWith(idea), published: { cards, count: 2 } };
        const { published } = withMove(board, { idea, stage: "published" });
        return published.cards.findIndex(({ id }) => id === "moved");
    }
    assert.deepEqual(["2027-01-06", "2026-12-01", null].map(placeOf), [0, 1, 2]);
});
