import { renderUnicodeCompact } from "uqr";
import { addressesOf, isEveryAddress, isLoopback } from "../addresses.js";
import { certificateFault, readCertificate } from "../certificate.js";
import { placeOfData } from "../openData.js";
import { startServer } from "../server.js";
import { signUpRule } from "../services/signUpPolicy.js";

const SIGN_UP_LINES = {
    open: "Sign-up is open to anyone who can reach this server (SIGN_UP=open).",
    private:
        "Sign-up is open on this computer and its private network. From the internet or through a proxy, only the first account and holders of an invitation can sign up.",
    invited:
        "Sign-up is by invitation: only the first account and holders of an invitation can sign up. SIGN_UP=open lets anyone in.",
};

const NEEDS_HTTPS =
    'Browsers on other devices need HTTPS, and cannot open the app at this address. Set HTTPS_CERT and HTTPS_KEY: see "On your own network" in docs/self-hosting.md.';

function qrCode(url, { inColour }) {
    const lines = renderUnicodeCompact(url, { border: 2 }).split("\n");
    // Its blocks stand for the light squares, whatever the terminal's own colours are.
    return inColour ? lines.map((line) => `\x1b[97;40m${line}\x1b[0m`) : lines;
}

function warningAbout(settings, publicUrl) {
    if (publicUrl.startsWith("http:")) return NEEDS_HTTPS;
    // Behind a proxy, visitors meet the proxy's certificate.
    const certificate = !settings.trustProxy && readCertificate(settings);
    const fault = certificate && certificateFault(certificate, publicUrl, settings.now());
    return fault && `Browsers will refuse the certificate, as it ${fault}. Make a new one.`;
}

function otherDevices(settings, { networkUrls, publicUrl }, terminal) {
    if (isLoopback(new URL(publicUrl).hostname) && networkUrls.length === 0) {
        return isEveryAddress(settings.host)
            ? ["This computer is on no network that other devices can use."]
            : ["Only this computer can open it. HOST=0.0.0.0 lets other devices connect."];
    }
    const others = networkUrls.filter((url) => url !== publicUrl);
    return [
        `Other devices open ${publicUrl}, and links lead there.`,
        others.length > 0 && `It also answers at ${others.join(" and ")}. PUBLIC_URL chooses.`,
        ...qrCode(publicUrl, terminal),
        warningAbout(settings, publicUrl),
    ].filter(Boolean);
}

/** What the start says about a server that listens with these settings. */
export function startReport(settings, addresses, terminal = {}) {
    return [
        `Video Script Planner is running at ${addresses.url}`,
        `Its data is in ${placeOfData(settings)}`,
        SIGN_UP_LINES[signUpRule(settings)],
        ...otherDevices(settings, addresses, terminal),
    ].join("\n");
}

export async function serve(settings) {
    const { port, close } = await startServer(settings);
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, close);
    const terminal = { inColour: process.stdout.isTTY };
    console.log(startReport(settings, addressesOf({ ...settings, port }), terminal));
}
