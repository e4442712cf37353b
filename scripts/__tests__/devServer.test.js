import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { DEFAULT_SETTINGS, readSettings } from "../../backend/app/settings.js";
import { devVariables, expoArguments } from "../lib/devServer.js";
import { ROOT } from "../lib/paths.js";

const devSettings = (env) => readSettings(devVariables(env));

test("the development server takes nothing that leads to the real one", () => {
    const googleClientId = "1.apps.googleusercontent.com";
    const settings = devSettings({
        PORT: "8000",
        HOST: "",
        DATA_DIR: "/var/lib/planner",
        DATABASE_URL: "postgres://planner@localhost/planner",
        PUBLIC_URL: "https://planner.example.com",
        TRUST_PROXY: "1",
        HTTPS_CERT: "cert.pem",
        SMTP_URL: "smtps://mail.example.com",
        APPLE_SERVICES_ID: "com.example.web",
        GOOGLE_CLIENT_ID: googleClientId,
    });
    const dataDir = path.join(ROOT, ".dev-data");
    const own = { host: "0.0.0.0", port: 8001, dataDir, googleClientId };
    assert.deepEqual(settings, { ...DEFAULT_SETTINGS, ...own });
});

test("it honours HOST and DEV_PORT", () => {
    const { host, port } = devSettings({ HOST: "127.0.0.1", DEV_PORT: "9100" });
    assert.deepEqual([host, port], ["127.0.0.1", 9100]);
});

test("Expo serves Expo Go or a development build, and stays as private as the API", () => {
    for (const [words, isPrivate, expected] of [
        [[], false, ["--go"]],
        [["--dev-client"], false, ["--dev-client"]],
        [["--clear"], true, ["--go", "--localhost", "--clear"]],
        [["-d", "--host=lan"], true, ["-d", "--host=lan"]],
    ]) {
        assert.deepEqual(expoArguments(words, { isPrivate }), expected);
    }
});
