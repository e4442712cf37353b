import { createContext, use } from "react";
import { PALETTES } from "../constants/tokens.js";

export const THEMES = {
    light: { colors: PALETTES.light, dark: false },
    dark: { colors: PALETTES.dark, dark: true },
};

export const ThemeContext = createContext(THEMES.light);

/** The colours in force, by role, for the places that a class cannot reach. */
export const useTheme = () => use(ThemeContext);
