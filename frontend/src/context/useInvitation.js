import { useStore } from "zustand";
import { heldInvitation } from "../services/team/heldInvitation.js";

export const useHeldCode = () => useStore(heldInvitation, ({ code }) => code);

export const useUntriedCode = () =>
    useStore(heldInvitation, ({ code, tried }) => (tried ? null : code));
