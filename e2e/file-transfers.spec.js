import { pickFile } from "./support/files.js";
import {
    button,
    card,
    expect,
    field,
    openFromMore,
    signIn,
    syncNow,
    test,
} from "./support/index.js";

const BRIEF = { name: "brief.txt", mimeType: "text/plain", buffer: Buffer.from("Take one") };
const WIFI_PAGE = { status: 200, contentType: "text/html", body: "<h1>Wi-Fi sign-in</h1>" };

const retryButton = (page) => card(page, "Upload failed – retry");
const expectUploaded = (account) =>
    expect
        .poll(() => account.records("files"))
        .toMatchObject([{ remoteStorageId: expect.any(String) }]);

/** Adds a file while `answer(route, tryNumber)` stands between the page and the upload route. */
async function addFileThrough(page, account, answer) {
    const uploads = { count: 0 };
    await page.clock.install();
    await page.route("/files", (route) => answer(route, ++uploads.count));
    await signIn(page, account);
    await openFromMore(page, "Files");
    await pickFile(page, BRIEF);
    await expect(page.getByText("Take one")).toBeVisible();
    return uploads;
}

/** Lets the page's time run ahead until the check passes. */
const hurryUntil = (page, check) =>
    expect(async () => {
        await page.clock.fastForward(16_000);
        await check();
    }).toPass({ intervals: [400], timeout: 90_000 });

test("5xx, a dropped connection and a page in the server's place are retried five times", async ({
    page,
    account,
}) => {
    const failures = [
        (route) => route.fulfill({ status: 503 }),
        (route) => route.abort(),
        (route) => route.fulfill(WIFI_PAGE),
    ];
    const uploads = await addFileThrough(page, account, (route, count) =>
        count <= 6 ? failures[count % 3](route) : route.continue(),
    );
    await hurryUntil(page, async () => expect(await retryButton(page).isVisible()).toBe(true));
    await page.reload();
    await expect(retryButton(page)).toBeVisible();
    expect(uploads.count).toBe(6);

    await retryButton(page).click();
    await expectUploaded(account);
    await expect(page.getByText(/upload/i)).toBeHidden();
    expect(uploads.count).toBe(7);
});

test("408 and 429 use up no try, and a refusal ends the tries at once", async ({
    page,
    account,
}) => {
    const uploads = await addFileThrough(page, account, (route, count) =>
        route.fulfill({ status: count <= 7 ? [408, 429][count % 2] : 413 }),
    );
    await hurryUntil(page, async () => expect(await retryButton(page).isVisible()).toBe(true));
    await expect(retryButton(page)).toContainText("does not accept a file this large");
    expect(uploads.count).toBe(8);
});

test("a server that goes away in mid-upload costs no try, however often", async ({
    page,
    account,
    server,
}) => {
    const uploads = await addFileThrough(page, account, (route, count) => {
        server.setOffline(count <= 7);
        return route.continue();
    });
    for (let outage = 1; outage <= 7; outage++) {
        await expect.poll(() => uploads.count).toBe(outage);
        await expect(page.getByText("waiting to upload").last()).toBeVisible();
        server.setOffline(false);
        await syncNow(page);
    }
    await expectUploaded(account);
});

test("records sync while an upload hangs, and a stalled upload is started again", async ({
    page,
    account,
}) => {
    const uploads = await addFileThrough(
        page,
        account,
        (route, count) => count > 1 && route.continue(),
    );
    await expect(page.getByText("Uploading…").last()).toBeVisible();
    await field(page, "Title").fill("Renamed");
    await expect
        .poll(() => account.records("files"))
        .toMatchObject([{ title: "Renamed", remoteStorageId: null }]);

    await hurryUntil(page, () => expect(uploads.count).toBe(2));
    await expectUploaded(account);
});

test("a download that fails or meets another page says so, and nothing of it is kept", async ({
    page,
    account,
    server,
}) => {
    const id = await account.addFile("Take two");
    await signIn(page, account);
    await openFromMore(page, "Files");
    await expect(card(page, "Brief")).toBeVisible();
    server.setOffline(true);
    await card(page, "Brief").click();
    await expect(page.getByText("Not downloaded. Can't reach the server.")).toBeVisible();

    server.setOffline(false);
    await page.route(`/files/${id}`, (route) => route.fulfill(WIFI_PAGE), { times: 1 });
    await button(page, "Try again").click();
    await expect(page.getByText("Something other than the server answered.")).toBeVisible();
    await expect(button(page, "Download")).toBeDisabled();

    await button(page, "Try again").click();
    await expect(page.getByText("Take two")).toBeVisible();
});
