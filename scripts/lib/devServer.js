import path from "node:path";
import { ROOT } from "./paths.js";
import { loadServer } from "./server.js";

const DEV_DATA = path.join(ROOT, ".dev-data");
const DEV_PORT = "8001";

// Nothing that leads to the real data, or says how the real server is published.
const SHARED_VARIABLE =
    /^(?:HOST$|LOG_LEVEL$|PRIVACY_URL$|GOOGLE_|WHATSAPP_|APPLE_(?!SERVICES_ID))/;

/** The variables of the development server, given those of the real one. */
export function devVariables(env) {
    const shared = Object.entries(env).filter(
        ([name, value]) => value && SHARED_VARIABLE.test(name),
    );
    return {
        HOST: "0.0.0.0",
        ...Object.fromEntries(shared),
        PORT: env.DEV_PORT || DEV_PORT,
        DATA_DIR: DEV_DATA,
    };
}

/** Expo's arguments: the user's own, for Expo Go unless they say otherwise, and as private as the API. */
export function expoArguments(words, { isPrivate }) {
    const has = (...flags) => words.some((word) => flags.includes(word.split("=")[0]));
    const hostIsChosen = has("--host", "-m", "--lan", "--localhost", "--tunnel", "--offline");
    return [
        ...(has("--go", "-g", "--dev-client", "-d") ? [] : ["--go"]),
        ...(isPrivate && !hostIsChosen ? ["--localhost"] : []),
        ...words,
    ];
}

/** Starts the API on data of its own, and gives it with its settings. */
export async function startDevServer() {
    try {
        const { settings, startServer } = await loadServer(devVariables);
        return { settings, server: await startServer(settings) };
    } catch (error) {
        error.message = error.message.replace(/\bPORT\b/, "DEV_PORT");
        throw error;
    }
}
