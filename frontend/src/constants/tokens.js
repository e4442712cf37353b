// The app's only colour literals. Tailwind, Paper and the app config all read them here.

const BOTH_THEMES = { brand: "#D32F2F", onBrand: "#FFFFFF", outline: "#757575", scrim: "#000000" };

export const PALETTES = {
    light: {
        ...BOTH_THEMES,
        canvas: "#F5F5F5",
        low: "#EBEBEB",
        raised: "#FFFFFF",
        divider: "#DDDDDD",
        primary: "#111111",
        secondary: "#444444",
        muted: "#616161",
        accent: "#B71C1C",
        error: "#B91C1C",
        warning: "#92400E",
        success: "#047857",
    },
    dark: {
        ...BOTH_THEMES,
        canvas: "#000000",
        low: "#181818",
        raised: "#232323",
        divider: "#333333",
        primary: "#FFFFFF",
        secondary: "#CCCCCC",
        muted: "#9E9E9E",
        accent: "#FF6B6B",
        error: "#F87171",
        warning: "#F59E0B",
        success: "#10B981",
    },
};

export const GUTTER = 16;
export const READABLE_WIDTH = 720;
export const TAB_BAR_HEIGHT = 60;

/** The room a list leaves at its end so that the "+" button covers nothing. */
export const FAB_CLEARANCE = 96;
