import { create } from "axios";

export const TIMEOUT_MS = 60_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed request. `offline` means that our server was not reached at all. */
export class ApiError extends Error {
    constructor({ status, code, message }) {
        super(message);
        this.name = "ApiError";
        this.status = status;
        this.code = code;
        this.offline = code === "unreachable";
    }
}

export const unexpectedReply = (status) =>
    new ApiError({
        status,
        code: "unexpected_reply",
        message:
            "Something other than the server answered. If this Wi-Fi has a sign-in page, open it.",
    });

/** The error for a refusal, given as { status, data }, or for no response at all. */
export function errorFor(response) {
    const status = response?.status;
    if (response?.data?.error?.message) return new ApiError({ status, ...response.data.error });
    if (response && !GATEWAY_STATUSES.includes(status)) {
        const message = `The server could not handle the request (HTTP ${status}).`;
        return new ApiError({ status, code: "http_error", message });
    }
    const message = "Can't reach the server. Check your connection and try again.";
    return new ApiError({ status, code: "unreachable", message });
}

/** An axios instance whose calls resolve with the reply's body and reject with an ApiError. */
export function createApi({ baseUrl, token, signal }) {
    const api = create({
        baseURL: baseUrl,
        timeout: TIMEOUT_MS,
        signal,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    api.interceptors.response.use(
        ({ status, data }) => {
            // A captive portal or a wrong proxy answers 200 with a page.
            if (typeof data === "string" && (status === 200 || data)) throw unexpectedReply(status);
            return data;
        },
        ({ response }) => Promise.reject(errorFor(response)),
    );
    return api;
}
