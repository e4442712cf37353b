import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { isIP } from "node:net";
import { createSecureContext } from "node:tls";
import { SetupError } from "./errors.js";

function read(variable, file) {
    try {
        return readFileSync(file);
    } catch (error) {
        throw new SetupError(`${variable} must be a file that can be read: ${error.message}`);
    }
}

/** The { cert, key } to serve HTTPS with, or undefined when none is set. */
export function readCertificate({ httpsCert, httpsKey }) {
    if (!httpsCert) return undefined;
    const pair = { cert: read("HTTPS_CERT", httpsCert), key: read("HTTPS_KEY", httpsKey) };
    try {
        if (!new X509Certificate(pair.cert).checkPrivateKey(createPrivateKey(pair.key))) {
            throw new Error("the key is another certificate's");
        }
        createSecureContext(pair);
    } catch (error) {
        throw new SetupError(
            `HTTPS_CERT and HTTPS_KEY must be the PEM files of a certificate and of its own key, with no passphrase (${error.reason ?? error.message}).`,
        );
    }
    return pair;
}

/** Why a browser that opens this address would refuse the certificate, if it is plain that it would. */
export function certificateFault({ cert }, url, now) {
    const certificate = new X509Certificate(cert);
    const expiry = new Date(certificate.validTo);
    if (expiry < now) return `expired on ${expiry.toISOString().slice(0, 10)}`;
    const host = new URL(url).hostname.replace(/^\[|\]$/g, "");
    const covered = isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host);
    return covered ? undefined : `does not name ${host}`;
}
