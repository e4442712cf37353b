import { deleteUser } from "../backend/app/database/erasures.js";
import {
    button,
    card,
    dialog,
    expect,
    expectAccessibleWith,
    field,
    shown,
    syncNow,
    test,
} from "./support/index.js";

test("the work of an account that the server lost goes into the new one", async ({
    app,
    account,
    server,
    newDevice,
}) => {
    const ideas = Array.from({ length: 40 }, (_, index) => ({ title: `Idea ${index + 1}` }));
    await account.addMany("ideas", ideas);
    await syncNow(app);
    await expect(card(app, "Idea 40")).toBeVisible();
    await deleteUser(server.app.services.db, account.user.id);
    await syncNow(app);

    await expectAccessibleWith(app, shown(app, "The server no longer has your account"));
    await expect(field(app, "Email")).toHaveValue(account.email);
    await app.getByLabel("Password", { exact: true }).fill(account.password);
    await button(app, "Create account").click();
    await shown(app, "40 ideas from your earlier account").click();
    await expectAccessibleWith(app, dialog(app));
    await button(dialog(app), "Bring it into this account").click();

    await expect(card(app, "Idea 40")).toBeVisible();
    await expect(card(await newDevice(account), "Idea 40")).toBeVisible();
});
