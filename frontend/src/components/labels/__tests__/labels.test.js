import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { newAccount, renderApp, restartApp, server } from "../../../../testing/renderApp.js";

const find = (role, name) => screen.findByRole(role, { name });
const press = async (role, name) => fireEvent.press(await find(role, name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const names = () =>
    screen.getAllByLabelText(/^Move /).map(({ props }) => props.accessibilityLabel.slice(5));

test("a status is added and hidden offline, and is so after a restart", async () => {
    await renderApp({ account: await newAccount(), url: "/labels" });
    await find("button", "General, 0 ideas");
    await server.setOffline(true);
    await press("radio", "Statuses");
    await press("button", "Add status");
    await type("Name", " recorded");
    await screen.findByText("You already have a status named “Recorded”.");
    await type("Name", " Sponsored ");
    await press("radio", "Money");
    await press("button", "Add");
    await press("button", "Hide Sponsored");
    await find("button", "Show Sponsored");

    await restartApp({ url: "/labels" });
    await press("radio", "Statuses");
    await find("button", "Sponsored, Hidden, 0 ideas");
    expect(names()).toEqual([
        "Favourite",
        "In progress",
        "Recorded",
        "Ready for campaign",
        "Sponsored",
    ]);
});

test("the editor saves as it changes, asks about a bad name, and deletes with the count", async () => {
    const account = await newAccount();
    const id = await account.add("statuses", { name: "Sponsored", color: "#EC4899" });
    await account.add("ideas", { title: "Lamp", statusIds: { [id]: true } });
    await renderApp({ account, url: "/labels" });
    await press("radio", "Statuses");
    await press("button", "Sponsored, 1 idea");
    await type("Name", "Paid ");
    fireEvent(screen.getByLabelText("Name"), "blur");
    await type("Hex code", "f00");
    await waitFor(async () =>
        expect(await account.record("statuses", id)).toMatchObject({
            name: "Paid",
            color: "#FF0000",
        }),
    );

    await type("Name", "");
    await screen.findByText("Not saved");
    router.back();
    await screen.findByText("Name is required. If you leave now, it stays “Paid”.");
    await press("button", "Leave");

    await press("button", "Paid, 1 idea");
    await press("button", "Delete status");
    await screen.findByText("It will be removed from 1 idea. This cannot be undone.");
    await press("button", "Delete");
    await waitFor(async () => expect(await account.records("statuses")).toHaveLength(4));
});
