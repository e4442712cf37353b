import { readFile } from "node:fs/promises";
import { strFromU8, unzipSync } from "fflate";
import { newEmail, PASSWORD } from "../backend/tests/support/client.js";
import { pickFile } from "./support/files.js";
import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    field,
    goBack,
    heading,
    openFromMore,
    test,
} from "./support/index.js";

const SHEET = Buffer.from("Title,Status\nLighting tips,Idea\nMic test,Editing\n");
const PLATFORMS = ["TikTok", "Reels"];

test("a creator moves in, posts a video while a second device watches, and exports", async ({
    page,
    newDevice,
}) => {
    const account = { email: newEmail(), password: PASSWORD };
    await page.goto("/");
    await button(page, "Create account").click();
    await field(page, "Email").fill(account.email);
    await page.getByLabel("Password", { exact: true }).fill(account.password);
    await button(page, "Create account").click();

    await button(page, "Import").click();
    const second = await newDevice(account);
    await pickFile(page, { name: "plan.csv", mimeType: "text/csv", buffer: SHEET }, "Choose files");
    await button(page, "Import 2 ideas").click();
    await expect(heading(page, "Imported 2 ideas")).toBeVisible();
    await goBack(page);

    await card(page, "Lighting tips").click();
    await button(page, "Add version").click();
    await field(page, "Hook").fill("Your lamp is too far away");
    await field(page, "Script").fill("Move it closer.");
    await goBack(page);
    await expect(card(second, "Lighting tips")).toContainText("Your lamp is too far away");

    await button(page, "Teleprompter").click();
    await button(page, "Play").click();
    await button(page, "Mark recorded").click();
    await expect(card(second, "Lighting tips")).toContainText("Recorded");
    await goBack(page);

    await button(page, "Add post").click();
    for (const platform of PLATFORMS) await checkbox(dialog(page), platform).click();
    await button(dialog(page), "Add").click();
    for (const platform of PLATFORMS) {
        await checkbox(page, `Posted: ${platform}`).click();
        await button(dialog(page), "Not now").click();
    }
    await button(page, "Move to Published").click();
    await expect(card(second, "Lighting tips")).toContainText(/2 of 2 posted.*Published/);

    await openFromMore(second, "Export");
    const [download] = await Promise.all([
        second.waitForEvent("download"),
        button(second, "Export everything").click(),
    ]);
    const files = Object.entries(unzipSync(await readFile(await download.path())));
    const [, idea] = files.find(([name]) => name.endsWith("Lighting tips.md"));
    for (const text of ["Move it closer.", ...PLATFORMS]) expect(strFromU8(idea)).toContain(text);
});
