import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { newAccount, renderApp, setAppState, syncNow } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";

const eventually = (check) => waitFor(check, { timeout: 30_000 });
const script = (code) => `One.\nTwo.\nThree.\nUse code ${code} today.`;

async function addScript(account) {
    const ideaId = await account.add("ideas", { title: "Kettle" });
    const version = { ideaId, format: "story", hook: "Hook", body: script("BREW15") };
    return { ideaId, versionId: await account.add("versions", version) };
}

test("Compare strikes through, underlines, folds, speaks its marks and chooses", async () => {
    const account = await newAccount();
    const { ideaId } = await addScript(account);
    const ad = { ideaId, format: "ad", hook: "Hook", body: script("BREW20") };
    const adId = await account.add("versions", ad);
    await renderApp({ account });
    await press(/^Kettle/);
    await press("Compare");

    expect(await screen.findByText("BREW15")).toHaveStyle({ textDecorationLine: "line-through" });
    expect(screen.getByText("BREW20")).toHaveStyle({ textDecorationLine: "underline" });
    expect(screen.getByLabelText(/removed: BREW15.*added: BREW20/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 change · /)).toBeOnTheScreen();
    await press("3 unchanged lines");
    expect(await screen.findByText("One.\nTwo.\nThree.")).toBeOnTheScreen();
    await press("Choose Ad");
    await eventually(async () => {
        expect((await account.record("ideas", ideaId)).chosenVersionId).toBe(adId);
    });
});

test("a conflict is settled from the editor, and the text that was not kept is restored", async () => {
    const account = await newAccount();
    const { versionId } = await addScript(account);
    await renderApp({ account });
    await press(/^Kettle/);
    await press(/^Story/);
    await screen.findByDisplayValue(/BREW15/);
    // In view, the app would hear of the other edit before making its own.
    await setAppState("background");
    await account.update(
        "versions",
        versionId,
        { body: script("DESK") },
        { body: script("BREW15") },
    );
    await type("Script", script("PHONE"));
    await setAppState("active");

    await press("Review");
    await screen.findByText(/Current: written on this device/);
    await press("Keep current");
    await find("Undo");
    await press("History");
    await press(/One\./);
    await press("Restore this text");
    await eventually(async () => {
        expect((await account.record("versions", versionId)).body).toBe(script("DESK"));
    });
    expect(await account.records("conflicts")).toEqual([]);
});

test("pulled text leaves the word at the caret alone until the field is left", async () => {
    const account = await newAccount();
    const { versionId } = await addScript(account);
    await renderApp({ account });
    await press(/^Kettle/);
    await press(/^Story/);
    const input = await screen.findByDisplayValue(/BREW15/);
    const end = script("BREW15").indexOf(" today");
    fireEvent(input, "focus");
    fireEvent(input, "selectionChange", { nativeEvent: { selection: { start: end, end } } });

    const was = { hook: "Hook", body: script("BREW15") };
    await account.update("versions", versionId, { hook: "Pulled", body: script("BREW20") }, was);
    await syncNow();
    await screen.findByDisplayValue("Pulled");
    expect(screen.getByDisplayValue(/BREW15/)).toBeOnTheScreen();
    fireEvent(input, "blur");
    expect(await screen.findByDisplayValue(/BREW20/)).toBeOnTheScreen();
});

test("a note that was deleted with text unseen is told of, and restored", async () => {
    const account = await newAccount();
    await addScript(account);
    const recordId = await account.add("notes", { text: "Ask about the grinder" });
    await renderApp({ account });
    await find(/^Kettle/);
    await account.push([{ table: "notes", recordId, op: "delete", seen: "" }]);
    await syncNow();

    await press(/A deleted note has text/);
    await press("Restore Ask about the grinder");
    await eventually(async () => expect(await account.records("notes")).toHaveLength(1));
});
