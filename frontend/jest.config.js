const path = require("node:path");

// Leaves Node's fetch in place, since Expo's own needs a phone.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const ES_MODULES = ["color", "uuid"];

// These reach no code that differs between the phones, so iOS speaks for both.
const SAME_ON_BOTH = [
    "src/constants/",
    "src/context/",
    "src/components/(?:board|calendar|campaigns|drag|labels|prompter)/",
    "src/components/ideas/__tests__/search",
    "src/services/(?:billing|database)/",
].map((pattern) => `<rootDir>/${pattern}`);

function project(platform) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    return {
        ...preset,
        displayName: platform,
        rootDir: __dirname,
        testMatch: ["**/__tests__/**/*.test.js"],
        testPathIgnorePatterns: ["/node_modules/", ...(platform === "android" ? SAME_ON_BOTH : [])],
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
