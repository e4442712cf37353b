import { keepUnchanged } from "../keepUnchanged.js";

const board = (...ids) => ({
    counts: { idea: ids.length },
    columns: { idea: ids.map((id) => ({ id, statusIds: ["a"] })), ready: [{ id: "r" }] },
});

test("an equal result is the last one itself", () => {
    const before = board("a", "b");
    expect(keepUnchanged(before, board("a", "b"))).toBe(before);
});

test("a record that has moved in its list keeps its object, and so does another list", () => {
    const before = board("a", "b", "c");
    const after = keepUnchanged(before, board("c", "new", "b"));
    expect(after).toEqual(board("c", "new", "b"));
    expect(after.columns.idea[0]).toBe(before.columns.idea[2]);
    expect(after.columns.idea[2]).toBe(before.columns.idea[1]);
    expect(after.columns.ready).toBe(before.columns.ready);
});

test.each([
    [undefined, [{ id: "a" }]],
    [[{ id: "a", title: "Old" }], [null, { id: "a", title: "New" }]],
    [{ list: null }, { list: [1, 2] }],
    [{ list: [1, 2] }, { list: null }],
    [{ found: new Set([1]) }, { found: new Set([2]) }],
])("%j gives way to %j", (before, after) => {
    expect(keepUnchanged(before, after)).toEqual(after);
});
