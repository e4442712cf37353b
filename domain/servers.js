import { v5 } from "uuid";
import { z } from "zod";

const NOT_AN_ADDRESS = "Enter an address such as planner.example.com.";

const withScheme = (typed) => (/^[a-z]+:\/\//i.test(typed) ? typed : `https://${typed}`);

/** A server as people type it, or any link into it, as its origin. HTTPS unless it says otherwise. */
export const serverAddressSchema = z
    .string()
    .trim()
    .min(1, "Enter the server's address.")
    .transform(withScheme)
    .pipe(z.url({ protocol: /^https?$/, error: NOT_AN_ADDRESS }))
    .transform((link) => new URL(link).origin);

/** "planner.example.com". Plain HTTP stays in view. */
export const serverName = (address) => address.replace(/^https:\/\//, "");

/** An id for a device to keep an account under, which no other server's accounts can have. */
export const accountOnServer = (address, userId) => v5(`${address} ${userId}`, v5.URL);
