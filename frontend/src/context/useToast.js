import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

let lastId = 0;

/** Shows { message, tone, action: { label, onPress } } briefly, in place of any earlier toast. */
export const showToast = (toast) => useToast.setState({ toast: { ...toast, id: ++lastId } });

export const hideToast = () => useToast.setState({ toast: null });
