const listeners = new Set();
const state = { type: "WIFI", isConnected: true, isInternetReachable: true };

/** The native half of expo-network. */
export const network = {
    getNetworkStateAsync: async () => state,
    addListener(event, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
};

export const reportConnection = () => listeners.forEach((listener) => listener(state));
