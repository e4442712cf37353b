import { existsSync } from "node:fs";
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

const fromBackend = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const DEFAULT_SETTINGS = {
    port: 8000,
    host: "127.0.0.1",
    dataDir: envPaths(PRODUCT.name, { suffix: "" }).data,
    trustProxy: false,
    logLevel: "warn",
    webRoot: fromBackend("../frontend/dist"),
    attemptScale: 1,
    now: Date.now,
    ...PROVIDER_DEFAULTS,
};

const proxyCount = z
    .string()
    .regex(/^(?:\d|true|false)$/i)
    .transform((value) => {
        const count = { true: 1, false: 0 }[value.toLowerCase()] ?? Number(value);
        return (address, hop) => hop < count;
    });

const proxyAddresses = z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .refine((list) => list.every((item) => ipaddr.isValid(item) || ipaddr.isValidCIDR(item)));

/** Each environment variable: its setting, its schema, and what a wrong value is told to be. */
const VARIABLES = {
    PORT: [
        "port",
        z.string().regex(/^\d+$/).transform(Number).pipe(z.int().max(65535)),
        "a number from 0 to 65535",
    ],
    HOST: ["host", z.union([z.ipv6(), z.hostname()]), "an address such as 127.0.0.1 or 0.0.0.0"],
    DATA_DIR: ["dataDir", z.string().transform((path) => resolve(path)), "a folder"],
    DATABASE_URL: [
        "databaseUrl",
        z.string().regex(/^postgres(?:ql)?:\/\//),
        "a PostgreSQL address such as postgres://user:password@host/database",
    ],
    TRUST_PROXY: [
        "trustProxy",
        z.union([proxyCount, proxyAddresses]),
        "the number of proxies in front of the server, or their addresses",
    ],
    PUBLIC_URL: [
        "publicUrl",
        z
            .url({ protocol: /^https?$/ })
            .regex(/^\w+:\/\/[^/?#@]+\/?$/)
            .transform((url) => new URL(url).origin),
        "the address that people open, with no path, such as https://planner.example.com",
    ],
    SMTP_URL: [
        "smtpUrl",
        z.url({ protocol: /^smtps?$/, hostname: /./ }),
        "a mail server's address such as smtps://user:password@mail.example.com",
    ],
    MAIL_FROM: [
        "mailFrom",
        z.string().regex(/^(?:[^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/),
        "a sender such as planner@example.com or Planner <planner@example.com>",
    ],
    LOG_LEVEL: [
        "logLevel",
        z.enum(["silent", "error", "warn", "info"]),
        "silent, error, warn or info",
    ],
    ...PROVIDER_VARIABLES,
};

/** Adds .env in the current folder, then backend/.env, to the variables that are not yet set. */
export function loadEnvFiles() {
    for (const file of [".env", fromBackend(".env")]) {
        if (existsSync(file)) process.loadEnvFile(file);
    }
}

/** The settings that the environment asks for. Throws a SetupError that names a wrong one. */
export function readSettings(env) {
    const settings = { ...DEFAULT_SETTINGS };
    for (const [variable, [name, schema, expected]] of Object.entries(VARIABLES)) {
        const value = env[variable]?.trim();
        if (!value) continue;
        const { data, error } = schema.safeParse(value);
        if (error) throw new SetupError(`${variable} must be ${expected}.`);
        settings[name] = data;
    }
    if (settings.smtpUrl && !settings.mailFrom) throw new SetupError("SMTP_URL needs MAIL_FROM.");
    requireWholeProviders(settings);
    return settings;
}
