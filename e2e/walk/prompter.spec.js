import {
    button,
    expectAccessible,
    expectAccessibleDialog,
    expectAccessibleWith,
    test,
} from "../support/index.js";
import { openIdeaWith, openPrompterOn } from "../support/production.js";

test("the teleprompter, upright and sideways", async ({ app, account }) => {
    await openPrompterOn(app, account, {
        hook: "One lamp",
        body: "# Intro\n[wave] Look one.\n\nمرحبا بكم",
    });
    await expectAccessible(app);
    await expectAccessibleDialog(app, button(app, "Sections"), "Close");
    await app.getByRole("switch", { name: "Mirror" }).click();
    await app.setViewportSize({ width: 844, height: 390 });
    await expectAccessible(app);
    await app.getByTestId("script").dispatchEvent("wheel", { deltaY: 5000 });
    await expectAccessibleWith(app, button(app, "Mark recorded"));
});

test("the teleprompter without a script", async ({ app, account }) => {
    await openIdeaWith(app, account, []);
    await button(app, "Teleprompter").click();
    await expectAccessibleWith(app, app.getByText("Add a script first"));
});
