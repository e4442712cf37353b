import { screen, waitFor } from "@testing-library/react-native";
import { newAccount, renderApp } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";

const TITLES = ["Lamp one", "Lamp two", "Desk"];

async function selectAll(account) {
    await renderApp({ account });
    await find(/^Desk/);
    await press("Select");
    await waitFor(async () => expect(await find("Select all")).toBeEnabled());
    await press("Select all");
    await screen.findByText("3 selected");
}

function expectIdeas(account, describe, expected) {
    return waitFor(async () => {
        const ideas = await account.records("ideas");
        expect(TITLES.map((title) => describe(ideas.find((i) => i.title === title)))).toEqual(
            expected,
        );
    });
}

test("a selected idea that the filter hides is not changed, and the count is true", async () => {
    const account = await newAccount();
    const favourite = await account.statusId("favorite");
    await account.addMany(
        "ideas",
        TITLES.map((title, index) => ({ title, statusIds: { [favourite]: index === 0 } })),
    );
    await selectAll(account);
    await type("Search", "lamp");
    await screen.findByText("1 hidden by the filter will not change");

    await press("Status");
    expect(await screen.findByText("On 1 of 2")).toBeOnTheScreen();
    await press("Set Favourite");
    expect(await screen.findByText("“Favourite” set on 1 idea")).toBeOnTheScreen();
    await expectIdeas(account, ({ statusIds }) => statusIds.length, [1, 1, 0]);
});

test("a bulk move says that the status it offers is hidden, and one Undo covers both", async () => {
    const account = await newAccount();
    await account.update("statuses", await account.statusId("recorded"), { hidden: true });
    await account.addMany(
        "ideas",
        TITLES.map((title) => ({ title })),
    );
    const describe = ({ stage, statusIds }) => `${stage} ${statusIds.length}`;
    await selectAll(account);
    await press("Stage");
    await press("Recorded");
    expect(await screen.findByText(/This status is hidden/)).toBeOnTheScreen();
    await press("Set status");
    await expectIdeas(account, describe, Array(3).fill("recorded 1"));
    await press("Undo");
    await expectIdeas(account, describe, Array(3).fill("idea 0"));
});
