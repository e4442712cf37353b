import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { SetupError } from "./errors.js";

export const PROVIDER_DEFAULTS = {
    googleAuthUrl: "https://accounts.google.com/o/oauth2/v2/auth",
    googleKeysUrl: "https://www.googleapis.com/oauth2/v3/certs",
    appleUrl: "https://appleid.apple.com",
    whatsappUrl: "https://graph.facebook.com/v26.0",
    whatsappLanguage: "en_US",
    whatsappDailyLimit: 250,
};

const like = (pattern, expected) => [z.string().regex(pattern), expected];

const ADDRESS = [
    z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
    "an http or https address",
];
const GOOGLE_ID = like(/^\S+\.googleusercontent\.com$/, "an id that ends in googleusercontent.com");
const APPLE_ID = like(/^[A-Z\d]{10}$/, "10 capital letters and digits");
const APPLE_CLIENT = like(/^[\w.-]+$/, "an identifier such as com.example.planner");

function readAppleKey(text) {
    try {
        // Many hosts keep a variable on one line.
        const key = createPrivateKey(text.replaceAll("\\n", "\n"));
        return key.asymmetricKeyDetails.namedCurve === "prime256v1" && key;
    } catch {
        return false;
    }
}

/** The sign-in providers' variables, in the same form as the server's own. */
export const PROVIDER_VARIABLES = {
    GOOGLE_CLIENT_ID: ["googleClientId", ...GOOGLE_ID],
    GOOGLE_IOS_CLIENT_ID: ["googleIosClientId", ...GOOGLE_ID],
    GOOGLE_AUTH_URL: ["googleAuthUrl", ...ADDRESS],
    GOOGLE_KEYS_URL: ["googleKeysUrl", ...ADDRESS],
    APPLE_TEAM_ID: ["appleTeamId", ...APPLE_ID],
    APPLE_KEY_ID: ["appleKeyId", ...APPLE_ID],
    APPLE_PRIVATE_KEY: [
        "appleKey",
        z.string().transform(readAppleKey).refine(Boolean),
        "the text of the .p8 file from Apple",
    ],
    APPLE_BUNDLE_ID: ["appleBundleId", ...APPLE_CLIENT],
    APPLE_SERVICES_ID: ["appleServicesId", ...APPLE_CLIENT],
    APPLE_URL: ["appleUrl", ...ADDRESS],
    WHATSAPP_TOKEN: ["whatsappToken", ...like(/^[!-~]+$/, "an access token, with no spaces")],
    WHATSAPP_PHONE_NUMBER_ID: ["whatsappPhoneNumberId", ...like(/^\d+$/, "an id made of digits")],
    WHATSAPP_TEMPLATE: ["whatsappTemplate", ...like(/^\w+$/, "a name such as sign_in_code")],
    WHATSAPP_LANGUAGE: ["whatsappLanguage", ...like(/^\w+$/, "a code such as en_US")],
    WHATSAPP_DAILY_LIMIT: [
        "whatsappDailyLimit",
        z.coerce.number().int().min(1),
        "a number above 0",
    ],
    WHATSAPP_URL: ["whatsappUrl", ...ADDRESS],
};

const PROVIDERS = {
    Google: { needs: ["GOOGLE_CLIENT_ID"], extras: ["GOOGLE_IOS_CLIENT_ID"] },
    Apple: {
        needs: ["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY", "APPLE_BUNDLE_ID"],
        extras: ["APPLE_SERVICES_ID"],
    },
    WhatsApp: {
        needs: ["WHATSAPP_TOKEN", "WHATSAPP_PHONE_NUMBER_ID", "WHATSAPP_TEMPLATE"],
        extras: [],
    },
};

/** Throws a SetupError for a provider that has only some of its settings. */
export function requireWholeProviders(settings) {
    const isSet = (variable) => Boolean(settings[PROVIDER_VARIABLES[variable][0]]);
    for (const [name, { needs, extras }] of Object.entries(PROVIDERS)) {
        const missing = needs.filter((variable) => !isSet(variable));
        if (missing.length > 0 && [...needs, ...extras].some(isSet)) {
            throw new SetupError(`${name} sign-in also needs ${missing.join(", ")}.`);
        }
    }
    if (settings.appleServicesId && !settings.publicUrl?.startsWith("https:")) {
        throw new SetupError("APPLE_SERVICES_ID needs a PUBLIC_URL that starts with https://.");
    }
}
