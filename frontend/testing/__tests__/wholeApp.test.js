import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { newAccount, renderApp, restartApp, server, setAppState, syncNow } from "../renderApp.js";
import { find, type } from "../user.js";

const findCard = (title) => find(new RegExp(`^${title}`));

test("signing in shows the account's ideas, and they are there after an offline restart", async () => {
    const account = await newAccount();
    await account.add("ideas", { title: "Lighting tips" });
    await renderApp();

    await type("Email", account.email);
    fireEvent.changeText(screen.getByLabelText("Password"), account.password);
    fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
    await findCard("Lighting tips");

    await server.setOffline(true);
    await restartApp();
    expect(await findCard("Lighting tips")).toBeOnTheScreen();
    expect(await screen.findByText(/Offline – changes saved on device/)).toBeOnTheScreen();
});

test("text typed just before leaving the app reaches the server", async () => {
    const account = await newAccount();
    const id = await account.add("ideas", { title: "Sound" });
    await renderApp({ account });

    fireEvent.press(await findCard("Sound"));
    await type("Title", "Sound checks");
    await setAppState("background");
    await restartApp();

    await waitFor(async () =>
        expect((await account.record("ideas", id)).title).toBe("Sound checks"),
    );
});

test("a returning connection brings in what another device wrote", async () => {
    const account = await newAccount();
    await renderApp({ account });
    await screen.findByText("No ideas yet. Tap + to capture one.");

    // In the background no timer syncs, so only the connection can.
    await setAppState("background");
    await account.add("ideas", { title: "From the laptop" });
    await syncNow();
    expect(await findCard("From the laptop")).toBeOnTheScreen();
});
