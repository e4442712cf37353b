import { act, screen, waitFor } from "@testing-library/react-native";
import sharing from "expo-sharing/build/SharingNativeModule";
import { Linking } from "react-native";
import { newAccount, renderApp, restartApp, server } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";
import { useIncoming } from "../../../context/useIncoming.js";

const REEL = "https://www.example.com/reel/a%20b";
// What the share extension and the Android listener of expo-sharing open.
const SHARE_LINK = "videoscriptplanner://expo-sharing";

jest.mock("expo-sharing/build/SharingNativeModule", () => ({ __esModule: true, default: {} }));

function putInShareSheet(...payloads) {
    sharing.getSharedPayloads = () => payloads;
    sharing.clearSharedPayloads = () => (payloads = []);
}

const expectIdeas = (account, ideas) =>
    waitFor(async () => expect(await account.records("ideas")).toMatchObject(ideas));

test("a share that starts the app waits through a restart and a sign-in", async () => {
    const account = await newAccount();
    putInShareSheet({ shareType: "url", value: REEL }, { shareType: "text", value: "A fine cut" });
    await renderApp({ url: "/expo-sharing" });
    await screen.findByLabelText("Email");
    expect(sharing.getSharedPayloads()).toEqual([]);

    const stored = useIncoming.persist.getOptions().storage;
    const saved = await stored.getItem("incoming");
    useIncoming.setState({ waiting: [] });
    await stored.setItem("incoming", saved);
    await restartApp();
    await useIncoming.persist.rehydrate();

    await type("Email", account.email);
    await type("Password", account.password);
    await press("Sign in");
    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("A fine cut");
    await expectIdeas(account, [{ title: "A fine cut", description: REEL }]);
    expect(useIncoming.getState().waiting).toEqual([]);
});

test("a share into the open app works offline, and the link alone stores nothing", async () => {
    const account = await newAccount();
    await renderApp({ account, url: "/settings" });
    await screen.findByText("Sign out");
    const follow = () =>
        act(() =>
            Linking.addEventListener.mock.calls.findLast(([event]) => event === "url")[1]({
                url: SHARE_LINK,
            }),
        );

    putInShareSheet();
    await follow();
    await screen.findByText("That share held no text or link.");
    await screen.findByText("No ideas yet. Tap + to capture one.");

    await server.setOffline(true);
    putInShareSheet({ shareType: "text", value: `Watch this ${REEL}` });
    await follow();
    await find("example.com/reel/a%2…", "link");
    await press("Back");
    await find(/^Watch this, No status/);
    await screen.findByText("1 pending change");
});

test("a pasted list is split, and a filter that hides it says so", async () => {
    const account = await newAccount();
    await account.add("notes", { text: "A paper lantern" });
    await renderApp({ account });
    await type("Search", '"paper lantern"');
    await find("1 note matches");
    await press("New idea");
    await type("Title", "1. Paper lantern\n2. Lantern of paper");
    await press("Make 2 ideas");
    await screen.findByText("“Lantern of paper” is saved, but hidden by your filters.");
    await screen.findByText("1 of 2 ideas");
    await press("Show it");
    await find(/^Lantern of paper/);
    await press("Undo");
    await screen.findByText("No ideas yet. Tap + to capture one.");
});
