import { z } from "zod";
import { cleanText, cutText, fitsLimit, isBlank, textLength } from "./text.js";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 100;
export const MAX_NAME_LENGTH = 80;

// Letters of any script pass; what would end an address in a mail header does not.
const EMAIL = /^[^\s\p{C}@<>()[\],;:"\\]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailSchema = z
    .string("Enter your email address.")
    .overwrite((email) => email.trim().toLowerCase().normalize("NFC"))
    .min(1, { error: "Enter your email address.", abort: true })
    .max(MAX_EMAIL_LENGTH, { error: "That email address is too long.", abort: true })
    .refine((email) => EMAIL.test(email), "Enter an email address such as name@example.com.");

/** A password at sign-in, where only the stored one decides whether it is right. */
export const passwordSchema = z.string("Enter your password.").min(1, "Enter your password.");

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const newPasswordSchema = z
    .string("Choose a password.")
    .refine(
        (password) => textLength(password) >= MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters for your password.`,
    )
    .refine(
        (password) => fitsLimit(password, MAX_PASSWORD_LENGTH),
        `Use at most ${MAX_PASSWORD_LENGTH} characters for your password.`,
    );

// Also the marks that turn the direction of the text after them.
const NAME_GAPS = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;
const NAME_LENGTH_IN_MAIL = 40;

export const oneLineName = (name) => cleanText(name).replace(NAME_GAPS, " ").trim();

/** Words alone, so that a mail program finds no link in it and it cannot close its quotes. */
export const nameInMail = (name) =>
    cutText(name.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, " ").trim(), NAME_LENGTH_IN_MAIL).trim();

export const displayNameSchema = z
    .string("Your name must be text.")
    .overwrite(oneLineName)
    .refine(
        (name) => fitsLimit(name, MAX_NAME_LENGTH),
        `Use at most ${MAX_NAME_LENGTH} characters for your name.`,
    );

export const newNameSchema = displayNameSchema.refine((name) => !isBlank(name), "Enter your name.");

/** Only the server knows each country's numbers, so it checks the rest. */
export const phoneSchema = z
    .string("Enter your phone number.")
    .trim()
    .min(1, "Enter your phone number.")
    .max(MAX_PHONE_LENGTH, "That phone number is too long.");

export const codeSchema = z.string().trim().min(1, "Enter the code from WhatsApp.");
