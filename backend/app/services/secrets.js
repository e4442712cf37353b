import { createHash, randomBytes } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

export const newToken = () => randomBytes(32).toString("base64url");

/** What the database keeps in place of a token. */
export const digest = (text) => createHash("sha256").update(text).digest("base64url");

/** Enough to tell whether a value has changed. */
export const shortDigest = (value) => digest(JSON.stringify(value)).slice(0, 16);

// Keyboards differ in how they compose the same letters. The library's defaults are argon2id with
// 19 MiB and two passes.
export const hashPassword = (password) => hash(password.normalize("NFKC"));

/** Takes as long without a stored hash as with one, so that timing reveals no address. */
export async function isRightPassword(storedHash, password) {
    if (storedHash) return verify(storedHash, password.normalize("NFKC"));
    await hashPassword(password);
    return false;
}
