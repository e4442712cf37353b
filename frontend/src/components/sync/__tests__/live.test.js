import { screen, waitFor } from "@testing-library/react-native";
import { newAccount, renderApp, server, setAppState } from "../../../../testing/renderApp.js";
import { useAuth } from "../../../context/useAuth.js";

async function openApp() {
    const account = await newAccount();
    await account.add("ideas", { title: "Lamp" });
    await renderApp({ account });
    await screen.findByText("Lamp");
    return account;
}

test("another device's ideas show by themselves, also after the server was away", async () => {
    const account = await openApp();
    await account.add("ideas", { title: "Lantern" });
    await screen.findByText("Lantern");

    await server.setOffline(true);
    await screen.findByText(/^Offline/);
    await server.setOffline(false);
    await account.add("ideas", { title: "Candle" });
    await screen.findByText("Candle");
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

test("in the background the app hangs up and asks nothing, and catches up on return", async () => {
    const account = await openApp();
    const { api, sync } = useAuth.getState().session;
    const requests = [];
    api.interceptors.request.use((request) => (requests.push(request), request));
    await setAppState("active");
    await sync();
    const wait = requests.findLast(({ url }) => url === "/sync/wait");

    await setAppState("background");
    expect(wait.signal.aborted).toBe(true);
    await sync();
    requests.length = 0;
    await account.add("ideas", { title: "Lantern" });
    await new Promise((resolve) => setTimeout(resolve, 1500));
    expect(requests).toEqual([]);

    await setAppState("active");
    await screen.findByText("Lantern");
});
