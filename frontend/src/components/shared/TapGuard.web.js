import { useEffect } from "react";
import { DOUBLE_TAP } from "./doubleTap.js";

const CONTROL = ["button", "checkbox", "link", "radio", "switch", "tab"]
    .map((role) => `[role=${role}]`)
    .join();
const HOLD_MS = 300;
const CLICK_FOLLOWS_LIFT_MS = 100;

let shield = null;

/** Lets the next tap on the same spot count, as it must on a stepper. */
export function allowRepeat() {
    shield?.remove();
}

/** Covers the spot of a tap for a moment. A control calls it only if its tap makes no click. */
export function guardSpot({ clientX, clientY }) {
    const { withinMs, withinPoints } = DOUBLE_TAP;
    const cover = document.createElement("div");
    cover.dataset.testid = "tap-shield";
    cover.style.cssText = `position: fixed; z-index: 1; cursor: pointer; touch-action: none;
        border-radius: 50%; padding: ${withinPoints}px;
        left: ${clientX - withinPoints}px; top: ${clientY - withinPoints}px`;
    cover.onmousedown = (event) => event.preventDefault();
    cover.onwheel = allowRepeat;
    allowRepeat();
    shield = document.body.appendChild(cover);
    // Unlike a timer, this starts with the next frame, so a slow screen cannot use it up.
    cover.animate(null, withinMs).onfinish = () => cover.remove();
}

function listen(signal) {
    const on = (type, listener) =>
        window.addEventListener(type, listener, { capture: true, signal });
    let press = {};

    // A browser aims a tap at what is under the finger as it lifts, which may have just arrived.
    // A short tap is let be, as it may be a near miss that the browser has put right.
    function letsThrough(event, control) {
        const follows = event.timeStamp - press.liftedAt < CLICK_FOLLOWS_LIFT_MS;
        if (!follows || event.detail === 0 || press.path.includes(control)) return true;
        if (press.path[0] !== shield && press.liftedAt - press.at < HOLD_MS) return true;
        event.preventDefault();
        event.stopPropagation();
        return false;
    }

    on("pointerdown", (event) => (press = { path: event.composedPath(), at: event.timeStamp }));
    on("pointerup", ({ timeStamp }) => (press.liftedAt = press.path && timeStamp));
    on("mousedown", (event) => {
        const field = event.target.closest(`input, textarea, ${CONTROL}`);
        if (field) letsThrough(event, field);
    });
    on("click", (event) => {
        const control = event.target.closest(CONTROL);
        // A click with no `detail` came from a key.
        if (control && letsThrough(event, control) && event.detail > 0) guardSpot(event);
    });
}

/** Keeps the second half of a double tap, and the lift after a hold, from pressing anything. */
export function TapGuard({ children }) {
    useEffect(() => {
        const listening = new AbortController();
        listen(listening.signal);
        return () => listening.abort();
    }, []);
    return children;
}
