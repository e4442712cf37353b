import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { dragTo } from "../../../../testing/drag.js";
import { newAccount, renderApp, restartApp } from "../../../../testing/renderApp.js";
import { find, press } from "../../../../testing/user.js";
import { useAuth } from "../../../context/useAuth.js";

jest.mock("expo-haptics", () => ({
    ...jest.requireActual("expo-haptics"),
    impactAsync: jest.fn(async () => {}),
}));

const findColumn = (name) => find(name, "heading");

async function openBoard() {
    const account = await newAccount();
    const id = await account.add("ideas", { title: "Desk tour", stage: "ready" });
    await renderApp({ account, url: "/board" });
    await find(/^Desk tour/);
    const expectStored = (fields) =>
        waitFor(async () => expect(await account.record("ideas", id)).toMatchObject(fields));
    return { id, expectStored };
}

test("a held card is carried to Recorded, with a tap on lift and on drop", async () => {
    const { id, expectStored } = await openBoard();
    await dragTo(id, "editing", { cancel: true });
    expect(await findColumn("Ready to record, 1 idea")).toBeOnTheScreen();

    Haptics.impactAsync.mockClear();
    await dragTo(id, "recorded");
    expect(Haptics.impactAsync).toHaveBeenCalledTimes(2);
    expect(await screen.findByText("Set the “Recorded” status?")).toBeOnTheScreen();
    await expectStored({ stage: "recorded", statusIds: [] });
    fireEvent.press(screen.getByRole("button", { name: "Set status" }));
    await expectStored({ statusIds: [expect.any(String)] });
});

test("the menu moves a card", async () => {
    const { expectStored } = await openBoard();
    fireEvent.press(screen.getByRole("button", { name: "Move to another stage: Desk tour" }));
    await press("Editing", "radio");
    expect(await findColumn("Editing, 1 idea")).toBeOnTheScreen();
    await expectStored({ stage: "editing" });
});

test("a move shows before it is stored, and goes back with the reason if that fails", async () => {
    const { id } = await openBoard();
    let fail;
    jest.spyOn(useAuth.getState().session.workspace, "transact").mockReturnValueOnce(
        new Promise((_, reject) => (fail = reject)),
    );
    await dragTo(id, "editing");
    expect(await findColumn("Editing, 1 idea")).toBeOnTheScreen();

    fail(new Error("The storage is full."));
    expect(await screen.findByText("The storage is full.")).toBeOnTheScreen();
    expect(await findColumn("Ready to record, 1 idea")).toBeOnTheScreen();
});

test("a card dropped on the strip moves, and the board reopens on the stage jumped to", async () => {
    const { id, expectStored } = await openBoard();
    await dragTo(id, "strip editing");
    await expectStored({ stage: "editing" });
    await press("Go to Editing, 1 idea");

    await restartApp({ url: "/board" });
    expect(await find("Go to Editing, 1 idea")).toHaveProp("aria-current", true);
});
