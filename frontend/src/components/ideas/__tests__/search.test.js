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
        async function getAllAsync(sql, params) {
            if (slow && sql.includes("INTO searchWords")) await delay(1000);
            return connection.getAllAsync(sql, params);
        }
        return { ...connection, getAllAsync };
    });
    return () => (slow = false);
}

test("a new device shows the newest hits while it indexes, and never claims too few", async () => {
    const finishIndexing = slowDownIndexing();
    const account = await newAccount();
    await account.addMany("ideas", [
        ...Array.from({ length: 4000 }, () => ({ title: "Window" })),
        { title: "New lamp" },
        // It is pulled last, so that a pause between pages does not get it indexed early.
        { title: "Old lamp", createdAt: "2020-01-01T00:00:00.000Z" },
    ]);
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
