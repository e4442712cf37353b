import { act, fireEvent, screen } from "@testing-library/react-native";
import { newAccount, renderApp } from "../../../testing/renderApp.js";
import { signOut, useAuth } from "../useAuth.js";
import { confirm } from "../usePrompts.js";
import { showToast } from "../useToast.js";

const FULL = new Error("This device's storage is full or cannot be used.");

/** Opens a new idea, and types a title that cannot be saved until `freeSpace` is called. */
async function typeOnFullDisk() {
    const account = await newAccount();
    await renderApp({ account });
    await screen.findByText("No ideas yet. Tap + to capture one.");
    fireEvent.press(screen.getByRole("button", { name: "New idea" }));
    const title = await screen.findByLabelText("Title");

    const { session } = useAuth.getState();
    const { transact } = session.workspace;
    // Only what adds to the disk fails, so that a sync still reaches the server.
    session.workspace.transact = (task) =>
        transact((db) => task({ ...db, put: () => Promise.reject(FULL) }));
    fireEvent.changeText(title, "Only in memory");
    await screen.findByText("Can't save");
    return { session, freeSpace: () => (session.workspace.transact = transact) };
}

test("the sign-out warning counts text that could not be saved", async () => {
    const { session, freeSpace } = await typeOnFullDisk();
    const unsynced = await session.describeUnsynced();
    freeSpace();
    expect(unsynced).toEqual(["1 unsaved edit"]);
});

test("an expired sign-in waits for text that cannot be saved yet", async () => {
    const { session, freeSpace } = await typeOnFullDisk();
    await session.revokeToken();
    await act(session.sync);
    await screen.findByText(/^Not synced/).finally(freeSpace);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Only in memory");

    await act(session.editors.flushAll);
    await act(session.sync);
    await screen.findByLabelText("Password");
    expect(await session.workspace.list("ideas")).toMatchObject([{ title: "Only in memory" }]);
});

test("a sign-out that cannot erase the device still ends at the sign-in screen", async () => {
    await renderApp({ account: await newAccount() });
    await screen.findByText("No ideas yet. Tap + to capture one.");
    useAuth.getState().session.workspace.erase = () => Promise.reject(FULL);

    await expect(signOut()).rejects.toBe(FULL);
    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
});

test("an expired sign-in takes its open question and its toast with it", async () => {
    await renderApp({ account: await newAccount() });
    await screen.findByText("No ideas yet. Tap + to capture one.");
    const { session } = useAuth.getState();
    const answer = confirm({ title: "Delete “Lamp”?" });
    showToast({ message: "“Sound” restored", tone: "error" });
    await screen.findByText("Delete “Lamp”?");

    await session.revokeToken();
    await act(session.sync);
    await screen.findByLabelText("Password", { includeHiddenElements: true });
    expect(screen.queryByText(/Lamp|Sound/, { includeHiddenElements: true })).toBeNull();
    expect(await answer).toBe(false);
});
