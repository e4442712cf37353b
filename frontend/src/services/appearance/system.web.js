import { colorVariables } from "./variables.js";

/** A browser keeps reporting the system's scheme, so there is nothing to override. */
export function applyThemeChoice() {}

/** Paints what lies outside the app's root view: the page, its dialogs and the browser's bar. */
export function paintSurroundings({ colors, dark }) {
    const { style } = document.documentElement;
    for (const [name, value] of Object.entries(colorVariables(colors))) {
        style.setProperty(name, value);
    }
    style.colorScheme = dark ? "dark" : "light";
    style.backgroundColor = colors.canvas;
    document.querySelector('meta[name="theme-color"]').content = colors.canvas;
}
