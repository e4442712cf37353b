import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { isEmbedded } from "../database/connection.js";
import { listenForNotifications, notify } from "../database/notifications.js";

/** Word that something of a user's may have changed, for held requests on every instance. */
export function createWakeups({ db, settings, log, background }) {
    const instance = randomUUID();
    const byUser = new EventEmitter().setMaxListeners(0);
    const stopping = new AbortController();
    let listening;

    return {
        /** Call it after the commit. The `client` that made the change is not woken. */
        announce(userId, client) {
            byUser.emit(userId, client);
            if (!isEmbedded(db)) background.run(() => notify(db, { instance, userId, client }));
        },

        /**
         * Calls `look` now and after each announcement for these users, and gives the first thing
         * that it finds, or null after `signal`.
         */
        async until(look, { userIds, client, signal }) {
            let wake;
            const hear = (author) => (!client || author !== client) && wake();
            for (const userId of userIds) byUser.on(userId, hear);
            signal.addEventListener("abort", () => wake());
            try {
                while (!signal.aborted) {
                    const woken = new Promise((resolve) => (wake = resolve));
                    const found = await look();
                    if (found) return found;
                    await woken;
                }
                return null;
            } finally {
                for (const userId of userIds) byUser.off(userId, hear);
            }
        },

        start() {
            if (isEmbedded(db)) return;
            listening = listenForNotifications(settings.databaseUrl, {
                signal: stopping.signal,
                onConnect: () => byUser.eventNames().forEach((userId) => byUser.emit(userId)),
                onMessage: (heard) =>
                    heard.instance !== instance && byUser.emit(heard.userId, heard.client),
                onError: (error) => log.warn(error),
            });
        },

        stop() {
            stopping.abort();
            return listening;
        },
    };
}
