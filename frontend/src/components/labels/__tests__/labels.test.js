import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { newAccount, renderApp, restartApp, server } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";

const names = () =>
    screen.getAllByLabelText(/^Move /).map(({ props }) => props.accessibilityLabel.slice(5));

test("a status is added and hidden offline, and is so after a restart", async () => {
    await renderApp({ account: await newAccount(), url: "/labels" });
    await find("General, 0 ideas");
    await server.setOffline(true);
    await press("Statuses", "radio");
    await press("Add status");
    await type("Name", " recorded");
    await screen.findByText("You already have a status named “Recorded”.");
    await type("Name", " Sponsored ");
    await press("Money", "radio");
    await press("Add");
    await press("Hide Sponsored");
    await find("Show Sponsored");

    await restartApp({ url: "/labels" });
    await press("Statuses", "radio");
    await find("Sponsored, Hidden, 0 ideas");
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
    await press("Statuses", "radio");
    await press("Sponsored, 1 idea");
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
    await press("Leave");

    await press("Paid, 1 idea");
    await press("Delete status");
    await screen.findByText("It will be removed from 1 idea. This cannot be undone.");
    await press("Delete");
    await waitFor(async () => expect(await account.records("statuses")).toHaveLength(4));
});
