import { announce, expo, runTask, succeeds } from "./lib/commands.js";
import { installApp } from "./lib/dependencies.js";
import { expoArguments, startDevServer } from "./lib/devServer.js";
import { FRONTEND } from "./lib/paths.js";

await runTask(async () => {
    const { settings, server } = await startDevServer();
    try {
        await installApp();
        const { isEveryAddress, isLoopback } = await import("../backend/app/addresses.js");
        const { host, dataDir } = settings;
        const isPrivate = isLoopback(host);
        announce(`This is a development server. It has its own data, in ${dataDir}`);
        announce(
            isPrivate
                ? `Its API is on port ${server.port}, for this computer only (HOST=${host}).`
                : `Its API is on port ${server.port}, open to this network over plain HTTP. Use no real password.`,
        );
        announce("For a development build in place of Expo Go: npm run dev -- --dev-client");

        const words = expoArguments(process.argv.slice(2), { isPrivate });
        const ok = await succeeds(expo("start", ...words), {
            cwd: FRONTEND,
            env: {
                EXPO_NO_TELEMETRY: "1",
                EXPO_PUBLIC_API_PORT: String(server.port),
                EXPO_PUBLIC_API_URL: "",
                // The app looks for the API at the address that it was loaded from.
                ...(!isPrivate &&
                    !isEveryAddress(host) && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
            },
        });
        process.exitCode = ok ? 0 : 1;
    } finally {
        await server.close();
    }
});
