import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { createStore } from "zustand";
import {
    MAX_SCHEDULED,
    planReminders,
    reminderOf,
    SHORTEST_NOTICE_MS,
} from "../../../../domain/reminders.js";
import { findRecords, listRecords } from "../database/records.js";
import { oneAtATime } from "../taskQueue.js";

const EXACT_TIMES_ASKED = "exactTimesAsked";

const isAhead = (at, now) => Date.parse(at) > now + SHORTEST_NOTICE_MS;

async function wantedReminders(db, scheduled, now) {
    const earliest = new Date(now + SHORTEST_NOTICE_MS).toISOString();
    const upcoming = await listRecords(db, "todos", {
        where: "done = 0 AND remindAt > ?",
        params: [earliest],
        orderBy: "remindAt, rowid",
        limit: MAX_SCHEDULED,
    });
    // Android and browsers can run late, and a reminder that they still hold must get its turn.
    const due = scheduled.filter(({ at }) => at <= earliest);
    const todos = await findRecords(
        db,
        "todos",
        due.map(({ id }) => id),
    );
    const late = due.filter(({ id, at }) => todos.has(id) && reminderOf(todos.get(id))?.at === at);
    return [...late, ...upcoming.map(reminderOf)];
}

/**
 * Keeps a Notifier's reminders equal to the nearest ones of the open to-dos. `state` is a store of
 * { permission, hasReminders, offerExactTimes, error }.
 */
export function startReminders({ workspace, notifier }) {
    const state = createStore(() => ({ permission: null, hasReminders: false, error: null }));
    let stopped = false;
    /** From outside the app, where the user may have allowed exact times. */
    let cameBack = true;

    async function bringUpToDate() {
        const [permission, scheduled] = await Promise.all([
            notifier.permission(),
            notifier.scheduled(),
        ]);
        const wanted = await workspace.read((db) =>
            wantedReminders(db, scheduled, workspace.now()),
        );
        const mayRunLate = notifier.mayRunLate();
        const offerExactTimes = mayRunLate && !(await AsyncStorage.getItem(EXACT_TIMES_ASKED));
        state.setState({ permission, hasReminders: wanted.length > 0, offerExactTimes });
        const plan = planReminders(scheduled, wanted);
        // An alarm keeps the exactness that it was set with. Android replaces one of the same id.
        if (mayRunLate && cameBack)
            plan.schedule = wanted.filter(({ at }) => isAhead(at, workspace.now()));
        cameBack = false;
        for (const { id } of plan.cancel) await notifier.cancel(id);
        if (permission !== "granted") return;
        await Promise.all(
            plan.schedule.map(({ id, title, at }) => notifier.schedule(id, title, at)),
        );
    }

    const reconcile = oneAtATime(async () => {
        if (stopped) return;
        await bringUpToDate().then(
            () => state.setState({ error: null }),
            (error) => state.setState({ error }),
        );
    });

    const unsubscribe = workspace.subscribe((tables) => tables.has("todos") && reconcile());
    function onReturn() {
        cameBack = true;
        return reconcile();
    }
    const foreground = AppState.addEventListener("change", (to) => to === "active" && onReturn());

    return {
        state,
        begin: () => void reconcile(),
        reconcile,
        async askPermission() {
            await notifier.permission({ ask: true });
            await reconcile();
        },
        mayRunLate: notifier.mayRunLate,
        async askForExactTimes() {
            await notifier.askForExactTimes();
            await AsyncStorage.setItem(EXACT_TIMES_ASKED, "true");
            await onReturn();
        },
        syncStep: () => void reconcile(),
        // Reminders outlive an expired sign-in, as the to-dos do.
        stop() {
            stopped = true;
            unsubscribe();
            foreground.remove();
            return reconcile();
        },
        async erase() {
            for (const { id } of await notifier.scheduled()) await notifier.cancel(id);
        },
    };
}
