import { createHash, X509Certificate } from "node:crypto";
import { mkdirSync, readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { startStandIn } from "../backend/app/standIn.js";
import { LACKS_OPENSSL, makeCertificate } from "../backend/tests/support/certificate.js";
import { create } from "../backend/tests/support/client.js";
import { expect, signInByForm, test } from "./support/index.js";

// Unlike localhost, a name such as this one is safe in a browser's eyes only over HTTPS.
const HOST = "laptop.test";
const HOST_IS_THIS_COMPUTER = ["--no-proxy-server", `--host-resolver-rules=MAP ${HOST} 127.0.0.1`];

function fingerprintOf(file) {
    const { publicKey } = new X509Certificate(readFileSync(file));
    const key = publicKey.export({ type: "spki", format: "der" });
    return createHash("sha256").update(key).digest("base64");
}

test("over the server's own HTTPS, the app installs and then launches offline", async ({
    launchOptions,
}, testInfo) => {
    test.skip(Boolean(LACKS_OPENSSL), "needs openssl");
    mkdirSync(testInfo.outputDir, { recursive: true });
    const certificate = makeCertificate(testInfo.outputDir, [`DNS:${HOST}`]);
    const server = await startStandIn(certificate);
    const launch = () =>
        chromium.launchPersistentContext(testInfo.outputPath("profile"), {
            baseURL: `https://${HOST}:${server.port}`,
            serviceWorkers: "allow",
            args: [
                ...launchOptions.args,
                ...HOST_IS_THIS_COMPUTER,
                `--ignore-certificate-errors-spki-list=${fingerprintOf(certificate.httpsCert)}`,
            ],
        });

    const account = { email: "owner@example.com", password: "correct horse" };
    const post = (url, body, headers) => server.app.inject({ method: "POST", url, body, headers });
    const { token } = (await post("/auth/signup", account)).json();
    const changes = [create("ideas", { title: "Lighting tips" })];
    await post("/sync/push", { changes }, { authorization: `Bearer ${token}` });
    const cardOn = (page) => page.getByRole("button", { name: /^Lighting tips/ });

    const online = await launch();
    try {
        const page = await online.newPage();
        await signInByForm(page, account);
        await expect(cardOn(page)).toBeVisible();
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        const session = await online.newCDPSession(page);
        expect((await session.send("Page.getInstallabilityErrors")).installabilityErrors).toEqual(
            [],
        );
    } finally {
        await online.close();
        await server.close();
    }

    const offline = await launch();
    try {
        const page = await offline.newPage();
        await page.goto("/");
        await expect(cardOn(page)).toBeVisible();
        await expect(page.getByText("Offline – changes saved on device")).toBeVisible();
    } finally {
        await offline.close();
    }
});

test("over plain HTTP, another device is told what to do before any form", async ({
    launchOptions,
    server,
}) => {
    const browser = await chromium.launch({
        args: [...launchOptions.args, ...HOST_IS_THIS_COMPUTER],
    });
    try {
        const page = await browser.newPage({ baseURL: `http://${HOST}:${server.port}` });
        for (const path of ["/", "/join#2222-2222-2222-2222", "/reset-password#token=abc"]) {
            await page.goto(path);
            await expect(page.getByText("This address is not secure")).toBeVisible();
            await expect(page.getByText(`open http://localhost:${server.port}`)).toBeVisible();
            await expect(page.locator("input")).toHaveCount(0);
        }
    } finally {
        await browser.close();
    }
});
