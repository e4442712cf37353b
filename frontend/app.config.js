const { withEntitlementsPlist } = require("expo/config-plugins");
const { PALETTES } = require("./src/constants/tokens.js");

const APP_ID = "app.videoscriptplanner";
const { brand } = PALETTES.light;

// Google's plugin throws without an id, and wants that id's parts in reverse order.
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const googlePlugins = googleIosClientId
    ? [
          [
              "@react-native-google-signin/google-signin",
              { iosUrlScheme: googleIosClientId.split(".").reverse().join(".") },
          ],
      ]
    : [];

// Only a paid Apple team can sign an app that has this entitlement.
const appleSignIn = process.env.EXPO_PUBLIC_APPLE_SIGN_IN !== "off";

/** Plugins add these whether or not the app uses them, and it sends no remote notifications. */
const withoutUnusedEntitlements = (config) =>
    withEntitlementsPlist(config, (mod) => {
        delete mod.modResults["aps-environment"];
        if (!appleSignIn) delete mod.modResults["com.apple.developer.applesignin"];
        return mod;
    });

module.exports = {
    name: "Video Script Planner",
    slug: "video-script-planner",
    version: "1.1.0",
    scheme: "videoscriptplanner",
    orientation: "default",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        usesAppleSignIn: appleSignIn,
        // The share sheet's "Save Image" ends an app that lacks this.
        infoPlist: { NSPhotoLibraryAddUsageDescription: "Save a stored picture to your photos." },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: "./assets/mark.png",
            monochromeImage: "./assets/mark.png",
            backgroundColor: brand,
        },
        // Without it, Android may deliver a reminder up to an hour late.
        permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
        blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    },
    web: { bundler: "metro", output: "single", favicon: "./assets/favicon.png" },
    plugins: [
        // The first plugin's changes are made last.
        withoutUnusedEntitlements,
        // An app built with the iOS 27 SDK ends at launch without it.
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        "./plugins/withReleaseSigning.js",
        "expo-router",
        "expo-apple-authentication",
        "expo-font",
        "expo-sqlite",
        "expo-status-bar",
        "expo-web-browser",
        ["expo-navigation-bar", { enforceContrast: false }],
        ["expo-secure-store", { faceIDPermission: false }],
        [
            "expo-sharing",
            {
                ios: { enabled: true, appGroupId: `group.${APP_ID}` },
                android: { enabled: true, singleShareMimeTypes: ["text/plain"] },
            },
        ],
        ["expo-notifications", { icon: "./assets/notification-icon.png", color: brand }],
        [
            "expo-image-picker",
            {
                photosPermission: "Choose pictures to keep beside your ideas.",
                cameraPermission: false,
                microphonePermission: false,
            },
        ],
        // The splash shows before the saved theme can be read, so it has a colour that suits both.
        [
            "expo-splash-screen",
            { image: "./assets/mark.png", imageWidth: 240, backgroundColor: brand },
        ],
        ...googlePlugins,
    ],
};
