import { ApiError, diskFull, isDiskFull } from "../errors.js";

function explain(error, request) {
    if (error instanceof ApiError) return error;
    if (error.validation) return new ApiError(400, "invalid", error.validation[0].message);
    if (isDiskFull(error)) return diskFull();
    if (error.statusCode === 413) {
        const limit = request.routeOptions.bodyLimit / 2 ** 20;
        return new ApiError(413, "too_large", `This request is over its limit of ${limit} MiB.`);
    }
    if (error.statusCode >= 400 && error.statusCode < 500) {
        return new ApiError(error.statusCode, "invalid", error.message);
    }
    return new ApiError(500, "server_error", "The server failed. Try again in a moment.");
}

/** Answers every failure as { error: { code, message } }. */
export function replyWithError(error, request, reply) {
    const { status, code, message, headers } = explain(error, request);
    if (status >= 500 && !(error instanceof ApiError))
        request.log.error({ req: request, err: error });
    // Fastify would hang up on an oversized body, and its sender would see only a broken pipe.
    reply.removeHeader("connection");
    return reply
        .code(status)
        .headers(headers)
        .type("application/json")
        .send({ error: { code, message } });
}
