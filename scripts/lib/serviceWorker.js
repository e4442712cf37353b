import path from "node:path";
import { TaskError } from "./commands.js";
import { FRONTEND, listFiles } from "./paths.js";

/** Matches the addresses of the app's own screens, given expo-router's route files. */
export function screenAddresses(routeFiles) {
    const firstSegments = routeFiles
        .map((file) => file.split("/").find((segment) => !segment.startsWith("(")))
        .map((segment) => segment.split(".")[0])
        .filter((segment) => /^[a-z]/.test(segment) && segment !== "index");
    return new RegExp(`^/(?:$|\\?|(?:${[...new Set(firstSegments)].join("|")})(?:$|[/?]))`);
}

/** Writes sw.js, which keeps the built files and answers for screens only, never for the API. */
export async function writeServiceWorker(folder) {
    const { generateSW } = await import("workbox-build");
    const { warnings } = await generateSW({
        globDirectory: folder,
        globPatterns: ["**/*"],
        // The default would skip the fonts and SQLite, which Expo puts under assets/node_modules.
        globIgnores: ["metadata.json"],
        maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
        dontCacheBustURLsMatching: /[.-][\da-f]{32}\./,
        navigateFallback: "index.html",
        navigateFallbackAllowlist: [screenAddresses(listFiles(path.join(FRONTEND, "app")))],
        swDest: path.join(folder, "sw.js"),
        importScripts: ["reminder-taps.js"],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        mode: "production",
        sourcemap: false,
    });
    if (warnings.length > 0) {
        throw new TaskError(`The web app would not open offline: ${warnings.join(" ")}`);
    }
}
