import { screen, waitFor } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import { AppleAuthenticationButton } from "expo-apple-authentication";
import Apple from "expo-apple-authentication/build/ExpoAppleAuthentication";
import Browser from "expo-web-browser/build/ExpoWebBrowser";
import { Linking, Platform } from "react-native";
import { processForTests } from "../../../../testing/processForTests.js";
import { renderApp, restartApp, server, setAppState } from "../../../../testing/renderApp.js";
import { press, type } from "../../../../testing/user.js";
import { useAuth } from "../../../context/useAuth.js";
import { readSecret } from "../../../services/auth/secretStorage.js";

const mockGoogle = {
    getConstants: () => ({
        SIGN_IN_CANCELLED: "cancelled",
        PLAY_SERVICES_NOT_AVAILABLE: "no_play",
    }),
    configure: jest.fn(),
    playServicesAvailable: jest.fn(),
    signIn: jest.fn(),
    clearCachedAccessToken: jest.fn(),
    signOut: jest.fn(),
};

jest.mock(
    "../../../../node_modules/@react-native-google-signin/google-signin/lib/module/spec/NativeGoogleSignin",
    () => ({ NativeModule: mockGoogle }),
);
jest.mock("expo-apple-authentication/build/ExpoAppleAuthentication", () => ({
    requestAsync: jest.fn(),
}));
jest.mock("expo-web-browser/build/ExpoWebBrowser", () => ({
    openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
}));
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: jest.fn() }));

const IOS_CLIENT_ID = "1-ios.apps.googleusercontent.com";
const onIos = Platform.OS === "ios";

const providers = processForTests(require.resolve("../../../../testing/providersProcess.mjs"));
const { ask } = providers;

beforeEach(async () => {
    process.env.EXPO_PUBLIC_API_URL = providers.url;
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = IOS_CLIENT_ID;
    isRunningInExpoGo.mockReturnValue(false);
    [...Object.values(mockGoogle), Browser.openBrowserAsync].forEach((call) => call.mockClear?.());
    await ask("setOutage", null);
});

const failure = (code) => Object.assign(new Error("From the native module"), { code });

async function signedInUser() {
    await screen.findByText("No ideas yet. Tap + to capture one.");
    return useAuth.getState().session.user;
}

async function expectSignInAtRest() {
    await waitFor(() =>
        expect(screen.getByRole("button", { name: "Continue with WhatsApp" })).toBeEnabled(),
    );
    expect(screen.queryByText(/did not finish|not valid|has expired/)).toBeNull();
}

test("each option says when the server is not set up for it", async () => {
    process.env.EXPO_PUBLIC_API_URL = server.url;
    await renderApp();
    for (const name of ["Google", "Apple", "WhatsApp"]) {
        await press(`Continue with ${name}`);
        await screen.findByText(new RegExp(`^${name} sign-in is not set up on this server`));
    }
});

test("in Expo Go, Google and Apple ask for a full build", async () => {
    await renderApp();
    isRunningInExpoGo.mockReturnValue(true);
    for (const name of ["Google", "Apple"]) {
        await press(`Continue with ${name}`);
        await screen.findByText(new RegExp(`^${name} sign-in needs a full build`));
    }
    expect(mockGoogle.configure).not.toHaveBeenCalled();
});

test("Google signs in after a cancel and a failure, and is left signed out itself", async () => {
    await renderApp();
    mockGoogle.signIn.mockRejectedValueOnce(failure("cancelled"));
    await press("Continue with Google");
    await waitFor(() => expect(mockGoogle.signIn).toHaveBeenCalled());
    await expectSignInAtRest();

    mockGoogle.signIn.mockRejectedValueOnce(failure("7"));
    await press("Continue with Google");
    await screen.findByText(/Google sign-in did not finish/);

    const idToken = await ask("googleToken", {
        name: "Video Editor",
        ...(onIos && { azp: IOS_CLIENT_ID, nonce: "made by AppAuth" }),
    });
    mockGoogle.signIn.mockResolvedValueOnce({ idToken, user: { id: "unsigned" } });
    await press("Continue with Google");
    expect((await signedInUser()).displayName).toBe("Video Editor");
    expect(mockGoogle.configure).toHaveBeenLastCalledWith({
        webClientId: "1-web.apps.googleusercontent.com",
        iosClientId: IOS_CLIENT_ID,
    });
    expect(mockGoogle.signOut).toHaveBeenCalledTimes(1);
});

test("Google says what this phone or build lacks", async () => {
    if (onIos) process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "";
    else mockGoogle.playServicesAvailable.mockRejectedValueOnce(failure("no_play"));
    await renderApp();
    await press("Continue with Google");
    await screen.findByText(onIos ? /not set up in this build/ : /Google Play services/);
    expect(mockGoogle.signIn).not.toHaveBeenCalled();
});

if (onIos) {
    test("Apple's button is the system's own, and cancelling its sheet is no error", async () => {
        Apple.requestAsync.mockRejectedValueOnce(failure("ERR_REQUEST_CANCELED"));
        await renderApp();
        await press("Continue with Apple");
        expect(screen.UNSAFE_getAllByType(AppleAuthenticationButton)).toHaveLength(1);
        await waitFor(() => expect(Apple.requestAsync).toHaveBeenCalled());
        await expectSignInAtRest();
    });

    test("the name that Apple tells once survives an outage and a restart", async () => {
        const consent = (fullName) =>
            Apple.requestAsync.mockImplementationOnce(async ({ nonce }) => ({
                ...(await ask("appleCredential", { sub: "001.abc.002", nonce })),
                fullName,
            }));
        await renderApp();
        await ask("setOutage", 503);
        consent({ givenName: "Camera", familyName: "Operator" });
        await press("Continue with Apple");
        await screen.findByText(/Apple sign-in is not available right now/);

        await ask("setOutage", null);
        await restartApp();
        consent({ givenName: null, familyName: null });
        await press("Continue with Apple");
        expect((await signedInUser()).displayName).toBe("Camera Operator");
    });
} else {
    async function answerInBrowser(choice) {
        await renderApp();
        await press("Continue with Apple");
        await waitFor(() => expect(Browser.openBrowserAsync).toHaveBeenCalled());
        return ask("answerApple", Browser.openBrowserAsync.mock.lastCall[0], choice);
    }

    const linkListeners = new Set();
    Linking.addEventListener.mockImplementation((event, listener) => {
        linkListeners.add(listener);
        return { remove: () => linkListeners.delete(listener) };
    });

    async function followLink(url) {
        await Promise.all([...linkListeners].map((listener) => listener({ url })));
        await setAppState("active");
    }

    test("Apple's page leads back into the app, signed in", async () => {
        await followLink(await answerInBrowser("Allow"));
        expect((await signedInUser()).displayName).toBe("Camera Operator");
    });

    test("Apple signs in even if Android closed the app meanwhile", async () => {
        const link = await answerInBrowser("Allow");
        await setAppState("active");
        await restartApp({ url: link.replace("videoscriptplanner:/", "") });
        expect((await signedInUser()).displayName).toBe("Camera Operator");
    });

    test("cancelling on Apple's page is no error", async () => {
        await followLink(await answerInBrowser("Cancel"));
        await waitFor(async () => expect(await readSecret("signInUnderWay")).toBeNull());
        await expectSignInAtRest();
    });
}

test("WhatsApp signs in with the code that was sent", async () => {
    await renderApp();
    await press("Continue with WhatsApp");
    await type("Phone number", "07700 900123");
    await press("Send code");
    await screen.findByText(/Start with \+ and your country code/);
    await type("Phone number", "+44 7700 900123");
    await press("Send code");
    await type("Code", "1");
    await press("Continue");
    await screen.findByText("That code is not right.");
    await type("Code", await ask("lastCode", "+447700900123"));
    await press("Continue");
    expect((await signedInUser()).displayName).toBe("+44 7700 900123");
});

test("a reset link is asked for with the typed address, which comes back to sign-in", async () => {
    await renderApp();
    await type("Email", "owner@example.com");
    await press("Forgot password?");
    await press("Send reset link");
    await screen.findByText(/This server sends no mail/);
    await press("Back to sign-in");
    await screen.findByLabelText("Password");
    expect(screen.getByLabelText("Email")).toHaveDisplayValue("owner@example.com");
});
