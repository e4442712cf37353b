import { homedir } from "node:os";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import { SetupError } from "./errors.js";
import { PRODUCT } from "./product.js";
import {
    PROVIDER_DEFAULTS,
    PROVIDER_VARIABLES,
    requireWholeProviders,
} from "./providerSettings.js";

export const DEFAULT_SETTINGS = {
    port: 8000,
    host: "127.0.0.1",
    dataDir: envPaths(PRODUCT.name, { suffix: "" }).data,
    textQuotaMb: 512,
    fileQuotaMb: 5120,
    trustProxy: false,
    logLevel: "warn",
    webRoot: fileURLToPath(new URL("../../frontend/dist", import.meta.url)),
    reserveMb: 16,
    attemptScale: 1,
    now: Date.now,
    ...PROVIDER_DEFAULTS,
};

const wholeNumber = (least, most) =>
    z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(least).max(most));

const oneOf = (...words) => z.string().toLowerCase().pipe(z.enum(words));

const MEGABYTES = { schema: wholeNumber(1, 2 ** 30), expected: "a whole number of megabytes" };

// No shell reads a .env file, so what only a shell understands would become part of a name.
const SHELL_SYNTAX = /^~[^/\\]|\$[{(A-Za-z_]|%\w+%|\p{Cc}/u;

const pathOf = (kind) => ({
    schema: z
        .string()
        .refine((path) => !SHELL_SYNTAX.test(path))
        .transform((path) => resolve(path.replace(/^~/, () => homedir()))),
    expected: `a ${kind}'s path. It can start with ~/, but cannot hold a variable or a \\n`,
});

const proxyCount = z
    .string()
    .regex(/^(?:\d|true|false)$/i)
    .transform((value) => {
        const count = { true: 1, false: 0 }[value.toLowerCase()] ?? Number(value);
        return count > 0 && ((address, hop) => hop < count);
    });

const proxyAddresses = z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .refine((list) => list.every((item) => ipaddr.isValid(item) || ipaddr.isValidCIDR(item)));

/** Each variable: its setting's `name`, its `help`, its `schema`, and what a value is `expected` to be. */
export const VARIABLES = {
    PORT: {
        name: "port",
        help: "The port to listen on",
        schema: wholeNumber(0, 65535),
        expected: "a number from 0 to 65535",
    },
    HOST: {
        name: "host",
        help: "0.0.0.0 lets other devices connect",
        schema: z.union([z.ipv6(), z.hostname()]),
        expected: "an address such as 127.0.0.1 or 0.0.0.0",
    },
    DATA_DIR: { name: "dataDir", help: "Holds the database and files", ...pathOf("folder") },
    DATABASE_URL: {
        name: "databaseUrl",
        help: "A PostgreSQL address, in place of the database in DATA_DIR",
        schema: z.string().regex(/^postgres(?:ql)?:\/\//),
        expected: "a PostgreSQL address such as postgres://user:password@host/database",
    },
    HTTPS_CERT: {
        name: "httpsCert",
        help: "A certificate's PEM file, to serve HTTPS",
        ...pathOf("file"),
    },
    HTTPS_KEY: { name: "httpsKey", help: "The PEM file of its key", ...pathOf("file") },
    PUBLIC_URL: {
        name: "publicUrl",
        help: "The address that people open, from which links are built",
        schema: z
            .url({ protocol: /^https?$/ })
            .regex(/^\w+:\/\/[^/?#@]+\/?$/)
            .transform((url) => new URL(url).origin),
        expected: "the address that people open, with no path, such as https://planner.example.com",
    },
    TRUST_PROXY: {
        name: "trustProxy",
        help: "The number of proxies in front of the server, or their addresses",
        schema: z.union([proxyCount, proxyAddresses]),
        expected: "the number of proxies in front of the server, or their addresses",
    },
    SIGN_UP: {
        name: "signUp",
        help: "open or invited; unset, open until the server is published",
        schema: oneOf("open", "invited"),
        expected: "open or invited",
    },
    TEXT_QUOTA_MB: { name: "textQuotaMb", help: "Each account's room for text", ...MEGABYTES },
    FILE_QUOTA_MB: { name: "fileQuotaMb", help: "Each account's room for files", ...MEGABYTES },
    PRIVACY_URL: {
        name: "privacyUrl",
        help: "Your privacy policy, which the app then links to",
        schema: z.url({ protocol: /^https?$/ }),
        expected: "an http or https address",
    },
    SMTP_URL: {
        name: "smtpUrl",
        help: "A mail server, for invitations and reset links",
        schema: z.url({ protocol: /^smtps?$/, hostname: /./ }),
        expected: "a mail server's address such as smtps://user:password@mail.example.com",
    },
    MAIL_FROM: {
        name: "mailFrom",
        help: "The sender of that mail",
        schema: z.string().regex(/^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/),
        expected: "a sender such as planner@example.com or Planner <planner@example.com>",
    },
    LOG_LEVEL: {
        name: "logLevel",
        help: "silent, error, warn, or info for every request",
        schema: oneOf("silent", "error", "warn", "info"),
        expected: "silent, error, warn or info",
    },
    ...PROVIDER_VARIABLES,
};

/** The settings that the environment asks for. Throws a SetupError that names a wrong one. */
export function readSettings(env) {
    const settings = { ...DEFAULT_SETTINGS };
    for (const [variable, { name, schema, expected }] of Object.entries(VARIABLES)) {
        const value = env[variable]?.trim();
        if (!value) continue;
        const { data, error } = schema.safeParse(value);
        if (error) throw new SetupError(`${variable} must be ${expected}.`);
        settings[name] = data;
    }
    if (settings.smtpUrl && !settings.mailFrom) throw new SetupError("SMTP_URL needs MAIL_FROM.");
    if (!settings.httpsCert !== !settings.httpsKey) {
        throw new SetupError("HTTPS needs both HTTPS_CERT and HTTPS_KEY.");
    }
    requireWholeProviders(settings);
    return settings;
}
