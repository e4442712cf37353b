import Constants from "expo-constants";

/** A release build is told its server. In development it runs beside Expo, on the same computer. */
export function serverAddress() {
    if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, "");
    const { hostUri } = Constants.expoConfig;
    if (!hostUri) throw new Error("This build has no server address. Set EXPO_PUBLIC_API_URL.");
    return `http://${hostUri.replace(/:\d+$/, "")}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
