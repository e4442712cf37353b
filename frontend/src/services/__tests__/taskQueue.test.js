import { createReadWriteQueue } from "../taskQueue.js";

const settle = () => new Promise((resolve) => setTimeout(resolve));

test("reads overlap, and a write waits for those before it and holds back those after", async () => {
    const queue = createReadWriteQueue();
    const running = {};
    const add = (kind, name) =>
        queue[kind](() => new Promise((resolve, reject) => (running[name] = { resolve, reject })));
    const results = Promise.allSettled([
        add("read", "slow"),
        add("read", "quick"),
        add("write", "write"),
        add("read", "late"),
    ]);

    await settle();
    running.quick.reject("no such table");
    await settle();
    expect(Object.keys(running)).toEqual(["slow", "quick"]);

    running.slow.resolve("rows");
    await settle();
    expect(Object.keys(running)).toEqual(["slow", "quick", "write"]);

    running.write.reject("disk full");
    await settle();
    running.late.resolve("more rows");
    expect((await results).map(({ value, reason }) => value ?? `failed: ${reason}`)).toEqual([
        "rows",
        "failed: no such table",
        "failed: disk full",
        "more rows",
    ]);
});
