/** A Notifier that lists its calls. `takeCalls` gives those made since it was last asked. */
export function createRecordingNotifier() {
    const pending = new Map();
    const calls = [];
    return {
        takeCalls: () => calls.splice(0),
        async schedule(id, title, at) {
            calls.push(["schedule", title]);
            pending.set(id, { id, title, at });
        },
        async cancel(id) {
            calls.push(["cancel", pending.get(id).title]);
            pending.delete(id);
        },
        permission: async () => "granted",
        mayRunLate: () => false,
        scheduled: async () => [...pending.values()],
    };
}
