import { screen, waitFor } from "@testing-library/react-native";
import { Axios } from "axios";
import { Linking } from "react-native";
import { invite } from "../../../../../e2e/support/team.js";
import { createAccount } from "../../../../../e2e/support/account.js";
import { processForTests } from "../../../../testing/processForTests.js";
import { newAccount, renderApp, restartApp, server } from "../../../../testing/renderApp.js";
import { press, type } from "../../../../testing/user.js";
import { useAuth } from "../../../context/useAuth.js";
import { serverAddress } from "../../../services/api/serverAddress";
import { chooseServer } from "../../../services/auth/chooseServer.js";
import { forgetSignIn } from "../../../services/auth/savedSignIn.js";
import { deleteSecret } from "../../../services/auth/secretStorage";

const other = processForTests(require.resolve("../../../../testing/standInProcess.mjs"));

const NO_IDEAS = "No ideas yet. Tap + to capture one.";
const session = () => useAuth.getState().session;

async function changeServer(address) {
    await press(/^(Change|Choose) server$/);
    await type("Server address", address);
    await press("Use this server");
    await waitFor(() => expect(screen.queryByLabelText("Server address")).not.toBeOnTheScreen());
    await screen.findByText(address);
}

async function signIn({ email, password }) {
    await type("Email", email);
    await type("Password", password);
    await press("Sign in");
}

afterEach(async () => {
    process.env.EXPO_PUBLIC_API_URL = server.url;
    delete process.env.EXPO_PUBLIC_PRIVACY_URL;
    await deleteSecret("server");
});

test("a build with no address asks for one, checks it, and keeps it", async () => {
    process.env.EXPO_PUBLIC_API_URL = "";
    const account = await createAccount(other.url);
    await renderApp();
    await signIn(account);
    await screen.findByText("Choose your server first.");

    await server.setOffline(true);
    await press("Choose server");
    await type("Server address", server.url);
    await press("Use this server");
    await screen.findByText(/Can't reach .* Check the address/);
    await press("Cancel");

    await changeServer(other.url);
    await signIn(account);
    await screen.findByText(NO_IDEAS);
    await restartApp({ url: "/settings" });
    await screen.findByText(other.url);
    expect(await session().sync()).toBeNull();
});

test("a queue waits for its own server, even if another has an account of the same id", async () => {
    const account = await newAccount();
    await renderApp({ account });
    await screen.findByText(NO_IDEAS);
    await server.setOffline(true);
    await session().workspace.create("ideas", { title: "Queued" });
    async function signInAt(address) {
        await forgetSignIn();
        await restartApp();
        await server.setOffline(false);
        await changeServer(address);
        await signIn(account);
        await waitFor(() => expect(useAuth.getState().phase).toBe("signedIn"));
        expect(await session().sync()).toBeNull();
    }

    // To the app, this other name for the same machine is another server.
    await signInAt(server.url.replace("127.0.0.1", "localhost"));
    expect(await account.records("ideas")).toEqual([]);
    await signInAt(server.url);
    expect(await account.records("ideas")).toMatchObject([{ title: "Queued" }]);
});

async function openOtherServersInvitation() {
    const { inviteCode } = await invite(await createAccount(other.url));
    await renderApp({
        url: `/join?${new URLSearchParams({ code: inviteCode, server: other.url })}`,
    });
    await screen.findByDisplayValue(other.url);
    return inviteCode;
}

test("an invitation from another server offers that server, and changes nothing unasked", async () => {
    await openOtherServersInvitation();
    expect(serverAddress()).toBe(server.url);
    await press("Use this server");
    await screen.findByText(other.url);
    await screen.findByText(/^You are invited to a team/);
    await signIn(await createAccount(other.url));
    await press("Decline");
    await screen.findByText(NO_IDEAS);
});

test("another server's invitation code is not sent to this one", async () => {
    const sent = jest.spyOn(Axios.prototype, "request");
    const inviteCode = await openOtherServersInvitation();
    await press("Cancel");
    await press("Create account");
    await type("Email", "newcomer@example.com");
    await type("Password", "correct horse");
    await press("Create account");
    await screen.findByText(NO_IDEAS);
    await session().sync();
    const requests = JSON.stringify(sent.mock.calls.map(([{ url, data }]) => [url, data]));
    expect(requests).toContain("/auth/signup");
    expect(requests).not.toContain(inviteCode);
});

test("the build's privacy policy is on sign-in and in Settings", async () => {
    const policy = "https://planner.example.com/privacy";
    process.env.EXPO_PUBLIC_PRIVACY_URL = policy;
    const open = jest.spyOn(Linking, "openURL").mockResolvedValue();
    await renderApp();
    await press("Privacy policy", "link");
    await signIn(await newAccount());
    await screen.findByText(NO_IDEAS);
    await restartApp({ url: "/settings" });
    await press("Privacy policy", "link");
    expect(open.mock.calls).toEqual([[policy], [policy]]);
});

test("a release build takes no server over plain HTTP", async () => {
    const release = jest.replaceProperty(globalThis, "__DEV__", false);
    const choice = chooseServer(other.url);
    release.restore();
    await expect(choice).rejects.toThrow("needs an https:// address");
});
