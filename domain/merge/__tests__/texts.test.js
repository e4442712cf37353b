import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_KEPT_COPIES } from "../../limits.js";
import { inBothOrders, newScript, newWorkspace } from "./workspace.js";

const BASE = "a\nb\nc";
const outcome = (w) => [w.get("versions", w.version).body, ...w.copies(w.version)];

/** A run of autosaves from BASE, one a time unit from `stamp` on. */
const run =
    (stamp, ...texts) =>
    (w) => {
        if (outcome(w)[0] === "start") w.type(2, "start", BASE);
        texts.forEach((text, index) => w.type(stamp + index, texts[index - 1] ?? BASE, text));
    };

test("runs of autosaves on different lines merge, whichever is later", () => {
    inBothOrders(
        run(3, "a1\nb\nc", "a12\nb\nc", "a12\nnew\nb\nc"),
        run(9, "a\nb\nc3", "a\nb\nc34"),
        (w) => assert.deepEqual(outcome(w), ["a12\nnew\nb\nc34"]),
    );
});

test("a run that collided stays whole in its one copy, also when it moves to another line", () => {
    inBothOrders(run(3, "a1\nb\nc", "a1\nb\nc2", "a13\nb\nc2"), run(9, "A\nb\nc"), (w) =>
        assert.deepEqual(outcome(w), ["A\nb\nc", "body: a13\nb\nc2"]),
    );
});

test("a merge that would be over the limit keeps the two texts apart", () => {
    const [first, last] = ["x", "y"].map((letter) => letter.repeat(150_000));
    inBothOrders(run(3, `${first}\nb\nc`), run(4, `a\nb\n${last}`), (w) =>
        assert.deepEqual(outcome(w), [`a\nb\n${last}`, `body: ${first}\nb\nc`]),
    );
});

test("a change that needs one copy too many is rejected whole, and all others go on", () => {
    const w = newScript();
    w.type(50, "start", "winner");
    for (let count = 0; count < MAX_KEPT_COPIES; count++) w.type(2, "start", `loser ${count}`);
    assert.throws(() => w.edit("versions", w.version, 3, { hook: "Hook", body: "one more" }), {
        code: "too_many_copies",
    });
    assert.equal(w.get("versions", w.version).hook, "");

    w.type(4, "loser 0", "loser 0 goes on");
    w.type(51, "winner", "winner goes on");
    assert.equal(outcome(w)[0], "winner goes on");
    assert.ok(outcome(w).includes("body: loser 0 goes on"));
    assert.equal(w.copies(w.version).length, MAX_KEPT_COPIES);
});

test("finding free numbers for 1,000 equal names takes a few tries each", (t) => {
    const w = newWorkspace();
    const tries = t.mock.method(w.set, "isNameTaken");
    const name = "x".repeat(40);
    const ids = Array.from({ length: 1000 }, () => w.add("categories", 1, { name, color: "#000" }));
    assert.equal(new Set(ids.map((id) => w.get("categories", id).name)).size, 1000);
    assert.equal(w.get("categories", ids.at(-1)).name, `${"x".repeat(33)} (1000)`);
    assert.ok(tries.mock.callCount() < 4000);
});
