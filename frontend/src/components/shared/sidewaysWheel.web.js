const LINE_HEIGHT = 16;

function scrollSideways(event) {
    const { deltaX, deltaY, deltaMode, ctrlKey } = event;
    if (ctrlKey || Math.abs(deltaX) >= Math.abs(deltaY)) return;
    const row = event.currentTarget.firstElementChild;
    const before = row.scrollLeft;
    row.scrollLeft += deltaMode === WheelEvent.DOM_DELTA_PIXEL ? deltaY : deltaY * LINE_HEIGHT;
    // At the row's end the wheel goes back to scrolling the page.
    if (row.scrollLeft !== before) event.preventDefault();
}

/** A ref for the view around a horizontal ScrollView, which a plain mouse wheel then scrolls. */
export function sidewaysWheel(frame) {
    frame?.addEventListener("wheel", scrollSideways, { passive: false });
}
