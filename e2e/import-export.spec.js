import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";
import { CALENDAR, notionEntries, workbookOf, zipOf } from "./importExport/samples.js";
import { chooseFile } from "./support/importing.js";
import {
    button,
    card,
    dialog,
    expect,
    expectCards,
    field,
    goBack,
    heading,
    openFromMore,
    radio,
    shown,
    signIn,
    test,
} from "./support/index.js";

async function downloadedBy(page, control) {
    const [download] = await Promise.all([page.waitForEvent("download"), control.click()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test("a calendar moves in from the empty Ideas screen, once, and can be undone", async ({
    app,
    account,
}) => {
    const scripts = [];
    app.on(
        "request",
        (request) => request.resourceType() === "script" && scripts.push(request.url()),
    );
    await button(app, "Import").click();
    await chooseFile(app, "script.docx", "PK");
    await expect(app.getByRole("alert")).toContainText("Save it as plain text or Markdown");
    expect(scripts.join(), "the readers load only now").toMatch(/screens-/);

    await chooseFile(app, "plan.csv", CALENDAR);
    await card(app, "Owner,").click();
    await radio(dialog(app), "Category").click();
    await expect(card(app, "Why coffee tastes sour")).toContainText("Camera two");
    await button(app, "Import 3 ideas").click();
    await expect(heading(app, "Imported 3 ideas")).toBeVisible();
    await button(app, "Undo").click();
    await expect(shown(app, "Import undone.")).toBeVisible();

    await button(app, "Import 3 ideas").click();
    await button(app, "See ideas").click();
    await expectCards(app, ["Why coffee tastes sour", "Kettle review", "Desk tour"]);
    await expect.poll(async () => (await account.records("ideas")).length).toBe(3);

    await openFromMore(app, "Import");
    await chooseFile(app, "plan.csv", CALENDAR);
    await expect(
        shown(app, "Nothing new to import: 3 ideas from it are here already."),
    ).toBeVisible();
    await goBack(app);
    const rows = Array.from({ length: 9000 }, (_, n) => [`Idea number ${n}`, n]);
    await chooseFile(
        app,
        "plan.xlsx",
        workbookOf({ Shorts: [["Title"], ["Lamp"]], Long: [["Title", "Views"], ...rows] }),
    );
    await card(app, "Shorts,").click();
    await radio(dialog(app), "Long, 9,000 rows").click();
    await button(app, "Import 9,000 ideas").click();
    await button(app, "Cancel").click();
    await expect(heading(app, "Import cancelled")).toBeVisible();
    await app.reload();
    await expect(shown(app, /The import of “Long” stopped after/)).toBeVisible();
});

test("pasted rows outlast Back, and one sheet leads on to the next", async ({ app }) => {
    await button(app, "Import").click();
    await button(app, "Paste rows").click();
    await field(app, "Rows").fill("Title\nKettle");
    await button(app, "Check rows").click();
    await expect(button(app, "Import 1 idea")).toBeVisible();
    await goBack(app);
    await button(app, "Paste rows").click();
    await expect(field(app, "Rows")).toHaveValue("Title\nKettle");
    await goBack(app);

    const sheets = { Shorts: [["Title"], ["Lamp"]], Long: [["Title"], ["Mic"], ["Desk"]] };
    await chooseFile(app, "plan.xlsx", workbookOf(sheets));
    await button(app, "Import 1 idea").click();
    await card(app, "Long").click();
    await button(app, "Import 2 ideas").click();
    await button(app, "Import something else").click();
    await expect(shown(app, /Last import: 2 ideas from “Long”/)).toBeVisible();
});

test.describe("with the app kept for offline use", () => {
    test.use({ serviceWorkers: "allow" });

    test("import and export work with no connection, and the export fills another account", async ({
        app,
        context,
        newAccount,
        newDevice,
    }) => {
        await expect(shown(app, "No ideas yet.")).toBeVisible();
        await app.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);
        await app.goto("/import");
        await chooseFile(app, "Export.zip", zipOf(notionEntries()));
        await button(app, "Import 3 ideas").click();
        await button(app, "See ideas").click();

        await openFromMore(app, "Settings");
        await button(app, "Sign out").click();
        await button(dialog(app), "Export everything first").click();
        const { name, bytes } = await downloadedBy(app, button(app, "Export everything"));
        expect(name).toMatch(/^Video Script Planner \d{4}-\d\d-\d\d\.zip$/);
        expect(strFromU8(unzipSync(bytes)["Ideas/Weekly vlog (2).md"])).toContain(
            "The second week.",
        );

        const other = await newDevice(await newAccount());
        await button(other, "Import").click();
        await chooseFile(other, name, bytes);
        await button(other, "Import 3 ideas").click();
        await button(other, "See ideas").click();
        await expectCards(other, ["Weekly vlog", "Weekly vlog", "What/why: a very long title?"]);
    });
});

test("a version is saved as a file, and Delete account offers the export", async ({
    page,
    account,
}) => {
    const ideaId = await account.add("ideas", { title: "Lamp: why?" });
    const id = await account.add("versions", { ideaId, format: "story", body: "One lamp." });
    await signIn(page, account);
    await expectCards(page, ["Lamp: why?"]);
    await page.goto(`/version/${id}`);
    await button(page, "More actions").click();
    const { name, bytes } = await downloadedBy(page, button(dialog(page), "Save as file"));
    expect([name, String(bytes)]).toEqual(["Lamp why - Story.txt", "# Lamp: why?\n\nOne lamp.\n"]);

    await page.goto("/settings");
    await button(page, "Delete account").click();
    await button(dialog(page), "Export everything first").click();
    await expect(button(page, "Export everything")).toBeVisible();
});
