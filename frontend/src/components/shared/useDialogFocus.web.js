import { useEffect, useEffectEvent, useState } from "react";
import { useOpenDialogs } from "../../context/useOpenDialogs.js";

// A dialog opened by one that has closed since gives the focus back to what opened that one.
let openers = [];

const isReachable = (element) => element.isConnected && !element.closest("[inert]");

function giveFocusBack() {
    if (document.activeElement === document.body)
        openers.findLast(isReachable)?.focus({ preventScroll: true });
    if (useOpenDialogs.getState().length === 0) openers = [];
}

/** Moves the focus into the `card` and back afterwards, and lets Escape close the top dialog. */
export function useDialogFocus({ card, onClose }) {
    const [opener] = useState(document.activeElement);
    const closeOnEscape = useEffectEvent((event) => {
        if (event.key !== "Escape" || event.isComposing || !isReachable(card.current)) return;
        event.stopImmediatePropagation();
        if (!event.repeat) onClose();
    });

    useEffect(() => {
        if (opener !== document.body) openers.push(opener);
        if (!card.current.contains(document.activeElement)) card.current.focus();
        const listener = (event) => closeOnEscape(event);
        window.addEventListener("keydown", listener, true);
        return () => {
            window.removeEventListener("keydown", listener, true);
            giveFocusBack();
        };
    }, [card, opener]);
}
