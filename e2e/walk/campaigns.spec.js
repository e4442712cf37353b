import {
    button,
    card,
    checkbox,
    expectAccessibleWith,
    field,
    goBack,
    tab,
    test,
} from "../support/index.js";
import { addCampaign, openCampaign } from "../support/production.js";

test("campaigns when empty", async ({ app }) => {
    await tab(app, "Campaigns").click();
    await expectAccessibleWith(app, app.getByText("No campaigns yet."));
    await button(app, "New campaign").click();
    await button(app, "Save").click();
    await expectAccessibleWith(app, app.getByRole("alert"));
    await field(app, "Name").fill("Spring");
    await button(app, "Save").click();
    await card(app, "Spring").click();
    await expectAccessibleWith(app, app.getByText("No ideas in this campaign yet."));
    await button(app, "Add ideas").click();
    await expectAccessibleWith(app, app.getByText("No more ideas to add."));
});

test("campaigns with ideas", async ({ app, account }) => {
    await addCampaign(account, "Summer", ["Desk"]);
    await addCampaign(account, "Spring", ["Lamp", "Mic"]);
    await openCampaign(app, "Spring, 2 ideas");
    await expectAccessibleWith(app, button(app, "Move Lamp"));
    await button(app, "Add ideas").click();
    await checkbox(app, /^Desk/).click();
    await expectAccessibleWith(app, button(app, "Add 1 idea"));
    await goBack(app);

    await card(app, "Lamp").click();
    await button(app, "Campaigns, Spring").click();
    await expectAccessibleWith(app, checkbox(app, "Summer"));
    await button(app, "Done").click();
    await goBack(app);
    await goBack(app);
    await expectAccessibleWith(app, card(app, "Summer"));
});
