import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";
import { strFromU8, unzipSync } from "fflate";
import { Platform, Share } from "react-native";
import {
    CALENDAR,
    notionEntries,
    TRELLO,
    workbookOf,
    zipOf,
} from "../../../../../e2e/importExport/samples.js";
import { newAccount, renderApp, restartApp, server } from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";
import { signOut, useAuth } from "../../../context/useAuth.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({
    ...jest.requireActual("expo-sharing"),
    shareAsync: jest.fn(async () => {}),
}));

const session = () => useAuth.getState().session;

async function choose(name, content) {
    const copy = new File(Paths.cache, randomUUID());
    copy.write(content);
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name, size: copy.size }] });
    await press("Choose files");
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ copyToCacheDirectory: Platform.OS !== "android" }),
    );
    return copy;
}

async function openImport(account) {
    await renderApp({ account });
    await press("Import");
    await waitFor(async () => expect(await find("Choose files")).toBeEnabled());
}

/** Runs an action that saves a file, and gives that file: from iOS's share sheet or Android's folder. */
async function savedBy(action) {
    const folder = new Directory(Paths.document, randomUUID());
    folder.create();
    // Android answers with an encoded address, and Expo's in-memory disk with a bare one.
    const createFile = folder.createFile.bind(folder);
    folder.createFile = (name, mimeType) => createFile(encodeURI(name), mimeType);
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
    shareAsync.mockClear();
    await action();
    if (Platform.OS === "android") {
        await screen.findByText(/^(Export|Script) saved$/);
        return folder.list()[0];
    }
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return new File(shareAsync.mock.lastCall[0]);
}

test("a spreadsheet is checked, corrected and imported offline, and undone after a restart", async () => {
    const account = await newAccount();
    await openImport(account);
    await server.setOffline(true);
    const copy = await choose("plan.csv", CALENDAR);
    await find(/^Why coffee tastes sour, Favourite, Sponsored, Scripting, Tutorials, 1 version/);
    expect(copy.exists).toBe(false);

    await press(/^Waiting on brand, 1 idea/);
    await press("Editing", "radio");
    await press("Also keep it as a status", "checkbox");
    await press("Done");
    await find(/^Desk tour, Waiting on brand, Editing/);
    await press("Import 3 ideas");
    await screen.findByText("Imported 3 ideas");
    await screen.findByText(/1 date: not understood/);

    await server.setOffline(false);
    await session().sync();
    expect(await account.records("ideas")).toHaveLength(3);

    await restartApp({ url: "/import" });
    await press("Undo import");
    await screen.findByText("Undo this import?");
    await press("Remove");
    await screen.findByText("Import undone.");
    await session().sync();
    expect(await account.records("ideas")).toEqual([]);
    expect(await account.records("statuses")).toHaveLength(4);
});

test("every reader runs on the phone's own decoder, with no worker", async () => {
    await openImport(await newAccount());
    const rows = Array.from({ length: 9000 }, (_, n) => [`Idée numéro ${n}`, n]);
    for (const [name, content, button] of [
        ["plan.xlsx", workbookOf({ Plan: [["Title", "Views"], ...rows] }), "Import 9,000 ideas"],
        ["Export.zip", zipOf({ "Part-1.zip": zipOf(notionEntries()) }), "Import 3 ideas"],
        ["board.json", JSON.stringify(TRELLO), "Import 2 ideas"],
        ["脚本.md", "Hello", "Import 1 idea"],
    ]) {
        await choose(name, content);
        await find(button);
        await press("Back");
    }
    await choose("latin.csv", Uint8Array.from([67, 97, 102, 233]));
    await screen.findByText(/not UTF-8 text/);

    await press("Paste rows");
    await type("Rows", "Title\tDate\nLamp\t03/04/2027");
    await press("Check rows");
    expect(await find("Import 1 idea")).toBeDisabled();
    await press(/^3 April 2027/, "radio");
    await press("Import 1 idea");
    await screen.findByText("Imported 1 idea");
    expect(await session().workspace.list("ideas")).toMatchObject([{ publishDate: "2027-04-03" }]);
});

test("an export is saved from the phone, and rebuilds the workspace in another account", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "../a/b: c?" });
    await account.add("versions", { ideaId, format: "s60", body: "Café ☕" });
    await account.addFile("Take two", { fileName: "brief.txt" });
    await renderApp({ account, url: "/export" });
    await press("Download first");
    await screen.findByText("1 stored file");
    const zip = await (await savedBy(() => press("Export everything"))).bytes();
    expect(strFromU8(unzipSync(zip)["Ideas/a b c.md"])).toContain("Café ☕");

    const { userId } = session().workspace;
    await signOut();
    expect(new Directory(Paths.cache, "shared-files", userId).exists).toBe(false);
    screen.unmount();
    const other = await newAccount();
    await openImport(other);
    await choose("export.zip", zip);
    await press("Import 1 idea");
    await screen.findByText("Imported 1 idea");
    await session().sync();
    await waitFor(async () => expect(await session().describeUnsynced()).toEqual([]));
    expect(await other.records("versions")).toMatchObject([{ body: "Café ☕" }]);
    const [file] = await other.records("files");
    expect(String(await other.request("GET", `/files/${file.id}`))).toBe("Take two");
});

test("a version is saved as a file, and shared with any app", async () => {
    const account = await newAccount();
    const ideaId = await account.add("ideas", { title: "Lamp: why?" });
    const id = await account.add("versions", {
        ideaId,
        format: "story",
        hook: "Look.",
        body: "One lamp.",
    });
    await renderApp({ account });
    await find(/^Lamp/);
    router.push(`/version/${id}`);
    await press("More actions");
    const file = await savedBy(() => press("Save as file"));
    expect([file.name, await file.text()]).toEqual([
        "Lamp why - Story.txt",
        "# Lamp: why?\n\nLook.\n\nOne lamp.\n",
    ]);

    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await press("More actions");
    await press("Share with…");
    await waitFor(() => expect(share.mock.lastCall[0].message).toContain("HOOK: Look."));
});
