import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Axios } from "axios";
import { TextInput } from "react-native";
import {
    newAccount,
    renderApp,
    restartApp,
    server,
    setAppState,
} from "../../../../testing/renderApp.js";
import { press, type } from "../../../../testing/user.js";

const eventually = (check) => waitFor(check, { timeout: 30_000 });

async function addVersion(format, hook) {
    await press("Add version");
    await press(format, "radio");
    await type("Hook", hook);
    await press("Back");
}

test("an idea is captured, scripted twice, chosen and published, offline", async () => {
    const account = await newAccount();
    await renderApp({ account });
    await screen.findByText("No ideas yet. Tap + to capture one.");
    await server.setOffline(true);

    await press("New idea");
    await type("Title", "Lamp\nThree looks from one light");
    await press("Favourite", "checkbox");
    await addVersion("Ad", "Buy the lamp");
    await addVersion("Story", "Stop scrolling now");
    await press("Chosen: Story", "radio");
    await press("Published", "radio");
    await press("Not now");
    await screen.findByText("3 pending changes");

    await server.setOffline(false);
    await restartApp();
    await screen.findByRole("button", {
        name: /^Lamp, Favourite, Published, Uncategorised, 2 versions/,
    });
    await eventually(async () => {
        const [idea] = await account.records("ideas");
        expect(idea).toMatchObject({
            description: "Three looks from one light",
            stage: "published",
        });
        expect((await account.record("versions", idea.chosenVersionId)).hook).toBe(
            "Stop scrolling now",
        );
    });
});

test("an edit of a long script reaches the server as one splice", async () => {
    const body = "灯光 🎬 One lamp.\n".repeat(80);
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp" });
    const versionId = await account.add("versions", { ideaId, format: "youtube", body });
    await renderApp({ account });
    await press(/^Lamp/);
    await press(/^YouTube/);

    const requests = jest.spyOn(Axios.prototype, "request");
    await screen.findByDisplayValue(/One lamp/);
    await type("Script", `${body}End`);
    await eventually(async () => {
        expect((await account.record("versions", versionId)).body).toBe(`${body}End`);
    });
    const sent = requests.mock.calls.flatMap(([{ data }]) => data?.changes ?? []);
    requests.mockRestore();
    expect(sent.map(({ payload }) => payload.body.text)).toEqual(["End"]);
});

test("going to the background saves the last keystroke at once", async () => {
    const account = await newAccount();
    await renderApp({ account });
    await press("New idea");
    const title = await screen.findByLabelText("Title");

    // With timers held, the pause after typing never ends, so only the background can save.
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    fireEvent.changeText(title, "Stop scrolling now");
    await setAppState("background");
    jest.useRealTimers();
    expect(await screen.findByText("Saved")).toBeOnTheScreen();
});

test("the editor's scroll view keeps the caret above the keyboard and the read time", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp" });
    await account.add("versions", { ideaId, format: "youtube", body: "Line\n".repeat(80) });
    await renderApp({ account });
    await press(/^Lamp/);
    await press(/^YouTube/);

    const footer = await screen.findByLabelText("Read time");
    fireEvent(footer, "layout", { nativeEvent: { layout: { height: 70 } } });
    for (const label of ["Script", "Why it works"]) {
        let view = screen.getByLabelText(label);
        while (view.props.bottomOffset === undefined) view = view.parent;
        expect(view.props.bottomOffset).toBeGreaterThan(70);
    }
});

test("a version is named, offers Scripting, and lends its format to the next", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp", description: "Code goes first" });
    await renderApp({ account });
    await press(/^Lamp/);
    await press("Add version");
    await press("Carousel", "radio");
    await type("Version name", "Approved");
    await type("Script", "One\n\n# Back cover\nTwo");
    await screen.findByText(/2 words · 2 slides/);
    await press("Idea description");
    await screen.findByText("Code goes first");
    await press("Move to Scripting");
    await eventually(async () =>
        expect((await account.record("ideas", ideaId)).stage).toBe("scripting"),
    );
    // Jest's TextInput lacks this method of the real one.
    TextInput.prototype.setSelection = jest.fn();
    await press("Sections");
    await press("Back cover, starts at 0:00, lasts 0:00");
    expect(TextInput.prototype.setSelection).toHaveBeenCalledWith(5, 5);

    await press("More actions");
    await press("Duplicate");
    await press("Story");
    await screen.findByDisplayValue("Approved copy");
    await press("Back");
    await screen.findByRole("radio", { name: "Chosen: Approved" });
    await press("Add version");
    expect(await screen.findByRole("radio", { name: "Story" })).toBeChecked();
});
