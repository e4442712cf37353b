/** The web build is served by its own server; in development that runs on a port beside Expo's. */
export function serverAddress() {
    const { origin, protocol, hostname } = window.location;
    return __DEV__ ? `${protocol}//${hostname}:${process.env.EXPO_PUBLIC_API_PORT}` : origin;
}
