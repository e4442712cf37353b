const { PALETTES, READABLE_WIDTH } = require("./src/constants/tokens.js");

// Each role is a variable that ThemeProvider fills, so no class needs a dark variant.
const colors = Object.fromEntries(
    Object.keys(PALETTES.light).map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
);

module.exports = {
    content: ["./app/**/*.js", "./src/**/*.js"],
    presets: [require("nativewind/preset")],
    darkMode: "class",
    // Otherwise every element gets its own copy of fifty variables, which slows the browser's styling.
    experimental: { optimizeUniversalDefaults: true },
    corePlugins: { backgroundOpacity: false, borderOpacity: false, textOpacity: false },
    theme: {
        colors: { ...colors, transparent: "transparent" },
        extend: { maxWidth: { readable: `${READABLE_WIDTH}px` } },
    },
};
