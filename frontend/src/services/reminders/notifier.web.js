// One long timer would overflow after 24 days, and would not count the time a laptop sleeps.
const LONGEST_WAIT_MS = 15_000;

const waiting = new Map();
let openTapped = null;

async function show({ id, title }) {
    const options = { body: "To-do reminder", tag: id, icon: "/icon-192.png" };
    // Phone browsers show notifications only through a service worker.
    const registration = await navigator.serviceWorker?.getRegistration();
    if (registration?.active) await registration.showNotification(title, options);
    else {
        new Notification(title, options).onclick = () => {
            window.focus();
            openTapped?.(id);
        };
    }
}

function wait(reminder) {
    const remaining = () => Date.parse(reminder.at) - Date.now();
    const timer = setTimeout(
        () => {
            if (remaining() > 0) return wait(reminder);
            waiting.delete(reminder.id);
            // It fails only if the permission was withdrawn, which the to-do screens then say.
            show(reminder).catch(() => {});
        },
        Math.min(remaining(), LONGEST_WAIT_MS),
    );
    waiting.set(reminder.id, { reminder, timer });
}

/** The Notifier of a browser, which can alert only while the page is open. */
export const notifier = {
    schedule: async (id, title, at) => wait({ id, title, at }),

    async cancel(id) {
        clearTimeout(waiting.get(id)?.timer);
        waiting.delete(id);
    },

    async permission({ ask } = {}) {
        if (!globalThis.Notification) return "unsupported";
        const status = ask ? await Notification.requestPermission() : Notification.permission;
        return status === "default" ? "undetermined" : status;
    },

    mayRunLate: () => false,

    /** public/reminder-taps.js passes on the taps that reach the service worker. */
    onTap(open) {
        const onMessage = ({ data }) => data?.tappedReminder && open(data.tappedReminder);
        openTapped = open;
        navigator.serviceWorker?.addEventListener("message", onMessage);
        return () => {
            openTapped = null;
            navigator.serviceWorker?.removeEventListener("message", onMessage);
        };
    },

    scheduled: async () => [...waiting.values()].map(({ reminder }) => reminder),
};
