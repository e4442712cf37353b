const listeners = new Set();

/** React Native's AppState, starting in the foreground. */
export const appState = {
    currentState: "active",
    addEventListener(type, listener) {
        if (type === "change") listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    },
};

export function reportAppState(state) {
    appState.currentState = state;
    listeners.forEach((listener) => listener(state));
}
