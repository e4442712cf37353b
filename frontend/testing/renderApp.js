import { timeoutManager } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/build/testing-library/mock-config";
import { resumeSession, useAuth } from "../src/context/useAuth.js";
import { usePreferences } from "../src/context/usePreferences.js";
import { hideToast } from "../src/context/useToast.js";
import { forgetSignIn, saveSignIn } from "../src/services/auth/savedSignIn.js";
import { reportAppState } from "./native/appState.js";
import { reportConnection } from "./native/network.js";

export { newAccount, server } from "./server.js";

// expo-router's renderRouter does the same under fake timers, which would stop sync and autosave.
process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
const routes = getMockContext("./app");
// Compiled now, so that the first test does not spend its time limit on it.
routes.keys().forEach(routes);

// Query caches are dropped after minutes, and Jest would wait for that.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
    clearTimeout: (timer) => clearTimeout(timer),
    setInterval: (callback, delay) => setInterval(callback, delay).unref(),
    clearInterval: (timer) => clearInterval(timer),
});

async function launch(url) {
    reportAppState("active");
    await resumeSession();
    render(<ExpoRoot context={routes} location={url} />);
    // The sync engine and the database update the screen by themselves, as they do on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

async function quit() {
    const { phase, session } = useAuth.getState();
    if (phase === "signedIn") await session.stop();
    useAuth.setState(useAuth.getInitialState());
    hideToast();
}

/** Starts the whole app at `url`, signed in as `account` if one is given. */
export async function renderApp({ account, url = "/" } = {}) {
    if (account) await saveSignIn(account);
    await launch(url);
}

/** Closes the app and starts it again from what the device has stored. */
export async function restartApp({ url = "/" } = {}) {
    screen.unmount();
    await quit();
    await launch(url);
}

/** Starts a sync, as a returning connection does. Wait for its effect with an assertion. */
export const syncNow = () => act(async () => reportConnection());

/** Sends the app to the "background", or makes it "active" again. */
export const setAppState = (state) => act(async () => reportAppState(state));

afterEach(async () => {
    await quit();
    await forgetSignIn();
    usePreferences.setState({ ...usePreferences.getInitialState(), loaded: true });
});
