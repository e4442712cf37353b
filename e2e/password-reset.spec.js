import { newEmail, PASSWORD } from "../backend/tests/support/client.js";
import { expect, signIn, syncNow, tab, test } from "./support/index.js";
import { lastLink, newResetLink, press, type } from "./support/signIn.js";

const NEW_PASSWORD = "a brand new password";

async function choosePassword(page, link) {
    await page.goto(link);
    await type(page, "New password", NEW_PASSWORD);
    await press(page, "Save password");
    await expect(page.getByRole("heading", { name: "Password changed" })).toBeVisible();
}

async function signInAgain(page, email) {
    await type(page, "Email", email);
    await type(page, "Password", NEW_PASSWORD);
    await press(page, "Sign in");
}

test("a forgotten password is replaced, and the token is sent only to reset it", async ({
    page,
    server,
    account,
}) => {
    await page.goto("/");
    await type(page, "Email", account.email);
    await press(page, "Forgot password?");
    await expect(page.getByLabel("Email")).toHaveValue(account.email);
    await press(page, "Send reset link");
    await expect(page.getByText("This server sends no mail.")).toBeVisible();

    const link = await lastLink(server, account.email);
    const requests = [];
    page.on("request", (request) => requests.push(request));
    await choosePassword(page, link);
    await press(page, "Continue");
    await expect(page).toHaveURL("/sign-in");
    await signInAgain(page, account.email);
    await expect(tab(page, "Ideas")).toBeVisible();

    const carriers = requests.filter((request) =>
        JSON.stringify([
            request.url().split("#")[0],
            request.headers(),
            request.postData(),
        ]).includes(link.split("=")[1]),
    );
    expect(carriers.map((request) => request.url())).toEqual([
        `${server.url}/auth/reset/check`,
        `${server.url}/auth/reset`,
    ]);
});

test("a used link offers a new one, which works in the same tab", async ({
    page,
    server,
    account,
}) => {
    const link = await newResetLink(server, account);
    await account.request("POST", "/auth/reset", { token: link.split("=")[1], password: PASSWORD });
    await page.goto(link);
    await expect(page.getByRole("alert")).toContainText("expired or was already used");
    await press(page, "Get a new link");
    await type(page, "Email", account.email);
    await press(page, "Send reset link");
    await expect(page.getByText("This server sends no mail.")).toBeVisible();
    await choosePassword(page, await lastLink(server, account.email));
});

test("the link works where its owner is signed in", async ({ app, server, account }) => {
    await choosePassword(app, await newResetLink(server, account));
    await press(app, "Continue");
    await expect(app.getByText("You were signed out.")).toBeVisible();
    await signInAgain(app, account.email);
    await expect(tab(app, "Ideas")).toBeVisible();
});

test("the link leaves someone else in that browser signed in", async ({
    app,
    server,
    newAccount,
}) => {
    await choosePassword(app, await newResetLink(server, await newAccount()));
    await press(app, "Continue");
    await expect(tab(app, "Ideas")).toBeVisible();
});

test("the link works in a second tab, which can then take over", async ({
    app,
    context,
    server,
    account,
}) => {
    const second = await context.newPage();
    await choosePassword(second, await newResetLink(server, account));
    await syncNow(app);
    await expect(app.getByText("You were signed out.")).toBeVisible();

    await press(second, "Continue");
    await press(second, "Use here");
    await signInAgain(second, account.email);
    await expect(tab(second, "Ideas")).toBeVisible();
});

test("a new account can have a name, and the two forms share text but not errors", async ({
    page,
    newDevice,
}) => {
    const email = newEmail();
    await page.goto("/");
    await press(page, "Create account");
    await type(page, "Your name (optional)", " Video Editor ");
    await page.getByLabel("Email").fill(email);
    await page.getByLabel("Password").fill("short");
    await press(page, "Create account");
    await expect(page.getByRole("alert")).toContainText("at least 8");
    await press(page, "Sign in");
    await expect(page.getByRole("alert")).toHaveCount(0);
    await press(page, "Sign in");
    await expect(page.getByRole("alert")).toContainText("not right");

    await press(page, "Create account");
    await type(page, "Password", PASSWORD);
    const signedUp = page.waitForResponse("/auth/signup");
    await press(page, "Create account");
    expect((await (await signedUp).json()).user).toMatchObject({
        email,
        displayName: "Video Editor",
    });
    await signIn(await newDevice(), { email, password: PASSWORD });
});
