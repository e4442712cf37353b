import { create } from "zustand";

/** The ids of the open dialogs, from the bottom one up. */
export const useOpenDialogs = create(() => []);

/** Puts a dialog above the others, and returns the function that takes it away. */
export function stackDialog(id) {
    useOpenDialogs.setState((ids) => [...ids, id], true);
    return () => useOpenDialogs.setState((ids) => ids.filter((other) => other !== id), true);
}
