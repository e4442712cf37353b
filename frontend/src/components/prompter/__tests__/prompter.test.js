import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking, Share, StatusBar } from "react-native";
import { newAccount, renderApp, setAppState } from "../../../../testing/renderApp.js";
import { find, press } from "../../../../testing/user.js";

const mockWakeLocks = new Set();
jest.mock("../../../../node_modules/expo-keep-awake/src/ExpoKeepAwake", () => ({
    __esModule: true,
    default: {
        activate: async (tag) => mockWakeLocks.add(tag),
        deactivate: async (tag) => mockWakeLocks.delete(tag),
    },
}));

const TEXT = "Q&A #3\n\nHOOK: 100% true? 1+1 🎬\n\nOne\nمرحبا";

async function openIdea() {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Q&A #3" });
    const [chosenVersionId] = await account.addMany("versions", [
        { ideaId, format: "story", hook: "100% true? 1+1 🎬", body: "One\nمرحبا" },
        { ideaId, format: "s60", hook: "Newer" },
    ]);
    await account.update("ideas", ideaId, { chosenVersionId });
    await renderApp({ account });
    await press(/^Q&A #3.*2 versions/);
}

beforeEach(() => {
    jest.spyOn(Share, "share").mockReset().mockResolvedValue({ action: Share.sharedAction });
    jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
    jest.spyOn(StatusBar, "setHidden").mockImplementation(() => {});
});

test("Share opens WhatsApp with the chosen version", async () => {
    await openIdea();
    await press("Share");
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledTimes(1));
    const [address, text] = Linking.openURL.mock.calls[0][0].split("?text=");
    expect([address, decodeURIComponent(text)]).toEqual(["whatsapp://send", TEXT]);
    expect(Share.share).not.toHaveBeenCalled();
});

test("without WhatsApp, the share sheet opens", async () => {
    Linking.openURL.mockRejectedValue(new Error("Unable to open URL"));
    await openIdea();
    await press("Share");
    await waitFor(() => expect(Share.share).toHaveBeenCalledWith({ message: TEXT }));
});

test("it holds the screen awake and scrolls only while it is in view", async () => {
    await openIdea();
    expect(mockWakeLocks.size).toBe(0);
    await press("Teleprompter");
    await press("Play");
    await find("Pause");
    expect(mockWakeLocks.size).toBe(1);
    expect(StatusBar.setHidden).toHaveBeenLastCalledWith(true);

    await setAppState("background");
    expect(mockWakeLocks.size).toBe(0);
    await setAppState("active");
    expect(mockWakeLocks.size).toBe(1);

    await press("Play");
    await act(async () => router.push("/settings"));
    await waitFor(() => expect(mockWakeLocks.size).toBe(0));
    expect(StatusBar.setHidden).toHaveBeenLastCalledWith(false);
    await act(async () => router.back());
    expect(await find("Play")).toBeOnTheScreen();
});

test("size, mirror and direction reach the text", async () => {
    await openIdea();
    await press("Teleprompter");
    fireEvent(await screen.findByLabelText("Text size"), "valueChange", 71);
    await screen.findByText("Text size · 71 pt");
    await press("Larger text");
    fireEvent.press(screen.getByRole("switch", { name: "Mirror" }));

    await waitFor(() =>
        expect(screen.getByTestId("script")).toHaveStyle({ transform: [{ scaleX: -1 }] }),
    );
    expect(screen.getByText("One")).toHaveStyle({ fontSize: 72, textAlign: "left" });
    expect(screen.getByText("مرحبا")).toHaveStyle({ writingDirection: "rtl", textAlign: "right" });
});
