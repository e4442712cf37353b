import { randomInt } from "node:crypto";
import { parseDigits } from "libphonenumber-js";
import { putSecret, takeSecret, trySecret } from "../../database/oneTimeSecrets.js";
import { ApiError } from "../../errors.js";
import { digest, hashPassword, isRightPassword } from "../secrets.js";
import { readPhoneNumber, wrongPhone } from "./phoneNumbers.js";
import { notSetUp, outage, postTo } from "./provider.js";

const CODE_DIGITS = 6;
const CODE_LIFE = 10 * 60_000;
const TRIES_PER_CODE = 5;

const DAY_MINUTES = 24 * 60;
const CODES_PER_NETWORK = { name: "code-network", attempts: 20, minutes: 60 };
const CODES_PER_NUMBER = { name: "code-number", attempts: 3, minutes: 10 };
const CODES_PER_NUMBER_A_DAY = { name: "code-number-day", attempts: 10, minutes: DAY_MINUTES };

// Meta's codes for "undeliverable" and "the recipient is the sender".
const UNREACHABLE = [131026, 131021];

const keyOf = (phone) => digest(`whatsapp:${phone.number}`);

const spentCode = () =>
    new ApiError(401, "invalid_code", "This code no longer works. Ask for a new one.");

/** Signs in with a one-time code, which Meta's Cloud API only delivers. */
export function createWhatsapp({ db, now, log, settings, limiter, knownNetworks, identities }) {
    const isSetUp = Boolean(settings.whatsappToken);
    const allCodes = {
        name: "code-server",
        attempts: settings.whatsappDailyLimit,
        minutes: DAY_MINUTES,
    };

    function numberFrom(typed) {
        if (!isSetUp) throw notSetUp("WhatsApp sign-in");
        return readPhoneNumber(typed);
    }

    async function deliver(phone, code) {
        const parameters = [{ type: "text", text: code }];
        const url = `${settings.whatsappUrl}/${settings.whatsappPhoneNumberId}/messages`;
        const { ok, status, body } = await postTo(url, {
            headers: {
                authorization: `Bearer ${settings.whatsappToken}`,
                "content-type": "application/json",
            },
            body: JSON.stringify({
                messaging_product: "whatsapp",
                recipient_type: "individual",
                to: phone.number,
                type: "template",
                template: {
                    name: settings.whatsappTemplate,
                    language: { code: settings.whatsappLanguage },
                    components: [
                        { type: "body", parameters },
                        { type: "button", sub_type: "url", index: "0", parameters },
                    ],
                },
            }),
        });
        if (ok && body?.messages) return;
        if (UNREACHABLE.includes(body?.error?.code)) {
            throw wrongPhone("WhatsApp cannot reach this number. Check that it has WhatsApp.");
        }
        // Only the code is logged, as Meta's message can quote the request.
        throw outage(log, "WhatsApp", body?.error ? `Meta's error ${body.error.code}` : status);
    }

    return {
        isSetUp,

        /** Sends a code in place of any earlier one, and gives the number as it was understood. */
        async sendCode(typed, network) {
            const phone = numberFrom(typed);
            await limiter.spend(CODES_PER_NETWORK, network);
            const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
            const fromHere = (limit) => knownNetworks.scope(limit, phone.number, network);
            const spent = [];
            try {
                for (const cap of [
                    [await fromHere(CODES_PER_NUMBER), phone.number],
                    [await fromHere(CODES_PER_NUMBER_A_DAY), phone.number],
                    [allCodes, "all"],
                ]) {
                    await limiter.spend(...cap);
                    spent.push(cap);
                }
                await deliver(phone, code);
            } catch (error) {
                for (const cap of spent) await limiter.refund(...cap);
                throw error;
            }
            // A fast hash of six digits would hide nothing.
            const data = { hash: await hashPassword(code) };
            await putSecret(db, { key: keyOf(phone), data, expiresAt: now() + CODE_LIFE });
            return phone.formatInternational();
        },

        async signIn({ phone: typed, token }, { admission, network }) {
            const phone = numberFrom(typed);
            const sent = await trySecret(db, keyOf(phone), now(), TRIES_PER_CODE);
            if (!sent) throw spentCode();
            if (!(await isRightPassword(sent.hash, parseDigits(token)))) {
                throw new ApiError(401, "invalid_code", "That code is not right.");
            }
            const name = phone.formatInternational();
            const user = await identities.userFor("whatsapp", phone.number, { name }, admission);
            // Only now, so that someone who lacked an invitation can send the same code with one.
            if (!(await takeSecret(db, keyOf(phone), now()))) throw spentCode();
            await knownNetworks.remember(user, phone.number, network);
            return user;
        },
    };
}
