import ipaddr from "ipaddr.js";
import { countOf } from "../../../domain/text.js";
import {
    countAttempt,
    deleteAttemptsStarting,
    findResetTime,
    uncountAttempt,
} from "../database/attempts.js";
import { ApiError } from "../errors.js";
import { digest } from "./secrets.js";

const MINUTE = 60_000;

/** The caller's address as the subject of a limit. One IPv6 household holds a whole /64. */
export function networkOf({ ip }) {
    if (!ipaddr.isValid(ip)) return String(ip);
    const address = ipaddr.process(ip);
    return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
}

function tooManyAttempts(wait) {
    const message = `Too many attempts. Try again in ${countOf(Math.ceil(wait / MINUTE), "minute")}.`;
    return new ApiError(429, "too_many_attempts", message, {
        "retry-after": Math.ceil(wait / 1000),
    });
}

/**
 * Attempt limits, counted in the database so that they hold across instances. A limit is
 * { name, attempts, minutes }. Call it outside any transaction.
 */
export function createLimiter({ db, now, settings }) {
    const keyOf = (limit, subject) => `${digest(subject)}:${limit.name}`;
    return {
        /** Counts one attempt by the subject, and throws a 429 if that is one too many. */
        async spend(limit, subject) {
            const [key, time] = [keyOf(limit, subject), now()];
            const most = Math.floor(limit.attempts * settings.attemptScale);
            const resetsAt = time + limit.minutes * MINUTE;
            if (await countAttempt(db, key, { now: time, resetsAt, most })) return;
            throw tooManyAttempts(((await findResetTime(db, key)) ?? resetsAt) - time);
        },

        /** Takes back an attempt that succeeded, for limits that count only failures. */
        refund: (limit, subject) => uncountAttempt(db, keyOf(limit, subject)),

        /** Removes the subject's counts under every limit. */
        forget: (subject) => deleteAttemptsStarting(db, digest(subject)),
    };
}
