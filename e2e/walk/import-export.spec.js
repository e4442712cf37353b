import { CALENDAR } from "../importExport/samples.js";
import { chooseFile } from "../support/importing.js";
import {
    button,
    card,
    dialog,
    expectAccessibleWith,
    field,
    goBack,
    heading,
    openFromMore,
    radio,
    test,
} from "../support/index.js";

test("the steps of an import, and an export", async ({ app }) => {
    await openFromMore(app, "Import");
    await chooseFile(app, "script.pdf", "%PDF");
    await expectAccessibleWith(app, app.getByRole("alert"));
    await button(app, "Paste rows").click();
    await field(app, "Rows").fill(CALENDAR.replace("2027-03-10", "03/04/2027"));
    await expectAccessibleWith(app, button(app, "Check rows"));
    await button(app, "Check rows").click();
    await expectAccessibleWith(app, heading(app, "Preview"));
    await radio(app, /^3 April 2027/).click();
    await card(app, "Waiting on brand,").click();
    await expectAccessibleWith(app, button(dialog(app), "Done"));
    await button(dialog(app), "Done").click();
    await button(app, "Import 3 ideas").click();
    await expectAccessibleWith(app, heading(app, "Imported 3 ideas"));
    await goBack(app);

    await card(app, "Export").click();
    await expectAccessibleWith(app, app.getByText("3 ideas", { exact: true }).last());
    await button(app, "Export everything").click();
    await expectAccessibleWith(app, heading(app, "Your export is ready"));
});
