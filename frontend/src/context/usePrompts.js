import { create } from "zustand";

/** The questions waiting for an answer, oldest first. */
export const usePrompts = create(() => ({ queue: [] }));

let lastId = 0;

function ask(question) {
    return new Promise((resolve) => {
        const id = ++lastId;
        const finish = (answer) => {
            usePrompts.setState(({ queue }) => ({ queue: queue.filter((p) => p.id !== id) }));
            resolve(answer);
        };
        usePrompts.setState(({ queue }) => ({ queue: [...queue, { ...question, id, finish }] }));
    });
}

/**
 * Asks { title, message, confirmLabel, cancelLabel, icon, tone }. An `offer` ({ label, icon,
 * onPress }) is a third way out, which counts as a cancel.
 */
export const confirm = async (question) => (await ask(question)) === true;

/** A `confirm` in the look of a deletion. */
export const confirmDelete = (question) =>
    confirm({ icon: "trash", tone: "error", confirmLabel: "Delete", ...question });

/** Offers { title, options }; resolves to an option's value, or undefined. */
export const choose = (question) => ask(question);

/** Answers every waiting question as if it had been cancelled. */
export const cancelPrompts = () => usePrompts.getState().queue.forEach(({ finish }) => finish());
