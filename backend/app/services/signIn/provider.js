import { ApiError } from "../../errors.js";

export const PROVIDER_PATIENCE = 10_000;

export const notSetUp = (what) =>
    new ApiError(
        400,
        "provider_not_set_up",
        `${what} is not set up on this server. Use another way to sign in.`,
    );

export const notAccepted = (name) =>
    new ApiError(401, "invalid_token", `That ${name} sign-in is not valid here. Try again.`);

/** Tells the operator the `reason`, which must hold no secret, and gives the user's error. */
export function outage(log, name, reason) {
    log.warn(`${name} sign-in failed: ${reason}`);
    const message = `${name} sign-in is not available right now. Try again later, or use another way to sign in.`;
    return new ApiError(503, "provider_unavailable", message);
}

/** Posts to a provider, and gives { ok, status, body }. With no reply, `status` says why. */
export async function postTo(url, request) {
    try {
        const signal = AbortSignal.timeout(PROVIDER_PATIENCE);
        const response = await fetch(url, {
            method: "POST",
            redirect: "error",
            signal,
            ...request,
        });
        const body = await response.json().catch(() => null);
        return { ok: response.ok, status: response.status, body };
    } catch (error) {
        return { ok: false, status: error.cause?.code ?? error.name };
    }
}
