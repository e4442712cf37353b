const EDGE = 64;
const POINTS_PER_MS = 0.6;
const INTENT = 12;
// After a stall the board carries on from where it was, rather than leaping.
const LONGEST_FRAME_MS = 100;

const depth = (distance) => Math.min(1, Math.max(0, 1 - distance / EDGE));

/** How far one frame of a drag scrolls sideways: by the time passed, and faster nearer the edge. */
export function edgeScrollStep({ pointer, bounds, travel, ms }) {
    // A card that is lifted beside an edge has not yet been carried there.
    if (Math.abs(travel.x) < INTENT) return 0;
    const pull = depth(bounds.right - pointer.x) - depth(pointer.x - bounds.left);
    return pull * POINTS_PER_MS * Math.min(ms, LONGEST_FRAME_MS);
}
