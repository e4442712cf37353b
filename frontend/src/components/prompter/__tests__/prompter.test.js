import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking, Share, StatusBar } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { assign, join } from "../../../../../e2e/support/team.js";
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

const tapText = () => act(() => fireGestureHandler(getByGestureTestId("tap-script")));

/** Steps through a script of one line, as no frames are drawn here. */
async function readToTheEnd() {
    await screen.findByText("0:01 left");
    for (let line = 0; line < 8; line++) await press("Next line");
}

test("a tap counts down and pauses, and Sections keeps to the read time", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp" });
    const body = `# Intro\n${"word ".repeat(100)}\n# Sponsor\n${"word ".repeat(50)}`;
    await account.add("versions", { ideaId, format: "youtube", body });
    await renderApp({ account, url: `/prompter/${ideaId}` });
    await screen.findByText("1:00 left");

    await tapText();
    await press("Skip countdown");
    expect(screen.queryByText("Lamp")).toBeNull();
    await tapText();
    await find("Play");
    expect(screen.getByRole("heading", { name: "Lamp" })).toBeOnTheScreen();

    await press("Sections");
    await press("Sponsor, starts at 0:40, lasts 0:20");
    await screen.findByText("0:20 left");
    fireEvent(screen.getByLabelText("Speed"), "valueChange", 3);
    await screen.findByText("Speed · 3 lines per 10 s");
    expect(await find("Match read time", "switch")).not.toBeChecked();
});

test("the end of a take marks it recorded, and leads to the day's next idea", async () => {
    const account = await newAccount();
    const ids = await account.addMany(
        "ideas",
        ["Lamp", "Mic"].map((title) => ({ title, recordDate: "2027-03-10" })),
    );
    await account.addMany(
        "versions",
        ids.map((ideaId) => ({ ideaId, format: "ad", hook: "Go" })),
    );
    await renderApp({ account, url: `/prompter/${ids[0]}` });
    await readToTheEnd();
    await press("Mark recorded");
    await find("Undo");
    await press("Next: Mic");
    await find("Mic", "heading");
    await waitFor(async () =>
        expect((await account.record("ideas", ids[0])).stage).toBe("recorded"),
    );
});

test("a collaborator sees the version's name and links, and goes on through the day", async () => {
    const [owner, member] = [await newAccount(), await newAccount()];
    await join(owner, member);
    const day = { recordDate: "2027-03-10" };
    const id = await assign(owner, member, {
        ...day,
        title: "Lamp",
        description: "Like www.example.com/a.",
    });
    await assign(owner, member, { ...day, title: "Mic" });
    await assign(owner, member, { title: "Desk", recordDate: "2027-03-09" });
    const { chosenVersionId } = await owner.record("ideas", id);
    await owner.update("versions", chosenVersionId, { name: "Approved", hook: "Go", body: "" });
    await renderApp({ account: member });

    fireEvent.press(await screen.findByText("Approved · 60 seconds"));
    await press("example.com/a", "link");
    expect(Linking.openURL).toHaveBeenCalledWith("https://www.example.com/a");
    await press("Teleprompter");
    await readToTheEnd();
    await press("Next: Mic");
    await find("Mic", "heading");
});
