import { useLayoutEffect } from "react";

// TextField asks for field-sizing. Firefox and older Safari lack it, and only they are measured.
const GROWS_BY_ITSELF = CSS.supports("field-sizing", "content");

function fitToText(node) {
    if (GROWS_BY_ITSELF || node?.tagName !== "TEXTAREA" || !node.offsetParent) return;
    // The frame keeps its height during the measurement, or the page's scroll position would jump.
    const frame = node.parentElement;
    frame.style.minHeight = `${frame.offsetHeight}px`;
    node.style.height = "0";
    node.style.height = `${node.scrollHeight}px`;
    frame.style.minHeight = "";
}

/** Keeps a text area as tall as its text, and returns the props that it needs for that. */
export function useGrowingInput(input, value) {
    useLayoutEffect(() => fitToText(input.current), [input, value]);
    return { rows: 1, onLayout: GROWS_BY_ITSELF ? undefined : () => fitToText(input.current) };
}
