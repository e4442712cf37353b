import assert from "node:assert/strict";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { get } from "node:https";
import { test } from "node:test";
import { renderUnicodeCompact } from "uqr";
import { temporaryFolder } from "../../scripts/__tests__/folders.js";
import { addressesOf } from "../app/addresses.js";
import { startReport } from "../app/commands/serve.js";
import { readSettings } from "../app/settings.js";
import { LACKS_OPENSSL, makeCertificate } from "./support/certificate.js";
import { installationFor } from "./support/installation.js";
import { DAY } from "./support/testServer.js";

const v4 = (address) => ({ address, family: "IPv4", internal: false });
const v6 = (address) => ({ address, family: "IPv6", internal: false });

const LAPTOP = {
    lo: [{ ...v4("127.0.0.1"), internal: true }],
    docker0: [v4("172.17.0.1")],
    eth0: [v4("169.254.3.4")],
    tailscale0: [v4("100.64.0.7")],
    wlan0: [v6("fe80::1"), v6("fd00::20"), v4("192.168.1.20")],
};

function reportFor(variables, overrides) {
    const settings = { ...readSettings(variables), ...overrides };
    return startReport(settings, addressesOf(settings, LAPTOP));
}

const qrCodeOf = (url) => renderUnicodeCompact(url, { border: 2 });

test("links use the address that a phone is likeliest to reach", () => {
    const on = (host, interfaces = LAPTOP) => addressesOf({ host, port: 80 }, interfaces);
    assert.deepEqual(on("0.0.0.0"), {
        url: "http://localhost:80",
        networkUrls: ["http://192.168.1.20:80", "http://100.64.0.7:80"],
        publicUrl: "http://192.168.1.20:80",
    });
    assert.equal(on("::").networkUrls.at(-1), "http://[fd00::20]:80");
    assert.deepEqual(on("100.64.0.7").networkUrls, ["http://100.64.0.7:80"]);
    assert.deepEqual(on("127.0.0.1").networkUrls, []);
    assert.equal(on("0.0.0.0", { lo: LAPTOP.lo }).publicUrl, "http://localhost:80");
});

test("the start gives other devices an address and its QR code, and says who can sign up", () => {
    const onNetwork = reportFor({ HOST: "0.0.0.0" });
    assert.match(onNetwork, /Other devices open http:\/\/192.168.1.20:8000,/);
    assert.match(onNetwork, /also answers at http:\/\/100.64.0.7:8000/);
    assert.ok(onNetwork.includes(qrCodeOf("http://192.168.1.20:8000")));
    assert.match(onNetwork, /need HTTPS.*HTTPS_CERT/);
    assert.match(onNetwork, /Sign-up is open on this computer and its private network/);

    const published = reportFor({ PUBLIC_URL: "https://planner.example.com" });
    assert.ok(published.includes(qrCodeOf("https://planner.example.com")));
    assert.match(published, /Sign-up is by invitation/);
    assert.doesNotMatch(published, /HTTPS_CERT/);

    assert.match(reportFor({ SIGN_UP: "open" }), /open to anyone[^]*HOST=0.0.0.0 lets other/);
});

test("the start warns of a certificate that browsers will refuse", { skip: LACKS_OPENSSL }, (t) => {
    const certificate = makeCertificate(temporaryFolder(t), ["IP:192.168.1.20"]);
    const report = (HOST, more) => reportFor({ HOST }, { ...certificate, ...more });
    assert.match(report("0.0.0.0"), /Other devices open https:\/\/192.168.1.20:8000,/);
    assert.doesNotMatch(report("0.0.0.0"), /Browsers/);
    assert.match(report("192.168.1.21"), /does not name 192.168.1.21/);
    assert.match(report("0.0.0.0", { now: () => Date.now() + 3 * DAY }), /expired on/);
});

test("the command serves HTTPS, or says what it lacks", { skip: LACKS_OPENSSL }, async (t) => {
    const { run, serve, folder } = await installationFor(t, { embedded: true });
    const { httpsCert, httpsKey } = makeCertificate(folder, ["IP:127.0.0.1"]);
    const variables = { HTTPS_CERT: httpsCert, HTTPS_KEY: httpsKey };
    const { url, stop } = await serve(variables);
    const [reply] = await once(get(`${url}/health`, { ca: readFileSync(httpsCert) }), "response");
    assert.equal(reply.statusCode, 200);
    assert.equal((await stop("SIGTERM")).code, 0);

    const other = makeCertificate(folder, ["IP:127.0.0.1"], "other");
    for (const [wrong, message] of [
        [{ HTTPS_KEY: "" }, /^HTTPS needs both/],
        [{ HTTPS_KEY: "missing.pem" }, /^HTTPS_KEY must be a file that can be read/],
        [{ HTTPS_KEY: other.httpsKey }, /the key is another certificate's/],
        [{ HTTPS_CERT: httpsKey, HTTPS_KEY: httpsCert }, /must be the PEM files/],
    ]) {
        const { code, output } = await run([], { ...variables, ...wrong });
        assert.match(output, message);
        assert.deepEqual([code, output.trim().split("\n").length], [1, 1]);
    }
});
