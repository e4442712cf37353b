const path = require("node:path");

// Leaves Node's fetch in place, since Expo's own needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const ES_MODULES = ["color", "uuid"];

function project(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...preset,
        displayName: platform,
        rootDir: __dirname,
        testMatch: ["**/__tests__/**/*.test.js"],
        resolver: "<rootDir>/testing/resolver.js",
        modulePaths: ["<rootDir>/node_modules"],
        modulePathIgnorePatterns: ["<rootDir>/dist/"],
        moduleNameMapper: {
            ...preset.moduleNameMapper,
            "\\.css$": "<rootDir>/testing/styles.js",
            "^axios$": require.resolve("axios"),
            "^react-native-draggable-flatlist$":
                "<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx",
        },
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
        ),
        setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
        setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
    };
}

module.exports = {
    projects: ["ios", "android"].map(project),
    globalSetup: path.join(__dirname, "testing/compileStyles.js"),
    testTimeout: 120_000,
};
