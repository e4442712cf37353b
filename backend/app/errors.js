/** A refusal that the caller is told about as { error: { code, message } }. */
export class ApiError extends Error {
    constructor(status, code, message, headers = {}) {
        super(message);
        this.name = "ApiError";
        this.status = status;
        this.code = code;
        this.headers = headers;
    }
}

export const notFound = (noun) => new ApiError(404, "not_found", `There is no such ${noun}.`);

export const signedOut = () =>
    new ApiError(401, "signed_out", "You are signed out. Sign in to continue.", {
        "www-authenticate": "Bearer",
    });

export const diskFull = () =>
    new ApiError(
        507,
        "storage_full",
        "The server's disk is full, so this was not saved there. Try again later.",
    );

// From the file system, SQLite and PostgreSQL.
export const isDiskFull = ({ code }) => ["ENOSPC", "EDQUOT", "SQLITE_FULL", "53100"].includes(code);

/** A problem that the operator can fix. The command prints its message as one line. */
export class SetupError extends Error {
    name = "SetupError";
}
