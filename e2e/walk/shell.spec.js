import {
    button,
    dialog,
    expect,
    expectAccessible,
    expectAccessibleWith,
    field,
    openFromMore,
    tab,
    test,
} from "../support/index.js";

test("sign-in and sign-up, with their messages", async ({ page }) => {
    await page.goto("/");
    await expectAccessibleWith(page, field(page, "Email"));
    await button(page, "Create account").click();
    await field(page, "Email").fill("not an address");
    await button(page, "Create account").click();
    await expectAccessibleWith(page, page.getByRole("alert").first());
});

test("Settings and its question", async ({ app }) => {
    await openFromMore(app, "Settings");
    await expectAccessible(app);
    await button(app, "Sign out").click();
    await expect(dialog(app)).toContainText("Sign out?");
    await expectAccessible(app);
});

test("the error screen, and the way back from it", async ({ app }) => {
    await field(app, "Search").focus();
    // Every count on a screen goes through this call, so breaking it breaks the drawing.
    const mend = await app.evaluateHandle(() => {
        const { prototype } = Intl.NumberFormat;
        const whole = Object.getOwnPropertyDescriptor(prototype, "format");
        const put = (property) => void Object.defineProperty(prototype, "format", property);
        put({
            get() {
                throw new Error("Numbers are out of order");
            },
        });
        return () => put(whole);
    });
    await app.keyboard.press("l");
    await expect(app.getByText("Something went wrong")).toBeVisible();
    await expect(app.getByText("Numbers are out of order")).toBeHidden();
    await mend.evaluate((run) => run());
    await expectAccessible(app);

    await button(app, "Try again").click();
    await expect(tab(app, "Ideas")).toBeVisible();
});
