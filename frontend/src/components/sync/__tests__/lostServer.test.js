import { act, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { newAccount, renderApp, server } from "../../../../testing/renderApp.js";
import { press, type } from "../../../../testing/user.js";
import { useAuth } from "../../../context/useAuth.js";
import { deviceDatabase } from "../../../services/database/deviceDatabase.js";

jest.mock("expo-clipboard", () => {
    let copied;
    return {
        setStringAsync: async (text) => Boolean((copied = text)),
        getStringAsync: async () => copied,
    };
});

const session = () => useAuth.getState().session;

async function openWithIdea(title, url) {
    const account = await newAccount();
    await account.add("ideas", { title });
    await renderApp({ account, url });
    await act(session().sync);
    return account;
}

async function isOnDevice(title) {
    const sql = "SELECT 1 FROM ideas WHERE instr(data, ?)";
    return Boolean(await (await deviceDatabase()).read((db) => db.get(sql, [title])));
}

test("the work of an account that the server lost goes into the new one, files included", async () => {
    const account = await openWithIdea("Lamp");
    const picked = new File(Paths.cache, "brief.txt");
    picked.write("Take one");
    const fileId = await session().features.files.add({ uri: picked.uri, name: "brief.txt" });
    await act(session().sync);
    await waitFor(async () => expect(await session().describeUnsynced()).toEqual([]));
    await server.loseAccount(account.user.id);
    await act(session().sync);

    await screen.findByText(/The server no longer has your account/);
    await type("Password", account.password);
    await press("Create account");
    await press(/1 idea from your earlier account/);
    await screen.findByText(/still has its work: 1 idea, 1 file/);
    await press("Bring it into this account");

    await screen.findByText("Lamp");
    await waitFor(async () => expect(await session().describeUnsynced()).toEqual([]));
    const { api } = session();
    expect(JSON.stringify(await api.get("/sync/pull"))).toContain('"title":"Lamp"');
    const bytes = await api.get(`/files/${fileId}`, { responseType: "arraybuffer" });
    expect(new TextDecoder().decode(bytes)).toBe("Take one");
    expect(screen.queryByText(/earlier account/)).toBeNull();
});

test("a device whose account was deleted elsewhere says so, and erases its copy", async () => {
    const account = await openWithIdea("Window");
    expect(await isOnDevice("Window")).toBe(true);
    await account.request("DELETE", "/account");
    await act(session().sync);
    await screen.findByText(/This account was deleted/);
    expect(await isOnDevice("Window")).toBe(false);
});

test("deleting the account erases the device though the reply is lost", async () => {
    await openWithIdea("Tripod", "/settings");
    const { api } = session();
    const send = api.delete;
    api.delete = (path) => send(path).then(() => Promise.reject(new Error("No reply")));
    await press("Delete account");
    await screen.findByText("Delete your account?");
    await press("Delete account");
    await screen.findByLabelText("Password");
    expect(await isOnDevice("Tripod")).toBe(false);
});

test("signing out calls the work safe only once the server has confirmed it", async () => {
    await openWithIdea("Sound", "/settings");
    await server.setOffline(true);
    await press("Sign out");
    await screen.findByText(/has not confirmed that it still has your work/);
    await press("Cancel");

    await server.setOffline(false);
    await press("Sign out");
    await screen.findByText(/Your work is safe on the server/);
    await press("Cancel");
});

test("diagnostics hold versions, counts and errors, and nothing that the user wrote", async () => {
    const account = await openWithIdea("Secret plan", "/settings");
    await server.setOffline(true);
    await act(session().sync);
    await press(/Copy diagnostics/);
    await screen.findByText("Diagnostics copied");

    const report = await getStringAsync();
    expect(report).toMatch(/Server version: \d[^]*ideas 1,[^]*Not synced: ApiError unreachable/);
    for (const secret of ["Secret", account.email, account.token, server.url])
        expect(report).not.toContain(secret);
});
