import { UNREACHABLE_PHONE } from "../backend/tests/support/providers/whatsapp.js";
import { expect, tab, test as withoutProviders } from "./support/index.js";
import { press, test, type } from "./support/signIn.js";

const PHONE = "+447700900123";

withoutProviders("an option that the server is not set up for says so", async ({ page }) => {
    await page.goto("/");
    for (const name of ["Google", "Apple", "WhatsApp"]) {
        await press(page, `Continue with ${name}`);
        await expect(page.getByRole("alert")).toContainText(`${name} sign-in is not set up`);
    }
    await expect(page.getByLabel("Email")).toBeVisible();
});

for (const name of ["Google", "Apple"]) {
    async function answer(page, choice) {
        await page.goto("/");
        await press(page, `Continue with ${name}`);
        await press(page, choice);
    }

    test(`${name} signs in, in the same tab, and leaves nothing in the address`, async ({
        page,
    }) => {
        await answer(page, "Allow");
        await expect(page.getByText("No ideas yet. Tap + to capture one.")).toBeVisible();
        await expect(page).toHaveURL("/");
        await page.reload();
        await expect(tab(page, "Ideas")).toBeVisible();
    });

    test(`cancelling ${name} is no error, and neither is going back`, async ({ page }) => {
        await answer(page, "Cancel");
        await expect(page).toHaveURL("/sign-in");
        await press(page, `Continue with ${name}`);
        await expect(page.getByRole("button", { name: "Allow" })).toBeVisible();
        await page.goBack();
        await expect(page.getByRole("button", { name: `Continue with ${name}` })).toBeEnabled();
        await expect(page.getByRole("alert")).toHaveCount(0);
    });

    test(`a failure at ${name} says so and leads back`, async ({ page }) => {
        await answer(page, "Fail");
        await expect(page.getByRole("alert")).toContainText(`${name} sign-in did not finish`);
        await press(page, "Back to sign-in");
        await expect(page).toHaveURL("/sign-in");
    });

    test(`${name}'s answer signs in no browser but the one that asked`, async ({
        page,
        newDevice,
    }) => {
        await page.goto("/");
        await press(page, `Continue with ${name}`);
        await expect(page.getByRole("button", { name: "Allow" })).toBeVisible();

        const other = await newDevice();
        await other.goto(page.url());
        await press(other, "Allow");
        await expect(other.getByRole("alert")).toContainText("started somewhere else");
    });
}

test("WhatsApp signs in after a wrong number, an outage and a wrong code", async ({
    page,
    providers,
}) => {
    await page.goto("/");
    await press(page, "Continue with WhatsApp");
    for (const [phone, message] of [
        ["07700 900123", "Start with + and your country code"],
        [UNREACHABLE_PHONE, "WhatsApp cannot reach this number"],
    ]) {
        await type(page, "Phone number", phone);
        await press(page, "Send code");
        await expect(page.getByLabel("Phone number")).toHaveAccessibleDescription(
            new RegExp(message.replace("+", "\\+")),
        );
    }

    await type(page, "Phone number", "0044 (0)7700 900-123");
    providers.setOutage(500);
    await press(page, "Send code");
    await expect(page.getByRole("alert")).toContainText("not available right now");
    providers.setOutage(null);
    await press(page, "Send code");
    await expect(page.getByText("Sent to +44 7700 900123")).toBeVisible();

    await type(page, "Code", "12");
    await press(page, "Continue");
    await expect(page.getByRole("alert")).toHaveText("That code is not right.");
    await press(page, "Send again");
    await expect(page.getByText("A new code is on its way.")).toBeVisible();
    await type(page, "Code", providers.whatsapp.lastCode(PHONE));
    await page.keyboard.press("Enter");
    await expect(tab(page, "Ideas")).toBeVisible();
});

test("an invitation waits while the browser is away at the provider", async ({ page, account }) => {
    const { link } = await account.request("POST", "/team/invite", { role: "camera" });
    await page.goto(link);
    await press(page, "Continue with Google");
    await press(page, "Allow");
    await expect(page.getByText(/^Join .*’s team as /)).toBeVisible();
    await press(page, "Join");
    await expect(tab(page, "Assigned")).toBeVisible();
});
