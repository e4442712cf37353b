import { expect, expectAccessibleWith, shown } from "../support/index.js";
import { newResetLink, press, test, type } from "../support/signIn.js";

const check = (page, text) => expectAccessibleWith(page, shown(page, text));

test("sign-in, sign-up and a provider's failure", async ({ page }) => {
    await page.goto("/");
    await check(page, "Continue with Google");
    await press(page, "Create account");
    await expect(page.getByText("Already have an account?")).toBeVisible();
    await press(page, "Create account");
    await check(page, "Enter your email address.");
    await press(page, "Continue with Google");
    await press(page, "Fail");
    await check(page, "did not finish");
});

test("WhatsApp's two steps", async ({ page }) => {
    await page.goto("/whatsapp");
    await press(page, "Send code");
    await check(page, "Enter your phone number.");
    await type(page, "Phone number", "+44 7700 900124");
    await press(page, "Send code");
    await press(page, "Send again");
    await check(page, "A new code is on its way.");
});

test("resetting a password", async ({ page, server, account }) => {
    await page.goto("/");
    await press(page, "Forgot password?");
    await type(page, "Email", account.email);
    await press(page, "Send reset link");
    await check(page, "This server sends no mail.");
    await page.goto(await newResetLink(server, account));
    await check(page, "Choose a password");
    await type(page, "New password", "a brand new password");
    await press(page, "Save password");
    await check(page, "Password changed");
});
