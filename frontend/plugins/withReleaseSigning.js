const { withAppBuildGradle } = require("expo/config-plugins");

// Read by Gradle at build time, so that no password is written into the generated project.
const SIGNING = `
if (findProperty("PLANNER_KEYSTORE")) {
    android.signingConfigs.create("upload") {
        storeFile file(findProperty("PLANNER_KEYSTORE"))
        storePassword findProperty("PLANNER_KEYSTORE_PASSWORD")
        keyAlias findProperty("PLANNER_KEY_ALIAS")
        keyPassword findProperty("PLANNER_KEYSTORE_PASSWORD")
    }
    android.buildTypes.release.signingConfig = android.signingConfigs.upload
}
`;

/** Signs Android's release build with your own key, where Gradle's properties name one. */
module.exports = (config) =>
    withAppBuildGradle(config, (mod) => {
        if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
        return mod;
    });
