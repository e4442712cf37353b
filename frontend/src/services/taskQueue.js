/** Starts tasks in the order given. Reads run beside each other, and a write runs alone. */
export function createReadWriteQueue() {
    let lastWrite = Promise.resolve();
    let allSoFar = lastWrite;
    return {
        read(task) {
            const result = lastWrite.then(task);
            allSoFar = Promise.allSettled([allSoFar, result]).then(() => {});
            return result;
        },
        write(task) {
            const result = allSoFar.then(task);
            allSoFar = lastWrite = result.catch(() => {});
            return result;
        },
    };
}

/** Runs tasks one at a time, in the order given. */
export const createQueue = () => createReadWriteQueue().write;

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
