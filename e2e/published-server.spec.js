import { newEmail, PASSWORD } from "../backend/tests/support/client.js";
import { createAccount } from "./support/account.js";
import { expect, field, openFromMore, shown, signIn, tab } from "./support/index.js";
import { press, test as base, type } from "./support/signIn.js";
import { invite } from "./support/team.js";

const PRIVACY_URL = "https://planner.example.com/privacy";

const test = base.extend({
    serverOptions: [
        ({ sharedProviders }, use) =>
            use({ ...sharedProviders.settings, signUp: "invited", privacyUrl: PRIVACY_URL }),
        { scope: "worker" },
    ],
    /** The first account, which closes sign-up. */
    owner: [
        async ({ standIn }, use) => use(await createAccount(standIn.url)),
        { scope: "worker", auto: true },
    ],
});

const expectClosed = (page) => expect(page.getByRole("alert")).toContainText("need an invitation");

async function joinTheTeam(page) {
    await expect(shown(page, /^Join .*’s team as /)).toBeVisible();
    await press(page, "Join");
    await expect(tab(page, "Assigned")).toBeVisible();
}

async function fillInAccount(page) {
    await press(page, "Create account");
    await type(page, "Email", newEmail());
    await type(page, "Password", PASSWORD);
}

test("a stranger is told how to get in, and does so with a pasted link", async ({
    page,
    owner,
}) => {
    await page.goto("/");
    await fillInAccount(page);
    await expect(field(page, "Invitation code")).toBeVisible();
    await press(page, "Create account");
    await expectClosed(page);
    await type(page, "Invitation code", (await invite(owner)).link);
    await press(page, "Create account");
    await joinTheTeam(page);
});

test("someone who opens a link is asked for no code", async ({ page, owner }) => {
    await page.goto((await invite(owner)).link);
    await fillInAccount(page);
    await expect(field(page, "Invitation code")).toHaveCount(0);
    await press(page, "Create account");
    await joinTheTeam(page);
});

for (const name of ["Google", "Apple"]) {
    test(`${name} makes an account once it has a code`, async ({ page, owner }) => {
        await page.goto("/");
        await press(page, `Continue with ${name}`);
        await press(page, "Allow");
        await expectClosed(page);
        await type(page, "Invitation code", (await invite(owner)).inviteCode);
        await press(page, "Back to sign-in");
        await press(page, `Continue with ${name}`);
        await press(page, "Allow");
        await joinTheTeam(page);
    });
}

test("WhatsApp makes an account once it has a code", async ({ page, owner, providers }) => {
    const phone = "+447700900123";
    await page.goto("/");
    await press(page, "Continue with WhatsApp");
    await type(page, "Phone number", phone);
    await press(page, "Send code");
    await expect(page.getByText("Sent to")).toBeVisible();
    await type(page, "Code", providers.whatsapp.lastCode(phone));
    await press(page, "Continue");
    await expectClosed(page);
    await type(page, "Invitation code", (await invite(owner)).inviteCode);
    await press(page, "Continue");
    await joinTheTeam(page);
});

test("the server's privacy policy is on sign-in and in Settings", async ({
    page,
    context,
    owner,
}) => {
    await context.route(PRIVACY_URL, (route) => route.fulfill({ body: "" }));
    async function expectLinkOpensPolicy() {
        const opening = context.waitForEvent("page");
        await page.getByRole("link", { name: "Privacy policy" }).click();
        await expect(await opening).toHaveURL(PRIVACY_URL);
    }
    await page.goto("/");
    await expectLinkOpensPolicy();
    await signIn(page, owner);
    await openFromMore(page, "Settings");
    await expectLinkOpensPolicy();
});
