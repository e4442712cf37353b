import { button, dialog, expect, openFromMore, shown, syncNow, test } from "./support/index.js";

test("deleting the account needs the network, and signs out every device", async ({
    app,
    account,
    server,
    newDevice,
}) => {
    const other = await newDevice(account);
    await openFromMore(app, "Settings");
    async function deleteAccount() {
        await button(app, "Delete account").click();
        await button(dialog(app), "Delete account").click();
    }
    server.setOffline(true);
    await deleteAccount();
    await expect(shown(app, "Deleting your account needs a connection.")).toBeVisible();

    server.setOffline(false);
    await deleteAccount();
    await expect(button(app, "Sign in")).toBeVisible();
    await expect(shown(app, "You were signed out.")).toBeHidden();
    await syncNow(other);
    await expect(shown(other, "This account was deleted")).toBeVisible();
});
