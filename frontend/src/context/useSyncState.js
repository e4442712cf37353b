import { create } from "zustand";

/** What the sync engine last reported. */
export const useSyncState = create(() => ({ problem: null, progress: null, slow: false }));
