import Constants from "expo-constants";

/** A release build is told its server. Under `npm run dev` it runs on the same computer as Expo. */
export function serverAddress() {
    const devPort = __DEV__ && process.env.EXPO_PUBLIC_API_PORT;
    if (devPort) return `http://${Constants.expoConfig.hostUri.replace(/:\d+$/, "")}:${devPort}`;
    const address = process.env.EXPO_PUBLIC_API_URL;
    if (!address) throw new Error("This build has no server address. Set EXPO_PUBLIC_API_URL.");
    return address.replace(/\/+$/, "");
}
