import { colord } from "colord";

/** A palette as the "r g b" variables that the Tailwind colours refer to. */
export const colorVariables = (colors) =>
    Object.fromEntries(
        Object.entries(colors).map(([role, color]) => {
            const { r, g, b } = colord(color).toRgb();
            return [`--${role}`, `${r} ${g} ${b}`];
        }),
    );
