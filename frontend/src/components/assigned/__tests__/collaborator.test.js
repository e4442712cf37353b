import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { Linking, Share } from "react-native";
import { assign, invite, join } from "../../../../../e2e/support/team.js";
import {
    newAccount,
    renderApp,
    restartApp,
    server,
    syncNow,
} from "../../../../testing/renderApp.js";
import { find, press, type } from "../../../../testing/user.js";
import { useAuth } from "../../../context/useAuth.js";
import { deviceDatabase } from "../../../services/database/deviceDatabase.js";

async function newTeam() {
    const [owner, member] = [await newAccount(), await newAccount()];
    const membershipId = await join(owner, member);
    return { owner, member, membershipId, ideaId: await assign(owner, member, { title: "Lamp" }) };
}

/** The device's tables that hold rows of the account with this number. */
const tablesHolding = async (account) =>
    (await deviceDatabase()).read(async (db) => {
        const tables = await db.all(
            "SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c WHERE c.name = 'account'",
        );
        const holding = [];
        for (const { name } of tables) {
            if (await db.get(`SELECT 1 FROM ${name} WHERE account = ${account}`))
                holding.push(name);
        }
        return holding;
    });

/** Presses the button, and then its namesake in the dialog that asks. */
async function pressAndConfirm(name, question) {
    await press(name);
    await screen.findByText(question);
    await press(name);
}

const markRecorded = () => pressAndConfirm("Mark recorded", /recorded\?$/);

const accountNumber = () => useAuth.getState().session.workspace.read((db) => db.account);

test("a collaborator lands on Assigned, and a mark made offline is sent later", async () => {
    const { owner, member, ideaId } = await newTeam();
    await renderApp({ account: member });
    await screen.findByText("Lamp hook");
    expect(screen.queryByLabelText("Ideas")).toBeNull();

    await server.setOffline(true);
    await markRecorded();
    await screen.findByText("Recorded");
    await restartApp();
    await screen.findByText("1 pending change");
    await screen.findByText("Recorded");

    await server.setOffline(false);
    await syncNow();
    await waitFor(async () => expect((await owner.record("ideas", ideaId)).stage).toBe("recorded"));
});

test("the Teleprompter tab shows the next script, and revoking takes it off the device", async () => {
    const { owner, member, membershipId } = await newTeam();
    await renderApp({ account: member, url: "/next-take" });
    await find("Play");
    expect(screen.getByRole("heading", { name: "Lamp" })).toBeOnTheScreen();
    expect(await tablesHolding(await accountNumber())).toContain("assignedIdeas");

    await owner.request("DELETE", `/team/${membershipId}`);
    await syncNow();
    await screen.findByText("No ideas yet. Tap + to capture one.");
    expect(await tablesHolding(await accountNumber())).not.toContain("assignedIdeas");
});

test("the Teleprompter tab empties after the last mark, and fills when the idea is sent back", async () => {
    const { owner, member, ideaId } = await newTeam();
    await renderApp({ account: member, url: "/next-take" });
    await markRecorded();
    await screen.findByText(/No script is waiting/);
    await waitFor(async () => expect((await owner.record("ideas", ideaId)).stage).toBe("recorded"));

    await owner.update("ideas", ideaId, { stage: "ready" });
    await syncNow();
    await find("Mark recorded");
    await owner.update("ideas", ideaId, { assigneeId: null });
    await syncNow();
    await screen.findByText(/No script is waiting/);
});

test("a mark that came too late is told until dismissed, and a member can rename and leave", async () => {
    const { owner, member, ideaId } = await newTeam();
    const listed = async () => (await owner.request("GET", "/team")).members[0];
    await renderApp({ account: member });
    await screen.findByText("Lamp hook");
    await press("Mark recorded");
    await screen.findByText(/recorded\?$/);
    await owner.update("ideas", ideaId, { assigneeId: null });
    await screen.findByText(/Nothing to record yet/, { includeHiddenElements: true });
    await press("Mark recorded");
    await screen.findByText(/“Lamp” was not marked recorded/);
    expect(screen.queryByText("“Lamp” marked recorded")).toBeNull();
    await press("Dismiss");
    await waitFor(() => expect(screen.queryByText(/was not marked/)).not.toBeOnTheScreen());

    await press("Settings");
    await press(/^Your name/);
    await type("Name", "Camera One");
    await press("Save");
    await find("Your name, Camera One");
    expect((await listed()).displayName).toBe("Camera One");

    await press("Back");
    await press("More options");
    await press(/^Leave team/);
    await screen.findByText(/^Leave .* team\?$/);
    await press("Leave team");
    await screen.findByText("No ideas yet. Tap + to capture one.");
    expect((await listed()).state).toBe("revoked");
});

test("a link that starts the app is followed after signing in", async () => {
    const [owner, member] = [await newAccount(), await newAccount()];
    const { inviteCode } = await invite(owner);
    await renderApp({ url: `/join?code=${inviteCode}` });
    await screen.findByText(/You are invited to a team/);
    fireEvent.changeText(screen.getByLabelText("Email"), member.email);
    fireEvent.changeText(screen.getByLabelText("Password"), member.password);
    await press("Sign in");
    await screen.findByText(`Join ${owner.user.displayName}’s team as ${member.email}?`);
    await press("Join");
    await screen.findByText(/Nothing to record yet/);
});

test("a link in the app's scheme is followed while the app is open", async () => {
    const [owner, member] = [await newAccount(), await newAccount()];
    const { inviteCode } = await invite(owner);
    await renderApp({ account: member, url: "/settings" });
    await screen.findByText("Sign out");
    const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === "url");
    await act(() => onLink({ url: `videoscriptplanner://join?code=${inviteCode}` }));
    await press("Join");
    await screen.findByText(/Nothing to record yet/);
    expect(router.canGoBack()).toBe(false);
});

test("an invitation's link goes to the share sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await renderApp({ account: await newAccount(), url: "/members" });
    await press("Invite");
    await press("Share");
    expect(share.mock.calls[0][0].message).toContain(`${server.url}/join#`);
});

test("deleting the account empties the device, though a sync meets the deletion", async () => {
    const { member } = await newTeam();
    await renderApp({ account: member });
    await screen.findByText("Lamp hook");
    const account = await accountNumber();
    const { api, sync } = useAuth.getState().session;
    api.interceptors.response.use(async (body) => {
        const gone = await member.request("GET", "/team").then(
            () => false,
            () => true,
        );
        if (gone) await Promise.race([sync(), new Promise((resolve) => setTimeout(resolve, 500))]);
        return body;
    });

    await press("Settings");
    await press("Delete account");
    await screen.findByText("Delete your account?");
    fireEvent.press(screen.getAllByRole("button", { name: "Delete account" })[0]);
    await screen.findByText("Your account has been deleted.");
    expect(screen.queryByText(/You were signed out/)).toBeNull();
    expect(await tablesHolding(account)).toEqual([]);
});
