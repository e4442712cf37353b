/** Work that a reply does not wait for. Its failures are logged, and closing waits for it. */
export function createBackground({ log }) {
    const running = new Set();
    return {
        run(work) {
            const task = work()
                .catch((error) => log.error(error))
                .finally(() => running.delete(task));
            running.add(task);
        },
        settled: () => Promise.all(running),
    };
}
