import { DarkTheme, DefaultTheme } from "expo-router";

/** The app's theme in the shape that Paper reads. Importing Paper's own would bundle all of Paper. */
export function paperTheme({ colors, dark }) {
    return {
        dark,
        colors: {
            primary: colors.accent,
            onPrimary: colors.raised,
            primaryContainer: colors.brand,
            onPrimaryContainer: colors.onBrand,
            secondaryContainer: colors.low,
            onSecondaryContainer: colors.primary,
            inverseSurface: colors.raised,
            inverseOnSurface: colors.primary,
            inversePrimary: colors.accent,
            surfaceDisabled: colors.divider,
            onSurfaceDisabled: colors.muted,
            backdrop: `${colors.scrim}99`,
            background: colors.canvas,
            onBackground: colors.primary,
            surface: colors.raised,
            onSurface: colors.primary,
            surfaceVariant: colors.low,
            onSurfaceVariant: colors.secondary,
            outline: colors.outline,
            outlineVariant: colors.divider,
            error: colors.error,
            elevation: {
                level0: "transparent",
                ...Object.fromEntries([1, 2, 3, 4, 5].map((n) => [`level${n}`, colors.raised])),
            },
        },
    };
}

/** The app's theme in the shape that the navigators read, for the gaps behind transitions. */
export function navigationTheme({ colors, dark }) {
    return {
        ...(dark ? DarkTheme : DefaultTheme),
        colors: {
            primary: colors.accent,
            background: colors.canvas,
            card: colors.canvas,
            text: colors.primary,
            border: colors.divider,
            notification: colors.brand,
        },
    };
}
