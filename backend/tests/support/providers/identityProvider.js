import { generateKeyPairSync, randomUUID } from "node:crypto";
import { SignJWT } from "jose";

const rsaKeys = () => generateKeyPairSync("rsa", { modulusLength: 2048 });
const published = rsaKeys();
const unpublished = rsaKeys();

export const newPerson = () => {
    const sub = randomUUID();
    return { sub, email: `creator-${sub}@example.com` };
};

/** Publishes a key at `path`, and gives a function that signs claims; `forged` uses another key. */
export function serveKeys(app, path) {
    const kid = randomUUID();
    const key = { ...published.publicKey.export({ format: "jwk" }), kid, alg: "RS256", use: "sig" };
    app.get(path, () => ({ keys: [key] }));

    return ({ forged, header, ...claims }) => {
        const iat = Math.floor(Date.now() / 1000);
        return new SignJWT({ iat, exp: iat + 600, jti: randomUUID(), ...claims })
            .setProtectedHeader({ alg: "RS256", kid, ...header })
            .sign((forged ? unpublished : published).privateKey);
    };
}

const quoted = (text) => `"${text.replaceAll("&", "&amp;").replaceAll('"', "&quot;")}"`;

/** A consent page with a button for each { label: { method, action, fields } }. */
export function sendConsentPage(reply, choices) {
    const forms = Object.entries(choices).map(([label, { method, action, fields = {} }]) => {
        const inputs = Object.entries(fields).map(
            ([name, value]) => `<input type="hidden" name="${name}" value=${quoted(value)}>`,
        );
        return `<form method="${method}" action=${quoted(action)}>${inputs.join("")}<button>${label}</button></form>`;
    });
    return reply.type("text/html; charset=utf-8").send(forms.join(""));
}
