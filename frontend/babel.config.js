module.exports = (api) => {
    api.cache(true);
    return {
        presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
        env: {
            // Leaves the Paper components that the app does not use out of the bundle.
            production: { plugins: ["react-native-paper/babel"] },
            test: { plugins: ["./testing/importAsRequire.js"] },
        },
    };
};
