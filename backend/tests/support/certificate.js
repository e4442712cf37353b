import { execFileSync, spawnSync } from "node:child_process";
import { join } from "node:path";

export const LACKS_OPENSSL = spawnSync("openssl", ["version"]).status !== 0 && "needs openssl";

/** Writes a self-signed certificate for names such as "DNS:planner.test", and gives its settings. */
export function makeCertificate(folder, names, prefix = "planner") {
    const [httpsCert, httpsKey] = ["cert", "key"].map((kind) =>
        join(folder, `${prefix}-${kind}.pem`),
    );
    const request = "req -x509 -newkey rsa:2048 -nodes -days 2 -subj /O=Test".split(" ");
    const extension = ["-addext", `subjectAltName=${names.join(",")}`];
    execFileSync("openssl", [...request, ...extension, "-keyout", httpsKey, "-out", httpsCert], {
        stdio: "ignore",
    });
    return { httpsCert, httpsKey };
}
