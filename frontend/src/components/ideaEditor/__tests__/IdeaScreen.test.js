import { fireEvent, screen, within } from "@testing-library/react-native";
import { newAccount, renderApp } from "../../../../testing/renderApp.js";
import { find, press } from "../../../../testing/user.js";
import { useAuth } from "../../../context/useAuth.js";

const layOut = (view, width) => fireEvent(view, "layout", { nativeEvent: { layout: { width } } });

test("statuses fold to two rows behind those that are on, and a linked file opens", async () => {
    const account = await newAccount();
    const ids = await account.addMany(
        "statuses",
        [1, 2, 3].map((step) => ({ name: `Step ${step}`, color: "#204060", sortOrder: 9 + step })),
    );
    const ideaId = await account.add("ideas", { title: "Lamp", statusIds: { [ids[2]]: true } });
    await account.add("files", { title: "Brief", mimeType: "text/plain", sizeBytes: 9, ideaId });
    await renderApp({ account });
    await press(/^Lamp/);

    const row = await screen.findByLabelText("Statuses");
    const chips = () => within(row).getAllByRole("checkbox");
    const names = () => chips().map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);
    // Three chips to a row, of which the category and "more" take one each.
    for (const chip of [await find(/^Category/), ...chips()]) layOut(chip, 160);
    layOut(row, 500);
    await find("3 more statuses");
    const folded = ["Step 3", "Favourite", "In progress", "Recorded"];
    expect(names()).toEqual(folded);

    await press("Step 3", "checkbox");
    await press("Recorded", "checkbox");
    expect(names()).toEqual(folded);
    await press("3 more statuses");
    expect(names()).toEqual([...folded, "Ready for campaign", "Step 1", "Step 2"]);

    await press("Brief");
    expect(await find(/^Linked idea, Lamp/)).toBeOnTheScreen();
});

test("an idea that waits behind a long write can be left again", async () => {
    const account = await newAccount();
    await account.add("ideas", { title: "Lamp" });
    await renderApp({ account });
    await find(/^Lamp/);
    let finishWrite;
    const written = new Promise((resolve) => (finishWrite = resolve));
    useAuth.getState().session.workspace.transact(() => written);
    try {
        await press(/^Lamp/);
        await press("Back");
        expect(screen.queryByLabelText("Title")).toBeNull();
        await find("New idea");
    } finally {
        finishWrite();
    }
});

test("a long script opens whole in its field, and its row has its read time", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp" });
    const body = "Turn the lamp on now.\n".repeat(300);
    await account.add("versions", { ideaId, format: "youtube", body });
    await renderApp({ account });
    await press(/^Lamp/);
    fireEvent.press(await screen.findByText("10:00 / 12:00"));
    expect(await screen.findByLabelText("Script")).toHaveDisplayValue(body);
});
