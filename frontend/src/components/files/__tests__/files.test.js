import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { MAX_FILE_BYTES } from "../../../../../domain/limits.js";
import { newAccount, renderApp, restartApp, server } from "../../../../testing/renderApp.js";
import { press } from "../../../../testing/user.js";
import { signOut, useAuth } from "../../../context/useAuth.js";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
    ...jest.requireActual("expo-image-picker"),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const URL = "/stored-files";
const NAME = '脚本 #2 50% "final".txt';

const session = () => useAuth.getState().session;
const storedIds = () => session().features.files.store.ids();

function offer(picker, content, asset) {
    const copy = new File(Paths.cache, `${randomUUID()}.jpg`);
    copy.write(content);
    picker.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, ...asset }] });
    return copy;
}

async function openFiles() {
    const account = await newAccount();
    await renderApp({ account, url: URL });
    await screen.findByText(/No files yet/);
    return account;
}

test("a file added offline outlives a restart, counts as unsynced, and is then uploaded", async () => {
    const account = await openFiles();
    await server.setOffline(true);
    offer(getDocumentAsync, "Take one", { name: NAME, mimeType: "text/plain" });
    await press("Add document");
    await screen.findByText("Take one");
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ copyToCacheDirectory: Platform.OS !== "android" }),
    );

    await restartApp({ url: URL });
    await screen.findByText("Saved on this device, waiting to upload");
    expect(await session().describeUnsynced()).toContain("1 file");

    await server.setOffline(false);
    await session().sync();
    await waitFor(async () => expect(await session().describeUnsynced()).toEqual([]));
    const [file] = await account.records("files");
    expect(file).toMatchObject({ title: NAME, fileName: NAME, sizeBytes: 8 });
    expect(String(await account.request("GET", `/files/${file.id}`))).toBe("Take one");

    await signOut();
    expect(await storedIds()).toEqual([]);
});

test("another device's file is fetched when opened, shared under its name, and goes when deleted", async () => {
    const account = await newAccount();
    const id = await account.addFile("Take two", { fileName: NAME });
    await renderApp({ account, url: URL });
    await screen.findByText("Brief");
    expect(await storedIds()).toEqual([]);

    await press(/^Brief/);
    await screen.findByText("Take two");
    await waitFor(() =>
        expect(screen.getByRole("button", { name: "Open or share" })).toBeEnabled(),
    );
    await press("Open or share");
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri] = shareAsync.mock.lastCall;
    expect(decodeURIComponent(uri.split("/").at(-1))).toBe(NAME);
    expect(await new File(uri).text()).toBe("Take two");

    await account.remove("files", id);
    await session().sync();
    await waitFor(async () => expect(await storedIds()).toEqual([]));
});

test("an image with no name or size is named and measured, and orphans go at the next launch", async () => {
    await openFiles();
    const copy = offer(launchImageLibraryAsync, "jpeg", { fileName: null, mimeType: "image/jpeg" });
    await press("Add image");
    await screen.findByLabelText(`Preview of ${copy.name}`);
    const ids = await storedIds();

    await session().features.files.store.write(randomUUID(), new Uint8Array([1]));
    await restartApp({ url: URL });
    await screen.findByText(/^4 B/);
    await waitFor(async () => expect(await storedIds()).toEqual(ids));
});

test("a file whose copy measures over the limit is refused, and nothing is left behind", async () => {
    await openFiles();
    const copy = offer(getDocumentAsync, new Uint8Array(MAX_FILE_BYTES + 1), { name: "a.mov" });
    await press("Add document");
    await screen.findByText("“a.mov” is 25.1 MB. A file can be at most 25 MB.");
    expect(await storedIds()).toEqual([]);
    expect(copy.exists).toBe(false);
});

test("on a full disk no record is made, and no half of a file stays", async () => {
    await openFiles();
    offer(getDocumentAsync, "Take three", { name: "a.txt" });
    jest.spyOn(File.prototype, "copy").mockImplementationOnce(async (target) => {
        target.write("Take");
        throw new Error("ENOSPC");
    });
    await press("Add document");
    await screen.findByText(/could not be saved. This device's storage is full/);
    expect(await storedIds()).toEqual([]);
    expect(await session().workspace.list("files")).toEqual([]);
});

test("denied access is explained, with a link to Settings", async () => {
    await openFiles();
    launchImageLibraryAsync.mockRejectedValueOnce(
        Object.assign(new Error("Rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" }),
    );
    await press("Add image");
    await screen.findByText(/this app may not read it/);
    await press("Open Settings");
    expect(Linking.openSettings).toHaveBeenCalled();
});
