import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { PRODUCT } from "../../backend/app/product.js";
import { expo, expoOptions } from "../lib/commands.js";
import { FRONTEND } from "../lib/paths.js";
import { temporaryFolder } from "./folders.js";

const fromApp = createRequire(path.join(FRONTEND, "package.json"));
const { AndroidConfig } = fromApp("expo/config-plugins");
const plist = fromApp("@expo/plist").default;

const SOURCES = ["app.config.js", "package.json", "assets", "plugins", "src/constants"];
const APPLE_SIGN_IN = "com.apple.developer.applesignin";

/** Generates the native projects, which needs neither SDK, and gives ways to read them. */
async function prebuild(t, platform, env) {
    const folder = temporaryFolder(t);
    const inside = (file) => path.join(folder, file);
    for (const name of SOURCES)
        cpSync(path.join(FRONTEND, name), inside(name), { recursive: true });
    symlinkSync(path.join(FRONTEND, "node_modules"), inside("node_modules"), "junction");
    const [node, ...args] = expo("prebuild", "--no-install", "--platform", platform);
    await promisify(execFile)(node, args, {
        cwd: folder,
        env: { ...process.env, CI: "1", ...expoOptions(env).env },
    });
    const text = (file) => readFileSync(inside(file), "utf8");
    const iosFile = (name) => plist.parse(text(`ios/VideoScriptPlanner/${name}`));
    return {
        inside,
        text,
        info: iosFile("Info.plist"),
        entitlements: iosFile("VideoScriptPlanner.entitlements"),
    };
}

const schemesOf = (info) => info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

test("the generated projects launch, and ask only for what the app uses", async (t) => {
    const { inside, text, info, entitlements } = await prebuild(t, "all");

    await t.test("the app states the server's version", () => {
        assert.equal(info.CFBundleShortVersionString, PRODUCT.version);
    });

    await t.test("iOS has the scene life cycle, the link scheme and HTTPS only", () => {
        const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
        assert.ok(scenes.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName);
        assert.ok(schemesOf(info).includes("videoscriptplanner"));
        assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    });

    await t.test("iOS's permission texts and entitlements", () => {
        const texts = Object.keys(info).filter((key) => key.endsWith("UsageDescription"));
        assert.deepEqual(texts.sort(), [
            // The development launcher's.
            "NSLocalNetworkUsageDescription",
            "NSPhotoLibraryAddUsageDescription",
            "NSPhotoLibraryUsageDescription",
        ]);
        assert.deepEqual(Object.keys(entitlements).sort(), [
            APPLE_SIGN_IN,
            "com.apple.security.application-groups",
        ]);
    });

    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
        inside("android/app/src/main/AndroidManifest.xml"),
    );

    await t.test("Android's permissions", () => {
        const named = (blocked) =>
            manifest["uses-permission"]
                .filter(({ $ }) => ($["tools:node"] === "remove") === blocked)
                .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
                .sort();
        assert.deepEqual(named(false), [
            "INTERNET",
            "READ_EXTERNAL_STORAGE",
            "SCHEDULE_EXACT_ALARM",
            "VIBRATE",
            "WRITE_EXTERNAL_STORAGE",
        ]);
        assert.deepEqual(named(true), ["CAMERA", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"]);
    });

    await t.test("both take text that other apps share", () => {
        const [{ "intent-filter": filters }] = manifest.application[0].activity;
        const sharing = filters.find(({ action }) => action[0].$["android:name"].endsWith(".SEND"));
        assert.deepEqual(
            sharing.data.map(({ $ }) => $["android:mimeType"]),
            ["text/plain"],
        );
        assert.deepEqual(entitlements["com.apple.security.application-groups"], [
            "group.app.videoscriptplanner",
        ]);
    });

    await t.test("Android has the link scheme, HTTPS only and a release key", () => {
        assert.ok(AndroidConfig.Scheme.hasScheme("videoscriptplanner", { manifest }));
        assert.equal(manifest.application[0].$["android:usesCleartextTraffic"], undefined);
        assert.match(text("android/app/build.gradle"), /release\.signingConfig = .*upload/);
    });
});

test("a build can add Google's return address, and leave out what needs a paid Apple team", async (t) => {
    const { info, entitlements } = await prebuild(t, "ios", {
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
        EXPO_PUBLIC_APPLE_SIGN_IN: "off",
    });
    assert.ok(schemesOf(info).includes("com.googleusercontent.apps.1-ios"));
    assert.equal(entitlements[APPLE_SIGN_IN], undefined);
});
