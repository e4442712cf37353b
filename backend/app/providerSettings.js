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

const like = (pattern, expected) => ({ schema: z.string().regex(pattern), expected });

const ADDRESS = {
    schema: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, "")),
    expected: "an http or https address",
};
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
    GOOGLE_CLIENT_ID: { name: "googleClientId", help: "The web client's id", ...GOOGLE_ID },
    GOOGLE_IOS_CLIENT_ID: { name: "googleIosClientId", help: "The iOS client's id", ...GOOGLE_ID },
    GOOGLE_AUTH_URL: { name: "googleAuthUrl", help: "Google's sign-in page", ...ADDRESS },
    GOOGLE_KEYS_URL: { name: "googleKeysUrl", help: "Google's keys", ...ADDRESS },
    APPLE_TEAM_ID: { name: "appleTeamId", help: "Your team's id", ...APPLE_ID },
    APPLE_KEY_ID: { name: "appleKeyId", help: "The sign-in key's id", ...APPLE_ID },
    APPLE_PRIVATE_KEY: {
        name: "appleKey",
        help: "The text of that key's .p8 file",
        schema: z.string().transform(readAppleKey).refine(Boolean),
        expected: "the text of the .p8 file from Apple",
    },
    APPLE_BUNDLE_ID: { name: "appleBundleId", help: "The iOS app's identifier", ...APPLE_CLIENT },
    APPLE_SERVICES_ID: { name: "appleServicesId", help: "For Android and web", ...APPLE_CLIENT },
    APPLE_URL: { name: "appleUrl", help: "Apple's service", ...ADDRESS },
    WHATSAPP_TOKEN: {
        name: "whatsappToken",
        help: "A system user's access token",
        ...like(/^[!-~]+$/, "an access token, with no spaces"),
    },
    WHATSAPP_PHONE_NUMBER_ID: {
        name: "whatsappPhoneNumberId",
        help: "The id of the sending number",
        ...like(/^\d+$/, "an id made of digits"),
    },
    WHATSAPP_TEMPLATE: {
        name: "whatsappTemplate",
        help: "An approved authentication template",
        ...like(/^\w+$/, "a name such as sign_in_code"),
    },
    WHATSAPP_LANGUAGE: {
        name: "whatsappLanguage",
        help: "The template's language",
        ...like(/^\w+$/, "a code such as en_US"),
    },
    WHATSAPP_DAILY_LIMIT: {
        name: "whatsappDailyLimit",
        help: "The most codes sent in a day",
        schema: z.coerce.number().int().min(1),
        expected: "a number above 0",
    },
    WHATSAPP_URL: { name: "whatsappUrl", help: "Meta's service", ...ADDRESS },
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
    const isSet = (variable) => Boolean(settings[PROVIDER_VARIABLES[variable].name]);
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
