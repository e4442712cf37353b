import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/lib/chromium.js";

export default defineConfig({
    testDir: "e2e",
    testMatch: "*.spec.js",
    outputDir: "test-results/browser",
    globalSetup: "./e2e/support/globalSetup.js",
    fullyParallel: true,
    workers: "100%",
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: "en-GB",
        timezoneId: "UTC",
        serviceWorkers: "block",
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath: findChromium(),
            args: [
                "--disable-background-networking",
                "--disable-component-update",
                "--disable-gpu",
                "--disable-quic",
                "--disable-sync",
                "--no-first-run",
            ],
        },
    },
});
