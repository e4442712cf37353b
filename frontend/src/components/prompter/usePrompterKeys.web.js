import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useOpenDialogs } from "../../context/useOpenDialogs.js";
import { useLatest } from "../../hooks/useLatest.js";

const KEYS = {
    " ": ["togglePlay"],
    PageUp: ["page", -1],
    PageDown: ["page", 1],
    ArrowUp: ["changeSpeed", 1],
    ArrowRight: ["changeSpeed", 1],
    ArrowDown: ["changeSpeed", -1],
    ArrowLeft: ["changeSpeed", -1],
};

const hasOpenDialog = () => useOpenDialogs.getState().length > 0;

/** Whether the key is meant for what has the focus, as it is for someone who tabs to a control. */
function isTaken({ key, target }) {
    if (hasOpenDialog()) return true;
    if (key === " ") return target.matches("button, [role=button], [role=switch]");
    return key.startsWith("Arrow") && target.matches("input");
}

// A control that was clicked would go on taking the keys.
const dropFocus = ({ detail }) => detail > 0 && !hasOpenDialog() && document.activeElement.blur();

/** Runs `togglePlay()`, `page(±1)` and `changeSpeed(±1)` from a keyboard or a clicker. */
export function usePrompterKeys(actions) {
    const latest = useLatest(actions);
    useFocusEffect(
        useCallback(() => {
            function onKey(event) {
                const modified = event.altKey || event.ctrlKey || event.metaKey;
                if (!Object.hasOwn(KEYS, event.key) || modified || isTaken(event)) return;
                event.preventDefault();
                const [action, direction] = KEYS[event.key];
                if (direction || !event.repeat) latest.current[action](direction);
            }
            const listening = new AbortController();
            const options = { capture: true, signal: listening.signal };
            window.addEventListener("keydown", onKey, options);
            window.addEventListener("click", dropFocus, options);
            return () => listening.abort();
        }, [latest]),
    );
}
