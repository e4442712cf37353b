import { setTimeout as delay } from "node:timers/promises";
import { screen, waitFor } from "@testing-library/react-native";
import { newAccount, renderApp } from "../../../../testing/renderApp.js";
import { find, type } from "../../../../testing/user.js";

const countOf = (text) => screen.queryAllByText(text).length;

/** Makes each round of indexing take a second, until the returned function is called. */
function slowDownIndexing() {
    let slow = true;
    const sqlite = jest.requireMock("expo-sqlite");
    const open = sqlite.openDatabaseAsync;
    jest.spyOn(sqlite, "openDatabaseAsync").mockImplementation(async (name) => {
        const connection = await open(name);
        async function runAsync(sql, params) {
            if (slow && sql.includes("INTO searchWords")) await delay(1000);
            return connection.runAsync(sql, params);
        }
        return { ...connection, runAsync };
    });
    return () => (slow = false);
}

test("a new device shows the newest hits while it indexes, and never claims too few", async () => {
    const finishIndexing = slowDownIndexing();
    const account = await newAccount();
    const others = Array.from({ length: 4000 }, () => "Window");
    const titles = ["Old lamp", ...others, "New lamp"];
    await account.addMany(
        "ideas",
        titles.map((title) => ({ title })),
    );
    await renderApp({ account });
    await screen.findByText("4,002 ideas");

    await type("Search", "lamp");
    await screen.findByText("Searching…");
    await waitFor(() => expect(countOf("Window")).toBe(0));
    await find(/^New lamp/);
    expect(screen.queryByText("Old lamp")).toBeNull();

    await type("Search", "old lamp");
    await waitFor(() => expect(countOf("New lamp")).toBe(0));
    expect(screen.getByText("Searching…")).toBeOnTheScreen();
    expect(screen.queryByText("No ideas match.")).toBeNull();

    finishIndexing();
    await find(/^Old lamp/);
    await waitFor(() => expect(countOf("Searching…")).toBe(0));
});
