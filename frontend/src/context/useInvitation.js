import { useStore } from "zustand";
import { codeForThisServer, heldInvitation } from "../services/team/heldInvitation.js";

export const useHeldCode = () => useStore(heldInvitation, codeForThisServer);

export const useUntriedCode = () =>
    useStore(heldInvitation, (held) => (held.tried ? null : codeForThisServer(held)));
