import { create } from "zustand";

/** The ids of the ideas that were captured here since the Ideas filter last changed. */
export const useCaptured = create(() => ({ ids: [] }));

export const noteCaptured = (...ids) =>
    useCaptured.setState((state) => ({ ids: [...new Set([...state.ids, ...ids])] }));

export const forgetCaptured = () => useCaptured.setState({ ids: [] });
