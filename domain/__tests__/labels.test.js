import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { countsByLabel, newLabel, sortOrderChanges } from "../labels.js";

const withOrders = (sortOrders) => sortOrders.map((sortOrder, id) => ({ id, sortOrder }));

test("a move changes only the labels that it passes, gaps or not", () => {
    assert.deepEqual(sortOrderChanges(withOrders([0, 7, 3, 20, 21])), [
        { id: 1, sortOrder: 3 },
        { id: 2, sortOrder: 7 },
    ]);
    assert.deepEqual(sortOrderChanges(withOrders([2, 5, 9])), []);
});

test("any order holds after its changes, also when labels shared a place", () => {
    fc.assert(
        fc.property(fc.array(fc.integer({ min: -3, max: 8 })), (sortOrders) => {
            const after = [...sortOrders];
            for (const { id, sortOrder } of sortOrderChanges(withOrders(sortOrders)))
                after[id] = sortOrder;
            return after.every((sortOrder, index) => index === 0 || sortOrder > after[index - 1]);
        }),
        { seed: 3 },
    );
});

test("a new label goes last, in a colour of its own", () => {
    assert.deepEqual(newLabel([]), { color: "#EF4444", sortOrder: 4 });
    assert.deepEqual(newLabel([{ color: "#ef4444", sortOrder: 7 }]), {
        color: "#F97316",
        sortOrder: 8,
    });
});

test("an idea counts once for each of its labels", () => {
    const [a, b] = [randomUUID(), randomUUID()];
    assert.deepEqual(countsByLabel({ [a]: 2, [`${b},${a}`]: 3, "": 4, null: 5 }), {
        [a]: 5,
        [b]: 3,
    });
});
