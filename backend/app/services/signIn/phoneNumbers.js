import { parsePhoneNumberFromString } from "libphonenumber-js";
import { ApiError } from "../../errors.js";

export const wrongPhone = (message) => new ApiError(400, "invalid_phone", message);

/**
 * A number as people type or paste it, as libphonenumber's PhoneNumber. The country is never
 * guessed, since a wrong guess would send the code to a stranger.
 */
export function readPhoneNumber(typed = "") {
    const text = typed
        .normalize("NFKC")
        .replace(/[\s\p{Cf}\p{Pd}()./]/gu, "")
        .replace(/^[0٠۰]{2}/, "+")
        // WhatsApp still shows the 1 that Mexico has dropped from its mobile numbers.
        .replace(/^\+521(?=\d{10}$)/, "+52");
    if (!text.startsWith("+")) throw wrongPhone("Start with + and your country code, such as +44.");
    const phone = parsePhoneNumberFromString(text, { extract: false });
    if (!phone?.isPossible() || phone.ext) {
        throw wrongPhone("That is not a whole phone number. Check its country code and digits.");
    }
    return phone;
}
