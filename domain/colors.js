import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";
import { NEUTRAL_COLOR } from "./starters.js";

extend([a11y]);

const BLACK = "#000000";
const WHITE = "#FFFFFF";
const FAINTEST_VISIBLE_CONTRAST = 1.5;
const GOLDEN_ANGLE = 137.508;

export const SWATCHES = [
    { name: "Red", color: "#EF4444" },
    { name: "Orange", color: "#F97316" },
    { name: "Gold", color: "#EAB308" },
    { name: "Lime", color: "#84CC16" },
    { name: "Green", color: "#10B981" },
    { name: "Teal", color: "#14B8A6" },
    { name: "Sky", color: "#0EA5E9" },
    { name: "Blue", color: "#3B82F6" },
    { name: "Purple", color: "#8B5CF6" },
    { name: "Pink", color: "#EC4899" },
    { name: "Brown", color: "#A16207" },
    { name: "Grey", color: NEUTRAL_COLOR },
];

const toHex = (color) => colord(color).toHex().toUpperCase();

/** Black or white, whichever reads better on the colour. */
export function labelColorOn(color) {
    const fill = colord(color);
    return fill.contrast(BLACK) >= fill.contrast(WHITE) ? BLACK : WHITE;
}

/** Whether a patch of the colour needs an outline to be seen on the surface. */
export const vanishesOn = (color, surface) =>
    colord(color).contrast(surface) < FAINTEST_VISIBLE_CONTRAST;

/** "#RRGGBB" from a hex colour as people type it, or null. */
export function parseHexColor(typed) {
    const match = /^#?((?:[0-9a-f]{3}){1,2})$/i.exec(typed.normalize("NFKC").replace(/\s/g, ""));
    return match && toHex(`#${match[1]}`);
}

/** The first free swatch, then hues spread around the wheel. Never the grey of "no status". */
export function unusedColor(usedColors) {
    const taken = new Set([NEUTRAL_COLOR, ...usedColors].map(toHex));
    const swatch = SWATCHES.find(({ color }) => !taken.has(color));
    if (swatch) return swatch.color;

    const hues = Array.from({ length: taken.size + 1 }, (_, step) =>
        toHex({ h: (step * GOLDEN_ANGLE) % 360, s: 70, l: 50 }),
    );
    return hues.find((color) => !taken.has(color)) ?? hues[0];
}
