import { useLayoutEffect } from "react";

function fitToText(node) {
    if (node?.tagName !== "TEXTAREA" || !node.offsetParent) return;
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
    return { rows: 1, onLayout: () => fitToText(input.current) };
}
