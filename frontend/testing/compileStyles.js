const { execFileSync } = require("node:child_process");
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

const FRONTEND = path.join(__dirname, "..");

/** Does Metro's work once for the whole run: turns the app's classes into each phone's styles. */
module.exports = () => {
    const folder = path.join(FRONTEND, ".expo");
    mkdirSync(folder, { recursive: true });
    for (const platform of ["ios", "android"]) {
        const css = execFileSync(
            process.execPath,
            [require.resolve("tailwindcss/lib/cli"), "--input", "global.css"],
            { cwd: FRONTEND, env: { ...process.env, NATIVEWIND_OS: platform }, stdio: "pipe" },
        );
        const styles = cssToReactNativeRuntime(css, {
            ...cssToReactNativeRuntimeOptions,
            inlineRem: 16,
        });
        writeFileSync(path.join(folder, `styles-${platform}.json`), JSON.stringify(styles));
    }
};
