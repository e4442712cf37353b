import { randomBytes } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { MAX_FILE_BYTES } from "../domain/limits.js";
import { pickFile, PIXEL_PNG } from "./support/files.js";
import {
    button,
    card,
    checkbox,
    dialog,
    expect,
    expectSaved,
    field,
    goBack,
    openFromMore,
    signIn,
    syncNow,
    test,
} from "./support/index.js";

const fileOf = (name, buffer, mimeType = "application/pdf") => ({ name, mimeType, buffer });

/** Playwright takes many seconds to hand a large buffer to the page. */
async function largeFile(name, size) {
    const path = test.info().outputPath(name);
    await writeFile(path, Buffer.alloc(size));
    return path;
}

const storedCount = (page) =>
    page.evaluate(async () => {
        const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
        return (await Promise.all(opened.map((cache) => cache.keys()))).flat().length;
    });

async function download(page) {
    const [saved] = await Promise.all([
        page.waitForEvent("download"),
        button(page, "Download").click(),
    ]);
    return readFile(await saved.path());
}

test("names and bytes reach another device unchanged, and it keeps its copies", async ({
    app,
    account,
    server,
    newDevice,
}) => {
    const files = [
        fileOf('脚本 #2 50% "final".pdf', randomBytes(3000)),
        fileOf("image.jpg", randomBytes(100), "image/jpeg"),
        fileOf("image.jpg", randomBytes(200), "image/jpeg"),
        fileOf("empty", Buffer.alloc(0), ""),
    ];
    await openFromMore(app, "Files");
    for (const file of files) {
        await pickFile(app, file, file.name === "image.jpg" ? "Add image" : "Add document");
        await expect(field(app, "Title")).toHaveValue(file.name);
        await goBack(app);
    }
    await expect
        .poll(async () => (await account.records("files")).filter((file) => file.remoteStorageId))
        .toHaveLength(files.length);

    const other = await newDevice(account);
    await openFromMore(other, "Files");
    expect(await storedCount(other)).toBe(0);
    for (const offline of [false, true]) {
        server.setOffline(offline);
        await other.reload();
        for (const { name, buffer } of files) {
            await card(other, name === "image.jpg" ? `${name}, ${buffer.length} B` : name).click();
            expect(await download(other)).toEqual(buffer);
            await goBack(other);
        }
    }
});

test("a file is titled, linked and previewed, and deleting it clears every device", async ({
    page,
    account,
    newDevice,
}) => {
    const [ideaId] = await account.addMany("ideas", [{ title: "Café tour" }, { title: "Sound" }]);
    await signIn(page, account);
    await openFromMore(page, "Files");
    await pickFile(page, fileOf("dot.png", PIXEL_PNG, "image/png"), "Add image");
    await field(page, "Title").fill("Thumbnail");
    await card(page, "Linked idea").click();
    await field(page, "Search").fill("cafe");
    await expect(checkbox(page, /^Sound/)).toBeHidden();
    await checkbox(page, /^Café tour/).click();
    await expect(page.locator("img[src^='blob:']")).toHaveJSProperty("naturalWidth", 1);
    await expectSaved(page);
    await expect
        .poll(() => account.records("files"))
        .toMatchObject([
            {
                title: "Thumbnail",
                fileName: "dot.png",
                ideaId,
                remoteStorageId: expect.any(String),
            },
        ]);

    const other = await newDevice(account);
    await openFromMore(other, "Files");
    await button(other, /^Thumbnail, 70 B.*Idea: Café tour/).click();
    await expect.poll(() => storedCount(other)).toBe(1);
    await button(other, "Delete").click();
    await button(dialog(other), "Delete").click();
    await expect(other.getByText("No files yet.")).toBeVisible();
    await expect.poll(() => account.records("files")).toEqual([]);
    await syncNow(page);
    await expect(page.getByText("It was deleted")).toBeVisible();
    for (const device of [page, other]) await expect.poll(() => storedCount(device)).toBe(0);
});

test("HTML and SVG are shown as their text, and are saved rather than opened", async ({ app }) => {
    await openFromMore(app, "Files");
    const markup = '<svg xmlns="http://www.w3.org/2000/svg"><text>Hello</text></svg>';
    for (const mimeType of ["text/html", "image/svg+xml"]) {
        await pickFile(app, fileOf("page", Buffer.from(markup), mimeType));
        await expect(app.getByText(markup)).toBeVisible();
        await expect(button(app, "Open")).toBeHidden();
        expect(String(await download(app))).toBe(markup);
        await goBack(app);
    }
});

test("25 MiB is uploaded, and one byte more is refused when picked", async ({ app, account }) => {
    await openFromMore(app, "Files");
    await pickFile(app, await largeFile("over.pdf", MAX_FILE_BYTES + 1));
    await expect(
        app.getByText("“over.pdf” is 25.1 MB. A file can be at most 25 MB."),
    ).toBeVisible();
    expect(await storedCount(app)).toBe(0);

    await pickFile(app, await largeFile("full.pdf", MAX_FILE_BYTES));
    await expect
        .poll(() => account.records("files"), { timeout: 60_000 })
        .toMatchObject([{ sizeBytes: MAX_FILE_BYTES, remoteStorageId: expect.any(String) }]);
});

test("with no room on the device the file is refused, and no record is made", async ({
    app,
    server,
}) => {
    await openFromMore(app, "Files");
    const browser = await app.context().newCDPSession(app);
    const origin = new URL(server.url).origin;
    const { usage } = await browser.send("Storage.getUsageAndQuota", { origin });
    await browser.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage + 2 ** 20 });
    await pickFile(app, fileOf("big.pdf", randomBytes(5 * 2 ** 20)));
    await expect(app.getByText("This device's storage is full")).toBeVisible();
    await expect(app.getByText("No files yet.")).toBeVisible();
    expect(await storedCount(app)).toBe(0);
});

test("a file that is not uploaded counts in the sign-out warning, and signing out removes it", async ({
    app,
    server,
}) => {
    server.setOffline(true);
    await openFromMore(app, "Files");
    await pickFile(app, fileOf("brief.pdf", randomBytes(10)));
    await expect(field(app, "Title")).toBeVisible();
    await app.goto("/settings");
    await button(app, "Sign out").click();
    await expect(dialog(app)).toContainText("1 change, 1 file");
    await button(dialog(app), "Sign out").click();
    await expect(field(app, "Email")).toBeVisible();
    expect(await storedCount(app)).toBe(0);
});
