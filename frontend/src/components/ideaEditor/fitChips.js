const GAP = 8;
const ROWS = 2;

function fits(widths, rowWidth) {
    let [rows, used] = [1, -GAP];
    for (const width of widths) {
        used += GAP + width;
        if (used > rowWidth && used > width) [rows, used] = [rows + 1, width];
    }
    return rows <= ROWS;
}

/**
 * How many of the chips, by their `widths`, fit in two rows behind the `leading` one: all of them
 * if the `last` one does too, or else as many as leave room for the `more` one.
 */
export function countFitting({ rowWidth, leading, widths, last, more }) {
    if (fits([leading, ...widths, last], rowWidth)) return widths.length;
    let count = widths.length - 1;
    while (count > 0 && !fits([leading, ...widths.slice(0, count), more], rowWidth)) count -= 1;
    return Math.max(0, count);
}
