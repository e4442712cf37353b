import { createQueue } from "./database/database.js";

/** Wraps a task so that it never overlaps itself, and the calls made during a run share one more. */
export function oneAtATime(task) {
    const enqueue = createQueue();
    let waiting = null;
    return () =>
        (waiting ??= enqueue(() => {
            waiting = null;
            return task();
        }));
}
