import { useEffect } from "react";

/** Keeps the browser from scrolling, clicking or opening a menu during a drag; Escape cancels it. */
export function useBrowserDrag(area, store) {
    useEffect(() => {
        const listening = new AbortController();
        const listen = (node, types, listener) => {
            const options = { capture: true, passive: false, signal: listening.signal };
            types.forEach((type) => node.addEventListener(type, listener, options));
        };

        // Outlasts the drag, as a click follows the release, even after Escape.
        let held = false;
        const unsubscribe = store.subscribe(({ lifted }) => {
            held ||= Boolean(lifted);
        });
        listen(window, ["pointerup", "pointercancel"], () => setTimeout(() => (held = false)));

        // A browser only honours these if they were listening before the touch began.
        listen(area.current, ["touchmove", "touchend", "contextmenu"], (event) => {
            if (held && event.cancelable) event.preventDefault();
        });
        listen(area.current, ["click"], (event) => held && event.stopPropagation());
        listen(window, ["keydown"], ({ key }) => {
            const { lifted, end } = store.getState();
            if (key === "Escape" && lifted) end(lifted.source, false);
        });

        return () => {
            listening.abort();
            unsubscribe();
        };
    }, [area, store]);
}
